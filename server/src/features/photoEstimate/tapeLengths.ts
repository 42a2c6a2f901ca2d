import { calculateObservedArcIn, createInitialFit, refineFit, type ShapeFit, type View } from './shapeFit';
import { calculateArcIn, calculateGirthIn } from './superellipsoid';

interface TapeLengths {
  ccIn: number;
  ssIn: number;
  stIn: number;
}

export interface PumpkinMeasurement {
  lengths: TapeLengths;
  /** Where the side-to-side extent, which the side view does not show, came from. */
  depthSource: 'endView' | 'tapeRatio' | 'assumed';
  /** One fit per view. */
  fits: ShapeFit[];
}

const FIT_ITERATION_COUNT = 12;
const BISECTION_STEP_COUNT = 20;
/** The search for the hidden width covers half to twice the length. */
const MAX_ASPECT_RATIO = 2;
/** SS and ST differ by about this factor at MAX_ASPECT_RATIO. A tape ratio beyond it comes from a typing error. */
const MAX_ARC_RATIO = 1.5;

function isPlausibleRatio(ssToStRatio: number): boolean {
  return ssToStRatio <= MAX_ARC_RATIO && ssToStRatio >= 1 / MAX_ARC_RATIO;
}

/** Returns the depth at which SS is `ssToStRatio` times the ST of `sideFit`. */
function solveDepthIn(sideFit: ShapeFit, ssToStRatio: number): number {
  const { widthIn, heightIn } = sideFit.shape;
  const targetArcIn = ssToStRatio * calculateObservedArcIn(sideFit);
  let lowerIn = widthIn / MAX_ASPECT_RATIO;
  let upperIn = widthIn * MAX_ASPECT_RATIO;
  for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
    const middleIn = (lowerIn + upperIn) / 2;
    if (calculateArcIn(middleIn, heightIn) < targetArcIn) {
      lowerIn = middleIn;
    } else {
      upperIn = middleIn;
    }
  }
  return (lowerIn + upperIn) / 2;
}

/** Measures from the side view alone. Without `ssToStRatio`, the pumpkin is assumed to be as wide as it is long. */
export function measureFromOneView(sideView: View, ssToStRatio?: number): PumpkinMeasurement {
  const hasTapeRatio = ssToStRatio !== undefined && isPlausibleRatio(ssToStRatio);
  let fit = createInitialFit(sideView);
  for (let iteration = 0; iteration < FIT_ITERATION_COUNT; iteration++) {
    fit = refineFit(fit, hasTapeRatio ? solveDepthIn(fit, ssToStRatio) : fit.shape.widthIn);
  }

  const { widthIn, depthIn, heightIn } = fit.shape;
  return {
    lengths: {
      ccIn: calculateGirthIn(widthIn, depthIn),
      ssIn: calculateArcIn(depthIn, heightIn),
      stIn: calculateObservedArcIn(fit),
    },
    depthSource: hasTapeRatio ? 'tapeRatio' : 'assumed',
    fits: [fit],
  };
}

/** Measures from two perpendicular views: the width in each is the depth in the other. */
export function measureFromTwoViews(sideView: View, endView: View): PumpkinMeasurement {
  let sideFit = createInitialFit(sideView);
  let endFit = createInitialFit(endView);
  for (let iteration = 0; iteration < FIT_ITERATION_COUNT; iteration++) {
    sideFit = refineFit(sideFit, endFit.shape.widthIn);
    endFit = refineFit(endFit, sideFit.shape.widthIn);
  }

  return {
    lengths: {
      ccIn: calculateGirthIn(sideFit.shape.widthIn, endFit.shape.widthIn),
      ssIn: calculateObservedArcIn(endFit),
      stIn: calculateObservedArcIn(sideFit),
    },
    depthSource: 'endView',
    fits: [sideFit, endFit],
  };
}
