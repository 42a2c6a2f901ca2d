import { listRecords } from '@/lib/repositories/recordStorage';

import { createAccount } from './support/accounts';
import {
  addAnnotatedPhoto,
  addLeafPhoto,
  launchWithProAccount,
  plant,
  pumpkin,
  records,
  requestEstimate,
} from './support/aiTools';
import { expect, test } from './support/fixtures';

test('acceptance 5: Plant doctor opens the Pro hub for a free grower, and makes no AI call', async ({ device }) => {
  const requestedUrls: string[] = [];
  device.page.on('request', (request) => requestedUrls.push(request.url()));
  await device.launchApp(`/plants/${plant.id}`, { records, account: await createAccount() });

  await device.pressControl(/^Plant doctor/);

  await expect(device.page.getByRole('button', { name: 'Unlock for life' })).toBeVisible();
  expect(requestedUrls.filter((url) => url.includes('/ai/'))).toEqual([]);
});

test('a photo of a pumpkin 48 in wide becomes a measurement with a CC of about 151 in', async ({ device }) => {
  await launchWithProAccount(device, `/pumpkins/${pumpkin.id}`);

  await device.pressControl('Photo estimate');
  await addAnnotatedPhoto(device);
  await requestEstimate(device);
  await device.pressControl('Save measurement');

  await expect(device.page.getByRole('button', { name: /^Today, CC .* photo-estimated$/ })).toBeVisible();
  const [{ ccIn }] = await listRecords(device.database, 'measurement');
  expect(Math.abs(ccIn - 151)).toBeLessThan(10);
});

test('a photo of a powdery leaf becomes a diagnosis in the journal', async ({ device }) => {
  await launchWithProAccount(device, `/plants/${plant.id}`);

  await device.pressControl(/^Plant doctor/);
  await addLeafPhoto(device, 'powderyLeaf');
  await device.pressControl('Check my plant');
  await device.pressControl('Done');
  await device.launchApp('/journal');

  await expect(device.getText(/^Powdery mildew \(\d+%\)$/)).toBeVisible();
});
