import { createMemoryDriver } from '@dev/testing/testDatabase';

import { createDatabaseConnection } from './database';

let database;

beforeEach(async () => {
  database = createDatabaseConnection(await createMemoryDriver());
  await database.executeSql('create table items (name text)', []);
});

function runFailingTransaction() {
  return database.runTransaction(async (transaction) => {
    await transaction.executeSql("insert into items values ('rolled back')", []);
    throw new Error('work failed');
  });
}

it('rolls back a transaction whose work fails', async () => {
  await expect(runFailingTransaction()).rejects.toThrow('work failed');

  expect(await database.executeSql('select name from items', [])).toEqual([]);
});

it('keeps a write that was issued during a failing transaction', async () => {
  await Promise.allSettled([runFailingTransaction(), database.executeSql("insert into items values ('kept')", [])]);

  expect(await database.executeSql('select name from items', [])).toEqual([['kept']]);
});

it('reports a full disk, not the rollback that follows it', async () => {
  await database.executeSql('pragma max_page_count = 2', []);

  const result = database.runTransaction((transaction) =>
    transaction.executeSql('insert into items values (?)', ['x'.repeat(50_000)]),
  );

  await expect(result).rejects.toThrow('database or disk is full');
});

it('notifies once for nested transactions', async () => {
  const listener = jest.fn();
  database.subscribeToCommits(listener);

  await database.runTransaction((transaction) => transaction.runTransaction(async () => undefined));

  expect(listener).toHaveBeenCalledTimes(1);
});

it('does not notify for a rolled-back transaction', async () => {
  const listener = jest.fn();
  database.subscribeToCommits(listener);

  await Promise.allSettled([runFailingTransaction()]);

  expect(listener).not.toHaveBeenCalled();
});
