import { buildPhoto } from '@dev/testing/builders';

import type { Device } from './device';
import { bertha, sampleGarden } from './sampleGarden';

const photo = buildPhoto({ plantId: bertha.plantId, pumpkinId: bertha.id });

/** Opens Bertha's share picture with one landscape photo: an orange circle between sky and grass. */
export async function launchWithPumpkinPhoto(device: Device) {
  const records = { ...sampleGarden.records, photo: [{ ...photo, localUri: photo.id }] };
  await device.launchApp('/', { ...sampleGarden, records });
  await device.page.evaluate(async (photoId) => {
    const canvas = new OffscreenCanvas(1600, 900);
    const context = canvas.getContext('2d');
    context.fillStyle = '#cfe8fa';
    context.fillRect(0, 0, 1600, 400);
    context.fillStyle = '#5c9c36';
    context.fillRect(0, 400, 1600, 500);
    context.fillStyle = '#ff8a2b';
    context.arc(800, 420, 240, 0, 2 * Math.PI);
    context.fill();
    const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
    await globalThis.overtopServices.photoStorage.storeBytes(photoId, new Uint8Array(await blob.arrayBuffer()));
  }, photo.id);
  await device.launchApp(`/pumpkins/${bertha.id}/share`);
}

/** Returns the red, green, blue and alpha of the pixel at the centre of an image file. */
export function readCenterPixel({ page }: Device, fileBytes: Uint8Array) {
  return page.evaluate(async (bytes) => {
    const bitmap = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
    const context = new OffscreenCanvas(1, 1).getContext('2d');
    context.drawImage(bitmap, -bitmap.width / 2, -bitmap.height / 2);
    return [...context.getImageData(0, 0, 1, 1).data];
  }, Array.from(fileBytes));
}
