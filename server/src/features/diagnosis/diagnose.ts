import { CATALOGUE } from './catalogue';
import type { CatalogueEntry } from './catalogue/types';
import type { LeafPrediction } from './leafClassifier';
import { combinePredictions, isMostLikely } from './photoEvidence';
import type { Diagnosis, DiagnosisResult } from './routes';
import { scoreSymptoms } from './symptoms/scoreSymptoms';

const MAX_DIAGNOSIS_COUNT = 3;
/** The share of the prior that follows the photos. The rest is for problems that a leaf photo does not show. */
const PHOTO_SHARE = 0.9;
/** The likelihoods sum to this share. The rest is for causes outside the catalogue. */
const CATALOGUE_SHARE = 0.9;
/** The best guess is an answer only if it reaches this likelihood and leads the second by this factor. */
const MIN_ANSWER_LIKELIHOOD = 0.3;
const MIN_ANSWER_LEAD = 1.5;
/** A false "Looks healthy" stops the grower from looking further, so it must outweigh all problems together. */
const MIN_HEALTHY_LIKELIHOOD = CATALOGUE_SHARE / 2;

const PHOTO_ADVICE =
  'Photograph one affected leaf in even light so that it fills the frame, then its underside and a second leaf.';
const NO_LEAF_NOTE = 'We found no leaf in your photos, so this rests on your description alone.';
const UNMATCHED_TEXT_NOTE =
  'We recognized no symptom in your description. If something looks wrong, say what and where, like “soft spot on the stump”.';

interface Candidate {
  entry: CatalogueEntry;
  likelihood: number;
}

/** Returns null if no photo shows a leaf and `text` supports no problem. */
export function diagnosePlant(predictions: LeafPrediction[], text: string): DiagnosisResult | null {
  const photoEvidence = combinePredictions(predictions);
  const symptomScores = scoreSymptoms(text);
  const candidates = rankCandidates(photoEvidence, symptomScores).slice(0, MAX_DIAGNOSIS_COUNT);
  const [best, second] = candidates;
  if (!best) return null;

  // `other_leaf` also absorbs unfamiliar pumpkin leaves, so it means "not sure" and never "not a pumpkin".
  const isUnfamiliarLeaf = photoEvidence !== null && isMostLikely(photoEvidence, 'other_leaf');
  const outcome = isUnfamiliarLeaf && !hasSymptoms(symptomScores) ? 'uncertain' : decideOutcome(best, second);

  const nextSteps = outcome === 'uncertain' ? [...candidates.map(({ entry }) => entry.check), PHOTO_ADVICE] : [];
  let note: string | null = null;
  if (photoEvidence === null) note = NO_LEAF_NOTE;
  else if (text.trim() !== '' && [...symptomScores.values()].every((score) => score === 0)) note = UNMATCHED_TEXT_NOTE;

  return { outcome, diagnoses: candidates.map(formatDiagnosis), nextSteps, note };
}

function hasSymptoms(symptomScores: Map<string, number>): boolean {
  return [...symptomScores.values()].some((score) => score > 0);
}

/** Bayes' rule: the photos give the prior, and the symptoms a likelihood ratio. Omits entries that neither supports. */
function rankCandidates(photoEvidence: LeafPrediction | null, symptomScores: Map<string, number>): Candidate[] {
  // A plant with symptoms is not healthy, however its photographed leaves look.
  const entries = hasSymptoms(symptomScores) ? CATALOGUE.filter(({ id }) => id !== 'healthy') : CATALOGUE;
  const evidence = entries.map((entry) => ({
    entry,
    photoPrior: PHOTO_SHARE * (photoEvidence?.get(entry.id) ?? 0),
    symptomScore: symptomScores.get(entry.id) ?? 0,
  }));

  const assignedPrior = evidence.reduce((sum, { photoPrior }) => sum + photoPrior, 0);
  const basePrior = (1 - assignedPrior) / entries.length;
  const weighted = evidence.map(({ entry, photoPrior, symptomScore }) => ({
    entry,
    weight: (basePrior + photoPrior) * Math.exp(symptomScore),
    isSupported: photoPrior > 0 || symptomScore > 0,
  }));

  const totalWeight = weighted.reduce((sum, { weight }) => sum + weight, 0);
  return weighted
    .filter(({ isSupported }) => isSupported)
    .map(({ entry, weight }) => ({ entry, likelihood: (CATALOGUE_SHARE * weight) / totalWeight }))
    .sort((first, second) => second.likelihood - first.likelihood);
}

function decideOutcome(best: Candidate, second: Candidate | undefined): DiagnosisResult['outcome'] {
  const minLikelihood = Math.max(MIN_ANSWER_LIKELIHOOD, MIN_ANSWER_LEAD * (second?.likelihood ?? 0));
  if (best.likelihood < minLikelihood) return 'uncertain';
  if (best.entry.id !== 'healthy') return 'likely';
  return best.likelihood >= MIN_HEALTHY_LIKELIHOOD ? 'healthy' : 'uncertain';
}

function formatDiagnosis({ entry, likelihood }: Candidate): Diagnosis {
  const { id, name, signs, actions, suggestedTask } = entry;
  return { issueId: id, issue: name, likelihood: Number(likelihood.toFixed(3)), signs, actions, suggestedTask };
}
