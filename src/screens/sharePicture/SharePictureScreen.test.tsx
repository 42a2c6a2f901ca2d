import { screen } from '@testing-library/react-native';

import { createFakePhotoStorage } from '@dev/fakes/fakePhotoStorage';
import { createFakeSharing } from '@dev/fakes/fakeSharing';
import { buildMeasurement, buildPhoto, buildPlant, buildPumpkin } from '@dev/testing/builders';
import { pressControl, renderApp } from '@dev/testing/renderApp';

const plant = buildPlant();
const pumpkin = buildPumpkin({ plantId: plant.id, label: 'Bertha', pollinationDate: '2026-06-24' });
const records = { plant: [plant], pumpkin: [pumpkin], measurement: [buildMeasurement({ pumpkinId: pumpkin.id })] };
const shareUrl = `/pumpkins/${pumpkin.id}/share`;

async function renderWithPhoto({ isOnDevice }) {
  const photoStorage = createFakePhotoStorage();
  const photo = buildPhoto({ plantId: plant.id, pumpkinId: pumpkin.id });
  const localUri = isOnDevice ? await photoStorage.storeBytes(photo.id, new Uint8Array(1)) : null;
  await renderApp(shareUrl, { records: { ...records, photo: [{ ...photo, localUri }] }, services: { photoStorage } });
}

describe('Share picture', () => {
  it('shows the name, day and weight to a free grower', async () => {
    await renderApp(shareUrl, { records });

    expect(screen.getByLabelText('Bertha, Day 48, 916 lb estimated, OTT 340 in')).toBeOnTheScreen();
  });

  it('passes the capture to the share sheet', async () => {
    const sharing = createFakeSharing();
    await renderApp(shareUrl, { records, services: { sharing } });

    await pressControl('Share picture');

    expect(sharing.sharedImages).toEqual([
      { uri: 'memory://capture.jpg', fileName: 'Bertha.jpg', mimeType: 'image/jpeg' },
    ]);
  });

  it('reports a failed capture', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    const viewCapture = { captureJpeg: () => Promise.reject(new Error('ENOSPC')) };
    await renderApp(shareUrl, { records, services: { viewCapture } });

    await pressControl('Share picture');

    expect(screen.getByText(/Could not make the picture/)).toBeOnTheScreen();
  });

  it.each([
    ['Photo of Aug 11', true],
    ['Drawing', false],
  ])('starts with "%s" when isOnDevice is %p for the only photo', async (name, isOnDevice) => {
    await renderWithPhoto({ isOnDevice });

    expect(screen.getByRole('radio', { name })).toBeChecked();
  });

  it('cannot share before the photo has loaded', async () => {
    await renderWithPhoto({ isOnDevice: true });

    expect(screen.getByRole('button', { name: 'Share picture' })).toBeDisabled();
  });

  it('asks for a measurement when the pumpkin has no weight', async () => {
    await renderApp(shareUrl, { records: { ...records, measurement: [] } });

    expect(screen.getByRole('button', { name: 'Add measurement' })).toBeOnTheScreen();
  });
});
