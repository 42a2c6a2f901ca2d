import { calculateDistance, type Bounds, type Point } from './polygon';

/** A photo's geometry and the grower's marks on it, in pixels of the upright image from its top left corner. */
export interface AnnotatedPhoto {
  widthPx: number;
  heightPx: number;
  focalLengthPx: number;
  boundingBox: Bounds;
  referencePoints: [Point, Point];
}

/** The same marks as the app sends them, in 0 to 1 coordinates. */
export interface Annotation {
  boundingBox: [number, number, number, number];
  referencePoints: [Point, Point];
  focalLength35mm?: number;
}

/** The main camera of most phones. */
const DEFAULT_FOCAL_LENGTH_35MM = 26;
/** A 35 mm equivalent focal length is defined by the diagonal of a 36 × 24 mm frame. */
const FULL_FRAME_DIAGONAL_MM = Math.hypot(36, 24);
const CROP_MARGIN_FRACTION = 0.03;
/** The long edge of the photos that the app uploads. */
const UPLOAD_LONG_EDGE_PX = 1600;

export function buildAnnotatedPhoto(annotation: Annotation, widthPx: number, heightPx: number): AnnotatedPhoto {
  const { boundingBox, referencePoints } = annotation;
  // EXIF reports an unknown focal length as 0.
  const focalLength35mm = annotation.focalLength35mm || DEFAULT_FOCAL_LENGTH_35MM;
  const [left, top, right, bottom] = boundingBox;
  const convertToPixels = ([x, y]: Point): Point => [x * widthPx, y * heightPx];
  return {
    widthPx,
    heightPx,
    focalLengthPx: (focalLength35mm / FULL_FRAME_DIAGONAL_MM) * Math.hypot(widthPx, heightPx),
    boundingBox: { left: left * widthPx, top: top * heightPx, right: right * widthPx, bottom: bottom * heightPx },
    referencePoints: [convertToPixels(referencePoints[0]), convertToPixels(referencePoints[1])],
  };
}

/** Returns the whole-pixel region to segment: the bounding box plus a margin, clipped to the photo. */
export function calculateCropBounds({ boundingBox, widthPx, heightPx }: AnnotatedPhoto): Bounds {
  const { left, top, right, bottom } = boundingBox;
  const marginX = (right - left) * CROP_MARGIN_FRACTION;
  const marginY = (bottom - top) * CROP_MARGIN_FRACTION;
  return {
    left: Math.max(0, Math.floor(left - marginX)),
    top: Math.max(0, Math.floor(top - marginY)),
    right: Math.min(widthPx, Math.ceil(right + marginX)),
    bottom: Math.min(heightPx, Math.ceil(bottom + marginY)),
  };
}

/** Returns the distance between the markers, ignoring resolution above UPLOAD_LONG_EDGE_PX. */
export function calculateReferenceLengthPx({ referencePoints, widthPx, heightPx }: AnnotatedPhoto): number {
  const scale = Math.min(1, UPLOAD_LONG_EDGE_PX / Math.max(widthPx, heightPx));
  return calculateDistance(...referencePoints) * scale;
}
