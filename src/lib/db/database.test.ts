import { setImmediate as flushMicrotasks } from 'node:timers/promises';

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

it('hides the rows of a failing transaction from a read that was issued during it', async () => {
  let read;

  await Promise.allSettled([
    database.runTransaction(async (transaction) => {
      await transaction.executeSql("insert into items values ('rolled back')", []);
      read = database.executeSql('select name from items', []);
      await flushMicrotasks();
      throw new Error('work failed');
    }),
  ]);

  expect(await read).toEqual([]);
});

describe('while a read is running', () => {
  let executeSql;

  beforeEach(() => {
    executeSql = jest.fn(() => new Promise(() => {}));
    database = createDatabaseConnection({ executeSql });
    void database.executeSql('select 1', []);
  });

  it('starts another read', async () => {
    void database.executeSql('select 2', []);
    await flushMicrotasks();

    expect(executeSql).toHaveBeenLastCalledWith('select 2', []);
  });

  it('delays a statement that is not a read', async () => {
    void database.executeSql('PRAGMA wal_checkpoint(TRUNCATE)', []);
    await flushMicrotasks();

    expect(executeSql).toHaveBeenLastCalledWith('select 1', []);
  });

  it('delays a transaction and the reads issued after it', async () => {
    void database.runTransaction(async () => undefined);
    void database.executeSql('select 2', []);
    await flushMicrotasks();

    expect(executeSql).toHaveBeenLastCalledWith('select 1', []);
  });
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
