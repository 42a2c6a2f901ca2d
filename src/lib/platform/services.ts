import type { SqlDriver } from '@/lib/db/database';

/** Everything that needs a phone, a store or a server. An entry point passes the implementations to AppRoot. */
export interface Services {
  sqlDriver: SqlDriver;
}
