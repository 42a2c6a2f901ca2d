import { buildExpense, buildSeed } from '@dev/testing/builders';

import { createAccount } from '../support/accounts';
import type { Device } from '../support/device';
import { launchWithCachedPro } from '../support/pro';
import { proGarden } from '../support/proGarden';
import { longNamePlant, moose } from '../support/sampleGarden';
import { defineScene } from '../support/scene';

async function openOffer(device: Device, storeMode = 'purchased') {
  await device.launchApp('/', { account: await createAccount() });
  await device.page.evaluate((mode) => globalThis.overtopServices.billing.setMode(mode), storeMode);
  await device.pressControl('Pro', 'tab');
}

defineScene('pro-offer', (device) => device.launchApp('/pro'));

defineScene('pro-gate', (device) => device.launchApp('/expenses'));

for (const [storeMode, expectedText] of [
  ['pending', /payment is pending/],
  ['cancelled', /not been charged/],
  ['failed', /could not complete/],
  ['unavailable', /store is unavailable/],
] as const) {
  defineScene(`pro-purchase-${storeMode}`, async (device) => {
    await openOffer(device, storeMode);
    await device.pressControl('Unlock for life');
    await device.getText(expectedText).waitFor();
  });
}

defineScene('pro-nothing-to-restore', async (device) => {
  await openOffer(device);
  await device.pressControl('Restore purchase');
  await device.getText(/No purchase to restore/).waitFor();
});

defineScene('pro-offline', async (device) => {
  await device.launchApp('/pro');
  await device.setOffline(true);
  await device.getText(/You are offline/).waitFor();
});

defineScene('pro-unlocked', async (device) => {
  await launchWithCachedPro(device, '/pro', proGarden);
  await device.getText('Next in 52 days').waitFor();
});

defineScene('expenses-empty', (device) => launchWithCachedPro(device, '/expenses'));

defineScene('expenses-filled', async (device) => {
  await launchWithCachedPro(device, '/expenses', proGarden);
  await device.getText('Per lb grown').waitFor();
});

defineScene('expenses-currencies', (device) => {
  const expense = [
    buildExpense({
      amountMinor: 1248950,
      category: 'equipment',
      note: 'Greenhouse with heating cables, fans and a misting line',
      plantId: longNamePlant.id,
    }),
    buildExpense(),
    buildExpense({ amountMinor: 15000, currency: 'JPY', category: 'seed' }),
    buildExpense({ amountMinor: 1034075, seasonYear: 2025 }),
  ];
  return launchWithCachedPro(device, '/expenses', { now: proGarden.now, records: { expense, plant: [longNamePlant] } });
});

defineScene('expense-form', (device) =>
  launchWithCachedPro(device, `/expenses/${proGarden.records.expense[0].id}`, proGarden),
);

defineScene('expense-form-invalid', async (device) => {
  await launchWithCachedPro(device, '/expenses/new');
  await device.pressControl('Save expense');
});

defineScene('seeds-empty', (device) => launchWithCachedPro(device, '/seeds'));

defineScene('seeds-filled', (device) => launchWithCachedPro(device, '/seeds', proGarden));

defineScene('seeds-long-names', (device) => {
  const seed = [buildSeed({ label: longNamePlant.seedLabel, source: 'Club auction', year: 2023, quantity: 99_999 })];
  return launchWithCachedPro(device, '/seeds', { records: { seed } });
});

defineScene('seeds-no-match', async (device) => {
  await launchWithCachedPro(device, '/seeds', proGarden);
  await device.enterText('Search seeds', 'squash');
});

defineScene('seed-form-from-pumpkin', (device) =>
  launchWithCachedPro(device, `/pumpkins/${moose.id}/save-seeds`, proGarden),
);

defineScene('seed-picker', async (device) => {
  await launchWithCachedPro(device, '/plants/new', proGarden);
  await device.pressControl('Pick from inventory');
  await device.getText('Your seeds').waitFor();
});

defineScene('seed-run-out-warning', async (device) => {
  await launchWithCachedPro(device, '/plants/new', proGarden);
  await device.pressControl('Pick from inventory');
  await device.pressControl(/^2145 McMullen/);
  await device.getText(/none of this seed on hand/).waitFor();
});
