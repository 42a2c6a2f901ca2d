import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';

import { exchangeChanges } from '@/lib/api/syncApi';
import { listAllRecords } from '@/lib/repositories/allRecords';
import { buildPhoto } from '@dev/testing/builders';

import { createAccount, type TestAccount } from './support/accounts';
import type { Device } from './support/device';
import { chooseFile, readBackupFixture, shareFile } from './support/files';
import { expect, test } from './support/fixtures';
import { launchWithCachedPro } from './support/pro';
import { sampleGarden } from './support/sampleGarden';

const ROW_COUNTS = {
  'Share Plants, 1 row': 1,
  'Share Pumpkins, 1 row': 1,
  'Share Measurements, 2 rows': 2,
  'Share Care tasks, 2 rows': 2,
  'Share Journal entries, 1 row': 1,
  'Share Milestones, 1 row': 1,
  'Share Photo details, 1 row': 1,
  'Share Expenses, 1 row': 1,
  'Share Seeds, 1 row': 1,
  'Share Competitions, 1 row': 1,
};

function countCsvRows(bytes: Uint8Array) {
  return Papa.parse(strFromU8(bytes), { header: true }).data.length;
}

async function openExportOfEveryEntity(device: Device) {
  const { records } = JSON.parse(await readBackupFixture());
  await launchWithCachedPro(device, '/export', { records: { ...records, photo: records.photo.map(buildPhoto) } });
}

async function countLiveServerRecords({ api }: TestAccount) {
  const { changes } = await exchangeChanges(api, { since: null, changes: [] });
  return changes.filter(({ deleted, entityType }) => !deleted && entityType !== 'settings').length;
}

test('acceptance 11: Export offers one CSV per entity, with matching row counts', async ({ device }) => {
  await openExportOfEveryEntity(device);

  for (const [buttonName, rowCount] of Object.entries(ROW_COUNTS)) {
    expect(countCsvRows(await shareFile(device, buttonName))).toBe(rowCount);
  }
});

test('the ZIP holds every CSV, and needs no connection', async ({ device }) => {
  await openExportOfEveryEntity(device);
  await device.setOffline(true);

  const files = unzipSync(await shareFile(device, 'Share all as ZIP'));

  expect(Object.values(files).map(countCsvRows)).toEqual(Object.values(ROW_COUNTS));
});

test('a backup moves the garden to another phone', async ({ device, createDevice }) => {
  await launchWithCachedPro(device, '/export', sampleGarden);
  const backup = await shareFile(device, 'Share a JSON backup');
  const newDevice = await createDevice();
  await newDevice.launchApp('/settings');

  await newDevice.pressControl(/^Import/);
  await chooseFile(newDevice, 'backup.json', backup);
  await newDevice.pressControl('Import 151 records');
  await newDevice.getText('151 records imported').waitFor();

  expect(await listAllRecords(newDevice.database)).toEqual(await listAllRecords(device.database));
});

test("a grower's spreadsheet fills the empty Garden", async ({ device }) => {
  await device.launchApp('/', { now: sampleGarden.now });

  await device.pressControl('Import a spreadsheet');
  await chooseFile(device, 'patch.csv', 'My patch\n\nName;Date;Circ;Side to side;EE\nBertha;5.8.2026;381;254;228,6');
  await device.pressControl('Import 1 measurement');
  await device.pressControl('See your garden');

  await expect(device.getText('916 lb')).toBeVisible();
});

test('records restored from a backup win over their tombstones on the server', async ({ device }) => {
  const account = await createAccount();
  const backup = await readBackupFixture();
  await device.launchApp('/import', { account });
  await chooseFile(device, 'backup.json', backup);
  await device.pressControl('Import 12 records');
  await expect.poll(() => countLiveServerRecords(account)).toBe(12);
  await device.launchApp(`/plants/${JSON.parse(backup).records.plant[0].id}/edit`);
  await device.pressControl('Delete plant');
  await device.pressSheetButton('Delete plant');
  await expect.poll(() => countLiveServerRecords(account)).toBe(6);

  await device.launchApp('/import');
  await chooseFile(device, 'backup.json', backup);
  await device.pressControl('Import 6 records');

  await expect.poll(() => countLiveServerRecords(account)).toBe(12);
});
