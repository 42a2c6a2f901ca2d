import type { AnnotatedPhoto } from './annotatedPhoto';
import { calculateDistance, type Point } from './polygon';

/** Inches from the point on the ground below the camera. */
export interface WorldPoint {
  rightIn: number;
  forwardIn: number;
  upIn: number;
}

/** A pinhole camera without roll, above level ground. */
export interface Camera {
  focalLengthPx: number;
  principalPoint: Point;
  heightIn: number;
  /** Positive values point the camera downwards. */
  pitchRadians: number;
}

/** 0.8 m: the guide asks the grower to crouch. */
const CROUCHED_CAMERA_HEIGHT_IN = 31.5;
/** A close-up of a young fruit cannot have been taken from full crouching height and still show its side. */
const MAX_HEIGHT_TO_RANGE_RATIO = 1 / 3;

/** Returns a level camera for `photo`. The shape fit finds the pitch. */
export function createLevelCamera(photo: AnnotatedPhoto, referenceLengthIn: number): Camera {
  const rangeIn = (referenceLengthIn * photo.focalLengthPx) / calculateDistance(...photo.referencePoints);
  return {
    focalLengthPx: photo.focalLengthPx,
    principalPoint: [photo.widthPx / 2, photo.heightPx / 2],
    heightIn: Math.min(CROUCHED_CAMERA_HEIGHT_IN, rangeIn * MAX_HEIGHT_TO_RANGE_RATIO),
    pitchRadians: 0,
  };
}

export function projectPoint(camera: Camera, { rightIn, forwardIn, upIn }: WorldPoint): Point {
  const { focalLengthPx, principalPoint, heightIn, pitchRadians } = camera;
  const belowCameraIn = heightIn - upIn;
  const depthIn = forwardIn * Math.cos(pitchRadians) + belowCameraIn * Math.sin(pitchRadians);
  const belowAxisIn = belowCameraIn * Math.cos(pitchRadians) - forwardIn * Math.sin(pitchRadians);
  const pixelsPerInch = focalLengthPx / depthIn;
  return [principalPoint[0] + rightIn * pixelsPerInch, principalPoint[1] + belowAxisIn * pixelsPerInch];
}

/** Returns the angle by which the image row `y` lies below the optical axis. */
export function calculateRowAngleRadians({ focalLengthPx, principalPoint }: Camera, y: number): number {
  return Math.atan2(y - principalPoint[1], focalLengthPx);
}

/** Intersects the ray through a pixel with the vertical plane one unit in front of the camera. */
function intersectUnitPlane({ focalLengthPx, principalPoint, pitchRadians }: Camera, [x, y]: Point): Point {
  const right = x - principalPoint[0];
  const belowAxis = y - principalPoint[1];
  const forward = focalLengthPx * Math.cos(pitchRadians) - belowAxis * Math.sin(pitchRadians);
  const down = focalLengthPx * Math.sin(pitchRadians) + belowAxis * Math.cos(pitchRadians);
  return [right / forward, down / forward];
}

/** Returns the horizontal distance to the vertical plane in which the markers are `referenceLengthIn` apart. */
export function calculateReferenceDistanceIn(
  camera: Camera,
  [start, end]: [Point, Point],
  referenceLengthIn: number,
): number {
  return referenceLengthIn / calculateDistance(intersectUnitPlane(camera, start), intersectUnitPlane(camera, end));
}
