export const FORMULA_IDS = ['gpc-2025', 'gpc-2017', 'gpc-2017-first-term'] as const;

export type FormulaId = (typeof FORMULA_IDS)[number];

export const DEFAULT_FORMULA_ID: FormulaId = 'gpc-2025';

/** Eight in ten pumpkins weigh between these multiples of the default chart. */
export const LIKELY_WEIGHT_RATIOS = { lower: 0.88, upper: 1.11 };

/** weightLb = (logisticTerm + powerTerm + offsetLb) × scaleFactor */
interface WeightFormula {
  /** (asymptote / (1 + coefficient × 2^(−ottIn / halvingLengthIn)))³ */
  logisticTerm: { asymptote: number; coefficient: number; halvingLengthIn: number };
  /** (ottIn / divisorIn)^exponent, or null for a formula without this term. */
  powerTerm: { divisorIn: number; exponent: number } | null;
  offsetLb: number;
  scaleFactor: number;
}

const WEIGHT_FORMULAS: Record<FormulaId, WeightFormula> = {
  'gpc-2025': {
    logisticTerm: { asymptote: 12.81, coefficient: 6.87, halvingLengthIn: 97 },
    powerTerm: { divisorIn: 45.9, exponent: 3.014 },
    offsetLb: -10,
    scaleFactor: 1,
  },
  'gpc-2017': {
    logisticTerm: { asymptote: 14.2, coefficient: 7.3, halvingLengthIn: 96 },
    powerTerm: { divisorIn: 51, exponent: 2.91 },
    offsetLb: -8,
    scaleFactor: 0.993,
  },
  'gpc-2017-first-term': {
    logisticTerm: { asymptote: 14.2, coefficient: 7.3, halvingLengthIn: 96 },
    powerTerm: null,
    offsetLb: 0,
    scaleFactor: 1,
  },
};

const MIN_ESTIMATE_LB = 1;

/** Returns the chart weight for an over-the-top total, rounded to 1 lb and never below 1 lb. */
export function estimateWeightLb(ottIn: number, formulaId: FormulaId = DEFAULT_FORMULA_ID): number {
  const { logisticTerm, powerTerm, offsetLb, scaleFactor } = WEIGHT_FORMULAS[formulaId];
  const { asymptote, coefficient, halvingLengthIn } = logisticTerm;
  const logisticLb = (asymptote / (1 + coefficient * 2 ** (-ottIn / halvingLengthIn))) ** 3;
  const powerLb = powerTerm ? (ottIn / powerTerm.divisorIn) ** powerTerm.exponent : 0;
  return Math.max(MIN_ESTIMATE_LB, Math.round((logisticLb + powerLb + offsetLb) * scaleFactor));
}
