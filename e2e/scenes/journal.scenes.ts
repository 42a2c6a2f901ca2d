import { buildJournalEntry } from '@dev/testing/builders';

import { addGalleryPhotos, drawPatchPhoto } from '../support/photos';
import { bertha, longNameGarden, longNamePlant, northPlot, sampleGarden } from '../support/sampleGarden';
import { launchWithSampleJournal } from '../support/sampleJournal';
import { defineScene } from '../support/scene';

defineScene('journal-empty', (device) => device.launchApp('/journal', sampleGarden));

defineScene('journal-filled', (device) => launchWithSampleJournal(device, '/journal'));

defineScene('journal-no-match', async (device) => {
  await launchWithSampleJournal(device, '/journal');
  await device.enterText('Search the journal', 'borer');
});

defineScene('journal-long-names', (device) => {
  const entry = buildJournalEntry({
    plantId: longNamePlant.id,
    date: '2025-09-30',
    text: 'Buried the vines. '.repeat(270),
  });
  return device.launchApp('/journal', {
    ...longNameGarden,
    records: { ...longNameGarden.records, journalEntry: [entry] },
  });
});

defineScene('journal-entry', async (device) => {
  await launchWithSampleJournal(device, `/plants/${northPlot.id}/journal`);
  await device.pressControl(/Bertha passed/);
});

defineScene('journal-form', async (device) => {
  await device.launchApp(`/journal/new?plantId=${northPlot.id}`, sampleGarden);
  await device.enterText('Entry', 'Gave the main vine more slack.');
  await addGalleryPhotos(device, [
    await drawPatchPhoto(device),
    await drawPatchPhoto(device, { pumpkinWidthFraction: 0 }),
  ]);
  await device.page.getByRole('button', { name: 'Remove photo 2' }).waitFor();
});

defineScene('milestone-form', (device) =>
  device.launchApp(`/plants/${northPlot.id}/milestone?pumpkinId=${bertha.id}`, sampleGarden),
);

defineScene('milestone-linked-date', (device) =>
  device.launchApp(`/plants/${northPlot.id}/milestone?eventKey=pollinated-${bertha.id}`, sampleGarden),
);

defineScene('milestone-plant-timeline', (device) => launchWithSampleJournal(device, `/plants/${northPlot.id}`), {
  height: 2000,
});

defineScene('milestone-pumpkin-timeline', (device) => launchWithSampleJournal(device, `/pumpkins/${bertha.id}`), {
  height: 2000,
});
