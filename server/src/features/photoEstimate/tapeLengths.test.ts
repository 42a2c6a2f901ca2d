import { describe, expect, it } from 'vitest';
import { measureFromOneView, measureFromTwoViews } from './tapeLengths';
import { buildView, LONG_PUMPKIN, LONG_PUMPKIN_END_ON, ROUND_PUMPKIN } from './testing/scenes';

/** Matches each length to half an inch. */
function matchLengths(ccIn, ssIn, stIn) {
  return { ccIn: expect.closeTo(ccIn, 0), ssIn: expect.closeTo(ssIn, 0), stIn: expect.closeTo(stIn, 0) };
}

function calculateOttError({ lengths }, expectedOttIn) {
  return Math.abs((lengths.ccIn + lengths.ssIn + lengths.stIn) / expectedOttIn - 1);
}

describe('measureFromOneView', () => {
  it.each([
    ['as the guide asks', {}],
    ['from 2.5 m', { distanceIn: 100 }],
    ['from 8 m', { distanceIn: 315 }],
    ['off centre', { cameraOffsetIn: 40 }],
    ['low in the picture', { aimHeightIn: 50 }],
    ['with the markers in reverse order', { referenceStart: [28, 0, 36], referenceEnd: [28, 0, 0] }],
    ['with a leaning yardstick', { referenceStart: [35, 0, 0], referenceEnd: [25, 0, 34] }],
    ['with a yardstick held above the ground', { referenceStart: [28, 0, 12], referenceEnd: [28, 0, 48] }],
    ['with a yardstick across its top', { referenceStart: [-18, 0, 34], referenceEnd: [18, 0, 34] }],
  ])('measures a round pumpkin photographed %s', (_description, capture) => {
    const { lengths } = measureFromOneView(buildView(ROUND_PUMPKIN, capture));

    expect(lengths).toEqual(matchLengths(161.3, 100.8, 100.8));
  });

  it('takes the hidden width from ssToStRatio', () => {
    const { lengths } = measureFromOneView(buildView(LONG_PUMPKIN), 92.5 / 100.8);

    expect(lengths).toEqual(matchLengths(145.5, 92.5, 100.8));
  });

  it('ignores an ssToStRatio that no pumpkin has', () => {
    const { lengths } = measureFromOneView(buildView(ROUND_PUMPKIN), 10);

    expect(lengths).toEqual(matchLengths(161.3, 100.8, 100.8));
  });

  it('measures the OTT of a 40 in sphere, which the shape model does not match, within 3%', () => {
    const sphere = { widthIn: 40, depthIn: 40, heightIn: 40, exponent: 2, baseFraction: 1 };

    expect(calculateOttError(measureFromOneView(buildView(sphere)), 331.3)).toBeLessThan(0.03);
  });

  it('measures the OTT of a close-up of a 10 in fruit within 5%', () => {
    const fruit = { widthIn: 10, depthIn: 10, heightIn: 6.8 };
    const view = buildView(fruit, { distanceIn: 36, cameraHeightIn: 14, referenceEnd: [8, 0, 12] });

    expect(calculateOttError(measureFromOneView(view), 72.6)).toBeLessThan(0.05);
  });

  it('measures the OTT within 10% when the grower stands instead of crouching', () => {
    const view = buildView(ROUND_PUMPKIN, { cameraHeightIn: 60 });

    expect(calculateOttError(measureFromOneView(view), 362.9)).toBeLessThan(0.1);
  });
});

describe('measureFromTwoViews', () => {
  it('takes the hidden width from an end view at another distance', () => {
    const endView = buildView(LONG_PUMPKIN_END_ON, { distanceIn: 110 });

    const { lengths } = measureFromTwoViews(buildView(LONG_PUMPKIN), endView);

    expect(lengths).toEqual(matchLengths(145.5, 92.5, 100.8));
  });
});
