import { creekBed, longNameGarden, longNamePlant, northPlot, sampleGarden } from '../support/sampleGarden';
import { defineScene } from '../support/scene';

defineScene('garden-empty', (device) => device.launchApp('/'));

defineScene('garden-filled', (device) => device.launchApp('/', sampleGarden));

defineScene('garden-long-names', (device) => device.launchApp('/', longNameGarden));

defineScene('garden-season-sheet', async (device) => {
  await device.launchApp('/', sampleGarden);
  await device.pressControl('Season: 2026');
});

defineScene('garden-pumpkin-sheet', async (device) => {
  await device.launchApp('/', sampleGarden);
  await device.pressControl('Measure Barn side');
});

defineScene('plant-form-invalid', async (device) => {
  await device.launchApp('/plants/new');
  await device.pressControl('Save plant');
});

defineScene('plant-form-date-sheet', async (device) => {
  await device.launchApp(`/plants/${northPlot.id}/edit`, sampleGarden);
  await device.pressControl(/^Sow date/);
});

defineScene('plant-delete-sheet', async (device) => {
  await device.launchApp(`/plants/${northPlot.id}/edit`, sampleGarden);
  await device.pressControl('Delete plant');
});

defineScene('plant-detail-filled', (device) => device.launchApp(`/plants/${northPlot.id}`, sampleGarden));

defineScene('plant-detail-empty', (device) => device.launchApp(`/plants/${creekBed.id}`, sampleGarden));

defineScene('plant-detail-long-names', (device) => device.launchApp(`/plants/${longNamePlant.id}`, longNameGarden));

defineScene('plant-not-found', (device) => device.launchApp(`/plants/${northPlot.id}`));
