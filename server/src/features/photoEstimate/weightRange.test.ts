import { expect, it } from 'vitest';
import { calculateWeightRange } from './weightRange';

it('is the range of a tape measurement, 0.88 to 1.11 times the chart, for an exact OTT', () => {
  expect(calculateWeightRange(340, 0)).toEqual({ weightLb: 916, lowerBoundLb: 806, upperBoundLb: 1017 });
});

it('widens to about a fifth below and a quarter above the chart for an OTT error of 5%', () => {
  const { lowerBoundLb, upperBoundLb } = calculateWeightRange(340, 0.05);

  expect([lowerBoundLb / 916, upperBoundLb / 916]).toEqual([expect.closeTo(0.8, 1), expect.closeTo(1.25, 1)]);
});
