import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { estimateFromViews } from './estimate';
import { buildView, ROUND_PUMPKIN } from './testing/scenes';

const guidedView = buildView(ROUND_PUMPKIN);

describe('confidence', () => {
  it('is higher with a tape ratio than without', () => {
    const { confidence } = estimateFromViews(guidedView, null, { ssToStRatio: 1 });

    expect(confidence).toBeGreaterThan(estimateFromViews(guidedView, null).confidence);
  });

  it('is higher with an end view than with a tape ratio', () => {
    const { confidence } = estimateFromViews(guidedView, guidedView);

    expect(confidence).toBeGreaterThan(estimateFromViews(guidedView, null, { ssToStRatio: 1 }).confidence);
  });

  it('is below one half for a pumpkin that is cut off', () => {
    const cutOffView = buildView(ROUND_PUMPKIN, { outline: { isCutOff: true } });

    expect(estimateFromViews(cutOffView, guidedView).confidence).toBeLessThan(0.5);
  });
});

describe('limitingFactors', () => {
  it('is empty for two guided photos', () => {
    expect(estimateFromViews(guidedView, guidedView).limitingFactors).toEqual([]);
  });

  it.each([
    ['short_reference', 'a 12 in ruler', { referenceEnd: [28, 0, 12] }],
    ['misplaced_reference', 'a horizontal yardstick', { referenceStart: [28, 0, 0], referenceEnd: [64, 0, 0] }],
    ['too_close', 'a photo from 2 m', { distanceIn: 80 }],
    ['unclear_outline', 'a partly hidden pumpkin', { outline: { solidity: 0.85 } }],
    ['cut_off', 'a pumpkin that is cut off', { outline: { isCutOff: true } }],
  ])('is %s for %s', (expectedFactor, _description, capture) => {
    const { limitingFactors } = estimateFromViews(guidedView, buildView(ROUND_PUMPKIN, capture));

    expect(limitingFactors).toEqual([expectedFactor]);
  });

  it('has misplaced_reference for a yardstick in front of the pumpkin', () => {
    const view = buildView(ROUND_PUMPKIN, { referenceStart: [0, -27, 0], referenceEnd: [0, -27, 36] });

    expect(estimateFromViews(view, null).limitingFactors).toContain('misplaced_reference');
  });

  it('is views_disagree when the views show different heights', () => {
    const tallerView = buildView({ ...ROUND_PUMPKIN, heightIn: 42 });

    expect(estimateFromViews(guidedView, tallerView).limitingFactors).toEqual(['views_disagree']);
  });

  it('lists the largest error first', () => {
    const cutOffView = buildView(ROUND_PUMPKIN, { outline: { isCutOff: true } });

    expect(estimateFromViews(cutOffView, null).limitingFactors).toEqual(['cut_off', 'single_view']);
  });
});

it('gives a rejection or a finite, ordered weight range for any markers and focal length', () => {
  const pointArbitrary = fc.tuple(fc.nat(1600), fc.nat(1200));
  const marksArbitrary = fc.record({
    referencePoints: fc.tuple(pointArbitrary, pointArbitrary),
    focalLengthPx: fc.integer({ min: 1, max: 5000 }),
  });

  fc.assert(
    fc.property(marksArbitrary, fc.constantFrom(null, guidedView), (marks, endView) => {
      const result = estimateFromViews({ ...guidedView, photo: { ...guidedView.photo, ...marks } }, endView);
      fc.pre(!('rejectionCode' in result));

      const { lowerBoundLb, weightLb, upperBoundLb } = result;
      expect(lowerBoundLb <= weightLb && weightLb <= upperBoundLb && upperBoundLb < Infinity).toBe(true);
    }),
    { seed: 1, numRuns: 25 },
  );
});
