import metadata from '../../../models/leafClassifier.json' with { type: 'json' };
import { convertUploadedImage } from '../../http/imageUpload';
import { readRgbSquare } from '../ai/images';

/** Returns the classifier's input: the central square of the photo, which is cropped and never stretched. */
export async function decodeLeafPhoto(file: Blob): Promise<Uint8Array> {
  return convertUploadedImage(await file.bytes(), (image) => readRgbSquare(image, metadata.inputSizePx, 'cover'));
}
