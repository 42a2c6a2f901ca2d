import type { WorldPoint } from './camera';
import { calculateOverTheTopLength, calculatePerimeter, type Point } from './polygon';

/** A superellipsoid with a flattened base, resting on the ground. Its extents are named as one camera sees them. */
export interface Superellipsoid {
  widthIn: number;
  depthIn: number;
  heightIn: number;
}

/** 2 is an ellipsoid; a giant pumpkin has fuller shoulders. */
const EXPONENT = 2.3;
/** The base is flat at this fraction of the vertical radius below the centre. */
const BASE_RADIUS_FRACTION = 0.7;
/** A multiple of 4, so that the samples include the extreme points. Arc lengths are then accurate to 0.05%. */
const SAMPLE_COUNT = 96;

/** Points on |x|^EXPONENT + |y|^EXPONENT = 1. */
const UNIT_SUPERELLIPSE = Array.from({ length: SAMPLE_COUNT }, (_, index): Point => {
  const angleRadians = (2 * Math.PI * index) / SAMPLE_COUNT;
  const [x, y] = [Math.cos(angleRadians), Math.sin(angleRadians)];
  const norm = (Math.abs(x) ** EXPONENT + Math.abs(y) ** EXPONENT) ** (1 / EXPONENT);
  return [x / norm, y / norm];
});

/** The vertical cross-section through the centre: x from −1 to 1, and height from 0 (ground) to 1 (top). */
const UNIT_PROFILE = UNIT_SUPERELLIPSE.map(([x, y]): Point => [
  x,
  Math.max(0, y + BASE_RADIUS_FRACTION) / (1 + BASE_RADIUS_FRACTION),
]);

/** Samples the surface of `shape`, with the centre of its base at `baseCenter`. */
export function sampleSurface(shape: Superellipsoid, baseCenter: Omit<WorldPoint, 'upIn'>): WorldPoint[] {
  return UNIT_PROFILE.filter(([radius]) => radius >= 0).flatMap(([radius, height]) =>
    UNIT_SUPERELLIPSE.map(([x, y]) => ({
      rightIn: baseCenter.rightIn + (x * radius * shape.widthIn) / 2,
      forwardIn: baseCenter.forwardIn + (y * radius * shape.depthIn) / 2,
      upIn: height * shape.heightIn,
    })),
  );
}

/** Returns the largest horizontal girth. */
export function calculateGirthIn(widthIn: number, depthIn: number): number {
  return calculatePerimeter(UNIT_SUPERELLIPSE.map(([x, y]) => [(x * widthIn) / 2, (y * depthIn) / 2]));
}

/** Returns the ground-to-ground tape length over the top, along the horizontal axis whose extent is `spanIn`. */
export function calculateArcIn(spanIn: number, heightIn: number): number {
  return calculateOverTheTopLength(UNIT_PROFILE.map(([x, height]) => [(x * spanIn) / 2, -height * heightIn]));
}
