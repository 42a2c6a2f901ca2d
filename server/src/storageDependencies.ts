import type { Database } from './database/connection';

/** The two stores that hold an account's data. */
export interface StorageDependencies {
  database: Database;
  mediaDirectory: string;
}
