import { CATALOGUE } from '../catalogue';
import type { Cue, Cues } from '../catalogue/types';
import { findMentions, type Mention } from './mentions';
import { tokenizeSentences } from './tokenize';

/** Natural logarithms of likelihood ratios. They are judgements, not fitted values. */
const SIGN_WEIGHTS = [
  ['decisive', 4.5],
  ['strong', 2.5],
  ['weak', 1.2],
] as const;
const CONTEXT_WEIGHT = 0.8;
/** The cues of one problem overlap, so each further cue counts this fraction of the one before. */
const OVERLAP_DISCOUNT = 0.6;
/** A grower can overlook a sign, so its absence counts less than its presence. */
const NEGATION_DISCOUNT = 0.5;
/** A qualifier further than this many words from its sign may describe something else. */
const MAX_QUALIFIER_DISTANCE = 6;
const DISTANT_QUALIFIER_DISCOUNT = 0.5;

/** Returns a log likelihood ratio for each catalogue id: positive where `text` supports the entry. */
export function scoreSymptoms(text: string): Map<string, number> {
  const sentences = tokenizeSentences(text).map(findMentions);
  const affirmed = sentences.map((mentions) => mentions.filter(({ isNegated }) => !isNegated));
  const denied = sentences.map((mentions) => mentions.filter(({ isNegated }) => isNegated));
  return new Map(CATALOGUE.map(({ id, cues }) => [id, scoreCues(cues, affirmed, denied)]));
}

function scoreCues(cues: Cues, affirmed: Mention[][], denied: Mention[][]): number {
  const affirmedConcepts = new Set(affirmed.flat().map(({ concept }) => concept));
  const isMentioned = (cue: Cue): boolean => cue.every((concept) => affirmedConcepts.has(concept));

  const weights: number[] = [];
  let maxDeniedWeight = 0;
  for (const [strength, weight] of SIGN_WEIGHTS) {
    for (const cue of cues[strength]) {
      if (affirmed.some((sentence) => containsCue(sentence, cue))) {
        weights.push(weight);
      } else if (denied.some((sentence) => containsCue(sentence, cue))) {
        maxDeniedWeight = Math.max(maxDeniedWeight, weight);
      } else if (isMentioned(cue)) {
        weights.push(weight * DISTANT_QUALIFIER_DISCOUNT);
      }
    }
  }
  if (weights.length > 0) weights.push(...cues.context.filter(isMentioned).map(() => CONTEXT_WEIGHT));

  weights.sort((first, second) => second - first);
  const support = weights.reduce((sum, weight, index) => sum + weight * OVERLAP_DISCOUNT ** index, 0);
  return support - NEGATION_DISCOUNT * maxDeniedWeight;
}

function containsCue(sentence: Mention[], [sign, ...qualifiers]: Cue): boolean {
  const signMentions = sentence.filter(({ concept }) => concept === sign);
  return signMentions.some((signMention) => {
    const nearbyConcepts = sentence
      .filter(({ startIndex }) => Math.abs(startIndex - signMention.startIndex) <= MAX_QUALIFIER_DISTANCE)
      .map(({ concept }) => concept);
    return qualifiers.every((qualifier) => nearbyConcepts.includes(qualifier));
  });
}
