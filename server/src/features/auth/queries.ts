import { randomUUID } from 'node:crypto';
import { and, eq, isNull } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection';
import { findDatabaseError } from '../../database/errors';
import { createEmailTakenError, createUnauthorizedError } from './errors';
import { accounts } from './tables';

type Account = typeof accounts.$inferSelect;

type Credentials = Partial<Pick<Account, 'email' | 'passwordHash' | 'recoveryCodeHash'>>;

export async function insertGuestAccount(executor: QueryExecutor): Promise<string> {
  const id = randomUUID();
  await executor.insert(accounts).values({ id });
  return id;
}

export async function findAccountById(executor: QueryExecutor, accountId: string): Promise<Account | undefined> {
  const [account] = await executor.select().from(accounts).where(eq(accounts.id, accountId));
  return account;
}

export async function findAccountByEmail(executor: QueryExecutor, email: string): Promise<Account | undefined> {
  const [account] = await executor.select().from(accounts).where(eq(accounts.email, email));
  return account;
}

/** Locks the account row until the transaction ends. Throws a 401 ApiError if the account has been deleted. */
export async function lockAccount(transaction: QueryExecutor, accountId: string): Promise<Account> {
  const [account] = await transaction.select().from(accounts).where(eq(accounts.id, accountId)).for('no key update');
  if (!account) throw createUnauthorizedError();
  return account;
}

/** If `accountId` is a guest account, locks it and returns the id. Otherwise returns null. */
export async function lockGuestAccount(transaction: QueryExecutor, accountId: string | null): Promise<string | null> {
  if (accountId === null) return null;
  const [guest] = await transaction
    .select({ id: accounts.id })
    .from(accounts)
    .where(and(eq(accounts.id, accountId), isNull(accounts.email)))
    .for('update');
  return guest?.id ?? null;
}

/** Throws a 409 ApiError if another account has `credentials.email`. */
export async function updateCredentials(
  executor: QueryExecutor,
  accountId: string,
  credentials: Credentials,
): Promise<void> {
  try {
    await executor.update(accounts).set(credentials).where(eq(accounts.id, accountId));
  } catch (error) {
    const isEmailTaken = findDatabaseError(error)?.constraint === accounts.email.uniqueName;
    throw isEmailTaken ? createEmailTakenError() : error;
  }
}
