import type { Sharp } from 'sharp';

/**
 * Resizes `image` to a model's square input and returns interleaved 8-bit sRGB values. Call it on the main thread:
 * sharp has threads of its own, and an aborted task terminates its worker, which native code does not survive.
 */
export function readRgbSquare(image: Sharp, sizePx: number, fit: 'cover' | 'fill'): Promise<Uint8Array> {
  return image.resize(sizePx, sizePx, { fit }).flatten({ background: 'white' }).toColourspace('srgb').raw().toBuffer();
}
