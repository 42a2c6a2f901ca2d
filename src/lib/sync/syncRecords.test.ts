import { ApiError, createResponseError } from '@/lib/api/apiError';
import { getRecord, listIds, listRecords } from '@/lib/repositories/recordStorage';
import { deleteRecords, saveRecords, updateRecord } from '@/lib/repositories/recordWrites';
import { getSyncState, listRejectedRecords } from '@/lib/repositories/syncRepository';
import { buildSyncResponse, createFakeServer } from '@dev/fakes/fakeServer';
import { buildJournalEntry, buildPlant, buildPumpkin, buildSeed } from '@dev/testing/builders';
import { insertRecords } from '@dev/testing/insertRecords';
import { createSyncContext, SYNCED_SETTINGS } from '@dev/testing/syncContext';
import { buildWireRecord, buildWireTombstone, listPushedRecords, listSyncRequests } from '@dev/testing/wireRecords';

import { syncRecords } from './syncRecords';

const plant = buildPlant();
const PENDING_VERSION = { updatedAt: '2026-08-11T09:00:00.000Z', status: 'pending' };

let handleSync;
let server;
let context;

beforeEach(async () => {
  handleSync = jest.fn(async () => buildSyncResponse());
  server = createFakeServer({ 'POST /sync': ({ body }) => handleSync(body) });
  context = await createSyncContext(server.transport);
  await syncRecords(context);
});

describe('pushing', () => {
  it('sends at most 500 records a request', async () => {
    await insertRecords(context.database, { seed: Array.from({ length: 1100 }, () => buildSeed()) });
    await context.settings.saveVersion(PENDING_VERSION);

    await syncRecords(context);

    const batchSizes = listSyncRequests(server).map(({ changes }) => changes.length);
    expect(batchSizes.slice(-3)).toEqual([500, 500, 101]);
  });

  it('splits 15 MB of long entries into requests under 1 MB', async () => {
    const entries = Array.from({ length: 500 }, () => buildJournalEntry({ text: '\u0001'.repeat(5000) }));
    await insertRecords(context.database, { journalEntry: entries });

    await syncRecords(context);

    const byteCounts = listSyncRequests(server).map((body) => Buffer.byteLength(JSON.stringify(body)));
    expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
    expect(listPushedRecords(server)).toHaveLength(500);
  });

  it('omits a record that exceeds the batch length', async () => {
    await insertRecords(context.database, { plant: [buildPlant({ notes: 'x'.repeat(300_000) }), plant] });

    await syncRecords(context);

    expect(listIds(listPushedRecords(server))).toEqual([plant.id]);
  });

  it('sends a record again after a lost response', async () => {
    await insertRecords(context.database, { plant: [plant] });
    handleSync.mockRejectedValueOnce(new ApiError('timeout', 'timed out'));
    await expect(syncRecords(context)).rejects.toThrow('timed out');

    await syncRecords(context);

    expect(listIds(listPushedRecords(server))).toEqual([plant.id, plant.id]);
  });

  it('sends an edit made during the request instead of overwriting it with the echo', async () => {
    await insertRecords(context.database, { plant: [plant] });
    handleSync.mockImplementationOnce(async ({ changes }) => {
      await updateRecord(context.database, 'plant', plant.id, { name: 'Renamed' });
      return buildSyncResponse({ changes });
    });

    await syncRecords(context);

    expect(listPushedRecords(server).map(({ name }) => name)).toEqual(['Vine A', 'Renamed']);
  });

  it('stamps later edits with the server’s clock', async () => {
    handleSync.mockResolvedValueOnce(buildSyncResponse({ serverTime: '2020-05-01T12:00:00.000Z' }));
    await syncRecords(context);

    await saveRecords(context.database, 'plant', [plant]);

    expect((await getRecord(context.database, 'plant', plant.id)).updatedAt).toMatch(/^2020-05-01T12:0/);
  });

  it('clamps a timestamp from a fast clock before the first push to an account', async () => {
    await insertRecords(context.database, { plant: [{ ...plant, updatedAt: '2099-01-01T00:00:00.000Z' }] });
    handleSync.mockResolvedValueOnce(buildSyncResponse({ serverTime: '2026-05-01T12:00:00.000Z' }));

    await syncRecords({ ...context, ownerId: 'another-account' });

    expect(listPushedRecords(server)).toMatchObject([{ updatedAt: '2026-05-01T12:00:00.000Z' }]);
  });

  it('pushes records and tombstones again when the cursor has expired', async () => {
    const seed = buildSeed();
    await insertRecords(context.database, { plant: [plant], seed: [seed] });
    await deleteRecords(context.database, 'seed', [seed.id]);
    await syncRecords(context);
    handleSync.mockRejectedValueOnce(createResponseError(409, 'cursor_expired', ''));

    await syncRecords(context);

    expect(listSyncRequests(server).slice(-2)).toMatchObject([
      { since: null },
      {
        changes: [
          { id: plant.id, updatedAt: plant.updatedAt },
          { id: seed.id, deleted: true },
        ],
      },
    ]);
  });
});

describe('a rejected record', () => {
  beforeEach(async () => {
    await insertRecords(context.database, { plant: [plant] });
    handleSync.mockResolvedValueOnce(buildSyncResponse({ rejectedChanges: [{ id: plant.id, message: 'name: Bad' }] }));
    await syncRecords(context);
  });

  it('is not overwritten by a pull', async () => {
    const changes = [buildWireRecord('plant', { ...plant, name: 'Remote' })];
    handleSync.mockResolvedValueOnce(buildSyncResponse({ changes }));

    await syncRecords(context);

    expect(await listRejectedRecords(context.database)).toMatchObject([{ change: { name: 'Vine A' } }]);
  });

  it('is sent again only after an edit', async () => {
    await syncRecords(context);
    await updateRecord(context.database, 'plant', plant.id, { name: 'Fixed' });

    await syncRecords(context);

    expect(listPushedRecords(server).map(({ name }) => name)).toEqual(['Vine A', 'Fixed']);
  });
});

describe('pulling', () => {
  it('resumes after the last committed page', async () => {
    handleSync.mockResolvedValueOnce(buildSyncResponse({ cursor: 'epoch:500', hasMore: true }));
    handleSync.mockRejectedValueOnce(new ApiError('offline', 'no response'));
    await expect(syncRecords(context)).rejects.toThrow('no response');

    await syncRecords(context);

    expect(handleSync).toHaveBeenLastCalledWith({ since: 'epoch:500', changes: [] });
  });

  it('keeps the cursor when a page cannot be stored', async () => {
    const changes = [buildWireRecord('plant', { ...plant, name: null })];
    handleSync.mockResolvedValueOnce(buildSyncResponse({ changes, cursor: 'epoch:1' }));

    await expect(syncRecords(context)).rejects.toThrow('NOT NULL');

    expect((await getSyncState(context.database)).cursor).toBe('epoch:0');
  });

  it('pushes tombstones for the pumpkins of a plant that another device deleted', async () => {
    const pumpkin = buildPumpkin({ plantId: plant.id });
    await insertRecords(context.database, { pumpkin: [pumpkin] });
    handleSync.mockResolvedValueOnce(buildSyncResponse({ changes: [buildWireTombstone('plant', plant)] }));

    await syncRecords(context);

    expect(listPushedRecords(server).at(-1)).toMatchObject({ id: pumpkin.id, deleted: true });
  });

  it('keeps the pumpkins of a plant that a later page restores', async () => {
    await insertRecords(context.database, { pumpkin: [buildPumpkin({ plantId: plant.id })] });
    handleSync.mockResolvedValueOnce(
      buildSyncResponse({ changes: [buildWireTombstone('plant', plant)], hasMore: true }),
    );
    handleSync.mockResolvedValueOnce(buildSyncResponse({ changes: [buildWireRecord('plant', plant)] }));

    await syncRecords(context);

    expect(await listRecords(context.database, 'pumpkin')).toHaveLength(1);
  });
});

describe('settings', () => {
  it('keeps a change made during the request', async () => {
    await context.settings.saveVersion(PENDING_VERSION);
    handleSync.mockImplementationOnce(async ({ changes }) => {
      const version = { updatedAt: '2026-08-11T09:00:01.000Z', status: 'pending' };
      await context.settings.saveVersion(version, { ...SYNCED_SETTINGS, units: 'metric' });
      return buildSyncResponse({ changes });
    });

    await syncRecords(context);

    expect(listPushedRecords(server).map(({ units }) => units)).toEqual(['imperial', 'metric']);
  });

  it('marks settings that the server refuses', async () => {
    await context.settings.saveVersion(PENDING_VERSION);
    handleSync.mockImplementationOnce(({ changes: [{ id }] }) =>
      buildSyncResponse({ rejectedChanges: [{ id, message: '' }] }),
    );

    await syncRecords(context);

    expect(context.settings.getVersion().status).toBe('rejected');
  });
});
