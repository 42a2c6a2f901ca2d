import { z } from '@hono/zod-openapi';
import sharp, { type Sharp } from 'sharp';
import { BYTES_PER_MEGABYTE } from './bodyLimit';
import { ApiError } from './errors';

export const MAX_IMAGE_BYTES = 10 * BYTES_PER_MEGABYTE;
const MAX_IMAGE_PIXEL_COUNT = 50_000_000;

/** Allowance for the boundaries and text fields of a multipart body. */
export const MULTIPART_OVERHEAD_BYTES = 64 * 1024;

const SUPPORTED_FORMATS = ['jpeg', 'png', 'webp'];

// No upload is processed twice, so the operation cache would only hold on to memory.
sharp.cache(false);

export const imageFileSchema = z.file().openapi({ type: 'string', format: 'binary' });

function throwInvalidImageError(): never {
  throw new ApiError(
    422,
    'invalid_image',
    'We could not read this photo. Take it again, or choose a JPEG, PNG or WebP image.',
  );
}

/**
 * Checks an upload against the image limits, then passes it to `convert` as an upright sharp pipeline.
 * Throws a 413 ApiError for an oversized image and a 422 ApiError for a corrupt or unsupported one.
 */
export async function convertUploadedImage<Result>(
  imageBytes: Uint8Array,
  convert: (image: Sharp) => Promise<Result>,
): Promise<Result> {
  if (imageBytes.byteLength > MAX_IMAGE_BYTES) {
    throw new ApiError(413, 'image_too_large', `An image must be at most ${MAX_IMAGE_BYTES / BYTES_PER_MEGABYTE} MB.`);
  }
  if (imageBytes.byteLength === 0) throwInvalidImageError();

  // metadata() reads only the header, so the pixel limit is checked before anything is decoded.
  const image = sharp(imageBytes, { autoOrient: true, limitInputPixels: false });
  const { format, width, height } = await image.metadata().catch(throwInvalidImageError);
  if (!SUPPORTED_FORMATS.includes(format)) throwInvalidImageError();
  if (width * height > MAX_IMAGE_PIXEL_COUNT) {
    throw new ApiError(413, 'image_too_large', `An image must be at most ${MAX_IMAGE_PIXEL_COUNT / 1e6} megapixels.`);
  }
  return convert(image).catch(throwInvalidImageError);
}
