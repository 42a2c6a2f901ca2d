import type { Box, Point } from './imageLayout';
import type { PickedPhoto } from './photos';
import type { Measurement } from './records';

export const MARKER_NAMES = ['top', 'bottom'] as const;

export type MarkerName = (typeof MARKER_NAMES)[number];

/** The two ends of the reference. */
export type Markers = Record<MarkerName, Point>;

export interface Corner {
  xEdge: 'left' | 'right';
  yEdge: 'top' | 'bottom';
}

/** A photo for the photo estimate, with the grower's marks in image coordinates. */
export interface AnnotatedPhoto {
  id: string;
  picked: PickedPhoto;
  frame: Box;
  markers: Markers;
}

export const CORNERS: Corner[] = [
  { xEdge: 'left', yEdge: 'top' },
  { xEdge: 'right', yEdge: 'top' },
  { xEdge: 'right', yEdge: 'bottom' },
  { xEdge: 'left', yEdge: 'bottom' },
];

const MIN_FRAME_EDGE = 0.04;
const INITIAL_FRAME: Box = { left: 0.25, top: 0.3, right: 0.75, bottom: 0.7 };
const INITIAL_MARKERS: Markers = { top: { x: 0.8, y: 0.35 }, bottom: { x: 0.8, y: 0.65 } };

export function createAnnotatedPhoto(id: string, picked: PickedPhoto): AnnotatedPhoto {
  return { id, picked, frame: INITIAL_FRAME, markers: INITIAL_MARKERS };
}

export function getCornerPoint(frame: Box, { xEdge, yEdge }: Corner): Point {
  return { x: frame[xEdge], y: frame[yEdge] };
}

export function listCornerPoints(frame: Box): Point[] {
  return CORNERS.map((corner) => getCornerPoint(frame, corner));
}

export function listAnnotatedPoints({ frame, markers }: AnnotatedPhoto): Point[] {
  return [...listCornerPoints(frame), markers.top, markers.bottom];
}

/** A corner stops short of the opposite edges, so the frame cannot collapse or invert. */
export function moveCorner(frame: Box, { xEdge, yEdge }: Corner, { x, y }: Point): Box {
  return {
    left: xEdge === 'left' ? Math.min(x, frame.right - MIN_FRAME_EDGE) : frame.left,
    top: yEdge === 'top' ? Math.min(y, frame.bottom - MIN_FRAME_EDGE) : frame.top,
    right: xEdge === 'right' ? Math.max(x, frame.left + MIN_FRAME_EDGE) : frame.right,
    bottom: yEdge === 'bottom' ? Math.max(y, frame.top + MIN_FRAME_EDGE) : frame.bottom,
  };
}

/** A marker at its initial position would give a plausible but arbitrary scale. */
export function areMarkersPlaced(markers: Markers): boolean {
  return MARKER_NAMES.every(
    (name) => markers[name].x !== INITIAL_MARKERS[name].x || markers[name].y !== INITIAL_MARKERS[name].y,
  );
}

/** Returns SS ÷ ST of the last tape measurement. `measurements` is in date order. */
export function findSsToStRatio(measurements: Measurement[]): number | undefined {
  const lastTaped = measurements.filter(({ source }) => source === 'manual').at(-1);
  return lastTaped && lastTaped.ssIn / lastTaped.stIn;
}
