import { clampNumber } from './numbers';
import type { ImageSize } from './photos';

// Image coordinates run from 0 to 1, and canvas coordinates are in points. Both start at the top left.

export interface Point {
  x: number;
  y: number;
}

export type Box = Record<'left' | 'top' | 'right' | 'bottom', number>;

export interface ImageLayout {
  canvasSize: ImageSize;
  /** The whole image in canvas coordinates. It overflows the canvas when zoomed in. */
  imageRect: ImageSize & { left: number; top: number };
}

export const WHOLE_IMAGE: Box = { left: 0, top: 0, right: 1, bottom: 1 };

const FOCUS_MARGIN_FRACTION = 0.25;

/** Returns the bounds of `points` plus a margin, clipped to the image. */
export function calculateFocusBox(points: Point[]): Box {
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
  const [top, bottom] = [Math.min(...yValues), Math.max(...yValues)];
  const marginX = (right - left) * FOCUS_MARGIN_FRACTION;
  const marginY = (bottom - top) * FOCUS_MARGIN_FRACTION;
  return {
    left: Math.max(0, left - marginX),
    top: Math.max(0, top - marginY),
    right: Math.min(1, right + marginX),
    bottom: Math.min(1, bottom + marginY),
  };
}

/** Centres focusCenter along one axis, as far as that leaves no gap beside the image. */
function calculateOffset(canvasLength: number, imageLength: number, focusCenter: number): number {
  if (imageLength <= canvasLength) return (canvasLength - imageLength) / 2;
  return clampNumber(canvasLength / 2 - focusCenter * imageLength, canvasLength - imageLength, 0);
}

/** Scales the image so that focusBox just fits the canvas. */
export function calculateImageLayout(imageSize: ImageSize, canvasSize: ImageSize, focusBox: Box): ImageLayout {
  const scale = Math.min(
    canvasSize.width / ((focusBox.right - focusBox.left) * imageSize.width),
    canvasSize.height / ((focusBox.bottom - focusBox.top) * imageSize.height),
  );
  const width = imageSize.width * scale;
  const height = imageSize.height * scale;
  const left = calculateOffset(canvasSize.width, width, (focusBox.left + focusBox.right) / 2);
  const top = calculateOffset(canvasSize.height, height, (focusBox.top + focusBox.bottom) / 2);
  return { canvasSize, imageRect: { left, top, width, height } };
}

export function toCanvasPoint({ x, y }: Point, { imageRect }: ImageLayout): Point {
  return { x: imageRect.left + x * imageRect.width, y: imageRect.top + y * imageRect.height };
}

/** Returns the nearest point of the image's visible part. */
export function toImagePoint({ x, y }: Point, { canvasSize, imageRect }: ImageLayout): Point {
  const visibleX = clampNumber(x, 0, canvasSize.width);
  const visibleY = clampNumber(y, 0, canvasSize.height);
  return {
    x: clampNumber((visibleX - imageRect.left) / imageRect.width, 0, 1),
    y: clampNumber((visibleY - imageRect.top) / imageRect.height, 0, 1),
  };
}
