import type { FormulaId } from '../../../../common/weightFormula';
import { MAX_LENGTH_IN, MIN_LENGTH_IN } from '../sync/recordConstants';
import type { Point } from './polygon';
import type { Rejection } from './rejections';
import type { PhotoEstimate } from './routes';
import type { View } from './shapeFit';
import { measureFromOneView, measureFromTwoViews, type PumpkinMeasurement } from './tapeLengths';
import { assessUncertainty } from './uncertainty';
import { calculateWeightRange } from './weightRange';

export interface EstimateOptions {
  ssToStRatio?: number;
  formulaId?: FormulaId;
}

function roundToDigits(value: number, fractionDigitCount: number): number {
  return Number(value.toFixed(fractionDigitCount));
}

function normalizeContour({ outline, photo }: View): Point[] {
  return outline.contour.map(([x, y]) => [roundToDigits(x / photo.widthPx, 4), roundToDigits(y / photo.heightPx, 4)]);
}

/** A diverged fit has NaN or negative values, or puts the camera inside the shape; each fails a comparison here. */
function isPlausible({ lengths, fits }: PumpkinMeasurement): boolean {
  return (
    Object.values(lengths).every((lengthIn) => lengthIn >= MIN_LENGTH_IN && lengthIn <= MAX_LENGTH_IN) &&
    fits.every(({ shape, baseCenter }) => shape.heightIn > 0 && shape.depthIn / 2 < baseCenter.forwardIn)
  );
}

export function estimateFromViews(
  sideView: View,
  endView: View | null,
  { ssToStRatio, formulaId }: EstimateOptions = {},
): PhotoEstimate | Rejection {
  const measurement = endView ? measureFromTwoViews(sideView, endView) : measureFromOneView(sideView, ssToStRatio);
  if (!isPlausible(measurement)) return { rejectionCode: 'implausible_size', isEndView: false };

  // The weight comes from the rounded lengths, so that it does not change when the app saves them.
  const cc = roundToDigits(measurement.lengths.ccIn, 1);
  const ss = roundToDigits(measurement.lengths.ssIn, 1);
  const st = roundToDigits(measurement.lengths.stIn, 1);
  const { relativeError, confidence, limitingFactors } = assessUncertainty(measurement);
  return {
    cc,
    ss,
    st,
    ...calculateWeightRange(cc + ss + st, relativeError, formulaId),
    confidence: roundToDigits(confidence, 2),
    limitingFactors,
    contour: normalizeContour(sideView),
    endViewContour: endView && normalizeContour(endView),
  };
}
