import { calculateCropBounds, type AnnotatedPhoto } from './annotatedPhoto';
import { findLargestObject, MASK_SIZE_PX, type Mask } from './mask';
import { buildConvexHull, calculateArea, type Point } from './polygon';

export interface Outline {
  /** Convex hull in photo pixels. A tape also bridges every concavity. */
  contour: Point[];
  /** Fraction of the contour's area that the mask fills. Leaves in front of the pumpkin lower it. */
  solidity: number;
  /** The object reaches the edge of the crop, so the photo's edge or the bounding box cuts it off. */
  isCutOff: boolean;
}

/** The model outlines any object. An ellipse fills 79% of its bounding box, so much less than that is no pumpkin. */
const MIN_BOX_COVERAGE = 0.4;

/** Returns the outline of the object in `mask`, which covers the crop of `photo`, or null if there is no usable one. */
export function extractOutline(mask: Mask, photo: AnnotatedPhoto): Outline | null {
  const crop = calculateCropBounds(photo);
  const scaleX = (crop.right - crop.left) / MASK_SIZE_PX;
  const scaleY = (crop.bottom - crop.top) / MASK_SIZE_PX;
  const objectPixels = findLargestObject(mask);

  const { left, top, right, bottom } = photo.boundingBox;
  const boxCoverage = (objectPixels.length * scaleX * scaleY) / ((right - left) * (bottom - top));
  if (boxCoverage < MIN_BOX_COVERAGE) return null;

  const hull = buildConvexHull(objectPixels);
  return {
    contour: hull.map(([x, y]) => [crop.left + (x + 0.5) * scaleX, crop.top + (y + 0.5) * scaleY]),
    solidity: Math.min(1, objectPixels.length / calculateArea(hull)),
    isCutOff: hull.flat().some((coordinate) => coordinate === 0 || coordinate === MASK_SIZE_PX - 1),
  };
}
