import { calculateReferenceLengthPx } from './annotatedPhoto';
import { findReferenceFootY, type ShapeFit } from './shapeFit';
import type { PumpkinMeasurement } from './tapeLengths';

export const LIMITING_FACTORS = [
  'single_view',
  'short_reference',
  'misplaced_reference',
  'too_close',
  'unclear_outline',
  'cut_off',
  'views_disagree',
] as const;

export type LimitingFactor = (typeof LIMITING_FACTORS)[number];

interface Uncertainty {
  /** Standard deviation of the OTT, as a fraction of it. */
  relativeError: number;
  /** Probability that the OTT is within OTT_TOLERANCE of a tape measurement. */
  confidence: number;
  /** The error sources that are worth a new photo, largest first. */
  limitingFactors: LimitingFactor[];
}

// The error budget. Each value is an assumed standard deviation; those without a unit are fractions of the OTT.
const SHAPE_MODEL_ERROR = 0.015;
const DEPTH_ERRORS = { endView: 0, tapeRatio: 0.02, assumed: 0.045 };
const MARKER_ERROR_PX = 3;
const REFERENCE_POSITION_ERROR_IN = 3;
/** A reference that is not seen to stand beside the middle may be anywhere between the middle and the front. */
const MISPLACED_REFERENCE_DEPTH_FRACTION = 0.25;
const CUT_OFF_ERROR = 0.1;

const MIN_LIMITING_ERROR = 0.03;
const OTT_TOLERANCE = 0.05;
/** For a standard normal Z, P(|Z| < z) is within 0.02 of tanh(0.851 z). */
const NORMAL_APPROXIMATION_SLOPE = 0.851;

function calculateMisplacementError({ view, shape, baseCenter }: ShapeFit): number {
  if (findReferenceFootY(view) !== null) return 0;
  return (MISPLACED_REFERENCE_DEPTH_FRACTION * shape.depthIn) / baseCenter.forwardIn;
}

function calculateErrorsByFactor({ depthSource, fits }: PumpkinMeasurement): Record<LimitingFactor, number> {
  const findMax = (getValue: (fit: ShapeFit) => number): number => Math.max(...fits.map(getValue));
  const heightsIn = fits.map(({ shape }) => shape.heightIn);
  return {
    single_view: DEPTH_ERRORS[depthSource],
    short_reference: findMax(({ view }) => (Math.SQRT2 * MARKER_ERROR_PX) / calculateReferenceLengthPx(view.photo)),
    misplaced_reference: findMax(calculateMisplacementError),
    too_close: findMax(({ baseCenter }) => REFERENCE_POSITION_ERROR_IN / baseCenter.forwardIn),
    // A relative error in area is half as large in length.
    unclear_outline: findMax(({ view }) => (1 - view.outline.solidity) / 2),
    cut_off: findMax(({ view }) => (view.outline.isCutOff ? CUT_OFF_ERROR : 0)),
    // Both views show the same height, so half of their difference is the least error in scale.
    views_disagree: Math.log(Math.max(...heightsIn) / Math.min(...heightsIn)) / 2,
  };
}

/** Combines the independent error sources of `measurement` in quadrature. */
export function assessUncertainty(measurement: PumpkinMeasurement): Uncertainty {
  const errors = calculateErrorsByFactor(measurement);
  const relativeError = Math.hypot(SHAPE_MODEL_ERROR, ...Object.values(errors));
  const limitingFactors = LIMITING_FACTORS.filter((factor) => errors[factor] >= MIN_LIMITING_ERROR);
  return {
    relativeError,
    confidence: Math.tanh((NORMAL_APPROXIMATION_SLOPE * OTT_TOLERANCE) / relativeError),
    limitingFactors: limitingFactors.toSorted((first, second) => errors[second] - errors[first]),
  };
}
