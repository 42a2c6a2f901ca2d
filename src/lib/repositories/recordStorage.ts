import { eq, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { isInList, replaceRows, selectRows } from '@/lib/db/batchSql';
import type { Database } from '@/lib/db/database';
import * as tables from '@/lib/db/recordTables';
import { tombstones } from '@/lib/db/syncTables';
import type { EntityType, RecordByEntityType, StoredRecord } from '@/lib/domain/records';

type RecordTable = SQLiteTable & Record<keyof StoredRecord, SQLiteColumn>;

export const RECORD_TABLES: Record<EntityType, RecordTable> = {
  plant: tables.plants,
  pumpkin: tables.pumpkins,
  measurement: tables.measurements,
  careTask: tables.careTasks,
  journalEntry: tables.journalEntries,
  milestone: tables.milestones,
  photo: tables.photos,
  expense: tables.expenses,
  seed: tables.seeds,
  competition: tables.competitions,
};

export const ENTITY_TYPES = Object.keys(RECORD_TABLES) as EntityType[];

export function listIds(records: { id: string }[]): string[] {
  return records.map(({ id }) => id);
}

/** Returns the live records that match `condition`, oldest first. */
export async function listRecords<Type extends EntityType>(
  database: Database,
  entityType: Type,
  condition?: SQL,
): Promise<RecordByEntityType[Type][]> {
  const table = RECORD_TABLES[entityType] as RecordTable;
  const rows: object[] = await selectRows(database, table, { where: condition, orderBy: [table.createdAt, table.id] });
  return rows as RecordByEntityType[Type][];
}

export async function getRecord<Type extends EntityType>(
  database: Database,
  entityType: Type,
  id: string,
): Promise<RecordByEntityType[Type] | null> {
  const [record] = await listRecords(database, entityType, eq(RECORD_TABLES[entityType].id, id));
  return record ?? null;
}

export async function getRequiredRecord<Type extends EntityType>(
  database: Database,
  entityType: Type,
  id: string,
): Promise<RecordByEntityType[Type]> {
  const record = await getRecord(database, entityType, id);
  if (!record) throw new Error(`${entityType} ${id} does not exist`);
  return record;
}

/** Returns the timestamps of each known id, whether its record is live or deleted. */
export async function getVersionsById(
  database: Database,
  entityType: EntityType,
  ids: string[],
): Promise<Map<string, StoredRecord>> {
  const versions: StoredRecord[][] = [];
  for (const table of [RECORD_TABLES[entityType], tombstones]) {
    const columns = { id: table.id, createdAt: table.createdAt, updatedAt: table.updatedAt };
    versions.push((await database.orm.select(columns).from(table).where(isInList(table.id, ids))) as StoredRecord[]);
  }
  return new Map(versions.flat().map((version) => [version.id, version]));
}

export async function getDeletedIds({ orm }: Database, entityType: EntityType): Promise<Set<string>> {
  const rows = await orm.select({ id: tombstones.id }).from(tombstones).where(eq(tombstones.entityType, entityType));
  return new Set(listIds(rows));
}

/** Stores records with the timestamps that they have, and queues nothing. Local edits use recordWrites instead. */
export async function storeRecords(
  transaction: Database,
  entityType: EntityType,
  records: StoredRecord[],
): Promise<void> {
  if (records.length === 0) return;
  await replaceRows(transaction, RECORD_TABLES[entityType], records);
  await transaction.orm.delete(tombstones).where(isInList(tombstones.id, listIds(records)));
}

/** Replaces records by tombstones with the given timestamps, and queues nothing. */
export async function storeTombstones(
  transaction: Database,
  entityType: EntityType,
  versions: StoredRecord[],
): Promise<void> {
  if (versions.length === 0) return;
  const table = RECORD_TABLES[entityType];
  await replaceRows(
    transaction,
    tombstones,
    versions.map((version) => ({ ...version, entityType })),
  );
  await transaction.orm.delete(table).where(isInList(table.id, listIds(versions)));
}
