import type { ApiClient } from '@/lib/api/apiClient';
import type { Database } from '@/lib/db/database';
import type { PhotoStorage } from '@/lib/platform/photoStorage';

import type { SettingsReplica } from './settingsRecord';

export interface SyncDependencies {
  api: ApiClient;
  database: Database;
  photoStorage: PhotoStorage;
  settings: SettingsReplica;
}

export interface SyncContext extends SyncDependencies {
  ownerId: string;
  /** Aborted when `ownerId` signs out. */
  signal: AbortSignal;
}
