import { bertha, longNameGarden, longNamePumpkin, moose, sampleGarden, spare, tiny } from '../support/sampleGarden';
import { defineScene } from '../support/scene';
import { dragTape, enterLengths } from '../support/tapes';

defineScene('pumpkin-form', (device) => device.launchApp(`/pumpkins/${bertha.id}/edit`, sampleGarden));

defineScene('pumpkin-detail-filled', (device) => device.launchApp(`/pumpkins/${bertha.id}`, sampleGarden));

defineScene('pumpkin-detail-next', (device) =>
  device.launchApp(`/pumpkins/${bertha.id}?isJustMeasured=true`, sampleGarden),
);

defineScene('pumpkin-detail-empty', (device) => device.launchApp(`/pumpkins/${spare.id}`, sampleGarden));

defineScene('pumpkin-detail-long-names', (device) =>
  device.launchApp(`/pumpkins/${longNamePumpkin.id}`, longNameGarden),
);

defineScene('measurement-list', (device) => device.launchApp(`/pumpkins/${bertha.id}/measurements`, sampleGarden));

defineScene('measurement-first', (device) => device.launchApp(`/pumpkins/${spare.id}/measure`, sampleGarden));

defineScene('measurement-dragged', async (device) => {
  await device.launchApp(`/pumpkins/${tiny.id}/measure`, sampleGarden);
  await dragTape(device, 'Side to side', 4);
  await dragTape(device, 'Circumference', 6);
});

defineScene('measurement-metric', async (device) => {
  await device.launchApp('/settings', sampleGarden);
  await device.pressControl('Metric (kg)', 'radio');
  await device.launchApp(`/pumpkins/${tiny.id}/measure`);
});

defineScene('measurement-invalid', async (device) => {
  await device.launchApp(`/pumpkins/${spare.id}/measure`, sampleGarden);
  await enterLengths(device, '20', '15', '0');
  await device.pressControl('Save measurement');
});

defineScene('measurement-unit-sheet', async (device) => {
  await device.launchApp(`/pumpkins/${spare.id}/measure`, sampleGarden);
  await enterLengths(device, '400', '340', '332');
  await device.pressControl('Save measurement');
});

defineScene('weigh-off-form', (device) => device.launchApp(`/pumpkins/${moose.id}/weigh-off`, sampleGarden));

defineScene('weigh-off-result', (device) => device.launchApp(`/pumpkins/${moose.id}/result`, sampleGarden));

defineScene('weigh-off-result-long-names', (device) =>
  device.launchApp(`/pumpkins/${longNamePumpkin.id}/result`, longNameGarden),
);

defineScene('pumpkin-detail-metric', async (device) => {
  await device.launchApp('/settings', sampleGarden);
  await device.pressControl('Metric (kg)', 'radio');
  await device.launchApp(`/pumpkins/${bertha.id}`);
});

defineScene('measurement-untouched-sheet', async (device) => {
  await device.launchApp(`/pumpkins/${tiny.id}/measure`, sampleGarden);
  await device.pressControl('Save measurement');
});

for (const [name, ccText, buttonName] of [
  ['replace', '151', 'Save measurement'],
  ['big-change', '15', 'Save measurement'],
  ['discard', '151', 'Close'],
]) {
  defineScene(`measurement-${name}-sheet`, async (device) => {
    await device.launchApp(`/pumpkins/${bertha.id}/measure`, sampleGarden);
    await enterLengths(device, ccText, '101', '91');
    await device.pressControl(buttonName);
  });
}
