import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlDriver, SqlValue } from '@/lib/db/database';

const DATABASE_FILE_NAME = 'overtop.db';

/** Opens the file on the first statement, and again on the next one if opening failed. */
export function createSqliteDriver(): SqlDriver {
  let connection: SQLiteDatabase | undefined;

  return {
    async executeSql(sql, params) {
      connection ??= await openDatabaseAsync(DATABASE_FILE_NAME);
      const statement = await connection.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
        return await result.getAllAsync();
      } finally {
        // finalizeAsync rejects only after the statement failed, and its error would replace the specific one.
        await Promise.allSettled([statement.finalizeAsync()]);
      }
    },
  };
}
