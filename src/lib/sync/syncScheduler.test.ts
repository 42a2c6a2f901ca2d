import { ApiError } from '@/lib/api/apiError';
import { listRecords } from '@/lib/repositories/recordStorage';
import { buildSyncResponse, createFakeServer } from '@dev/fakes/fakeServer';
import { buildPhoto, buildPlant } from '@dev/testing/builders';
import { insertRecords } from '@dev/testing/insertRecords';
import { createSyncContext } from '@dev/testing/syncContext';
import { buildWireRecord } from '@dev/testing/wireRecords';

import { createSyncScheduler } from './syncScheduler';

let handleSync;
let server;
let context;
let scheduler;

function delayResponsesByOneSecond(overrides = {}) {
  handleSync.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, 1000, buildSyncResponse(overrides))),
  );
}

async function writePlant() {
  await insertRecords(context.database, { plant: [buildPlant()] });
}

beforeEach(async () => {
  handleSync = jest.fn(async () => buildSyncResponse());
  server = createFakeServer({ 'POST /sync': ({ body }) => handleSync(body) });
  context = await createSyncContext(server.transport);
  jest.useFakeTimers();
  scheduler = createSyncScheduler(context, jest.fn());
  context.database.subscribeToCommits(scheduler.scheduleSyncAfterWrite);
  scheduler.setOwner(context.ownerId);
  await jest.advanceTimersByTimeAsync(5000);
  handleSync.mockClear();
});

afterEach(() => {
  scheduler.setOwner(null);
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('sends a burst of writes in one request, and then stays idle', async () => {
  await writePlant();
  await writePlant();

  await jest.advanceTimersByTimeAsync(600_000);

  expect(handleSync.mock.calls.map(([{ changes }]) => changes.length)).toEqual([2]);
});

it('runs one more sync for all calls made during a sync', async () => {
  delayResponsesByOneSecond();
  scheduler.syncInBackground();
  await jest.advanceTimersByTimeAsync(500);

  scheduler.syncInBackground();
  scheduler.syncInBackground();

  await jest.advanceTimersByTimeAsync(400);
  expect(handleSync).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(handleSync).toHaveBeenCalledTimes(2);
});

it.each([
  [0, [2, 4, 8, 16, 32, 64, 128, 150, 150]],
  [1, [4, 8, 16, 32, 64, 128, 256, 300, 300]],
])('backs off exponentially when the jitter is %d', async (randomValue, expectedDelaysSeconds) => {
  jest.spyOn(Math, 'random').mockReturnValue(randomValue);
  const requestTimesMs = [];
  const error = new ApiError('offline', '');
  handleSync.mockImplementation(async () => {
    requestTimesMs.push(Date.now());
    throw error;
  });

  scheduler.syncInBackground();
  await jest.advanceTimersByTimeAsync(1_200_000);

  const delaysSeconds = requestTimesMs.slice(1, 10).map((timeMs, index) => (timeMs - requestTimesMs[index]) / 1000);
  expect(delaysSeconds).toEqual(expectedDelaysSeconds);
});

it('discards a response that arrives after sign-out', async () => {
  delayResponsesByOneSecond({ changes: [buildWireRecord('plant', buildPlant())] });
  scheduler.syncInBackground();
  await jest.advanceTimersByTimeAsync(500);

  scheduler.setOwner(null);
  await jest.advanceTimersByTimeAsync(600_000);

  expect(await listRecords(context.database, 'plant')).toEqual([]);
});

it('starts no sync while paused', async () => {
  await scheduler.runWhilePaused(async () => {
    scheduler.syncInBackground();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(handleSync).not.toHaveBeenCalled();
  });
});

it('syncs records while a photo is still uploading', async () => {
  server.setRoutes({ 'POST /photos': () => new Promise(jest.fn()) });
  const photo = buildPhoto();
  const localUri = await context.photoStorage.storeBytes(photo.id, Uint8Array.of(1));
  await insertRecords(context.database, { photo: [{ ...photo, localUri }] });
  await jest.advanceTimersByTimeAsync(5000);

  await writePlant();
  await scheduler.syncRecords();

  expect(handleSync.mock.lastCall[0].changes).toMatchObject([{ entityType: 'plant' }]);
});
