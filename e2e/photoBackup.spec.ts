import { expect, test } from '@playwright/test';

import { createGuestAccount, signIn } from '@/lib/api/accountApi';
import type { Session } from '@/lib/api/sessionStorage';
import { getRecord } from '@/lib/repositories/recordStorage';
import { deleteRecords, updateRecord } from '@/lib/repositories/recordWrites';
import { updateSyncState } from '@/lib/repositories/syncRepository';
import { importBackup } from '@/lib/transfer/backupImport';

import { createAccount, createNodeApiClient, PASSWORD } from './support/accounts';
import { API_URL } from './support/environment';
import { startHeadlessDevice, type HeadlessDevice } from './support/headlessDevice';
import { listMediaFiles } from './support/serverData';

const runningDevices: HeadlessDevice[] = [];

async function startDevice(session: Session) {
  const device = await startHeadlessDevice(session, [API_URL]);
  runningDevices.push(device);
  return device;
}

async function startDeviceWithPhoto(session: Session) {
  const device = await startDevice(session);
  const photoId = await device.savePhoto();
  await device.scheduler.syncRecordsAndPhotos();
  return { device, photoId };
}

async function deletePhoto({ database, scheduler }: HeadlessDevice, photoId: string) {
  await deleteRecords(database, 'photo', [photoId]);
  await scheduler.syncRecords();
}

async function switchAccount({ api, scheduler }: HeadlessDevice, session: Session) {
  await api.sessionStorage.saveSession(session);
  scheduler.setOwner(session.account.userId);
  await scheduler.syncRecordsAndPhotos();
}

test.afterEach(() => runningDevices.forEach(({ scheduler }) => scheduler.setOwner(null)));

test('a deleted photo that a later offline edit restores is backed up again', async () => {
  const { session, userId } = await createAccount();
  const { device, photoId } = await startDeviceWithPhoto(session);
  await deletePhoto(await startDevice(session), photoId);
  // The edit must be later than the deletion by more than the error of a measured clock offset.
  await updateSyncState(device.database, { clockOffsetMs: 60_000 });

  await updateRecord(device.database, 'photo', photoId, { tags: ['stem'] });
  await device.scheduler.syncRecordsAndPhotos();

  expect(listMediaFiles(userId)).toEqual([`${photoId}.jpg`]);
});

test('a deleted photo that an import restores is backed up by the device that still has its file', async () => {
  const { session, userId } = await createAccount();
  const { device, photoId } = await startDeviceWithPhoto(session);
  const importingDevice = await startDevice(session);
  const record = await getRecord(importingDevice.database, 'photo', photoId);
  await deletePhoto(importingDevice, photoId);

  await importBackup(importingDevice.database, { entries: [{ entityType: 'photo', record }], errors: [] });
  await importingDevice.scheduler.syncRecords();
  await device.scheduler.syncRecordsAndPhotos();

  expect(listMediaFiles(userId)).toEqual([`${photoId}.jpg`]);
});

test('a garden that is added to another account brings its photos', async () => {
  const [account, otherAccount] = await Promise.all([createAccount(), createAccount()]);
  const { device, photoId } = await startDeviceWithPhoto(account.session);

  await switchAccount(device, otherAccount.session);

  expect(listMediaFiles(otherAccount.userId)).toEqual([`${photoId}.jpg`]);
});

test('a guest who signs in does not upload the photos again', async () => {
  const account = await createAccount();
  const { userId, ...tokens } = await createGuestAccount(createNodeApiClient());
  const { device } = await startDeviceWithPhoto({ account: { userId, email: null }, tokens });

  await signIn(device.api, { email: account.email, password: PASSWORD });
  await switchAccount(device, account.session);

  expect(device.countRequests('/photos')).toBe(1);
});
