import type { AnnotatedPhoto } from './annotatedPhoto';
import {
  calculateReferenceDistanceIn,
  calculateRowAngleRadians,
  createLevelCamera,
  projectPoint,
  type Camera,
} from './camera';
import type { Outline } from './outline';
import { calculateBounds, calculateOverTheTopLength, type Point } from './polygon';
import { calculateArcIn, sampleSurface, type Superellipsoid } from './superellipsoid';

export interface View {
  photo: AnnotatedPhoto;
  outline: Outline;
  referenceLengthIn: number;
}

/** A shape and a camera that together explain one view. */
export interface ShapeFit {
  view: View;
  camera: Camera;
  shape: Superellipsoid;
  /** The centre of the shape's base. The reference stands beside it, so both are `forwardIn` away. */
  baseCenter: { rightIn: number; forwardIn: number };
}

const MAX_REFERENCE_TILT_RADIANS = Math.PI / 9;
/** From the guide's viewpoint, the ground beside the pumpkin's middle appears within this fraction of its outline. */
const MAX_FOOT_HEIGHT_FRACTION = 0.25;

/** Returns the image row of the reference's foot, or null unless it stands upright on the ground beside the middle. */
export function findReferenceFootY({ photo, outline }: View): number | null {
  const reference = calculateBounds(photo.referencePoints);
  const tiltRadians = Math.atan2(reference.right - reference.left, reference.bottom - reference.top);
  const { top, bottom } = calculateBounds(outline.contour);
  const footHeightFraction = (bottom - reference.bottom) / (bottom - top);
  const isBesideBase = footHeightFraction >= 0 && footHeightFraction <= MAX_FOOT_HEIGHT_FRACTION;
  return tiltRadians <= MAX_REFERENCE_TILT_RADIANS && isBesideBase ? reference.bottom : null;
}

/**
 * Returns the observed outline and the projected shape, each cut off at the ground below the pumpkin's middle.
 * An outline's own bottom is the near edge of the base, whose row depends on the size of the base and on the camera
 * height, both assumed. It serves as the ground only where the foot of the reference does not.
 */
function getSilhouettes({ view, camera, shape, baseCenter }: ShapeFit): { observed: Point[]; projected: Point[] } {
  const observed = view.outline.contour;
  const projected = sampleSurface(shape, baseCenter).map((point) => projectPoint(camera, point));
  const observedGroundY = findReferenceFootY(view);
  if (observedGroundY === null) return { observed, projected };

  const [, projectedGroundY] = projectPoint(camera, { ...baseCenter, upIn: 0 });
  return {
    observed: observed.map(([x, y]) => [x, Math.min(y, observedGroundY)]),
    projected: projected.map(([x, y]) => [x, Math.min(y, projectedGroundY)]),
  };
}

/** Returns the starting point of the fit: a flat shape at the reference's pixels-per-inch scale. */
export function createInitialFit(view: View): ShapeFit {
  const camera = createLevelCamera(view.photo, view.referenceLengthIn);
  const forwardIn = calculateReferenceDistanceIn(camera, view.photo.referencePoints, view.referenceLengthIn);
  const inchesPerPixel = forwardIn / camera.focalLengthPx;
  const { left, top, right, bottom } = calculateBounds(view.outline.contour);
  return {
    view,
    camera,
    shape: { widthIn: (right - left) * inchesPerPixel, depthIn: 0, heightIn: (bottom - top) * inchesPerPixel },
    baseCenter: { rightIn: 0, forwardIn },
  };
}

/**
 * Runs one iteration for a shape that is `depthIn` deep. Each of the outline's four bounds fixes one unknown: its size
 * gives the width and height, its centre the lateral position, and its bottom, which is on the ground, the pitch.
 */
export function refineFit(fit: ShapeFit, depthIn: number): ShapeFit {
  const { view, camera, shape, baseCenter } = fit;
  const silhouettes = getSilhouettes({ ...fit, shape: { ...shape, depthIn } });
  const observed = calculateBounds(silhouettes.observed);
  const projected = calculateBounds(silhouettes.projected);

  const pitchErrorRadians =
    calculateRowAngleRadians(camera, projected.bottom) - calculateRowAngleRadians(camera, observed.bottom);
  const nextCamera = { ...camera, pitchRadians: camera.pitchRadians + pitchErrorRadians };
  const centerErrorPx = (observed.left + observed.right - projected.left - projected.right) / 2;
  return {
    view,
    camera: nextCamera,
    shape: {
      widthIn: (shape.widthIn * (observed.right - observed.left)) / (projected.right - projected.left),
      depthIn,
      heightIn: (shape.heightIn * (observed.bottom - observed.top)) / (projected.bottom - projected.top),
    },
    baseCenter: {
      rightIn: baseCenter.rightIn + (centerErrorPx * baseCenter.forwardIn) / camera.focalLengthPx,
      forwardIn: calculateReferenceDistanceIn(nextCamera, view.photo.referencePoints, view.referenceLengthIn),
    },
  };
}

/** Returns the fitted shape's over-the-top length across the view, corrected for a boxy or tapered outline. */
export function calculateObservedArcIn(fit: ShapeFit): number {
  const { observed, projected } = getSilhouettes(fit);
  const correction = calculateOverTheTopLength(observed) / calculateOverTheTopLength(projected);
  return calculateArcIn(fit.shape.widthIn, fit.shape.heightIn) * correction;
}
