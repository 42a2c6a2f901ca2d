import { addGalleryPhotos, drawPatchPhoto } from '../support/photos';
import { northPlot, sampleGarden, tiny } from '../support/sampleGarden';
import { launchWithSampleJournal, missingPhoto, newestPhoto } from '../support/sampleJournal';
import { defineScene } from '../support/scene';

const scopeQuery = `?scopeType=plant&scopeId=${northPlot.id}`;
const viewerUrl = `/photos/${newestPhoto.id}${scopeQuery}`;
const comparisonUrl = `/photos/compare${scopeQuery}`;

defineScene('photos-empty', (device) => device.launchApp(`/photos${scopeQuery}`, sampleGarden));

defineScene('photos-gallery', (device) => launchWithSampleJournal(device, `/photos${scopeQuery}`));

defineScene('photos-viewer', (device) => launchWithSampleJournal(device, viewerUrl));

defineScene('photos-missing-file', (device) =>
  launchWithSampleJournal(device, `/photos/${missingPhoto.id}${scopeQuery}`),
);

defineScene('photos-tags', async (device) => {
  await launchWithSampleJournal(device, viewerUrl);
  await device.pressControl('Edit tags: Fruit');
});

defineScene('photos-comparison', (device) => launchWithSampleJournal(device, comparisonUrl));

defineScene('photos-comparison-stacked', async (device) => {
  await launchWithSampleJournal(device, comparisonUrl);
  await device.pressControl('Show one above the other');
});

defineScene('photos-comparison-choice', async (device) => {
  await launchWithSampleJournal(device, comparisonUrl);
  await device.pressControl('Earlier photo: Jul 4');
});

defineScene(
  'photos-on-measurement',
  async (device) => {
    await device.launchApp(`/pumpkins/${tiny.id}/measure`, sampleGarden);
    await addGalleryPhotos(device, [await drawPatchPhoto(device)]);
    await device.page.getByRole('button', { name: 'Remove photo 1' }).waitFor();
  },
  { height: 960 },
);

defineScene('photos-source', async (device) => {
  await device.launchApp('/journal/new', sampleGarden);
  await device.pressControl('Add photo');
});

defineScene('photos-denied', async (device) => {
  await device.launchApp('/journal/new', sampleGarden);
  await device.page.evaluate(() => {
    globalThis.overtopServices.photoPicker.pickPhotos = async () => ({ photos: [], failure: 'permissionDenied' });
  });
  await device.pressControl('Add photo');
  await device.pressControl('Take a photo');
  await device.getText('Camera access is off').waitFor();
});
