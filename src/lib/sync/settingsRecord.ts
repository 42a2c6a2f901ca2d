import type * as z from 'zod';

import type { SettingsRecord, SyncRecord, SyncResponse } from '@/lib/api/generated/types.gen';
import { zSettingsRecord } from '@/lib/api/generated/zod.gen';
import type { Timestamp } from '@/lib/domain/records';

const SETTINGS_RECORD_ID = '00000000-0000-4000-8000-000000000001';

/** Loses to any settings that the account already has. */
const OLDEST_TIMESTAMP = '1970-01-01T00:00:00.000Z';

export const syncedSettingsSchema = zSettingsRecord.pick({
  units: true,
  lengthUnit: true,
  defaultSeason: true,
  displayName: true,
  formulaId: true,
});

export type SyncedSettings = z.infer<typeof syncedSettingsSchema>;

export interface SettingsVersion {
  updatedAt: Timestamp;
  status: 'pending' | 'synced' | 'rejected';
}

/** The settings are stored outside SQLite, so they carry their own queue state. */
export interface SettingsReplica {
  getFields(): SyncedSettings;
  /** Null until the grower changes a setting or the account's settings arrive. */
  getVersion(): SettingsVersion | null;
  saveVersion(version: SettingsVersion, fields?: SyncedSettings): Promise<void>;
}

/** Drops the fields of `settings` that stay on the device. */
export function pickSyncedSettings(settings: SyncedSettings): SyncedSettings {
  const { units, lengthUnit, defaultSeason, displayName, formulaId } = settings;
  return { units, lengthUnit, defaultSeason, displayName, formulaId };
}

export function getPendingSettings(settings: SettingsReplica, ownerId: string): SettingsRecord | null {
  const version = settings.getVersion();
  if (version?.status !== 'pending') return null;
  return {
    ...settings.getFields(),
    entityType: 'settings',
    id: SETTINGS_RECORD_ID,
    ownerId,
    createdAt: OLDEST_TIMESTAMP,
    updatedAt: version.updatedAt,
    deleted: false,
  };
}

export async function requeueSettings(settings: SettingsReplica, isNewOwner: boolean): Promise<void> {
  const version = settings.getVersion();
  if (!version) return;
  await settings.saveVersion({ updatedAt: isNewOwner ? OLDEST_TIMESTAMP : version.updatedAt, status: 'pending' });
}

function hasSettingsId({ id }: { id: string }): boolean {
  return id === SETTINGS_RECORD_ID;
}

/** Follows the same rules as the records in SQLite. Applying a response twice is harmless. */
export async function applySettingsResponse(
  settings: SettingsReplica,
  pushedRecords: SyncRecord[],
  { changes, rejectedChanges }: SyncResponse,
): Promise<void> {
  const version = settings.getVersion();
  const isQueued = version !== null && version.status !== 'synced';
  if (isQueued && pushedRecords.find(hasSettingsId)?.updatedAt !== version.updatedAt) return;
  if (isQueued && rejectedChanges.some(hasSettingsId)) return settings.saveVersion({ ...version, status: 'rejected' });

  const pulledRecord = changes.find(hasSettingsId);
  // A newer app can store a weight chart that this one does not have.
  const pulledFields = syncedSettingsSchema.safeParse(pulledRecord).data;
  if (pulledRecord && pulledFields) {
    await settings.saveVersion({ updatedAt: pulledRecord.updatedAt, status: 'synced' }, pulledFields);
  } else if (isQueued) {
    await settings.saveVersion({ ...version, status: 'synced' });
  }
}
