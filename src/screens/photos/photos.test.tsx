import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { getRecord, listRecords } from '@/lib/repositories/recordStorage';
import { deleteRecords } from '@/lib/repositories/recordWrites';
import { savePickContext } from '@/stores/pickContextStorage';
import { buildPickedPhoto, createFakePhotoPicker } from '@dev/fakes/fakePhotoPicker';
import { createFakePhotoStorage } from '@dev/fakes/fakePhotoStorage';
import { buildMeasurement, buildPhoto, buildPlant, buildPumpkin } from '@dev/testing/builders';
import { enterText, pressControl, renderApp } from '@dev/testing/renderApp';

const plant = buildPlant();
const pumpkin = buildPumpkin({ plantId: plant.id, pollinationDate: '2026-06-24' });
const owner = { plantId: plant.id, pumpkinId: pumpkin.id };
const measurement = buildMeasurement({ pumpkinId: pumpkin.id });
const newPhoto = buildPhoto({ ...owner, id: 'new', localUri: 'new' });
const oldPhoto = buildPhoto({ ...owner, id: 'old', localUri: 'old', takenAt: '2026-07-04T08:00:00', tags: ['Leaves'] });
const records = { plant: [plant], pumpkin: [pumpkin], measurement: [measurement] };
const scopeQuery = `?scopeType=pumpkin&scopeId=${pumpkin.id}`;

async function renderWithPhotos(url) {
  const photoStorage = createFakePhotoStorage();
  await photoStorage.storeBytes('new', Uint8Array.of(1));
  await photoStorage.storeBytes('old', Uint8Array.of(2));
  return renderApp(url, { records: { ...records, photo: [newPhoto, oldPhoto] }, services: { photoStorage } });
}

async function takePhoto() {
  await pressControl('Add photo');
  await pressControl('Take a photo');
}

describe('adding', () => {
  it("shows a photo in the plant's strip under the date on which it was taken", async () => {
    const photoPicker = createFakePhotoPicker({ photos: [buildPickedPhoto({ takenAt: '2026-07-04T18:30:05' })] });
    await renderApp(`/plants/${plant.id}`, { records, services: { photoPicker } });

    await takePhoto();

    expect(screen.getByRole('button', { name: 'Photo from Jul 4' })).toBeOnTheScreen();
  });

  it('attaches a photo to a measurement', async () => {
    const { database } = await renderApp(`/pumpkins/${pumpkin.id}/measure?measurementId=${measurement.id}`, {
      records,
    });

    await takePhoto();
    await pressControl('Save measurement');

    const { photoIds } = await getRecord(database, 'measurement', measurement.id);
    expect(await listRecords(database, 'photo')).toMatchObject([{ ...owner, id: photoIds[0] }]);
  });

  async function discardFormWithPhoto() {
    const photoStorage = { ...createFakePhotoStorage(), deleteTemporaryFile: jest.fn() };
    const { database } = await renderApp('/journal/new', { services: { photoStorage } });
    await takePhoto();
    await pressControl('Close');
    await pressControl('Discard');
    return { database, photoStorage };
  }

  it('stores no photo when the form is discarded', async () => {
    const { database, photoStorage } = await discardFormWithPhoto();

    expect(await listRecords(database, 'photo')).toEqual([]);
    expect(await photoStorage.listPhotoIds()).toEqual([]);
  });

  it('deletes the temporary file when the form is discarded', async () => {
    const { photoStorage } = await discardFormWithPhoto();

    expect(photoStorage.deleteTemporaryFile).toHaveBeenCalledWith('file:///cache/picked.jpg');
  });

  it("offers the phone's settings when camera access is denied", async () => {
    const photoPicker = createFakePhotoPicker({ failure: 'permissionDenied' });
    await renderApp('/journal/new', { services: { photoPicker } });

    await takePhoto();
    await pressControl('Open Settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  describe.each([
    ['storageFull', /no room for another photo/],
    ['unreadableImage', /could not be read/],
  ])('after the failure %s', (failure, expectedMessage) => {
    beforeEach(async () => {
      await renderApp('/journal/new', { services: { photoPicker: createFakePhotoPicker({ failure }) } });
      await enterText('Entry', 'Hail');
      await takePhoto();
    });

    it('shows the error', () => {
      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    });

    it('keeps the typed text', () => {
      expect(screen.getByLabelText('Entry')).toHaveDisplayValue('Hail');
    });
  });

  it('saves on the second attempt after the disk was full', async () => {
    const photoStorage = createFakePhotoStorage();
    jest.spyOn(photoStorage, 'storeFile').mockRejectedValueOnce(new Error('ENOSPC'));
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    const { database } = await renderApp('/journal/new', { services: { photoStorage } });
    await takePhoto();

    await pressControl('Save entry');
    await pressControl('Save entry');

    expect(await listRecords(database, 'journalEntry')).toMatchObject([{ photoIds: [expect.any(String)] }]);
  });

  it('saves a photo that arrives after a restart to the journal, with the unsaved text', async () => {
    const photoPicker = createFakePhotoPicker();
    jest.spyOn(photoPicker, 'takePendingResult').mockResolvedValueOnce({ photos: [buildPickedPhoto()], failure: null });
    await savePickContext({ plantId: plant.id, text: 'Hail' });

    const { database } = await renderApp('/', { records, services: { photoPicker } });

    expect(await listRecords(database, 'journalEntry')).toMatchObject([
      { plantId: plant.id, text: 'Hail', photoIds: [expect.any(String)] },
    ]);
  });
});

describe('viewing', () => {
  it('filters the gallery by tag', async () => {
    await renderWithPhotos(`/photos${scopeQuery}`);

    await pressControl('Leaves', 'radio');

    expect(screen.getByRole('button', { name: /^Photo from/ })).toHaveAccessibleName('Photo from Jul 4, Leaves');
  });

  it('captions a photo with its day and estimate', async () => {
    await renderWithPhotos(`/photos${scopeQuery}`);

    await pressControl('Photo from today');

    expect(screen.getByText('916 lb estimated')).toBeOnTheScreen();
    expect(screen.getByText('Day 48, P1')).toBeOnTheScreen();
  });

  it('says so when the file is not on this device', async () => {
    await renderApp(`/photos/new${scopeQuery}`, { records: { ...records, photo: [{ ...newPhoto, localUri: null }] } });

    expect(screen.getByText('Not on this phone yet')).toBeOnTheScreen();
  });

  it('saves chosen and typed tags', async () => {
    const { database } = await renderWithPhotos(`/photos/old${scopeQuery}`);

    await pressControl('Edit tags: Leaves');
    await pressControl('Pests', 'checkbox');
    await enterText('New tags', 'hail, LEAVES');
    await pressControl('Save tags');

    expect((await getRecord(database, 'photo', 'old')).tags).toEqual(['Leaves', 'Pests', 'hail']);
  });

  it('rejects a tag of more than 30 characters', async () => {
    await renderWithPhotos(`/photos/new${scopeQuery}`);

    await pressControl('Add tags');
    await enterText('New tags', 'x'.repeat(31));
    await pressControl('Save tags');

    expect(screen.getByText('Keep each tag to 30 characters.')).toBeOnTheScreen();
  });

  it('counts the days between two compared photos', async () => {
    await renderWithPhotos(`/photos${scopeQuery}`);

    await pressControl('Compare photos');

    expect(screen.getByLabelText('38 days apart')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  it('deletes the file with its photo', async () => {
    const { services } = await renderWithPhotos(`/photos/old${scopeQuery}`);

    await pressControl('Delete photo');
    await pressControl('Delete photo');

    expect(await services.photoStorage.listPhotoIds()).toEqual(['new']);
  });

  it('deletes the files with their plant', async () => {
    const { services } = await renderWithPhotos(`/plants/${plant.id}/edit`);

    await pressControl('Delete plant');
    await pressControl('Delete plant');

    expect(await services.photoStorage.listPhotoIds()).toEqual([]);
  });
});

it('keeps the viewed photo on screen when another device deletes an earlier one', async () => {
  const oldestPhoto = buildPhoto({ ...owner, takenAt: '2026-07-01T08:00:00' });
  const { database } = await renderApp(`/photos/old${scopeQuery}`, {
    records: { ...records, photo: [newPhoto, oldPhoto, oldestPhoto] },
  });
  await pressControl('Edit tags: Leaves');
  await deleteRecords(database, 'photo', ['new']);

  await pressControl('Save tags');

  expect(screen.getByText(/1 of 2$/)).toBeOnTheScreen();
});
