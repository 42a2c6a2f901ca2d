import { estimateFromViews, type EstimateOptions } from './estimate';
import { extractOutline, type Outline } from './outline';
import type { PhotoCrop } from './photoCrop';
import type { Rejection } from './rejections';
import type { PhotoEstimate } from './routes';
import { segmentForeground } from './segmentation';
import type { View } from './shapeFit';

interface EstimateTaskInput extends EstimateOptions {
  sideCrop: PhotoCrop;
  endCrop: PhotoCrop | null;
  referenceLengthIn: number;
}

export async function detectOutline({ photo, rgbPixels }: PhotoCrop): Promise<Outline | null> {
  return extractOutline(await segmentForeground(rgbPixels), photo);
}

export async function detectView(crop: PhotoCrop, referenceLengthIn: number): Promise<View | null> {
  const outline = await detectOutline(crop);
  return outline && { photo: crop.photo, outline, referenceLengthIn };
}

/** The worker task: everything from decoded crops to the response. */
export async function estimateFromCrops(input: EstimateTaskInput): Promise<PhotoEstimate | Rejection> {
  const { sideCrop, endCrop, referenceLengthIn, ...options } = input;
  const sideView = await detectView(sideCrop, referenceLengthIn);
  if (!sideView) return { rejectionCode: 'no_outline', isEndView: false };

  const endView = endCrop && (await detectView(endCrop, referenceLengthIn));
  if (endCrop && !endView) return { rejectionCode: 'no_outline', isEndView: true };

  return estimateFromViews(sideView, endView, options);
}
