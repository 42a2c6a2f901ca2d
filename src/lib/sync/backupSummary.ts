import type { Database } from '@/lib/db/database';
import type { Timestamp } from '@/lib/domain/records';
import { countFailedUploads, countPhotosToUpload } from '@/lib/repositories/photoUploadRepository';
import { countPendingChanges, countRejectedChanges, getSyncState } from '@/lib/repositories/syncRepository';

import type { SettingsVersion } from './settingsRecord';

export interface BackupSummary {
  lastSyncedAt: Timestamp | null;
  pendingChangeCount: number;
  rejectedChangeCount: number;
  /** Includes the failed uploads. */
  pendingPhotoCount: number;
  failedPhotoCount: number;
}

export async function getBackupSummary(
  database: Database,
  settingsStatus: SettingsVersion['status'] | undefined,
): Promise<BackupSummary> {
  return {
    lastSyncedAt: (await getSyncState(database)).lastSyncedAt,
    pendingChangeCount: (await countPendingChanges(database)) + Number(settingsStatus === 'pending'),
    rejectedChangeCount: (await countRejectedChanges(database)) + Number(settingsStatus === 'rejected'),
    pendingPhotoCount: await countPhotosToUpload(database),
    failedPhotoCount: await countFailedUploads(database),
  };
}
