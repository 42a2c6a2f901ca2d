import path from 'node:path';
import metadata from '../../../models/leafClassifier.json' with { type: 'json' };
import { SERVER_DIRECTORY } from '../../paths';
import { runModel } from '../ai/onnxModel';
import { isFeaturelessImage } from './imageDetail';

/** Probabilities by label, summing to 1. */
export type LeafPrediction = Map<string, number>;

const INPUT_SHAPE = [1, metadata.inputSizePx, metadata.inputSizePx, 3];
const MODEL_PATH = path.join(SERVER_DIRECTORY, 'models', 'leafClassifier.onnx');

/**
 * The worker task. Each image is a result of `decodeLeafPhoto`. A featureless image gets no prediction, because the
 * model would label it by its colour alone.
 */
export async function classifyLeafPhotos(images: Uint8Array[]): Promise<LeafPrediction[]> {
  const predictions: LeafPrediction[] = [];
  for (const image of images) {
    if (isFeaturelessImage(image)) continue;
    const logits = await runModel(MODEL_PATH, new Float32Array(image), INPUT_SHAPE);
    // The temperature is fitted on sources left out of training, the closest match to a grower's own photos.
    const weights = Array.from(logits, (logit) => Math.exp(logit / metadata.temperature));
    const totalWeight = weights.reduce((sum, weight) => sum + weight, 0);
    predictions.push(new Map(metadata.labels.map((label, index) => [label, (weights[index] ?? 0) / totalWeight])));
  }
  return predictions;
}
