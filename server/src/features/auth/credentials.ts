import type { Database, QueryExecutor } from '../../database/connection';
import { createWrongPasswordError } from './errors';
import { findAccountById, lockAccount, updateCredentials } from './queries';
import type { ChangePasswordRequest } from './schemas';
import { generateRecoveryCode, hashPassword, hashRecoveryCode, verifyPassword } from './secrets';
import { deleteOtherSessions, type Session } from './sessions';

/** Runs `task` in a transaction if `password` is the account's. Verification is slow, so it holds no connection. */
async function runWithPassword(
  database: Database,
  accountId: string,
  password: string,
  task: (transaction: QueryExecutor) => Promise<void>,
): Promise<void> {
  const account = await findAccountById(database, accountId);
  if (!account || !(await verifyPassword(account.passwordHash, password))) throw createWrongPasswordError();

  await database.transaction(async (transaction) => {
    const lockedAccount = await lockAccount(transaction, accountId);
    if (lockedAccount.passwordHash !== account.passwordHash) throw createWrongPasswordError();
    await task(transaction);
  });
}

export async function changePassword(
  database: Database,
  session: Session,
  { currentPassword, newPassword }: ChangePasswordRequest,
): Promise<void> {
  const passwordHash = await hashPassword(newPassword);
  await runWithPassword(database, session.accountId, currentPassword, async (transaction) => {
    await updateCredentials(transaction, session.accountId, { passwordHash });
    await deleteOtherSessions(transaction, session);
  });
}

export async function replaceRecoveryCode(database: Database, accountId: string, password: string): Promise<string> {
  const recoveryCode = generateRecoveryCode();
  await runWithPassword(database, accountId, password, (transaction) =>
    updateCredentials(transaction, accountId, { recoveryCodeHash: hashRecoveryCode(recoveryCode) }),
  );
  return recoveryCode;
}
