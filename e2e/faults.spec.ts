import { test as baseTest, expect } from '@playwright/test';

import { listIds, listRecords } from '@/lib/repositories/recordStorage';
import { saveRecords } from '@/lib/repositories/recordWrites';
import { buildPlant, buildPumpkin } from '@dev/testing/builders';

import { createAccount, type TestAccount } from './support/accounts';
import { DatabaseProxy } from './support/databaseProxy';
import { API_PORT, API_URL } from './support/environment';
import { startHeadlessDevice, type HeadlessDevice } from './support/headlessDevice';
import { listMediaFiles, listServerRecords } from './support/serverData';
import { ServerProcess } from './support/serverProcess';

/** One more than a sync request holds. */
const TWO_BATCH_RECORD_COUNT = 501;

interface TestFixtures {
  account: TestAccount;
  startDevice: (serverUrls: string[]) => Promise<HeadlessDevice>;
}

interface WorkerFixtures {
  databaseProxy: DatabaseProxy;
  /** A second server process on the database of the one at API_URL. It connects through `databaseProxy`. */
  server: ServerProcess;
}

const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  databaseProxy: [new DatabaseProxy(), { scope: 'worker' }],
  server: [
    async ({ databaseProxy }, provideFixture, { parallelIndex }) => {
      const server = new ServerProcess(API_PORT + 1 + parallelIndex, await databaseProxy.startListening());
      await server.start();
      await provideFixture(server);
      await server.kill();
      await databaseProxy.stopListening();
    },
    { scope: 'worker' },
  ],
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  account: async ({}, provideFixture) => provideFixture(await createAccount()),
  startDevice: async ({ account }, provideFixture) => {
    const devices: HeadlessDevice[] = [];
    await provideFixture(async (serverUrls) => {
      const device = await startHeadlessDevice(account.session, serverUrls);
      devices.push(device);
      return device;
    });
    for (const { scheduler } of devices) scheduler.setOwner(null);
  },
});

/** The server stores pumpkins in an explicit transaction, whose commit the proxy can intercept. */
async function savePumpkins({ database }: HeadlessDevice, count: number) {
  const plant = buildPlant();
  const pumpkins = Array.from({ length: count }, () => buildPumpkin({ plantId: plant.id }));
  await saveRecords(database, 'plant', [plant]);
  await saveRecords(database, 'pumpkin', pumpkins);
  return listIds(pumpkins).sort();
}

async function listPumpkinIds({ database }: HeadlessDevice) {
  return listIds(await listRecords(database, 'pumpkin')).sort();
}

async function listStoredPhotos({ userId }: TestAccount) {
  const records = await listServerRecords(userId, 'photo');
  return { remoteKeys: records.map(({ remoteKey }) => remoteKey), fileNames: listMediaFiles(userId) };
}

async function restartServer({ server }: WorkerFixtures) {
  await server.kill();
  await server.start();
}

/** The outage fails the request in progress and its first retry. */
async function interruptDatabase({ databaseProxy }: WorkerFixtures, device: HeadlessDevice) {
  databaseProxy.startOutage();
  await expect.poll(device.getFailureCount).toBeGreaterThanOrEqual(2);
  databaseProxy.endOutage();
}

const FAULTS = { 'the server is killed': restartServer, 'PostgreSQL becomes unreachable': interruptDatabase };

for (const [faultName, injectFault] of Object.entries(FAULTS)) {
  for (const phase of ['before', 'after'] as const) {
    test.describe(`when ${faultName} just ${phase} the commit`, () => {
      test('a sync resumes and stores each record once', async ({ account, databaseProxy, server, startDevice }) => {
        const device = await startDevice([server.url]);
        const pumpkinIds = await savePumpkins(device, TWO_BATCH_RECORD_COUNT);
        device.scheduler.syncInBackground();
        await databaseProxy.interceptCommit(phase);

        await injectFault({ databaseProxy, server }, device);

        await device.waitUntilBackedUp();
        expect(listIds(await listServerRecords(account.userId, 'pumpkin')).sort()).toEqual(pumpkinIds);
      });

      test('an upload resumes and stores the photo once', async ({ account, databaseProxy, server, startDevice }) => {
        const device = await startDevice([server.url]);
        const photoId = await device.savePhoto();
        // The upload starts once the photo's record has synced.
        await device.scheduler.syncRecords();
        await databaseProxy.interceptCommit(phase);

        await injectFault({ databaseProxy, server }, device);

        await device.waitUntilBackedUp();
        expect(await listStoredPhotos(account)).toEqual({ remoteKeys: [photoId], fileNames: [`${photoId}.jpg`] });
      });
    });
  }
}

test.describe('with two server processes on one database', () => {
  test('devices that write at the same time through both receive every record', async ({ server, startDevice }) => {
    const devices = [await startDevice([server.url, API_URL]), await startDevice([API_URL, server.url])];
    const pumpkinIds: string[] = [];

    for (let round = 0; round < 20; round += 1) {
      for (const device of devices) pumpkinIds.push(...(await savePumpkins(device, 25)));
      await Promise.all(devices.map(({ scheduler }) => scheduler.syncRecords()));
    }
    await Promise.all(devices.map(({ scheduler }) => scheduler.syncRecords()));

    pumpkinIds.sort();
    expect(await Promise.all(devices.map(listPumpkinIds))).toEqual([pumpkinIds, pumpkinIds]);
  });
});
