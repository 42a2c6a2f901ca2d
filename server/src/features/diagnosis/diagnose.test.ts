import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import metadata from '../../../models/leafClassifier.json' with { type: 'json' };
import { diagnosePlant } from './diagnose';
import { DEVELOPMENT_DESCRIPTIONS, HOLDOUT_DESCRIPTIONS } from './testing/symptomDescriptions';

const DESCRIPTIONS = [...DEVELOPMENT_DESCRIPTIONS, ...HOLDOUT_DESCRIPTIONS];

/** Spreads the remaining probability evenly over the other labels. */
function buildPrediction(probabilities: Record<string, number>) {
  const values = Object.values(probabilities);
  const remainder = (1 - values.reduce((sum, value) => sum + value)) / (metadata.labels.length - values.length);
  return new Map(metadata.labels.map((label) => [label, probabilities[label] ?? remainder]));
}

function listIssueIds(result) {
  return result?.diagnoses.map(({ issueId }) => issueId) ?? [];
}

const healthyLeaf = buildPrediction({ healthy: 0.7 });
const powderyLeaf = buildPrediction({ powdery_mildew: 0.7 });
const ambiguousLeaf = buildPrediction({ powdery_mildew: 0.4, pale_mottling: 0.35 });
const notLeaf = buildPrediction({ not_leaf: 0.7 });

describe('photos alone', () => {
  it.each([
    ['a clear disease', powderyLeaf, 'likely'],
    ['a clearly healthy leaf', healthyLeaf, 'healthy'],
    ['two close candidates', ambiguousLeaf, 'uncertain'],
    ['weak evidence of a disease', buildPrediction({ powdery_mildew: 0.2 }), 'uncertain'],
    ['moderate evidence of a disease', buildPrediction({ powdery_mildew: 0.45 }), 'likely'],
    ['moderate evidence of health', buildPrediction({ healthy: 0.45 }), 'uncertain'],
    ['an unfamiliar leaf', buildPrediction({ other_leaf: 0.5, leaf_spot: 0.45 }), 'uncertain'],
  ])('gives the outcome for %s', (_description, prediction, expectedOutcome) => {
    expect(diagnosePlant([prediction], '').outcome).toBe(expectedOutcome);
  });

  it('keeps the best guess first when it is not sure', () => {
    expect(listIssueIds(diagnosePlant([ambiguousLeaf], ''))[0]).toBe('powdery_mildew');
  });

  it('says what to check and to photograph when it is not sure', () => {
    expect(diagnosePlant([ambiguousLeaf], '').nextSteps).toEqual(
      expect.arrayContaining([
        expect.stringContaining('white powder that wipes off'),
        expect.stringMatching(/^Photograph/),
      ]),
    );
  });

  it('does not let two healthy leaves outvote a sick one', () => {
    expect(listIssueIds(diagnosePlant([healthyLeaf, powderyLeaf, healthyLeaf], ''))[0]).toBe('powdery_mildew');
  });

  it('grows no more confident from the same photo three times', () => {
    const result = diagnosePlant([powderyLeaf, powderyLeaf, powderyLeaf], '');

    expect(result.diagnoses[0]).toEqual(diagnosePlant([powderyLeaf], '').diagnoses[0]);
  });

  it('ignores a photo without a leaf beside one with a leaf', () => {
    expect(diagnosePlant([notLeaf, powderyLeaf], '')).toEqual(diagnosePlant([powderyLeaf], ''));
  });
});

describe('photos and text', () => {
  it('raises the likelihood when both agree', () => {
    const [withText] = diagnosePlant([powderyLeaf], 'white powder').diagnoses;
    const [withoutText] = diagnosePlant([powderyLeaf], '').diagnoses;

    expect(withText.likelihood).toBeGreaterThan(withoutText.likelihood);
  });

  it('settles an ambiguous photo with a denied symptom', () => {
    expect(listIssueIds(diagnosePlant([ambiguousLeaf], 'no white powder'))[0]).toBe('pale_mottling');
  });

  it('lists both problems when the photo shows one and the text another', () => {
    const result = diagnosePlant([powderyLeaf], 'sawdust at the base and the vine is wilting');

    expect(listIssueIds(result).slice(0, 2)).toEqual(['squash_vine_borer', 'powdery_mildew']);
  });

  it('does not call a plant with a symptom healthy', () => {
    expect(listIssueIds(diagnosePlant([healthyLeaf], 'wilting'))).not.toContain('healthy');
  });

  it('is not sure about a symptom that many problems share', () => {
    expect(diagnosePlant([healthyLeaf], 'wilting').outcome).toBe('uncertain');
  });

  it('stays healthy when the text only denies symptoms', () => {
    expect(diagnosePlant([healthyLeaf], 'No spots, powder or wilting').outcome).toBe('healthy');
  });

  it('says when it recognized nothing in the text', () => {
    expect(diagnosePlant([healthyLeaf], 'Blätter welken').note).toContain('no symptom');
  });

  it('returns descending likelihoods that never add up to certainty', () => {
    const prediction = fc.constantFrom(...metadata.labels).map((label) => buildPrediction({ [label]: 0.99 }));
    const text = fc.constantFrom(...DEVELOPMENT_DESCRIPTIONS.map(([, description]) => description));

    fc.assert(
      fc.property(fc.array(prediction, { minLength: 1, maxLength: 3 }), text, (predictions, description) => {
        const likelihoods = diagnosePlant(predictions, description).diagnoses.map(({ likelihood }) => likelihood);

        expect(likelihoods).toEqual(likelihoods.toSorted((first, second) => second - first));
        expect(likelihoods.reduce((sum, likelihood) => sum + likelihood)).toBeLessThan(0.91);
      }),
      { seed: 1 },
    );
  });
});

describe('text without a leaf photo', () => {
  it.each(['', 'what is this?', 'no white powder'])('returns null for %j', (text) => {
    expect(diagnosePlant([notLeaf], text)).toBeNull();
  });

  it('lists only the problems that the text supports', () => {
    expect(listIssueIds(diagnosePlant([notLeaf], 'voles'))).toEqual(['rodent_damage']);
  });

  it('says that the photos were not used', () => {
    expect(diagnosePlant([notLeaf], 'voles').note).toContain('no leaf');
  });

  it('has the labelled problem in the top 3 for 90% of the descriptions', () => {
    const matches = DESCRIPTIONS.filter(([id, text]) => listIssueIds(diagnosePlant([notLeaf], text)).includes(id));

    expect(matches.length / DESCRIPTIONS.length).toBeGreaterThanOrEqual(0.9);
  });
});
