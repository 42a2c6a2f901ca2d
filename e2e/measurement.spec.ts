import { buildMeasurement, buildPlant, buildPumpkin } from '@dev/testing/builders';

import { expect, test } from './support/fixtures';
import { dragTape, enterLengths } from './support/tapes';

const now = '2026-08-11T09:00';
const plant = buildPlant();
const pumpkin = buildPumpkin({ plantId: plant.id, pollinationDate: '2026-06-20' });
const records = { plant: [plant], pumpkin: [pumpkin] };
const measureUrl = `/pumpkins/${pumpkin.id}/measure`;

test('acceptance 1: a first plant, pumpkin and measurement show OTT 340 and 916 lb', async ({ device, page }) => {
  await device.launchApp('/', { isFreshInstall: true });
  await device.pressControl('Start without an account');

  await device.pressControl('Add plant');
  await device.enterText('Name', 'Vine A');
  await device.pressControl('Save plant');
  await device.pressControl('Add pumpkin to Vine A');
  await device.enterText('Label', 'P1');
  await device.pressControl('Save pumpkin');
  await device.pressControl('Add measurement');
  await enterLengths(device, '150', '100', '90');
  await device.pressControl('Save measurement');

  await expect(page.getByRole('group', { name: '916 lb likely 810 to 1,020' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'OTT 340 in' })).toBeVisible();
});

test('acceptance 2: a fresh Garden shows "No plants yet" and Add plant', async ({ device, page }) => {
  await device.launchApp('/', { isFreshInstall: true });
  await device.pressControl('Start without an account');

  await expect(page.getByRole('heading', { name: 'No plants yet' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add plant' })).toBeVisible();
});

test('acceptance 3: an OTT of 50 shows the range warning', async ({ device }) => {
  await device.launchApp(measureUrl, { records, now });

  await enterLengths(device, '20', '15', '15');

  await expect(device.getText('outside formula range')).toBeVisible();
});

test('acceptance 10: 1,050 lb against an estimate of 1,000 lb is +5.0% heavy', async ({ device }) => {
  const measurement = buildMeasurement({ pumpkinId: pumpkin.id, ccIn: 155.5, ssIn: 102, stIn: 93 });
  await device.launchApp(`/pumpkins/${pumpkin.id}`, { records: { ...records, measurement: [measurement] }, now });

  await device.pressControl('Record weigh-off');
  await device.enterText('Weight on the scale', '1,050');
  await device.pressControl('Save weigh-off');

  await expect(device.getText('+5.0% heavy')).toBeVisible();
});

test('a saved measurement is still there after a restart', async ({ device, page }) => {
  await device.launchApp(measureUrl, { records, now });
  await enterLengths(device, '150', '100', '90');
  await device.pressControl('Save measurement');
  await page.getByRole('heading', { name: 'Measurements' }).waitFor();

  await device.launchApp();

  await expect(page.getByRole('group', { name: '916 lb P1 leads the patch' })).toBeVisible();
});

test("a day's measurement takes five touches from the Garden", async ({ device, page }) => {
  const previousMeasurement = buildMeasurement({
    pumpkinId: pumpkin.id,
    date: '2026-08-10',
    ccIn: 148.5,
    ssIn: 99,
    stIn: 89,
  });
  await device.launchApp('/', { records: { ...records, measurement: [previousMeasurement] }, now });

  await device.pressControl('Measure Vine A');
  await dragTape(device, 'Circumference', 6);
  await dragTape(device, 'Side to side', 4);
  await dragTape(device, 'Stem to blossom', 4);
  await device.pressControl('Save measurement');

  await expect(page.getByRole('button', { name: 'Today, CC 150, SS 100, ST 90, OTT 340, 916 lb' })).toBeVisible();
});

test('a length keeps the focus while the estimate updates', async ({ device, page }) => {
  await device.launchApp(measureUrl, { records, now });
  await enterLengths(device, '150', '', '90');
  const sideToSideInput = page.getByRole('textbox', { name: 'Side to side (SS)' });

  await sideToSideInput.click();
  await page.keyboard.type('100', { delay: 100 });

  await expect(sideToSideInput).toHaveValue('100');
  await expect(sideToSideInput).toBeFocused();
});

test.describe('in Denver at 22:15, when it is already tomorrow in UTC', () => {
  test.use({ timezoneId: 'America/Denver' });

  test('a measurement gets the local date', async ({ device, page }) => {
    await device.launchApp(measureUrl, { records, now: '2026-08-05T22:15' });

    await enterLengths(device, '150', '100', '90');
    await device.pressControl('Save measurement');

    await expect(page.getByRole('group', { name: 'Since pollination 46 days' })).toBeVisible();
    expect(await device.database.executeSql('select date from measurements', [])).toEqual([['2026-08-05']]);
  });
});
