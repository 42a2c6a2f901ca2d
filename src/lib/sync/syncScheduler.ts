import { createResponseError } from '@/lib/api/apiError';

import { uploadPhotoFiles } from './photoTransfer';
import { createRetryingTask, type RetryingTask, type TaskStatus } from './retryingTask';
import type { SyncDependencies } from './syncContext';
import { hasPendingChanges, syncRecords } from './syncRecords';

/** Batches consecutive edits into one request. */
const WRITE_DELAY_MS = 2_000;

/** Photos upload concurrently with the records, so that a long upload never delays a measurement. */
export interface SyncStatus {
  records: TaskStatus;
  photos: TaskStatus;
}

export interface SyncScheduler {
  /** Starts syncing with this account, or stops when `ownerId` is null. */
  setOwner(ownerId: string | null): void;
  /** Resolves after a complete sync that starts after this call. Rejects with its error. */
  syncRecords(): Promise<void>;
  /** Like syncRecords, and also waits for the photo uploads. */
  syncRecordsAndPhotos(): Promise<void>;
  syncInBackground(): void;
  scheduleSyncAfterWrite(): void;
  /** Cancels the running sync and upload, and lets none start until `work` has finished. */
  runWhilePaused(work: () => Promise<void>): Promise<void>;
}

interface OwnerTasks {
  controller: AbortController;
  records: RetryingTask;
  photos: RetryingTask;
}

export function createSyncScheduler(
  dependencies: SyncDependencies,
  onStatusChange: (changes: Partial<SyncStatus>) => void,
): SyncScheduler {
  let currentOwnerId: string | null = null;
  let isPaused = false;
  let tasks: OwnerTasks | null = null;
  /** Resolves when the tasks of all earlier owners have ended. */
  let stoppedTasks: Promise<unknown> = Promise.resolve();
  let writeTimer: ReturnType<typeof setTimeout> | undefined;

  function createTasks(ownerId: string): OwnerTasks {
    const controller = new AbortController();
    const { signal } = controller;
    const context = { ...dependencies, ownerId, signal };
    const earlierTasks = stoppedTasks;
    const photos = createRetryingTask(
      () => uploadPhotoFiles(context),
      signal,
      (status) => onStatusChange({ photos: status }),
    );

    async function syncRecordsAndStartUploads(): Promise<void> {
      await earlierTasks;
      await syncRecords(context);
      photos.runInBackground();
    }

    const records = createRetryingTask(syncRecordsAndStartUploads, signal, (status) =>
      onStatusChange({ records: status }),
    );
    return { controller, records, photos };
  }

  function restartTasks(): void {
    clearTimeout(writeTimer);
    writeTimer = undefined;
    tasks?.controller.abort();
    stoppedTasks = Promise.all([stoppedTasks, tasks?.records.waitUntilIdle(), tasks?.photos.waitUntilIdle()]);
    tasks = currentOwnerId === null || isPaused ? null : createTasks(currentOwnerId);
    tasks?.records.runInBackground();
  }

  function getTasks(): OwnerTasks {
    if (!tasks) throw createResponseError(401, 'unauthorized', 'ownerId is null, or sync is paused');
    return tasks;
  }

  /** A sync commits transactions too, and the check for pending changes keeps those from starting another. */
  async function syncPendingChanges(): Promise<void> {
    writeTimer = undefined;
    if (tasks?.records.isBackingOff()) return;
    if (await hasPendingChanges(dependencies)) tasks?.records.runInBackground();
  }

  return {
    setOwner(ownerId) {
      if (ownerId === currentOwnerId) return;
      currentOwnerId = ownerId;
      restartTasks();
    },
    syncRecords: async () => getTasks().records.queueRun(),
    async syncRecordsAndPhotos() {
      const { records, photos } = getTasks();
      await records.queueRun();
      await photos.waitUntilIdle();
      if (await hasPendingChanges(dependencies)) await records.queueRun();
    },
    syncInBackground: () => tasks?.records.runInBackground(),
    scheduleSyncAfterWrite() {
      if (tasks) writeTimer ??= setTimeout(syncPendingChanges, WRITE_DELAY_MS);
    },
    async runWhilePaused(work) {
      isPaused = true;
      restartTasks();
      try {
        await stoppedTasks;
        await work();
      } finally {
        isPaused = false;
        restartTasks();
      }
    },
  };
}
