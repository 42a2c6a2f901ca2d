import type { FormulaId } from '@common/weightFormula';
import { and, count, desc, eq, isNull, max } from 'drizzle-orm';

import { isInList } from '@/lib/db/batchSql';
import type { Database } from '@/lib/db/database';
import { photos } from '@/lib/db/recordTables';
import { tombstones } from '@/lib/db/syncTables';
import { addEstimate } from '@/lib/domain/estimate';
import type { PhotoOwner } from '@/lib/domain/photos';
import type { MeasuredPumpkin } from '@/lib/domain/photoSubject';
import type { Photo, Plant } from '@/lib/domain/records';

import { listMeasurements } from './measurementRepository';
import { listPlantPumpkins } from './pumpkinRepository';
import { getRecord, listIds, listRecords } from './recordStorage';
import { deleteRecords, saveRecords } from './recordWrites';

export const PHOTO_SCOPE_TYPES = ['plant', 'pumpkin', 'journalEntry', 'milestone'] as const;

/** SQLite reads a negative LIMIT as none. */
const NO_LIMIT = -1;

/** The record whose photos a screen shows. */
export interface PhotoScope {
  scopeType: (typeof PHOTO_SCOPE_TYPES)[number];
  scopeId: string;
}

export interface PhotoCollection {
  scope: PhotoScope;
  owner: PhotoOwner;
  /** Newest first for a plant or a pumpkin, and otherwise in the order of attachment. */
  photos: Photo[];
  plant: Plant | null;
  pumpkins: MeasuredPumpkin[];
}

export type WithPhotos<Item> = Item & { photos: Photo[] };

/** Leaves out a photo whose record sync has not delivered yet. */
export async function includePhotos<Item extends { photoIds: string[] }>(
  database: Database,
  items: Item[],
): Promise<WithPhotos<Item>[]> {
  const photoIds = items.flatMap((item) => item.photoIds);
  const attachedPhotos = await listRecords(database, 'photo', isInList(photos.id, photoIds));
  const photosById = new Map(attachedPhotos.map((photo) => [photo.id, photo]));
  return items.map((item) => ({ ...item, photos: item.photoIds.flatMap((id) => photosById.get(id) ?? []) }));
}

/** Returns the photos of a plant or of a pumpkin, newest first. */
export function listGalleryPhotos({ orm }: Database, scope: PhotoScope, maxCount = NO_LIMIT): Promise<Photo[]> {
  const ownerColumn = scope.scopeType === 'pumpkin' ? photos.pumpkinId : photos.plantId;
  return orm
    .select()
    .from(photos)
    .where(eq(ownerColumn, scope.scopeId))
    .orderBy(desc(photos.takenAt), photos.id)
    .limit(maxCount)
    .all();
}

async function listMeasuredPumpkins(
  database: Database,
  plantId: string,
  formulaId: FormulaId,
): Promise<MeasuredPumpkin[]> {
  const plantPumpkins = await listPlantPumpkins(database, plantId);
  return Promise.all(
    plantPumpkins.map(async (pumpkin) => {
      const measurements = await listMeasurements(database, pumpkin.id);
      return { pumpkin, measurements: measurements.map((measurement) => addEstimate(measurement, formulaId)) };
    }),
  );
}

export async function getPhotoCollection(
  database: Database,
  scope: PhotoScope,
  formulaId: FormulaId,
): Promise<PhotoCollection | null> {
  const record = await getRecord(database, scope.scopeType, scope.scopeId);
  if (!record) return null;

  const plantId = 'plantId' in record ? record.plantId : record.id;
  const [recordWithPhotos] = 'photoIds' in record ? await includePhotos(database, [record]) : [];
  return {
    scope,
    owner: { plantId, pumpkinId: scope.scopeType === 'pumpkin' ? record.id : null },
    photos: recordWithPhotos?.photos ?? (await listGalleryPhotos(database, scope)),
    plant: plantId === null ? null : await getRecord(database, 'plant', plantId),
    pumpkins: plantId === null ? [] : await listMeasuredPumpkins(database, plantId, formulaId),
  };
}

export async function setPhotoOwner(transaction: Database, photoIds: string[], owner: PhotoOwner): Promise<void> {
  const movedPhotos = await listRecords(transaction, 'photo', isInList(photos.id, photoIds));
  const drafts = movedPhotos.map((photo) => ({ ...photo, ...owner }));
  await saveRecords(transaction, 'photo', drafts);
}

/** A detached photo stays in its plant's gallery. One without a plant would be shown nowhere, so it is deleted. */
export async function deletePhotosWithoutPlant(transaction: Database, detachedIds: string[]): Promise<void> {
  const condition = and(isInList(photos.id, detachedIds), isNull(photos.plantId));
  await deleteRecords(transaction, 'photo', listIds(await listRecords(transaction, 'photo', condition)));
}

/** Returns a value that changes whenever a photo is deleted, here or through sync. */
export async function getPhotoDeletionVersion({ orm }: Database): Promise<string> {
  const [row] = await orm
    .select({ tombstoneCount: count(), lastDeletedAt: max(tombstones.updatedAt) })
    .from(tombstones)
    .where(eq(tombstones.entityType, 'photo'));
  return JSON.stringify(row);
}
