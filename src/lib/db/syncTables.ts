import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { EntityType } from '@/lib/domain/records';

/** What remains of a deleted record. An id is either here or in its entity's table, never in both. */
export const tombstones = sqliteTable(
  'tombstones',
  {
    id: text('id').primaryKey(),
    entityType: text('entity_type').$type<EntityType>().notNull(),
    createdAt: text('created_at').notNull(),
    updatedAt: text('updated_at').notNull(),
  },
  (table) => [index('tombstones_by_entity_type').on(table.entityType, table.id)],
);

/** One row for each record whose latest local version the server has not acknowledged. */
export const pendingChanges = sqliteTable('pending_changes', {
  id: text('id').primaryKey(),
  entityType: text('entity_type').$type<EntityType>().notNull(),
  updatedAt: text('updated_at').notNull(),
  /** Why the server rejected this version. The next local write clears it. */
  rejectionMessage: text('rejection_message'),
});

/** At most one row, with id 1. */
export const syncState = sqliteTable('sync_state', {
  id: integer('id').primaryKey(),
  /** The account that the local records were last synced with. */
  ownerId: text('owner_id'),
  cursor: text('cursor'),
  /** Server time minus device time at the last sync. */
  clockOffsetMs: integer('clock_offset_ms').notNull(),
  lastSyncedAt: text('last_synced_at'),
});
