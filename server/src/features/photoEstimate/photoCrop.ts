import { convertUploadedImage } from '../../http/imageUpload';
import { readRgbSquare } from '../ai/images';
import { buildAnnotatedPhoto, calculateCropBounds, type AnnotatedPhoto, type Annotation } from './annotatedPhoto';
import { MASK_SIZE_PX } from './mask';

export interface PhotoCrop {
  photo: AnnotatedPhoto;
  /** The crop as the segmentation model takes it. */
  rgbPixels: Uint8Array;
}

export function cropPhoto(imageBytes: Uint8Array, annotation: Annotation): Promise<PhotoCrop> {
  return convertUploadedImage(imageBytes, async (image) => {
    const { autoOrient: uprightSize } = await image.metadata();
    const photo = buildAnnotatedPhoto(annotation, uprightSize.width, uprightSize.height);
    const { left, top, right, bottom } = calculateCropBounds(photo);
    const croppedImage = image.extract({ left, top, width: right - left, height: bottom - top });
    return { photo, rgbPixels: await readRgbSquare(croppedImage, MASK_SIZE_PX, 'fill') };
  });
}
