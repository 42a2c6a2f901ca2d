import { bigint, index, jsonb, pgTable, primaryKey, timestamp, uuid } from 'drizzle-orm/pg-core';
import type { SyncRecord } from './recordSchemas';

export const syncRecords = pgTable(
  'sync_records',
  {
    /**
     * An accounts.id. Every write locks that row first, so a foreign key would only repeat the check for each record,
     * which takes a quarter of a push. `deleteAccountRows` deletes the records.
     */
    ownerId: uuid().notNull(),
    id: uuid().notNull(),
    /** Taken from accounts.lastSequenceNumber on every write. */
    sequenceNumber: bigint({ mode: 'number' }).notNull(),
    updatedAt: timestamp({ withTimezone: true }).notNull(),
    /** The validated wire record, common fields included. */
    record: jsonb().$type<SyncRecord>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.id] }),
    index('sync_records_sequence_index').on(table.ownerId, table.sequenceNumber),
  ],
);
