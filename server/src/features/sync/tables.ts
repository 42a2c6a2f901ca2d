import { bigint, index, jsonb, pgTable, primaryKey, timestamp, uuid } from 'drizzle-orm/pg-core';
import { accounts } from '../auth/tables';
import type { SyncRecord } from './recordSchemas';

export const syncRecords = pgTable(
  'sync_records',
  {
    ownerId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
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
