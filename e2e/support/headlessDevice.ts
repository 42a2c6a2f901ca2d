import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';

import { createHttpTransport } from '@/lib/api/httpTransport';
import type { Session } from '@/lib/api/sessionStorage';
import { saveRecords } from '@/lib/repositories/recordWrites';
import { getBackupSummary } from '@/lib/sync/backupSummary';
import { createSyncScheduler } from '@/lib/sync/syncScheduler';
import { buildPhoto } from '@dev/testing/builders';
import { createSyncContext } from '@dev/testing/syncContext';
import { createTestDatabase } from '@dev/testing/testDatabase';

/** The content of every photo. */
const IMAGE_BYTES = readFileSync(path.resolve(__dirname, '../../assets/icon.png'));
/** Longer than the scheduler's fifth retry delay. */
const BACKUP_TIMEOUT_MS = 90_000;

export type HeadlessDevice = Awaited<ReturnType<typeof startHeadlessDevice>>;

/** Runs the app's sync scheduler without screens. Its requests go to each of `serverUrls` in turn. */
export async function startHeadlessDevice(session: Session, serverUrls: string[]) {
  const transports = serverUrls.map((url) => createHttpTransport(url, async () => new Blob([IMAGE_BYTES])));
  const requestPaths: string[] = [];
  let failureCount = 0;

  function sendRequest(request) {
    requestPaths.push(request.path);
    return transports[requestPaths.length % transports.length](request);
  }

  const database = await createTestDatabase();
  const context = await createSyncContext(sendRequest, session, database);
  const scheduler = createSyncScheduler(context, ({ records, photos }) => {
    if (records?.error || photos?.error) failureCount += 1;
  });
  database.subscribeToCommits(scheduler.scheduleSyncAfterWrite);
  scheduler.setOwner(session.account.userId);
  await scheduler.syncRecords();

  return {
    api: context.api,
    database,
    scheduler,
    getFailureCount: () => failureCount,
    countRequests: (requestPath: string) => requestPaths.filter((sentPath) => sentPath === requestPath).length,

    /** Saves a new photo with its file, and returns its id. */
    async savePhoto() {
      const photo = buildPhoto();
      const localUri = await context.photoStorage.storeBytes(photo.id, IMAGE_BYTES);
      await saveRecords(database, 'photo', [{ ...photo, localUri }]);
      return photo.id;
    },

    /** Only observes: the scheduler has to start and retry each sync by itself. */
    async waitUntilBackedUp() {
      await expect
        .poll(() => getBackupSummary(database, undefined), {
          timeout: BACKUP_TIMEOUT_MS,
          intervals: [200],
        })
        .toMatchObject({ pendingChangeCount: 0, rejectedChangeCount: 0, pendingPhotoCount: 0 });
    },
  };
}
