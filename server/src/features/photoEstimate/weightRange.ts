import { estimateWeightLb, type FormulaId } from '../../../../common/weightFormula';

interface WeightRange {
  weightLb: number;
  lowerBoundLb: number;
  upperBoundLb: number;
}

/** Eight in ten taped pumpkins weigh between these multiples of the chart weight. */
const CHART_LOWER_RATIO = 0.88;
const CHART_UPPER_RATIO = 1.11;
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
    lowerBoundLb: Math.round(weightLb / calculateSpread(ottIn / ottFactor, CHART_LOWER_RATIO)),
    upperBoundLb: Math.round(weightLb * calculateSpread(ottIn * ottFactor, CHART_UPPER_RATIO)),
  };
}
