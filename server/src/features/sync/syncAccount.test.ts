import { describe, expect, it } from 'vitest';
import { buildEdit, buildMeasurement, buildPlant, buildPumpkin, buildTombstone } from '../../../dev/recordBuilders';
import { pullChanges, pushChanges } from '../../testing/requests';
import { createAuthenticatedClient, database } from '../../testing/testServer';
import { replaceSyncEpochs } from './queries';

function buildMeasurements(count: number) {
  return Array.from({ length: count }, () => buildMeasurement());
}

describe('conflicts', () => {
  const plant = buildPlant({ name: 'Stored', updatedAt: '2024-08-01T12:00:00.000Z' });

  it.each([
    ['a newer', '2024-08-01T12:00:00.001Z', 'Pushed'],
    ['an equal', '2024-08-01T12:00:00.000Z', 'Stored'],
    ['an older', '2024-08-01T11:59:59.999Z', 'Stored'],
  ])('a push with %s updatedAt (%s) returns the name %s', async (_title, updatedAt, expectedName) => {
    const client = await createAuthenticatedClient();
    const { cursor } = await pushChanges(client, [plant]);

    const { changes } = await pushChanges(client, [{ ...plant, name: 'Pushed', updatedAt }], cursor);

    expect(changes).toMatchObject([{ name: expectedName }]);
  });

  it('returns the winner once when it is also in the page', async () => {
    const client = await createAuthenticatedClient();
    await pushChanges(client, [buildEdit(plant)]);

    const { changes } = await pushChanges(client, [plant]);

    expect(changes).toHaveLength(1);
  });

  it('keeps a tombstone against an older edit', async () => {
    const client = await createAuthenticatedClient();
    await pushChanges(client, [buildTombstone(plant)]);

    const { changes } = await pushChanges(client, [plant]);

    expect(changes).toMatchObject([{ id: plant.id, deleted: true }]);
  });

  it('clamps a future updatedAt to serverTime', async () => {
    const client = await createAuthenticatedClient();

    const { serverTime } = await pushChanges(client, [buildPlant({ updatedAt: '2200-01-01T00:00:00.000Z' })]);

    expect((await pullChanges(client)).changes).toMatchObject([{ updatedAt: serverTime }]);
  });

  it('keeps the entityType of a stored id', async () => {
    const client = await createAuthenticatedClient();
    await pushChanges(client, [plant]);

    const { changes } = await pushChanges(client, [buildEdit(buildPumpkin({ id: plant.id }))]);

    expect(changes).toMatchObject([{ entityType: 'plant' }]);
  });
});

describe('cursor', () => {
  it('returns nothing when nothing has changed', async () => {
    const client = await createAuthenticatedClient();
    const { cursor } = await pushChanges(client, [buildPlant()]);

    expect(await pullChanges(client, cursor)).toMatchObject({ changes: [], cursor, hasMore: false });
  });

  it("returns another device's records together with the pushed ones", async () => {
    const client = await createAuthenticatedClient();
    const { cursor } = await pushChanges(client, [buildPlant({ name: 'First' })]);
    await pushChanges(client, [buildPlant({ name: 'Other device' })]);

    const { changes } = await pushChanges(client, [buildPlant({ name: 'Last' })], cursor);

    expect(changes).toMatchObject([{ name: 'Other device' }, { name: 'Last' }]);
  });

  it('splits 501 records into pages of 500 and 1', async () => {
    const client = await createAuthenticatedClient();
    await pushChanges(client, buildMeasurements(500));
    await pushChanges(client, buildMeasurements(1));

    const firstPage = await pullChanges(client);
    const secondPage = await pullChanges(client, firstPage.cursor);

    expect([firstPage.changes.length, firstPage.hasMore]).toEqual([500, true]);
    expect([secondPage.changes.length, secondPage.hasMore]).toEqual([1, false]);
  });

  it('delivers every record to each of 8 concurrent writers', async () => {
    const client = await createAuthenticatedClient();
    const devices = Array.from({ length: 8 }, () => ({ cursor: null, receivedIds: new Set() }));
    async function syncDevice(device: (typeof devices)[number], records: unknown[]) {
      const { changes, cursor } = await pushChanges(client, records, device.cursor);
      for (const record of changes) device.receivedIds.add(record.id);
      device.cursor = cursor;
    }

    // A pumpkin is written in an explicit transaction, which commits later than a measurement's single statement.
    await Promise.all(
      devices.map(async (device, deviceIndex) => {
        const buildRecord = deviceIndex % 2 === 0 ? buildPumpkin : buildMeasurement;
        for (let index = 0; index < 25; index += 1) await syncDevice(device, [buildRecord(), buildRecord()]);
      }),
    );
    await Promise.all(devices.map((device) => syncDevice(device, [])));

    expect(devices.map((device) => device.receivedIds.size)).toEqual(Array(8).fill(400));
  });

  it('expires when the epochs are replaced', async () => {
    const client = await createAuthenticatedClient();
    const { cursor } = await pushChanges(client, [buildPlant()]);
    await replaceSyncEpochs(database);

    const response = await client.post('/sync', { since: cursor, changes: [] });

    expect(response).toMatchObject({ status: 409, body: { code: 'cursor_expired' } });
  });

  it('is expired if it is ahead of the account', async () => {
    const client = await createAuthenticatedClient();
    const { cursor } = await pullChanges(client);

    expect(await pullChanges(client, cursor.replace(/:0$/, ':1'))).toMatchObject({ code: 'cursor_expired' });
  });

  it("stores nothing that is pushed with another account's cursor", async () => {
    const [client, other] = await Promise.all([createAuthenticatedClient(), createAuthenticatedClient()]);
    const { cursor } = await pullChanges(other);

    await pushChanges(client, [buildPlant()], cursor);

    expect((await pullChanges(client)).changes).toEqual([]);
  });

  it('rejects a timestamp as since', async () => {
    const client = await createAuthenticatedClient();

    expect(await pullChanges(client, '2024-08-01T12:00:00Z')).toMatchObject({ code: 'invalid_request' });
  });
});

describe('accounts', () => {
  it('takes ownerId from the access token', async () => {
    const [client, other] = await Promise.all([createAuthenticatedClient(), createAuthenticatedClient()]);

    await pushChanges(client, [buildPlant({ ownerId: other.userId })]);

    expect((await pullChanges(client)).changes).toMatchObject([{ ownerId: client.userId }]);
  });

  it("does not return another account's records", async () => {
    const [client, other] = await Promise.all([createAuthenticatedClient(), createAuthenticatedClient()]);
    await pushChanges(other, [buildPlant({ name: 'Theirs' })]);
    await pushChanges(client, [buildPlant({ name: 'Mine' })]);

    expect((await pullChanges(client)).changes).toMatchObject([{ name: 'Mine' }]);
  });

  it("does not overwrite another account's record with the same id", async () => {
    const [client, other] = await Promise.all([createAuthenticatedClient(), createAuthenticatedClient()]);
    const plant = buildPlant({ name: 'Mine' });
    await pushChanges(client, [plant]);

    await pushChanges(other, [buildTombstone(plant)]);

    expect((await pullChanges(client)).changes).toMatchObject([{ name: 'Mine' }]);
  });

  it("does not return another account's record as the winner of a conflict", async () => {
    const [client, other] = await Promise.all([createAuthenticatedClient(), createAuthenticatedClient()]);
    const plant = buildPlant({ name: 'Mine' });
    await pushChanges(other, [buildEdit(plant, { name: 'Theirs' })]);
    const { cursor } = await pushChanges(client, [plant]);

    expect((await pushChanges(client, [plant], cursor)).changes).toMatchObject([{ name: 'Mine' }]);
  });
});

describe('batch size', () => {
  it('answers 413 to 501 changes', async () => {
    const client = await createAuthenticatedClient();

    const response = await client.post('/sync', { since: null, changes: buildMeasurements(501) });

    expect(response).toMatchObject({ status: 413, body: { message: 'changes.length must be at most 500, got 501.' } });
  });

  it('answers 413 to a streamed body over 10 MB', async () => {
    const client = await createAuthenticatedClient();

    const response = await client.post('/sync', { since: null, changes: ['x'.repeat(10 * 1024 * 1024)] });

    expect(response).toMatchObject({ status: 413, body: { code: 'payload_too_large' } });
  });
});
