import type { Database } from '@/lib/db/database';
import type { EntityType } from '@/lib/domain/records';
import { listAllRecords } from '@/lib/repositories/allRecords';
import { applyDeleteCascade } from '@/lib/repositories/deleteCascade';
import { ENTITY_TYPES, getDeletedIds, listIds, storeRecords } from '@/lib/repositories/recordStorage';
import { queueChanges, saveRecords } from '@/lib/repositories/recordWrites';

import type { Backup, BackupEntry, BackupError } from './backupFile';

type EntityRecord = BackupEntry['record'];

/** `updated` differs from an older stored record, and `conflicting` from one that is not older. */
export type BackupOutcome = 'added' | 'restored' | 'updated' | 'conflicting' | 'unchanged';

export type EntityPlan = { entityType: EntityType } & Record<BackupOutcome, EntityRecord[]>;

export interface BackupPlan {
  entityPlans: EntityPlan[];
  errors: BackupError[];
  /** The backup's photos whose image is not on this device. A backup holds no images. */
  missingPhotoCount: number;
  isAppEmpty: boolean;
}

/** Returns the link without which no screen can show the record. */
function getRequiredParent({ entityType, record }: BackupEntry): { name: string; id: string } | null {
  if ('ccIn' in record) return { name: 'pumpkin', id: record.pumpkinId };
  const needsPlant = entityType === 'pumpkin' || entityType === 'milestone';
  return needsPlant && 'plantId' in record && record.plantId ? { name: 'plant', id: record.plantId } : null;
}

function keepStoredImage(record: EntityRecord, stored: EntityRecord): EntityRecord {
  if (!('localUri' in record && 'localUri' in stored)) return record;
  return { ...record, localUri: stored.localUri, uploadState: stored.uploadState, remoteKey: stored.remoteKey };
}

function compareWithStored(record: EntityRecord, stored: EntityRecord): BackupOutcome {
  const { createdAt, updatedAt, ...fields } = record;
  const isUnchanged = Object.entries(fields).every(([name, value]) => {
    const storedValue: unknown = stored[name as keyof EntityRecord];
    return value === storedValue || JSON.stringify(value) === JSON.stringify(storedValue);
  });
  if (isUnchanged) return 'unchanged';
  return Date.parse(updatedAt) > Date.parse(stored.updatedAt) ? 'updated' : 'conflicting';
}

/** Sorts the backup's records by what importing would do to each. Writes nothing. */
export async function planBackupImport(database: Database, backup: Backup): Promise<BackupPlan> {
  const storedLists = await listAllRecords(database);
  const availableParentIds = new Set(listIds([...storedLists.plant, ...storedLists.pumpkin]));
  const errors = [...backup.errors];
  const entityPlans: EntityPlan[] = [];

  for (const entityType of ENTITY_TYPES) {
    const plan: EntityPlan = { entityType, added: [], restored: [], updated: [], conflicting: [], unchanged: [] };
    const storedById = new Map<string, EntityRecord>(storedLists[entityType].map((record) => [record.id, record]));
    const entries = backup.entries.filter((entry) => entry.entityType === entityType);
    const deletedIds = await getDeletedIds(database, entityType);

    for (const entry of entries) {
      const parent = getRequiredParent(entry);
      if (parent && !availableParentIds.has(parent.id)) {
        errors.push({ entityType, recordNumber: entry.recordNumber, message: `Its ${parent.name} is missing.` });
        continue;
      }
      availableParentIds.add(entry.record.id);
      const stored = storedById.get(entry.record.id);
      if (stored) {
        const record = keepStoredImage(entry.record, stored);
        plan[compareWithStored(record, stored)].push(record);
      } else {
        plan[deletedIds.has(entry.record.id) ? 'restored' : 'added'].push(entry.record);
      }
    }
    entityPlans.push(plan);
  }

  const idsWithImage = new Set(listIds(storedLists.photo.filter(({ localUri }) => localUri !== null)));
  const photoEntries = backup.entries.filter(({ entityType }) => entityType === 'photo');
  return {
    entityPlans,
    errors,
    missingPhotoCount: photoEntries.filter(({ record }) => !idsWithImage.has(record.id)).length,
    isAppEmpty: Object.values(storedLists).every((records) => records.length === 0),
  };
}

export function countOutcome(entityPlans: EntityPlan[], ...outcomes: BackupOutcome[]): number {
  const counts = entityPlans.flatMap((plan) => outcomes.map((outcome) => plan[outcome].length));
  return counts.reduce((total, count) => total + count, 0);
}

export function countBackupWrites(entityPlans: EntityPlan[], replacesConflicts: boolean): number {
  const replacedCount = replacesConflicts ? countOutcome(entityPlans, 'conflicting') : 0;
  return countOutcome(entityPlans, 'added', 'restored', 'updated') + replacedCount;
}

/** Plans again inside the transaction, since a sync may have run after the preview. Returns the number of writes. */
export function importBackup(database: Database, backup: Backup, { replacesConflicts = false } = {}): Promise<number> {
  return database.runTransaction(async (transaction) => {
    const { entityPlans } = await planBackupImport(transaction, backup);
    for (const { entityType, added, updated, restored, conflicting } of entityPlans) {
      // These keep the file's timestamps, so that a newer version which only the server has still wins the next sync.
      const copiedRecords = [...added, ...updated];
      await storeRecords(transaction, entityType, copiedRecords);
      await queueChanges(transaction, entityType, copiedRecords);
      // These get a new timestamp, so that they win over the tombstone or the newer version on every device.
      await saveRecords(transaction, entityType, replacesConflicts ? [...restored, ...conflicting] : restored);
    }
    await applyDeleteCascade(transaction);
    return countBackupWrites(entityPlans, replacesConflicts);
  });
}
