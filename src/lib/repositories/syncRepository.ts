import { eq, gt, isNotNull, isNull, sql } from 'drizzle-orm';

import { isInList, replaceRows } from '@/lib/db/batchSql';
import type { Database } from '@/lib/db/database';
import { pendingChanges, syncState, tombstones } from '@/lib/db/syncTables';
import type { EntityType, RecordByEntityType, StoredRecord, Timestamp } from '@/lib/domain/records';

import { ENTITY_TYPES, listIds, listRecords, RECORD_TABLES } from './recordStorage';

const SYNC_STATE_ID = 1;
const VERSIONED_TABLES = [...Object.values(RECORD_TABLES), tombstones, pendingChanges];

export type SyncState = Omit<typeof syncState.$inferSelect, 'id'>;

type LiveChange = { [Type in EntityType]: RecordByEntityType[Type] & { entityType: Type; deleted: false } }[EntityType];

/** The current version of a queued record. */
export type LocalChange = LiveChange | (StoredRecord & { entityType: EntityType; deleted: true });

export interface RejectedRecord {
  change: LocalChange;
  message: string;
}

type PendingRow = typeof pendingChanges.$inferSelect;

export async function getSyncState({ orm }: Database): Promise<SyncState> {
  const [state] = await orm.select().from(syncState);
  return state ?? { ownerId: null, cursor: null, clockOffsetMs: 0, lastSyncedAt: null };
}

export async function updateSyncState(transaction: Database, changes: Partial<SyncState>): Promise<void> {
  await replaceRows(transaction, syncState, [{ ...(await getSyncState(transaction)), ...changes, id: SYNC_STATE_ID }]);
}

/** A record that is deleted between the two reads appears in both, so the result is keyed by id. */
async function readChanges(database: Database, rows: PendingRow[]): Promise<LocalChange[]> {
  const changesById = new Map<string, LocalChange>();
  for (const entityType of new Set(rows.map((row) => row.entityType))) {
    const ids = listIds(rows.filter((row) => row.entityType === entityType));
    for (const record of await listRecords(database, entityType, isInList(RECORD_TABLES[entityType].id, ids))) {
      changesById.set(record.id, { ...record, entityType, deleted: false } as LiveChange);
    }
  }
  const isQueued = isInList(tombstones.id, listIds(rows));
  for (const tombstone of await database.orm.select().from(tombstones).where(isQueued)) {
    changesById.set(tombstone.id, { ...tombstone, deleted: true });
  }
  return [...changesById.values()];
}

/** Leaves out the changes that the server has rejected. */
export async function listPendingChanges(database: Database, limit: number): Promise<LocalChange[]> {
  const isPending = isNull(pendingChanges.rejectionMessage);
  return readChanges(database, await database.orm.select().from(pendingChanges).where(isPending).limit(limit));
}

export async function listRejectedRecords(database: Database, limit: number): Promise<RejectedRecord[]> {
  const isRejected = isNotNull(pendingChanges.rejectionMessage);
  const rows = await database.orm.select().from(pendingChanges).where(isRejected).limit(limit);
  const messagesById = new Map(rows.map((row) => [row.id, row.rejectionMessage]));
  const changes = await readChanges(database, rows);
  return changes.map((change) => ({ change, message: messagesById.get(change.id) ?? '' }));
}

export function countPendingChanges({ orm }: Database): Promise<number> {
  return orm.$count(pendingChanges, isNull(pendingChanges.rejectionMessage));
}

export function countRejectedChanges({ orm }: Database): Promise<number> {
  return orm.$count(pendingChanges, isNotNull(pendingChanges.rejectionMessage));
}

/** Returns the updatedAt of those `ids` that are queued, whether pending or rejected. */
export async function getQueuedVersions({ orm }: Database, ids: string[]): Promise<Map<string, Timestamp>> {
  const rows = await orm
    .select({ id: pendingChanges.id, updatedAt: pendingChanges.updatedAt })
    .from(pendingChanges)
    .where(isInList(pendingChanges.id, ids));
  return new Map(rows.map(({ id, updatedAt }) => [id, updatedAt]));
}

export async function dequeueChanges({ orm }: Database, ids: string[]): Promise<void> {
  await orm.delete(pendingChanges).where(isInList(pendingChanges.id, ids));
}

export async function markChangeRejected({ orm }: Database, id: string, rejectionMessage: string): Promise<void> {
  await orm.update(pendingChanges).set({ rejectionMessage }).where(eq(pendingChanges.id, id));
}

export async function requeueRejectedChanges({ orm }: Database): Promise<void> {
  await orm.update(pendingChanges).set({ rejectionMessage: null }).where(isNotNull(pendingChanges.rejectionMessage));
}

/** Queues every record and tombstone with the timestamp that it has, so that newer versions on the server still win. */
export async function queueAllRecords({ orm }: Database): Promise<void> {
  const insert = sql`insert or replace into ${pendingChanges} (id, entity_type, updated_at)`;
  for (const entityType of ENTITY_TYPES) {
    await orm.run(sql`${insert} select id, ${entityType}, updated_at from ${RECORD_TABLES[entityType]}`);
  }
  await orm.run(sql`${insert} select id, entity_type, updated_at from ${tombstones}`);
}

export async function clampTimestamps({ orm }: Database, maxUpdatedAt: Timestamp): Promise<void> {
  for (const table of VERSIONED_TABLES) {
    await orm.update(table).set({ updatedAt: maxUpdatedAt }).where(gt(table.updatedAt, maxUpdatedAt));
  }
}

/** Deletes every row without leaving tombstones, and overwrites the pages that held them. */
export async function deleteAllRows(database: Database): Promise<void> {
  await database.executeSql('PRAGMA secure_delete = ON', []);
  await database.runTransaction(async ({ orm }) => {
    for (const table of [...VERSIONED_TABLES, syncState]) await orm.delete(table);
  });
  await database.executeSql('PRAGMA wal_checkpoint(TRUNCATE)', []);
}
