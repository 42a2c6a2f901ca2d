import type { LeafPrediction } from './leafClassifier';

/**
 * Combines the photos of one plant into one prediction, or null if none shows a leaf. It averages rather than
 * multiplies, because photos of the same plant share their errors.
 */
export function combinePredictions(predictions: LeafPrediction[]): LeafPrediction | null {
  const leaves = predictions.filter((prediction) => !isMostLikely(prediction, 'not_leaf'));
  if (leaves.length === 0) return null;

  // A sick plant has healthy leaves too, so those do not count against a suspect one.
  const suspectLeaves = leaves.filter((prediction) => !isMostLikely(prediction, 'healthy'));
  const relevantLeaves = suspectLeaves.length > 0 ? suspectLeaves : leaves;

  const combined: LeafPrediction = new Map();
  for (const prediction of relevantLeaves) {
    for (const [label, probability] of prediction) {
      combined.set(label, (combined.get(label) ?? 0) + probability / relevantLeaves.length);
    }
  }
  return combined;
}

export function isMostLikely(prediction: LeafPrediction, label: string): boolean {
  return prediction.get(label) === Math.max(...prediction.values());
}
