import { eq } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection';
import { accounts } from '../auth/tables';

/** Deletes the account and, through ON DELETE CASCADE, its rows in every other table. */
export async function deleteAccountRows(transaction: QueryExecutor, accountId: string): Promise<void> {
  await transaction.delete(accounts).where(eq(accounts.id, accountId));
}
