import type { Point } from './polygon';

/** Edge length of the segmentation model's input and output. */
export const MASK_SIZE_PX = 320;

/** A MASK_SIZE_PX square in row-major order: 1 for foreground, 0 for background. */
export type Mask = Uint8Array;

/** The opening removes whatever is narrower than an eighth of the crop: a stem, a vine or a touching yardstick. */
const OPENING_RADIUS_PX = MASK_SIZE_PX / 16;

function listDiskOffsets(radiusPx: number): Point[] {
  const offsets: Point[] = [];
  for (let y = -radiusPx; y <= radiusPx; y++) {
    for (let x = -radiusPx; x <= radiusPx; x++) {
      if (Math.hypot(x, y) <= radiusPx) offsets.push([x, y]);
    }
  }
  return offsets;
}

const NEIGHBOR_OFFSETS = listDiskOffsets(1);

/** The structuring element is a ring and its centre, which has a tenth of a filled disk's pixels to test. */
const STRUCTURING_ELEMENT = listDiskOffsets(OPENING_RADIUS_PX).filter(
  ([x, y]) => (x === 0 && y === 0) || Math.hypot(x, y) > OPENING_RADIUS_PX - 1,
);

function isForeground(mask: Mask, x: number, y: number): boolean {
  const isInsideMask = x >= 0 && x < MASK_SIZE_PX && y >= 0 && y < MASK_SIZE_PX;
  return isInsideMask && mask[y * MASK_SIZE_PX + x] === 1;
}

function listForegroundPixels(mask: Mask): Point[] {
  const pixels: Point[] = [];
  for (const [index, value] of mask.entries()) {
    if (value === 1) pixels.push([index % MASK_SIZE_PX, Math.floor(index / MASK_SIZE_PX)]);
  }
  return pixels;
}

function erodeMask(mask: Mask): Mask {
  const erodedMask = new Uint8Array(mask.length);
  for (const [x, y] of listForegroundPixels(mask)) {
    if (STRUCTURING_ELEMENT.every(([offsetX, offsetY]) => isForeground(mask, x + offsetX, y + offsetY))) {
      erodedMask[y * MASK_SIZE_PX + x] = 1;
    }
  }
  return erodedMask;
}

/** `pixels` come from an eroded mask, so every dilated pixel is inside the mask. */
function dilatePixels(pixels: Point[]): Point[] {
  const dilatedMask = new Uint8Array(MASK_SIZE_PX * MASK_SIZE_PX);
  for (const [x, y] of pixels) {
    for (const [offsetX, offsetY] of STRUCTURING_ELEMENT) {
      dilatedMask[(y + offsetY) * MASK_SIZE_PX + x + offsetX] = 1;
    }
  }
  return listForegroundPixels(dilatedMask);
}

/** Clears the 4-connected component that contains `start` from `mask` and returns its pixels. */
function removeComponent(mask: Mask, start: Point): Point[] {
  const component: Point[] = [];
  const stack = [start];
  for (let pixel = stack.pop(); pixel; pixel = stack.pop()) {
    const [x, y] = pixel;
    if (!isForeground(mask, x, y)) continue;
    mask[y * MASK_SIZE_PX + x] = 0;
    component.push(pixel);
    for (const [offsetX, offsetY] of NEIGHBOR_OFFSETS) {
      stack.push([x + offsetX, y + offsetY]);
    }
  }
  return component;
}

function findLargestComponent(mask: Mask): Point[] {
  const unvisitedMask = mask.slice();
  let largestComponent: Point[] = [];
  for (const pixel of listForegroundPixels(mask)) {
    const component = removeComponent(unvisitedMask, pixel);
    if (component.length > largestComponent.length) largestComponent = component;
  }
  return largestComponent;
}

/** Returns the pixels of the largest object in `mask`, without its thin attachments (a morphological opening). */
export function findLargestObject(mask: Mask): Point[] {
  return dilatePixels(findLargestComponent(erodeMask(mask)));
}
