import { listRecords } from '@/lib/repositories/recordStorage';

import type { Device } from './support/device';
import { expect, test } from './support/fixtures';
import { addGalleryPhotos, drawPatchPhoto } from './support/photos';
import { bertha } from './support/sampleGarden';
import { launchWithSampleJournal, newestPhoto } from './support/sampleJournal';

const viewerUrl = `/photos/${newestPhoto.id}?scopeType=pumpkin&scopeId=${bertha.id}`;

const EXIF_SEGMENT = Buffer.from(
  [
    'ffe10040457869660000', // APP1 marker, length and "Exif"
    '4d4d002a000000080002', // TIFF header and a directory of two tags
    '011200030000000100060000', // Orientation: rotate 90° clockwise
    '88250004000000010000002600000000', // Offset of the GPS directory
    '000100010002000000024e00000000000000', // GPSLatitudeRef: N
  ].join(''),
  'hex',
);

function insertExifSegment(jpeg: Buffer) {
  return Buffer.concat([jpeg.subarray(0, 2), EXIF_SEGMENT, jpeg.subarray(2)]);
}

async function saveEntryWithPhoto(device: Device, image: Buffer) {
  await addGalleryPhotos(device, [image]);
  await device.page.getByRole('button', { name: 'Remove photo 1' }).waitFor();
  await device.pressControl('Save entry');
  await device.page.getByRole('heading', { name: 'Add entry' }).waitFor({ state: 'hidden' });
}

async function readStoredPhoto({ database, page }: Device) {
  const [photo] = await listRecords(database, 'photo');
  return page.evaluate(async (localUri) => {
    const response = await fetch(await globalThis.overtopServices.photoStorage.resolveUri(localUri));
    const blob = await response.blob();
    const { width, height } = await createImageBitmap(blob);
    return { width, height, hasExif: (await blob.text()).includes('Exif') };
  }, photo.localUri);
}

async function dragPhotoLeft({ page }: Device) {
  await page.mouse.move(340, 400);
  await page.mouse.down();
  await page.mouse.move(40, 400, { steps: 10 });
  await page.mouse.up();
}

function getFirstImageBox({ page }: Device) {
  return page.getByRole('img', { name: 'Photo 1 of 6' }).locator('img').boundingBox();
}

test('a rotated photo with a location is stored upright, at 1600 px and without metadata', async ({ device }) => {
  await device.launchApp('/journal/new');

  await saveEntryWithPhoto(device, insertExifSegment(await drawPatchPhoto(device, { width: 2400, height: 1800 })));

  expect(await readStoredPhoto(device)).toEqual({ width: 1200, height: 1600, hasExif: false });
});

test('a saved photo shows after a restart', async ({ device, page }) => {
  await device.launchApp('/journal/new');
  await saveEntryWithPhoto(device, await drawPatchPhoto(device, { width: 640, height: 480 }));

  await device.launchApp('/journal');

  await expect(page.getByRole('button', { name: '1 photo' }).locator('img')).toHaveJSProperty('naturalWidth', 640);
});

test('a file that is not an image gives an error', async ({ device }) => {
  await device.launchApp('/journal/new');

  await addGalleryPhotos(device, [Buffer.from('not an image')]);

  await expect(device.getText('A photo could not be read')).toBeVisible();
});

test('a swipe shows the next photo', async ({ device }) => {
  await launchWithSampleJournal(device, viewerUrl);
  await device.getText('Day 48, Bertha').waitFor();

  await dragPhotoLeft(device);

  await expect(device.getText('Day 41, Bertha')).toBeVisible();
});

test('a pinch zooms the photo', async ({ device, page }) => {
  await launchWithSampleJournal(device, viewerUrl);
  await getFirstImageBox(device);
  const session = await page.context().newCDPSession(page);

  for (const [index, distance] of [30, 50, 70, 100, 140].entries()) {
    const touchPoints = [-distance, distance].map((offset, id) => ({ id, x: 195 + offset, y: 400 }));
    await session.send('Input.dispatchTouchEvent', { type: index === 0 ? 'touchStart' : 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect.poll(async () => (await getFirstImageBox(device)).width).toBeGreaterThan(600);
});

test('after a double tap, a drag pans the photo instead of paging', async ({ device, page }) => {
  await launchWithSampleJournal(device, viewerUrl);
  await page.getByRole('img', { name: 'Photo 1 of 6' }).dblclick();
  await expect.poll(() => getFirstImageBox(device)).toMatchObject({ x: -292.5, width: 975 });

  await dragPhotoLeft(device);

  await expect.poll(async () => (await getFirstImageBox(device)).x).toBeLessThan(-500);
  await expect(device.getText('Day 48, Bertha')).toBeVisible();
});
