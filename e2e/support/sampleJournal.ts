import type { Photo } from '@/lib/domain/records';
import { buildJournalEntry, buildMilestone, buildPhoto } from '@dev/testing/builders';

import type { Device } from './device';
import { drawPatchPhoto } from './photos';
import { barnSide, bertha, northPlot, sampleGarden } from './sampleGarden';

function buildSamplePhoto(date: string, pumpkinWidthFraction: number, overrides: Partial<Photo> = {}) {
  const photo = buildPhoto({
    plantId: northPlot.id,
    pumpkinId: bertha.id,
    takenAt: `${date}T07:40:00`,
    tags: ['Fruit'],
  });
  return { ...photo, localUri: photo.id, pumpkinWidthFraction, ...overrides };
}

export const newestPhoto = buildSamplePhoto('2026-08-11', 0.8);
export const missingPhoto = buildSamplePhoto('2026-07-09', 0, { localUri: null, tags: [] });
const weekOldPhoto = buildSamplePhoto('2026-08-04', 0.7);
const fruitSetPhoto = buildSamplePhoto('2026-07-04', 0.2);
const leafPhoto = buildSamplePhoto('2026-08-08', 0, { pumpkinId: null, tags: ['Leaves', 'Mildew'] });
const photos = [
  newestPhoto,
  leafPhoto,
  weekOldPhoto,
  buildSamplePhoto('2026-07-25', 0.56),
  buildSamplePhoto('2026-07-14', 0.38),
  missingPhoto,
  fruitSetPhoto,
];

const plantId = northPlot.id;
const records = {
  ...sampleGarden.records,
  photo: photos,
  journalEntry: [
    buildJournalEntry({
      plantId,
      text: 'Bertha passed 900 lb. Moved the shade tent and gave the main vine more slack.',
      photoIds: [newestPhoto.id, weekOldPhoto.id, leafPhoto.id],
    }),
    buildJournalEntry({
      plantId,
      date: '2026-08-08',
      kind: 'diagnosis',
      text: 'Powdery mildew (82%)\nCheck under the oldest leaves, and spray in the evening.',
    }),
    buildJournalEntry({ plantId: barnSide.id, date: '2026-08-02', text: 'Buried the last secondaries.' }),
    buildJournalEntry({ date: '2026-07-28', text: 'Hail overnight. A few torn leaves, and no marks on the fruit.' }),
  ],
  milestone: [
    buildMilestone({ plantId, type: 'germinated', date: '2026-04-18', note: 'Four days on the heat mat.' }),
    buildMilestone({ plantId, type: 'firstFemaleFlower', date: '2026-06-15' }),
    buildMilestone({ plantId, pumpkinId: bertha.id, type: 'set', date: '2026-07-04', photoIds: [fruitSetPhoto.id] }),
    buildMilestone({ plantId, pumpkinId: bertha.id, type: 'custom', date: '2026-07-27', note: 'Moved onto sand' }),
  ],
};

/** Starts the app with the sample garden, a journal, milestones and the files of their photos. */
export async function launchWithSampleJournal(device: Device, url: string) {
  await device.launchApp('/', { ...sampleGarden, records });
  for (const { id, pumpkinWidthFraction } of photos.filter(({ localUri }) => localUri !== null)) {
    const image = await drawPatchPhoto(device, { pumpkinWidthFraction });
    const sourceUri = `data:image/jpeg;base64,${image.toString('base64')}`;
    await device.page.evaluate((args) => globalThis.overtopServices.photoStorage.storeFile(...args), [id, sourceUri]);
  }
  await device.launchApp(url);
}
