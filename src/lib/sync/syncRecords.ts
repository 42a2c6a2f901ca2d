import { hasErrorCode, throwIfAborted } from '@/lib/api/apiError';
import { exchangeChanges } from '@/lib/api/syncApi';
import { applyDeleteCascade } from '@/lib/repositories/deleteCascade';
import { queueAllUploads } from '@/lib/repositories/photoUploadRepository';
import {
  clampTimestamps,
  countPendingChanges,
  getSyncState,
  queueAllRecords,
  updateSyncState,
} from '@/lib/repositories/syncRepository';

import { settlePushedRecords, storePulledRecords } from './applyResponse';
import { readPushBatch, type PushBatch } from './pushBatch';
import { applySettingsResponse, requeueSettings } from './settingsRecord';
import type { SyncContext, SyncDependencies } from './syncContext';

/**
 * The first request pushes nothing, so that timestamps from a fast clock are clamped here, once. The server would clamp
 * them again on each retry, and the retry could then overwrite an edit that another device made in between.
 */
const FIRST_BATCH: PushBatch = { records: [], hasMore: true };

/** Queues all local data and discards the cursor, which merges the device with whatever the account holds. */
async function restartSync({ database, settings, ownerId }: SyncContext): Promise<void> {
  const isNewOwner = (await getSyncState(database)).ownerId !== ownerId;
  await requeueSettings(settings, isNewOwner);
  await database.runTransaction(async (transaction) => {
    await queueAllRecords(transaction);
    // A null remoteKey reports each file that an account lacks, but a restored server can have a key without its file.
    if (!isNewOwner) await queueAllUploads(transaction);
    await updateSyncState(transaction, { ownerId, cursor: null, lastSyncedAt: null });
  });
}

/** Pushes one batch, and commits one page together with its cursor. */
async function exchangePage(context: SyncContext): Promise<{ isLastPage: boolean }> {
  const { api, database, settings, signal } = context;
  const { cursor: since } = await getSyncState(database);
  const batch = since === null ? FIRST_BATCH : await readPushBatch(context);

  throwIfAborted(signal);
  const response = await exchangeChanges(api, { since, changes: batch.records }, signal);
  const clockOffsetMs = Date.parse(response.serverTime) - Date.now();
  const isLastPage = !batch.hasMore && !response.hasMore;
  throwIfAborted(signal);

  // The settings cannot join the transaction, so they are stored before the cursor moves past them.
  await applySettingsResponse(settings, batch.records, response);
  await database.runTransaction(async (transaction) => {
    if (since === null) await clampTimestamps(transaction, response.serverTime);
    await settlePushedRecords(transaction, batch.records, response.rejectedChanges);
    await storePulledRecords(transaction, response.changes);
    await updateSyncState(transaction, { cursor: response.cursor, clockOffsetMs });
    if (!isLastPage) return;
    await applyDeleteCascade(transaction);
    await updateSyncState(transaction, { lastSyncedAt: new Date().toISOString() });
  });
  return { isLastPage };
}

export async function hasPendingChanges({ database, settings }: SyncDependencies): Promise<boolean> {
  return settings.getVersion()?.status === 'pending' || (await countPendingChanges(database)) > 0;
}

async function exchangeAllPages(context: SyncContext): Promise<void> {
  let isComplete = false;
  while (!isComplete) {
    const { isLastPage } = await exchangePage(context);
    isComplete = isLastPage && !(await hasPendingChanges(context));
  }
}

/** Resolves when no change is pending and no page is left. Only one call may run on a database at a time. */
export async function syncRecords(context: SyncContext): Promise<void> {
  const { ownerId } = await getSyncState(context.database);
  throwIfAborted(context.signal);
  if (ownerId !== context.ownerId) await restartSync(context);
  try {
    await exchangeAllPages(context);
  } catch (error) {
    if (!hasErrorCode(error, 'cursor_expired')) throw error;
    await restartSync(context);
    await exchangeAllPages(context);
  }
}
