import { pendingChanges, syncState, tombstones } from '@/lib/db/syncTables';
import { buildPlant } from '@dev/testing/builders';
import { insertRecords } from '@dev/testing/insertRecords';
import { createTestDatabase } from '@dev/testing/testDatabase';

import { getRecord, listRecords } from './recordStorage';
import { deleteRecords, saveRecords, updateRecord } from './recordWrites';

const NOW = '2026-08-11T09:00:00.000Z';
const plant = buildPlant();

let database;

beforeEach(async () => {
  database = await createTestDatabase();
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(NOW));
});

it('queues a saved record for sync', async () => {
  await saveRecords(database, 'plant', [plant]);

  expect(await database.orm.select().from(pendingChanges)).toMatchObject([
    { id: plant.id, entityType: 'plant', updatedAt: NOW },
  ]);
});

it('queues nothing when the record cannot be stored', async () => {
  await expect(saveRecords(database, 'plant', [{ ...plant, name: null }])).rejects.toThrow('NOT NULL');

  expect(await database.orm.select().from(pendingChanges)).toEqual([]);
});

it('stamps an edit after a stored version that is ahead of the clock', async () => {
  await insertRecords(database, { plant: [{ ...plant, updatedAt: '2026-08-12T00:00:00.000Z' }] });

  await updateRecord(database, 'plant', plant.id, { name: 'Renamed' });

  expect((await getRecord(database, 'plant', plant.id)).updatedAt).toBe('2026-08-12T00:00:00.001Z');
});

it('corrects the clock by the offset to server time', async () => {
  await database.orm.insert(syncState).values({ id: 1, clockOffsetMs: -3_600_000 });

  await saveRecords(database, 'plant', [plant]);

  expect((await getRecord(database, 'plant', plant.id)).updatedAt).toBe('2026-08-11T08:00:00.000Z');
});

it('leaves a tombstone for a deleted record', async () => {
  await insertRecords(database, { plant: [plant] });

  await deleteRecords(database, 'plant', [plant.id]);

  expect(await database.orm.select().from(tombstones)).toEqual([
    { id: plant.id, entityType: 'plant', createdAt: plant.createdAt, updatedAt: NOW },
  ]);
});

it('removes the tombstone of a record that is saved again', async () => {
  await deleteRecords(database, 'plant', [plant.id]);

  await saveRecords(database, 'plant', [plant]);

  expect(await database.orm.select().from(tombstones)).toEqual([]);
});

it('saves more records than one statement holds', async () => {
  await saveRecords(
    database,
    'plant',
    Array.from({ length: 1201 }, () => buildPlant()),
  );

  expect(await listRecords(database, 'plant')).toHaveLength(1201);
});
