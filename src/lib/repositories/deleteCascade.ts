import { eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Database } from '@/lib/db/database';
import {
  careTasks,
  competitions,
  expenses,
  journalEntries,
  measurements,
  milestones,
  photos,
  plants,
  pumpkins,
} from '@/lib/db/recordTables';
import { tombstones } from '@/lib/db/syncTables';
import type { EntityType } from '@/lib/domain/records';

import { getDeletedIds, listIds, listRecords } from './recordStorage';
import { deleteRecords, saveRecords } from './recordWrites';

export interface DependentCounts {
  pumpkinCount: number;
  measurementCount: number;
  milestoneCount: number;
  photoCount: number;
}

const PLANT_LINKS = [
  { entityType: 'careTask', column: careTasks.plantId },
  { entityType: 'journalEntry', column: journalEntries.plantId },
  { entityType: 'expense', column: expenses.plantId },
] as const;

const PHOTO_LINKS = [
  { entityType: 'journalEntry', column: journalEntries.photoIds },
  { entityType: 'measurement', column: measurements.photoIds },
  { entityType: 'milestone', column: milestones.photoIds },
] as const;

function selectDeletedIds(entityType: EntityType): SQL {
  return sql`(select ${tombstones.id} from ${tombstones} where ${tombstones.entityType} = ${entityType})`;
}

function refersToDeleted(idColumn: SQLiteColumn, entityType: EntityType): SQL {
  return sql`${idColumn} in ${selectDeletedIds(entityType)}`;
}

function containsDeleted(idListColumn: SQLiteColumn, entityType: EntityType): SQL {
  const hasDeletedId = sql`exists (select 1 from json_each(${idListColumn}) where value in ${selectDeletedIds(entityType)})`;
  return sql`${idListColumn} <> '[]' and ${hasDeletedId}`;
}

async function deleteOrphans(transaction: Database): Promise<void> {
  // Pumpkins come first, because the later conditions read their tombstones.
  const orphanConditions: [EntityType, SQL | undefined][] = [
    ['pumpkin', refersToDeleted(pumpkins.plantId, 'plant')],
    ['measurement', refersToDeleted(measurements.pumpkinId, 'pumpkin')],
    ['milestone', or(refersToDeleted(milestones.plantId, 'plant'), refersToDeleted(milestones.pumpkinId, 'pumpkin'))],
    ['photo', or(refersToDeleted(photos.plantId, 'plant'), refersToDeleted(photos.pumpkinId, 'pumpkin'))],
  ];
  for (const [entityType, condition] of orphanConditions) {
    await deleteRecords(transaction, entityType, listIds(await listRecords(transaction, entityType, condition)));
  }
}

async function unlinkDeletedPlants(transaction: Database): Promise<void> {
  for (const { entityType, column } of PLANT_LINKS) {
    const records = await listRecords(transaction, entityType, refersToDeleted(column, 'plant'));
    const drafts = records.map((record) => ({ ...record, plantId: null }));
    await saveRecords(transaction, entityType, drafts);
  }
}

async function unlinkDeletedPhotos(transaction: Database): Promise<void> {
  for (const { entityType, column } of PHOTO_LINKS) {
    const records = await listRecords(transaction, entityType, containsDeleted(column, 'photo'));
    if (records.length === 0) continue;
    const deletedIds = await getDeletedIds(transaction, 'photo');
    const drafts = records.map((record) => ({
      ...record,
      photoIds: record.photoIds.filter((id) => !deletedIds.has(id)),
    }));
    await saveRecords(transaction, entityType, drafts);
  }
}

async function unlinkDeletedPumpkins(transaction: Database): Promise<void> {
  const deletedIds = await getDeletedIds(transaction, 'pumpkin');
  const records = await listRecords(transaction, 'competition', containsDeleted(competitions.pumpkinIds, 'pumpkin'));
  const drafts = records.map((record) => ({
    ...record,
    pumpkinIds: record.pumpkinIds.filter((id) => !deletedIds.has(id)),
  }));
  await saveRecords(transaction, 'competition', drafts);
}

async function unlinkDeletedSeeds(transaction: Database): Promise<void> {
  const records = await listRecords(transaction, 'plant', refersToDeleted(plants.seedId, 'seed'));
  const drafts = records.map((record) => ({ ...record, seedId: null }));
  await saveRecords(transaction, 'plant', drafts);
}

/** Deletes or unlinks every record that refers to a tombstone, whether it was deleted here or on another device. */
export async function applyDeleteCascade(database: Database): Promise<void> {
  await database.runTransaction(async (transaction) => {
    await deleteOrphans(transaction);
    await unlinkDeletedPlants(transaction);
    await unlinkDeletedPhotos(transaction);
    await unlinkDeletedPumpkins(transaction);
    await unlinkDeletedSeeds(transaction);
  });
}

export async function deleteWithDependents(database: Database, entityType: EntityType, ids: string[]): Promise<void> {
  await database.runTransaction(async (transaction) => {
    await deleteRecords(transaction, entityType, ids);
    await applyDeleteCascade(transaction);
  });
}

export async function countPlantDependents({ orm }: Database, plantId: string): Promise<DependentCounts> {
  const pumpkinIds = orm.select({ id: pumpkins.id }).from(pumpkins).where(eq(pumpkins.plantId, plantId));
  return {
    pumpkinCount: await orm.$count(pumpkins, eq(pumpkins.plantId, plantId)),
    measurementCount: await orm.$count(measurements, inArray(measurements.pumpkinId, pumpkinIds)),
    milestoneCount: await orm.$count(milestones, eq(milestones.plantId, plantId)),
    photoCount: await orm.$count(photos, or(eq(photos.plantId, plantId), inArray(photos.pumpkinId, pumpkinIds))),
  };
}

export async function countPumpkinDependents({ orm }: Database, pumpkinId: string): Promise<DependentCounts> {
  return {
    pumpkinCount: 0,
    measurementCount: await orm.$count(measurements, eq(measurements.pumpkinId, pumpkinId)),
    milestoneCount: await orm.$count(milestones, eq(milestones.pumpkinId, pumpkinId)),
    photoCount: await orm.$count(photos, eq(photos.pumpkinId, pumpkinId)),
  };
}
