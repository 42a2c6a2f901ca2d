import * as z from 'zod';

import { omitDeviceFields } from '@/lib/domain/photos';
import type { EntityType, RecordByEntityType, Timestamp } from '@/lib/domain/records';
import type { RecordLists } from '@/lib/repositories/allRecords';
import { ENTITY_TYPES } from '@/lib/repositories/recordStorage';
import { pickSyncedSettings, type SyncedSettings } from '@/lib/sync/settingsRecord';

import { backupSettingsSchema, parseBackupRecord } from './backupRecords';

const FORMAT_NAME = 'overtop-backup';
/** Raise it for any change that an older app would import wrongly, and keep reading every earlier version. */
const FORMAT_VERSION = 1;

const DAMAGED_FILE_MESSAGE = 'This backup is damaged or cut short. Export it again, or try another copy.';

const headerSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int().min(1) });
const bodySchema = z.object({
  exportedAt: z.iso.datetime(),
  settings: z.unknown().optional(),
  records: z.record(z.string(), z.array(z.unknown())),
});

export interface BackupEntry {
  entityType: EntityType;
  /** The record's position in the file's list for entityType, from 1. */
  recordNumber: number;
  record: RecordByEntityType[EntityType];
}

export interface BackupError extends Pick<BackupEntry, 'entityType' | 'recordNumber'> {
  message: string;
}

export interface Backup {
  exportedAt: Timestamp;
  /** Null if the file's settings are invalid. */
  settings: SyncedSettings | null;
  /** Plants come before pumpkins, and pumpkins before the rest. */
  entries: BackupEntry[];
  errors: BackupError[];
}

export function serializeBackup(records: RecordLists, settings: SyncedSettings, exportedAt: Timestamp): string {
  return JSON.stringify({
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    exportedAt,
    settings: pickSyncedSettings(settings),
    records: { ...records, photo: records.photo.map(omitDeviceFields) },
  });
}

function parseEntries(valuesByType: Record<string, unknown[]>): Pick<Backup, 'entries' | 'errors'> {
  const entries: BackupEntry[] = [];
  const errors: BackupError[] = [];
  const seenIds = new Set<string>();
  for (const entityType of ENTITY_TYPES) {
    for (const [index, value] of (valuesByType[entityType] ?? []).entries()) {
      const recordNumber = index + 1;
      const result = parseBackupRecord(entityType, value);
      if ('invalidField' in result) {
        errors.push({ entityType, recordNumber, message: `Its “${result.invalidField}” is missing or not valid.` });
      } else if (seenIds.has(result.record.id)) {
        errors.push({ entityType, recordNumber, message: 'It repeats an earlier record in the file.' });
      } else {
        seenIds.add(result.record.id);
        entries.push({ entityType, recordNumber, record: result.record });
      }
    }
  }
  return { entries, errors };
}

/** An invalid record is reported and the others are kept. errorMessage is for a file that cannot be used at all. */
export function parseBackup(text: string): { backup: Backup } | { errorMessage: string } {
  let json: unknown;
  try {
    // trim() also removes a byte order mark.
    json = JSON.parse(text.trim());
  } catch {
    return { errorMessage: DAMAGED_FILE_MESSAGE };
  }

  const header = headerSchema.safeParse(json).data;
  if (!header) return { errorMessage: 'This JSON file is not an Overtop backup.' };
  if (header.version > FORMAT_VERSION) {
    return { errorMessage: 'This backup was made by a newer Overtop. Update the app, then import it again.' };
  }
  const body = bodySchema.safeParse(json).data;
  if (!body) return { errorMessage: DAMAGED_FILE_MESSAGE };

  const settings = backupSettingsSchema.safeParse(body.settings).data ?? null;
  return { backup: { exportedAt: body.exportedAt, settings, ...parseEntries(body.records) } };
}

export function findLatestSeason({ entries }: Backup): number | undefined {
  const seasonYears = new Set(entries.flatMap(({ record }) => ('sowDate' in record ? record.seasonYear : [])));
  return seasonYears.size > 0 ? Math.max(...seasonYears) : undefined;
}
