import { addDaysToDate } from '@/lib/domain/dates';
import { ENTITY_TYPES, listRecords } from '@/lib/repositories/recordStorage';
import { buildMeasurement, buildPhoto, buildPlant, buildPumpkin } from '@dev/testing/builders';

import { confirmDataDeletion, submitSignIn } from './support/accountForms';
import { createAccount, PASSWORD, signInToAccount, type TestAccount } from './support/accounts';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';
import { listMediaFiles, listServerRecords, listTablesWithAccount, queryServerDatabase } from './support/serverData';
import { enterLengths } from './support/tapes';

const plant = buildPlant({ seasonYear: new Date().getFullYear() });
const pumpkin = buildPumpkin({ plantId: plant.id, pollinationDate: '2026-06-20' });
const records = { plant: [plant], pumpkin: [pumpkin] };
const pumpkinUrl = `/pumpkins/${pumpkin.id}`;

async function waitForBackup(device: Device) {
  await expect(device.getText('Your garden is backed up')).toBeVisible();
}

async function launchWithBackedUpPhoto(device: Device, account: TestAccount) {
  const photo = buildPhoto({ plantId: plant.id });
  await device.launchApp('/', { records: { ...records, photo: [{ ...photo, localUri: photo.id }] } });
  const bytes = [...(await device.page.screenshot({ type: 'jpeg' }))];
  await device.page.evaluate(
    (file) => globalThis.overtopServices.photoStorage.storeBytes(file.id, new Uint8Array(file.bytes)),
    { id: photo.id, bytes },
  );
  await device.launchApp('/settings', { account });
  await waitForBackup(device);
}

/** Resolves when the app has returned to Sign-in. */
async function deleteMyData(device: Device) {
  await device.pressControl('Delete my data');
  await confirmDataDeletion(device);
  await expect(device.page.getByRole('button', { name: 'Start without an account' })).toBeVisible();
}

async function addMeasurement(device: Device, cc: string, ss: string, st: string) {
  await device.pressControl('Add measurement');
  await enterLengths(device, cc, ss, st);
  await device.pressControl('Save measurement');
  await expect(device.page.getByRole('button', { name: 'Add measurement' })).toBeVisible();
}

async function setTimeZone({ page }: Device, timezoneId: string) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setTimezoneOverride', { timezoneId });
}

function buildDailyMeasurements(firstDate: string, length: number) {
  return Array.from({ length }, (_, index) =>
    buildMeasurement({ pumpkinId: pumpkin.id, date: addDaysToDate(firstDate, index) }),
  );
}

test('acceptance 8: two measurements added offline reach a second device in one sync', async ({ createDevice }) => {
  const [firstDevice, secondDevice, account] = await Promise.all([createDevice(), createDevice(), createAccount()]);
  await secondDevice.launchApp('/settings', { account: await signInToAccount(account.email) });
  await firstDevice.launchApp(pumpkinUrl, { account, records, now: '2026-08-11T09:00' });

  await firstDevice.setOffline(true);
  await firstDevice.pressControl('Add measurement');
  await firstDevice.pressControl(/^Date/);
  await firstDevice.pressControl(/August 10, 2026/, 'radio');
  await enterLengths(firstDevice, '149', '99', '89');
  await firstDevice.pressControl('Save measurement');
  await addMeasurement(firstDevice, '150', '100', '90');
  expect(await listServerRecords(account.userId, 'measurement')).toEqual([]);
  await firstDevice.setOffline(false);
  await expect.poll(() => listServerRecords(account.userId, 'measurement')).toHaveLength(2);
  await secondDevice.pressControl('Sync now');

  await secondDevice.pressControl('Garden', 'tab');
  await expect(secondDevice.getText('916').first()).toBeVisible();
  expect(await listRecords(secondDevice.database, 'measurement')).toMatchObject([
    { date: '2026-08-10', ccIn: 149 },
    { date: '2026-08-11', ccIn: 150 },
  ]);
});

test('acceptance 12: Delete my data empties the device and the server', async ({ device }) => {
  const account = await createAccount();
  await launchWithBackedUpPhoto(device, account);
  expect(await listTablesWithAccount(account.userId)).toEqual([
    'accounts',
    'photo_files',
    'sync_records',
    'token_pairs',
  ]);
  expect(listMediaFiles(account.userId)).toHaveLength(1);

  await deleteMyData(device);

  for (const entityType of ENTITY_TYPES) expect(await listRecords(device.database, entityType)).toEqual([]);
  expect(await device.page.evaluate(() => globalThis.overtopServices.photoStorage.listPhotoIds())).toEqual([]);
  expect(await device.page.evaluate(() => Object.keys(localStorage))).toEqual([]);
  expect(await listTablesWithAccount(account.userId)).toEqual([]);
  expect(listMediaFiles(account.userId)).toEqual([]);
});

test('after Delete my data, another device is signed out and keeps its copy', async ({ createDevice }) => {
  const [device, otherDevice, account] = await Promise.all([createDevice(), createDevice(), createAccount()]);
  await otherDevice.launchApp('/settings', { account: await signInToAccount(account.email), records });
  await waitForBackup(otherDevice);
  await device.launchApp('/settings', { account });

  await deleteMyData(device);
  await otherDevice.pressControl('Sync now');

  await expect(otherDevice.getText('You have been signed out')).toBeVisible();
  expect(await listRecords(otherDevice.database, 'plant')).toHaveLength(1);
});

test('a photo downloads on a second device, and then shows without the server', async ({ createDevice }) => {
  const [firstDevice, secondDevice, account] = await Promise.all([createDevice(), createDevice(), createAccount()]);
  await launchWithBackedUpPhoto(firstDevice, account);
  const image = secondDevice.page.locator('img[src^="blob:"]').filter({ visible: true });
  await secondDevice.launchApp(`/plants/${plant.id}`, { account });
  await expect(image).toHaveJSProperty('naturalWidth', 390);

  await secondDevice.blockApiRequests();
  await secondDevice.launchApp(`/plants/${plant.id}`);

  await expect(image).toHaveJSProperty('naturalWidth', 390);
});

test('a measurement from a Denver evening keeps its date and day in Auckland', async ({ createDevice }) => {
  const [denverDevice, aucklandDevice, account] = await Promise.all([createDevice(), createDevice(), createAccount()]);
  await setTimeZone(denverDevice, 'America/Denver');
  await setTimeZone(aucklandDevice, 'Pacific/Auckland');
  await denverDevice.launchApp(pumpkinUrl, { account, records, now: '2026-08-05T22:15' });
  await addMeasurement(denverDevice, '150', '100', '90');
  await expect.poll(() => listServerRecords(account.userId, 'measurement')).toMatchObject([{ date: '2026-08-05' }]);

  await aucklandDevice.launchApp(pumpkinUrl, { account, now: '2026-08-06T16:20' });

  await aucklandDevice.pressControl(/^Aug 5, CC 150/);
  await expect(aucklandDevice.getText(/^Day 46$/)).toBeVisible();
});

test('signing in merges 20 local measurements with the account’s 5', async ({ createDevice }) => {
  const [device, otherDevice, account] = await Promise.all([createDevice(), createDevice(), createAccount()]);
  const accountRecords = { ...records, measurement: buildDailyMeasurements('2026-08-01', 5) };
  await otherDevice.launchApp('/settings', { account, records: accountRecords });
  await waitForBackup(otherDevice);
  await device.launchApp('/settings', {
    records: { ...records, measurement: buildDailyMeasurements('2026-07-01', 20) },
  });

  await device.pressControl('Sign in');
  await submitSignIn(device, account.email);

  await waitForBackup(device);
  expect(await listRecords(device.database, 'measurement')).toHaveLength(25);
  expect(await listServerRecords(account.userId, 'measurement')).toHaveLength(25);
});

test('of three queued records, two sync and the invalid one is kept and named', async ({ device }) => {
  const account = await createAccount();
  const plants = [
    buildPlant({ name: 'North' }),
    buildPlant({ name: 'Barn', seasonYear: 26 }),
    buildPlant({ name: 'Creek' }),
  ];

  await device.launchApp('/settings', { account, records: { plant: plants } });

  await device.pressControl(/^1 record not backed up/);
  await expect(device.getText('Plant: Barn')).toBeVisible();
  expect(await listServerRecords(account.userId, 'plant')).toMatchObject([{ name: 'North' }, { name: 'Creek' }]);
});

test('at sign-in the account’s settings win over newer ones on the device', async ({ createDevice }) => {
  const [device, otherDevice, account] = await Promise.all([createDevice(), createDevice(), createAccount()]);
  await otherDevice.launchApp('/display-name', { account });
  await otherDevice.enterText('Display name', 'Maple Hill');
  await otherDevice.pressControl('Save name');
  await expect.poll(() => listServerRecords(account.userId, 'settings')).toHaveLength(1);
  await device.launchApp('/settings');
  await device.pressControl(/^Display name/);
  await device.enterText('Display name', 'New phone');
  await device.pressControl('Save name');

  await device.pressControl('Sign in');
  await submitSignIn(device, account.email);

  await expect(device.getText('Maple Hill')).toBeVisible();
});

test('an expired access token is refreshed during a sync', async ({ device }) => {
  const account = await createAccount();
  const expireTokens = `UPDATE token_pairs SET issued_at = now() - interval '1 hour' WHERE account_id = $1`;
  await queryServerDatabase(expireTokens, [account.userId]);

  await device.launchApp('/settings', { account, records });

  await expect.poll(() => listServerRecords(account.userId, 'plant')).toHaveLength(1);
});

test('the recovery code of a new account brings the garden back after sign-out', async ({ device }) => {
  const email = `new-${Date.now()}@example.com`;
  await device.launchApp('/', { isFreshInstall: true, records });
  await device.enterText('E-mail', email);
  await device.pressControl('Create an account');
  await device.enterText('Password', PASSWORD);
  await device.pressControl('Create account');
  const recoveryCode = await device.getText(/^(\w{4}-){4}\w{4}$/).innerText();
  await device.pressControl('I have saved it');
  await device.pressControl('Settings', 'tab');
  await device.pressControl('Sign out');
  await device.pressSheetButton('Sign out');

  await device.pressControl('Forgot password?');
  await device.enterText('Recovery code', recoveryCode.toLowerCase());
  await device.enterText('E-mail', email);
  await device.enterText('New password', 'another-password');
  await device.pressControl('Reset password');
  await device.pressControl('I have saved it');

  await expect(device.getText('Vine A').first()).toBeVisible();
});
