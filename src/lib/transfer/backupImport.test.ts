import { pendingChanges, tombstones } from '@/lib/db/syncTables';
import { countAllRecords } from '@/lib/repositories/allRecords';
import { deleteWithDependents } from '@/lib/repositories/deleteCascade';
import { getRecord, storeTombstones } from '@/lib/repositories/recordStorage';
import { updateRecord } from '@/lib/repositories/recordWrites';
import backupFixture from '@dev/testing/fixtures/backupVersion1.json';
import { insertRecords } from '@dev/testing/insertRecords';
import { createTestDatabase } from '@dev/testing/testDatabase';

import { parseBackup } from './backupFile';
import { importBackup, planBackupImport } from './backupImport';
import { exportBackup } from './exportFiles';

const FUTURE_TIME = '2100-01-01T00:00:00.000Z';

const { backup } = parseBackup(JSON.stringify(backupFixture));
const [plant] = backupFixture.records.plant;
const [photo] = backupFixture.records.photo;

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

it('imports every field of a version 1 file', async () => {
  await importBackup(database, backup);

  const { content } = await exportBackup(database, backup.settings);
  expect(JSON.parse(content)).toMatchObject({ settings: backupFixture.settings, records: backupFixture.records });
});

it('queues every record for sync', async () => {
  await importBackup(database, backup);

  expect(await database.orm.$count(pendingChanges)).toBe(12);
});

it('writes nothing while planning', async () => {
  await planBackupImport(database, backup);

  expect(await countAllRecords(database)).toMatchObject({ total: 0 });
});

it('queues nothing the second time', async () => {
  await importBackup(database, backup);
  await database.orm.delete(pendingChanges);

  await importBackup(database, backup, { replacesConflicts: true });

  expect(await database.orm.$count(pendingChanges)).toBe(0);
});

it('updates an older record', async () => {
  await insertRecords(database, { plant: [{ ...plant, name: 'Old name', updatedAt: '2020-01-01T00:00:00.000Z' }] });

  await importBackup(database, backup);

  expect(await getRecord(database, 'plant', plant.id)).toEqual(plant);
});

it('keeps a newer record', async () => {
  await importBackup(database, backup);
  await updateRecord(database, 'plant', plant.id, { name: 'New name' });

  await importBackup(database, backup);

  expect(await getRecord(database, 'plant', plant.id)).toMatchObject({ name: 'New name' });
});

it('replaces a newer record on request, with a timestamp that wins the next sync', async () => {
  await insertRecords(database, { plant: [{ ...plant, name: 'New name', updatedAt: FUTURE_TIME }] });

  await importBackup(database, backup, { replacesConflicts: true });

  expect(await getRecord(database, 'plant', plant.id)).toEqual({ ...plant, updatedAt: '2100-01-01T00:00:00.001Z' });
});

it('restores a deleted plant with all that was deleted with it', async () => {
  await importBackup(database, backup);
  await deleteWithDependents(database, 'plant', [plant.id]);

  await importBackup(database, backup);

  expect([(await countAllRecords(database)).total, await database.orm.$count(tombstones)]).toEqual([12, 0]);
});

it('stamps a restored record later than its tombstone', async () => {
  await storeTombstones(database, 'plant', [{ ...plant, updatedAt: FUTURE_TIME }]);

  await importBackup(database, backup);

  expect(await getRecord(database, 'plant', plant.id)).toMatchObject({ updatedAt: '2100-01-01T00:00:00.001Z' });
});

it('leaves out the records whose plant is neither in the file nor in the app', async () => {
  const entries = backup.entries.filter(({ entityType }) => entityType !== 'plant');

  const { errors } = await planBackupImport(database, { ...backup, entries });

  expect(errors).toEqual([
    { entityType: 'pumpkin', recordNumber: 1, message: 'Its plant is missing.' },
    { entityType: 'measurement', recordNumber: 1, message: 'Its pumpkin is missing.' },
    { entityType: 'measurement', recordNumber: 2, message: 'Its pumpkin is missing.' },
    { entityType: 'milestone', recordNumber: 1, message: 'Its plant is missing.' },
  ]);
});

it.each([
  [null, 1],
  ['photos/a.jpg', 0],
])('with the stored localUri %j, counts %i missing photo files', async (localUri, expectedCount) => {
  await insertRecords(database, { photo: [{ ...photo, localUri, uploadState: 'pending' }] });

  expect(await planBackupImport(database, backup)).toMatchObject({ missingPhotoCount: expectedCount });
});

it("keeps a stored photo's file when it updates the record", async () => {
  const deviceFields = { localUri: 'photos/a.jpg', uploadState: 'uploaded', remoteKey: photo.id };
  await insertRecords(database, {
    photo: [{ ...photo, ...deviceFields, tags: [], updatedAt: '2020-01-01T00:00:00Z' }],
  });

  await importBackup(database, backup);

  expect(await getRecord(database, 'photo', photo.id)).toMatchObject({ ...deviceFields, tags: ['stem'] });
});
