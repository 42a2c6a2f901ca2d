import type { Services } from './services';
import { createSqliteDriver } from './sqliteDriver';

export function createPhoneServices(): Services {
  return {
    sqlDriver: createSqliteDriver(),
  };
}
