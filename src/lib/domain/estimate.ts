import { estimateWeightLb, LIKELY_WEIGHT_RATIOS, type FormulaId } from '@common/weightFormula';

import { roundToDigits } from './numbers';
import type { Measurement, TapeLengths } from './records';

export const TAPE_DIMENSIONS = ['ccIn', 'ssIn', 'stIn'] as const;

export type TapeDimension = (typeof TAPE_DIMENSIONS)[number];

const MIN_FORMULA_OTT_IN = 60;
export const MAX_FORMULA_OTT_IN = 600;

export interface EstimatedMeasurement extends Measurement {
  ottIn: number;
  estWeightLb: number;
}

export interface WeightRange {
  lowerBoundLb: number;
  upperBoundLb: number;
}

export function calculateOttIn({ ccIn, ssIn, stIn }: TapeLengths): number {
  return roundToDigits(ccIn + ssIn + stIn, 4);
}

export function isOutsideFormulaRange(ottIn: number): boolean {
  return ottIn < MIN_FORMULA_OTT_IN || ottIn > MAX_FORMULA_OTT_IN;
}

/** Derived values are computed on read, so that a change of formulaId cannot look like growth. */
export function addEstimate(measurement: Measurement, formulaId: FormulaId): EstimatedMeasurement {
  const ottIn = calculateOttIn(measurement);
  return { ...measurement, ottIn, estWeightLb: estimateWeightLb(ottIn, formulaId) };
}

/** The scale weight to expect at ottIn. The ratios were measured against the default chart, so it takes no formulaId. */
export function calculateLikelyRange(ottIn: number): WeightRange {
  const weightLb = estimateWeightLb(ottIn);
  return { lowerBoundLb: weightLb * LIKELY_WEIGHT_RATIOS.lower, upperBoundLb: weightLb * LIKELY_WEIGHT_RATIOS.upper };
}
