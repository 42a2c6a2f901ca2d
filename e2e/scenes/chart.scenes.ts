import { buildCompetition, buildMeasurement, buildPumpkin } from '@dev/testing/builders';

import { dragChart, multiSeasonGarden } from '../support/charts';
import type { Device } from '../support/device';
import { launchWithCachedPro } from '../support/pro';
import { bertha, longNameGarden, longNamePumpkin, northPlot, sampleGarden, spare } from '../support/sampleGarden';
import { defineScene } from '../support/scene';

const chartUrl = `/pumpkins/${bertha.id}/chart`;

async function comparePumpkins(device: Device, names: string[]) {
  for (const [index, name] of names.entries()) {
    await device.pressControl(name, 'checkbox');
    await device.getText(`${index + 2} of 5`).waitFor();
  }
  await device.page.getByRole('group').first().scrollIntoViewIfNeeded();
}

/** Each measurement has the given OTT, in the proportions of a typical pumpkin. */
function launchSparseChart(device: Device, pollinationDate: string | null, ottInByDate: Record<string, number>) {
  const pumpkin = buildPumpkin({ plantId: northPlot.id, label: 'Peaches', pollinationDate });
  const measurement = Object.entries(ottInByDate).map(([date, ottIn], index) =>
    buildMeasurement({
      pumpkinId: pumpkin.id,
      date,
      ccIn: ottIn * 0.45,
      ssIn: ottIn * 0.3,
      stIn: ottIn * 0.25,
      source: index === 2 ? 'photo' : 'manual',
    }),
  );
  const records = { plant: [northPlot], pumpkin: [pumpkin], measurement };
  return launchWithCachedPro(device, `/pumpkins/${pumpkin.id}/chart`, { now: sampleGarden.now, records });
}

defineScene('chart-forecast', (device) => launchWithCachedPro(device, chartUrl, multiSeasonGarden), { height: 1150 });

defineScene('chart-two-pumpkins', async (device) => {
  await launchWithCachedPro(device, chartUrl, multiSeasonGarden);
  await comparePumpkins(device, ['Moose, 2025']);
});

defineScene('chart-five-pumpkins', async (device) => {
  await launchWithCachedPro(device, chartUrl, multiSeasonGarden);
  await comparePumpkins(device, ['Gus, 2024', 'Tiny', 'Moose, 2025', 'Big Earl, 2023']);
  await dragChart(device, 0.25);
});

defineScene('chart-metric-dragged', async (device) => {
  await launchWithCachedPro(device, '/settings', sampleGarden);
  await device.pressControl('Metric (kg)', 'radio');
  await device.launchApp(chartUrl);
  await dragChart(device, 0.8);
});

defineScene('chart-daily-gain', async (device) => {
  await launchWithCachedPro(device, chartUrl, sampleGarden);
  await device.pressControl('Daily gain', 'radio');
  await comparePumpkins(device, ['Tiny']);
});

defineScene('chart-compare-sheet', async (device) => {
  await launchWithCachedPro(device, chartUrl, multiSeasonGarden);
  await device.pressControl('Find another');
});

defineScene('chart-no-pollination-date', (device) =>
  launchSparseChart(device, null, { '2026-07-14': 170, '2026-07-21': 230, '2026-07-29': 290, '2026-08-04': 300 }),
);

defineScene('chart-young-shrinking', async (device) => {
  const ottInByDate = { '2026-08-02': 150, '2026-08-05': 170, '2026-08-07': 180, '2026-08-10': 200, '2026-08-11': 197 };
  await launchSparseChart(device, '2026-07-16', ottInByDate);
  await device.pressControl('Daily gain', 'radio');
});

defineScene('chart-past-weigh-off', (device) => {
  const competition = [buildCompetition({ date: '2026-08-01', pumpkinIds: [bertha.id] })];
  return launchWithCachedPro(device, chartUrl, { ...sampleGarden, records: { ...sampleGarden.records, competition } });
});

defineScene('chart-weighed-long-names', async (device) => {
  await launchWithCachedPro(device, `/pumpkins/${longNamePumpkin.id}/chart`, longNameGarden);
  await device.pressControl('OTT', 'radio');
});

defineScene('chart-empty', (device) => launchWithCachedPro(device, `/pumpkins/${spare.id}/chart`, sampleGarden));
