import { eq } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection';
import { accounts } from '../auth/tables';
import { syncRecords } from '../sync/tables';

/** Deletes the account, its records and, through ON DELETE CASCADE, its rows in every other table. */
export async function deleteAccountRows(transaction: QueryExecutor, accountId: string): Promise<void> {
  // The first statement waits for a push in progress and blocks later ones, so the second sees every record.
  await transaction.delete(accounts).where(eq(accounts.id, accountId));
  await transaction.delete(syncRecords).where(eq(syncRecords.ownerId, accountId));
}
