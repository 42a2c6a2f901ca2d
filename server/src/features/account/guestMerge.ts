import type { QueryExecutor } from '../../database/connection';
import type { StorageDependencies } from '../../storageDependencies';
import { lockGuestAccount } from '../auth/queries';
import { movePurchases } from '../entitlement/purchases';
import { moveLeaderboardEntries } from '../leaderboard/publishing';
import { deletePhotoDirectory } from '../photos/files';
import { copyPhotos } from '../photos/storage';
import { copyRecords } from '../sync/queries';
import { deleteAccountRows } from './queries';

async function mergeGuestAccount(
  transaction: QueryExecutor,
  mediaDirectory: string,
  guestId: string,
  accountId: string,
): Promise<void> {
  await copyRecords(transaction, guestId, accountId);
  await copyPhotos(transaction, mediaDirectory, guestId, accountId);
  await movePurchases(transaction, guestId, accountId);
  await moveLeaderboardEntries(transaction, guestId, accountId);
  await deleteAccountRows(transaction, guestId);
}

/**
 * Runs `signIn` in a transaction. If `callerId` is a guest account, the same transaction moves its records, photos,
 * purchase and leaderboard entries to `accountId` and deletes it.
 */
export async function runWithGuestMerge<Result>(
  { database, mediaDirectory }: StorageDependencies,
  callerId: string | null,
  accountId: string,
  signIn: (transaction: QueryExecutor) => Promise<Result>,
): Promise<Result> {
  const outcome = await database.transaction(async (transaction) => {
    const result = await signIn(transaction);
    const guestId = await lockGuestAccount(transaction, callerId);
    if (guestId !== null) await mergeGuestAccount(transaction, mediaDirectory, guestId, accountId);
    return { result, guestId };
  });
  // The guest's files are removed only after the commit, so that a rollback loses no photo.
  if (outcome.guestId !== null) await deletePhotoDirectory(mediaDirectory, outcome.guestId);
  return outcome.result;
}
