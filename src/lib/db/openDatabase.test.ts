import { readFileSync } from 'node:fs';

import { listRecords } from '@/lib/repositories/recordStorage';
import { getSyncState, listPendingChanges } from '@/lib/repositories/syncRepository';
import backup from '@dev/testing/fixtures/backupVersion1.json';
import { createMemoryDriver } from '@dev/testing/testDatabase';

import { openDatabase } from './openDatabase';

describe('a database of schema version 1', () => {
  let database;

  beforeAll(async () => {
    const driver = await createMemoryDriver();
    await driver.executeSql(readFileSync('dev/testing/fixtures/databaseVersion1.sql', 'utf8'), []);
    database = await openDatabase(driver);
  });

  it.each(Object.entries(backup.records))(
    'keeps every field of its %s records',
    async (entityType, expectedRecords) => {
      expect(await listRecords(database, entityType)).toMatchObject(expectedRecords);
    },
  );

  it("keeps a photo's file name and upload state", async () => {
    const [photo] = await listRecords(database, 'photo');

    expect(photo).toMatchObject({ localUri: `photos/${photo.id}.jpg`, uploadState: 'pending' });
  });

  it('keeps a deletion that is waiting for sync', async () => {
    expect(await listPendingChanges(database, 10)).toMatchObject([{ entityType: 'plant', deleted: true }]);
  });

  it('keeps its sync position', async () => {
    expect(await getSyncState(database)).toMatchObject({
      cursor: '7c9e6679-7425-40de-944b-e07fc1f90ae7:42',
      clockOffsetMs: -1500,
    });
  });
});
