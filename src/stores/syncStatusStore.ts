import { create } from 'zustand';

import { IDLE_STATUS } from '@/lib/sync/retryingTask';
import type { SyncStatus } from '@/lib/sync/syncScheduler';

interface SyncStatusState extends SyncStatus {
  /** A copy of the offset in SQLite, for stamping a settings change. */
  clockOffsetMs: number;
}

export const useSyncStatusStore = create<SyncStatusState>(() => ({
  records: IDLE_STATUS,
  photos: IDLE_STATUS,
  clockOffsetMs: 0,
}));
