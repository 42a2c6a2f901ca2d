import { buildMeasurement, buildPlant, buildPumpkin } from '@dev/testing/builders';

import { dragChart, getChart } from './support/charts';
import { shareFile } from './support/files';
import { expect, test } from './support/fixtures';
import { launchWithCachedPro } from './support/pro';
import { bertha, moose, sampleGarden } from './support/sampleGarden';
import { launchWithPumpkinPhoto, readCenterPixel } from './support/sharePicture';
import { enterLengths } from './support/tapes';

const chartUrl = `/pumpkins/${bertha.id}/chart`;

test('acceptance 4: the plot replaces "Add another measurement" after the second one', async ({ device }) => {
  const plant = buildPlant();
  const pumpkin = buildPumpkin({ plantId: plant.id, pollinationDate: '2026-06-24' });
  const measurement = buildMeasurement({ pumpkinId: pumpkin.id, date: '2026-08-10', ccIn: 148.5, ssIn: 99, stIn: 89 });
  const records = { plant: [plant], pumpkin: [pumpkin], measurement: [measurement] };
  await launchWithCachedPro(device, `/pumpkins/${pumpkin.id}`, { now: sampleGarden.now, records });
  await device.pressControl('Chart');
  await expect(device.getText('Add another measurement to see growth')).toBeVisible();

  await device.pressControl('Add measurement');
  await enterLengths(device, '150', '100', '90');
  await device.pressControl('Save measurement');
  await device.pressControl('Chart');

  await expect(getChart(device)).toHaveAccessibleName(/P1: 889 lb on day 47, 916 lb on day 48/);
  await expect(getChart(device).locator('path[fill="none"]').first()).toBeVisible();
});

test('a drag to the left edge reads the first measurement in the hero', async ({ device, page }) => {
  await launchWithCachedPro(device, chartUrl, sampleGarden);

  await dragChart(device, 0);

  await expect(page.getByRole('group', { name: /lb Bertha, day 10$/ })).toBeVisible();
});

test('a tap at the right edge selects the weigh-off day', async ({ device }) => {
  await launchWithCachedPro(device, chartUrl, sampleGarden);

  await getChart(device).click({ position: { x: 380, y: 100 } });

  await expect(getChart(device)).toHaveAttribute('aria-valuenow', '100');
});

test('the chart stays in place when the hero gains a digit', async ({ device, page }) => {
  await launchWithCachedPro(device, chartUrl, sampleGarden);
  const initialBounds = await getChart(device).boundingBox();

  await dragChart(device, 1);

  await page.getByRole('group', { name: /^1,\d{3} lb forecast, day 100$/ }).waitFor();
  expect(await getChart(device).boundingBox()).toEqual(initialBounds);
});

test('a compared pumpkin gets a line of its own', async ({ device }) => {
  await launchWithCachedPro(device, chartUrl, sampleGarden);

  await device.pressControl('Moose, 2025', 'checkbox');

  await expect(getChart(device).locator('path[fill="none"]')).toHaveCount(3);
});

test('the highest value of a line lies at the top of the plot', async ({ device }) => {
  await launchWithCachedPro(device, `/pumpkins/${moose.id}/chart`, sampleGarden);

  const lineTop = await getChart(device)
    .locator('path[fill="none"]')
    .evaluate((line) => line.getBoundingClientRect().top);

  expect(lineTop - (await getChart(device).boundingBox()).y).toBeCloseTo(24, 0);
});

test('the shared file has the orange of the photo at its centre', async ({ device, page }) => {
  await launchWithPumpkinPhoto(device);

  const bytes = await shareFile(device, 'Share picture');
  const [red, green, blue] = await readCenterPixel(device, bytes);
  expect([red, green, blue]).toEqual([expect.closeTo(255, -1), expect.closeTo(138, -1), expect.closeTo(43, -1)]);
});
