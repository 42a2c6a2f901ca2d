import { Semaphore } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

const MAX_CONCURRENT_READ_COUNT = 32;
const READ_STATEMENT_PATTERN = /^select\b/i;

export type SqlValue = string | number | null;

/** One SQLite connection. Each result row is an array of column values. */
export interface SqlDriver {
  executeSql(sql: string, params: SqlValue[]): Promise<SqlValue[][]>;
}

/** What repositories take: either the connection, or a transaction on it. */
export interface Database extends SqlDriver {
  orm: SqliteRemoteDatabase;
  /**
   * Runs `work` atomically; inside a transaction it joins that transaction. `work` must use only its `transaction`
   * parameter, because statements on the connection wait until the transaction ends.
   */
  runTransaction<Result>(work: (transaction: Database) => Promise<Result>): Promise<Result>;
}

export interface DatabaseConnection extends Database {
  /** Calls `listener` after each committed transaction. Returns the function that unsubscribes. */
  subscribeToCommits(listener: () => void): () => void;
}

function createOrm(driver: SqlDriver): SqliteRemoteDatabase {
  return drizzle(async (sql, params, method) => {
    const rows = await driver.executeSql(sql, params);
    // For get(), Drizzle expects the first row itself, or undefined.
    return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
  });
}

export function createDatabaseConnection(driver: SqlDriver): DatabaseConnection {
  // A readers-writer lock. Without it, an unrelated statement could run inside a transaction and be rolled back with it.
  // Reads overlap because each makes several round trips to native code, and a commit repeats those of every screen.
  const semaphore = new Semaphore(MAX_CONCURRENT_READ_COUNT);
  const commitListeners = new Set<() => void>();

  const lockingDriver: SqlDriver = {
    executeSql(sql, params) {
      const permitCount = READ_STATEMENT_PATTERN.test(sql) ? 1 : MAX_CONCURRENT_READ_COUNT;
      return semaphore.runExclusive(() => driver.executeSql(sql, params), permitCount);
    },
  };

  const transaction: Database = {
    executeSql: (sql, params) => driver.executeSql(sql, params),
    orm: createOrm(driver),
    runTransaction: (work) => work(transaction),
  };

  async function runAtomically<Result>(work: (transaction: Database) => Promise<Result>): Promise<Result> {
    await driver.executeSql('BEGIN IMMEDIATE', []);
    try {
      const result = await work(transaction);
      await driver.executeSql('COMMIT', []);
      return result;
    } catch (error) {
      // SQLite rolls back by itself on a full disk. ROLLBACK then fails, and must not replace the original error.
      await Promise.allSettled([driver.executeSql('ROLLBACK', [])]);
      throw error;
    }
  }

  return {
    ...lockingDriver,
    orm: createOrm(lockingDriver),
    async runTransaction(work) {
      const result = await semaphore.runExclusive(() => runAtomically(work), MAX_CONCURRENT_READ_COUNT);
      commitListeners.forEach((listener) => listener());
      return result;
    },
    subscribeToCommits(listener) {
      commitListeners.add(listener);
      return () => commitListeners.delete(listener);
    },
  };
}
