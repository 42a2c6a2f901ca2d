import { createMemoryDriver } from '@dev/testing/testDatabase';

import { createDatabaseConnection } from './database';
import { migrateDatabase } from './migrateDatabase';

const FIRST_MIGRATION = ['create table items (name text)', "insert into items values ('stored')"];

let database;

beforeEach(async () => {
  database = createDatabaseConnection(await createMemoryDriver());
  await migrateDatabase(database, [FIRST_MIGRATION]);
});

it('applies only the migrations after the stored version', async () => {
  await migrateDatabase(database, [FIRST_MIGRATION, ['alter table items add quantity integer default 1']]);

  expect(await database.executeSql('select * from items', [])).toEqual([['stored', 1]]);
});

it('leaves the database untouched when a later migration fails', async () => {
  await expect(migrateDatabase(database, [FIRST_MIGRATION, ['delete from items'], ['not sql']])).rejects.toThrow();

  expect(await database.executeSql('select name, user_version from items, pragma_user_version', [])).toEqual([
    ['stored', 1],
  ]);
});

it('refuses a database from a newer version', async () => {
  await expect(migrateDatabase(database, [])).rejects.toThrow('user_version 1 is newer than the supported 0');
});
