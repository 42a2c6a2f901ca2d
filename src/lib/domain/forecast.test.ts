import fc from 'fast-check';

import { forecastWeight } from './forecast';

function buildSamples(weightsByDay) {
  return Object.entries(weightsByDay).map(([day, weightLb]) => ({ daysAfterPollination: Number(day), weightLb }));
}

/** Eleven daily samples that end at 916 lb on day 50. */
function buildDailySamples(dailyGainLb) {
  return Array.from({ length: 11 }, (_, index) => ({
    daysAfterPollination: 40 + index,
    weightLb: 916 - (10 - index) * dailyGainLb,
  }));
}

const sampleListArbitrary = fc.uniqueArray(
  fc.record({ daysAfterPollination: fc.integer({ min: 30, max: 900 }), weightLb: fc.integer({ min: 1, max: 3000 }) }),
  { minLength: 1, maxLength: 30, selector: (sample) => sample.daysAfterPollination },
);
const targetDayArbitrary = fc.integer({ min: -10, max: 2000 });

describe('forecastWeight', () => {
  it('returns null without samples', () => {
    expect(forecastWeight([], 100)).toBeNull();
  });

  it('returns null when the latest sample is from day 29', () => {
    expect(forecastWeight(buildSamples({ 20: 100, 29: 300 }), 100)).toBeNull();
  });

  it('forecasts from day 30', () => {
    expect(forecastWeight(buildSamples({ 20: 100, 30: 320 }), 100).weightLb).toBeGreaterThan(900);
  });

  it("agrees with the growers' rule that a pumpkin has two thirds of its weight by day 48", () => {
    expect(forecastWeight(buildSamples({ 48: 800 }), 100).weightLb / 1200).toBeCloseTo(1, 1);
  });

  it('forecasts almost no gain for a stalled pumpkin', () => {
    expect(forecastWeight(buildDailySamples(0), 100).weightLb).toBeLessThan(940);
  });

  it('forecasts a large gain for a surging pumpkin of the same weight', () => {
    expect(forecastWeight(buildDailySamples(35), 100).weightLb).toBeGreaterThan(1400);
  });

  it('forecasts over 5 lb a day for the ten days after a week of 11 lb a day that ends on day 90', () => {
    expect(forecastWeight(buildSamples({ 76: 1850, 83: 1940, 90: 2020 }), 100).weightLb).toBeGreaterThan(2070);
  });

  it('forecasts under 1 lb a day for a pumpkin that stalled from day 73 to day 80', () => {
    expect(forecastWeight(buildSamples({ 73: 1500, 80: 1500 }), 100).weightLb).toBeLessThan(1520);
  });

  it('keeps the latest weight for a shrinking pumpkin', () => {
    expect(forecastWeight(buildDailySamples(-5), 100).weightLb).toBe(916);
  });

  it('ignores fast growth of a month ago after a week without gain', () => {
    expect(forecastWeight(buildSamples({ 20: 100, 43: 916, 46: 916, 50: 916 }), 100).weightLb).toBeLessThan(990);
  });

  it.each([
    ['one earlier day', { 49: 889 }],
    ['one earlier week', { 43: 730 }],
    ['several earlier days', { 40: 650, 43: 730, 46: 810, 48: 862, 49: 889 }],
  ])('moves by under 3%% for an inch of tape error, with %s', (_, earlierWeights) => {
    const exact = forecastWeight(buildSamples({ ...earlierWeights, 50: 916 }), 100);
    const oneInchOver = forecastWeight(buildSamples({ ...earlierWeights, 50: 924 }), 100);

    expect(oneInchOver.weightLb / exact.weightLb).toBeLessThan(1.03);
  });

  it('moves by under 2% for an inch of tape error on day 90', () => {
    const exact = forecastWeight(buildSamples({ 87: 1990, 90: 2000 }), 115);
    const oneInchOver = forecastWeight(buildSamples({ 87: 1990, 90: 2013 }), 115);

    expect(oneInchOver.weightLb / exact.weightLb).toBeLessThan(1.02);
  });

  it.each([55, 60])('gives the latest 1,000 lb of day 60 for a target of day %i', (targetDay) => {
    expect(forecastWeight(buildSamples({ 50: 800, 60: 1000 }), targetDay)).toEqual({
      weightLb: 1000,
      lowerBoundLb: 1000,
      upperBoundLb: 1000,
    });
  });

  it('orders the latest weight, lower bound, forecast and upper bound', () => {
    const property = fc.property(sampleListArbitrary, targetDayArbitrary, (samples, targetDay) => {
      const [latest] = [...samples].sort((first, second) => second.daysAfterPollination - first.daysAfterPollination);
      const { lowerBoundLb, weightLb, upperBoundLb } = forecastWeight(samples, targetDay);
      return latest.weightLb <= lowerBoundLb && lowerBoundLb <= weightLb && weightLb <= upperBoundLb;
    });

    fc.assert(property, { seed: 19 });
  });

  it('does not depend on the order of the samples', () => {
    const property = fc.property(sampleListArbitrary, targetDayArbitrary, (samples, targetDay) => {
      expect(forecastWeight([...samples].reverse(), targetDay)).toEqual(forecastWeight(samples, targetDay));
    });

    fc.assert(property, { seed: 19 });
  });
});
