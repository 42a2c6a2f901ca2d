import type { WeightRange } from './estimate';

/** Earlier forecasts miss by 15 to 50%. */
export const MIN_FORECAST_DAY = 30;

/** The recent gain comes from this many days, and from one older sample if they span under MIN_TREND_DAY_COUNT. */
const TREND_DAY_COUNT = 10;
const MIN_TREND_DAY_COUNT = 5;
const TAPE_ERROR_LB = 12;
// How much pumpkins of one age and weight differ. Late in the season the spread of their gains is what counts.
const FINAL_WEIGHT_SPREAD_LB = 400;
const DAILY_GAIN_SPREAD_LB = 5;

const MARGIN_PER_GAIN = 0.25;
/** A fraction of the current weight, which widens like a random walk: with the square root of the days ahead. */
const MARGIN_PER_ROOT_DAY = 0.015;

export interface GrowthSample {
  daysAfterPollination: number;
  weightLb: number;
}

export interface Forecast extends WeightRange {
  weightLb: number;
}

/** A Gompertz curve. Late in the season its daily gain falls by a factor of e every decayDayCount days. */
export interface GrowthCurve {
  peakGainDay: number;
  decayDayCount: number;
}

export const TYPICAL_CURVE: GrowthCurve = { peakGainDay: 33, decayDayCount: 17 };

/** Returns the fraction of its final weight that a pumpkin on `curve` has on `day`. */
function calculateMaturity(day: number, curve: GrowthCurve): number {
  return Math.exp(-Math.exp((curve.peakGainDay - day) / curve.decayDayCount));
}

function selectRecentSamples(sortedSamples: GrowthSample[], latestDay: number): GrowthSample[] {
  const olderSample = sortedSamples
    .filter((sample) => sample.daysAfterPollination <= latestDay - MIN_TREND_DAY_COUNT)
    .at(-1);
  const startDay = Math.min(latestDay - TREND_DAY_COUNT, olderSample?.daysAfterPollination ?? latestDay);
  return sortedSamples.filter((sample) => sample.daysAfterPollination >= startDay);
}

/** Returns the squared ratio of tape error to the spread of slopes on `day`. */
function calculateRidgePenalty(day: number, curve: GrowthCurve): number {
  const dailyMaturity = calculateMaturity(day, curve) - calculateMaturity(day - 1, curve);
  const slopeSpreadLb = Math.max(FINAL_WEIGHT_SPREAD_LB, DAILY_GAIN_SPREAD_LB / dailyMaturity);
  // Years after pollination dailyMaturity underflows to 0, and a penalty of 0 would make the slope 0 / 0.
  return Math.max(Number.EPSILON, (TAPE_ERROR_LB / slopeSpreadLb) ** 2);
}

/**
 * Returns the slope of weight against maturity, by ridge regression towards the slope of a typical pumpkin of
 * latestSample's age and weight. That prior prevails where `samples` cannot tell growth from tape error.
 */
function fitSlopeLb(samples: GrowthSample[], latestSample: GrowthSample, curve: GrowthCurve): number {
  const priorSlopeLb = latestSample.weightLb / calculateMaturity(latestSample.daysAfterPollination, curve);
  const ridgePenalty = calculateRidgePenalty(latestSample.daysAfterPollination, curve);
  const points = samples.map(({ daysAfterPollination, weightLb }) => ({
    maturity: calculateMaturity(daysAfterPollination, curve),
    weightLb,
  }));
  const meanMaturity = points.reduce((sum, { maturity }) => sum + maturity, 0) / points.length;

  let sumOfProducts = ridgePenalty * priorSlopeLb;
  let sumOfSquares = ridgePenalty;
  for (const { maturity, weightLb } of points) {
    sumOfProducts += (maturity - meanMaturity) * weightLb;
    sumOfSquares += (maturity - meanMaturity) ** 2;
  }
  return sumOfProducts / sumOfSquares;
}

/**
 * Continues a pumpkin's recent gain with the slowdown of `curve`. `samples` may be in any order. Returns null unless the
 * latest is from MIN_FORECAST_DAY or later. No result is below the latest weight, even for a target before it.
 */
export function forecastWeight(
  samples: GrowthSample[],
  targetDaysAfterPollination: number,
  curve = TYPICAL_CURVE,
): Forecast | null {
  const sortedSamples = [...samples].sort((first, second) => first.daysAfterPollination - second.daysAfterPollination);
  const latestSample = sortedSamples.at(-1);
  if (!latestSample || latestSample.daysAfterPollination < MIN_FORECAST_DAY) return null;

  const { daysAfterPollination: latestDay, weightLb: latestWeightLb } = latestSample;
  const targetDay = Math.max(latestDay, targetDaysAfterPollination);
  const latestMaturity = calculateMaturity(latestDay, curve);
  const slopeLb = fitSlopeLb(selectRecentSamples(sortedSamples, latestDay), latestSample, curve);
  const gainLb = Math.max(0, slopeLb) * (calculateMaturity(targetDay, curve) - latestMaturity);
  const marginLb = MARGIN_PER_GAIN * gainLb + MARGIN_PER_ROOT_DAY * latestWeightLb * Math.sqrt(targetDay - latestDay);

  const weightLb = latestWeightLb + gainLb;
  return { weightLb, lowerBoundLb: Math.max(latestWeightLb, weightLb - marginLb), upperBoundLb: weightLb + marginLb };
}
