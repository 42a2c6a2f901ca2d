import { estimateWeightLb, LIKELY_WEIGHT_RATIOS, type FormulaId } from '../../../../common/weightFormula';

interface WeightRange {
  weightLb: number;
  lowerBoundLb: number;
  upperBoundLb: number;
}

/** Eight in ten normal samples lie within this many standard deviations. */
const INTERVAL_Z_SCORE = 1.2816;

/** Returns the chart weight and the 80% interval of the weight on a scale: the photo's error and the chart's own. */
export function calculateWeightRange(ottIn: number, relativeError: number, formulaId?: FormulaId): WeightRange {
  const weightLb = estimateWeightLb(ottIn, formulaId);
  const ottFactor = Math.exp(INTERVAL_Z_SCORE * relativeError);

  function calculateSpread(boundOttIn: number, chartRatio: number): number {
    const photoRatio = estimateWeightLb(boundOttIn, formulaId) / weightLb;
    return Math.exp(Math.hypot(Math.log(photoRatio), Math.log(chartRatio)));
  }

  return {
    weightLb,
    lowerBoundLb: Math.round(weightLb / calculateSpread(ottIn / ottFactor, LIKELY_WEIGHT_RATIOS.lower)),
    upperBoundLb: Math.round(weightLb * calculateSpread(ottIn * ottFactor, LIKELY_WEIGHT_RATIOS.upper)),
  };
}
