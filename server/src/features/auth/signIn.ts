// `callerId` is the account that the request's access token belongs to, or null without a token.
import type { Database } from '../../database/connection';
import type { StorageDependencies } from '../../storageDependencies';
import { runWithGuestMerge } from '../account/guestMerge';
import { createInvalidCredentialsError, createInvalidRecoveryCodeError } from './errors';
import { findAccountByEmail, insertGuestAccount, lockAccount, lockGuestAccount, updateCredentials } from './queries';
import type {
  AuthTokens,
  AuthTokensWithRecoveryCode,
  ResetPasswordRequest,
  SignInRequest,
  SignUpRequest,
} from './schemas';
import { generateRecoveryCode, hashPassword, hashRecoveryCode, verifyPassword } from './secrets';
import { createSession, deleteAllSessions } from './sessions';

export function createGuestAccount(database: Database): Promise<AuthTokens> {
  return database.transaction(async (transaction) => createSession(transaction, await insertGuestAccount(transaction)));
}

export async function signUp(
  database: Database,
  { email, password }: SignUpRequest,
  callerId: string | null,
): Promise<AuthTokensWithRecoveryCode> {
  const recoveryCode = generateRecoveryCode();
  const recoveryCodeHash = hashRecoveryCode(recoveryCode);
  const passwordHash = await hashPassword(password);

  return database.transaction(async (transaction) => {
    const accountId = (await lockGuestAccount(transaction, callerId)) ?? (await insertGuestAccount(transaction));
    await updateCredentials(transaction, accountId, { email, passwordHash, recoveryCodeHash });
    return { ...(await createSession(transaction, accountId)), recoveryCode };
  });
}

export async function signIn(
  dependencies: StorageDependencies,
  { email, password }: SignInRequest,
  callerId: string | null,
): Promise<AuthTokens> {
  const account = await findAccountByEmail(dependencies.database, email);
  const isPasswordCorrect = await verifyPassword(account?.passwordHash ?? null, password);
  if (!account || !isPasswordCorrect) throw createInvalidCredentialsError();

  return runWithGuestMerge(dependencies, callerId, account.id, async (transaction) => {
    // The password can change while the old one is being verified.
    const lockedAccount = await lockAccount(transaction, account.id);
    if (lockedAccount.passwordHash !== account.passwordHash) throw createInvalidCredentialsError();
    return createSession(transaction, account.id);
  });
}

export async function resetPassword(
  dependencies: StorageDependencies,
  request: ResetPasswordRequest,
  callerId: string | null,
): Promise<AuthTokensWithRecoveryCode> {
  const account = await findAccountByEmail(dependencies.database, request.email);
  if (account?.recoveryCodeHash !== hashRecoveryCode(request.recoveryCode)) throw createInvalidRecoveryCodeError();
  const recoveryCode = generateRecoveryCode();
  const recoveryCodeHash = hashRecoveryCode(recoveryCode);
  const passwordHash = await hashPassword(request.newPassword);

  return runWithGuestMerge(dependencies, callerId, account.id, async (transaction) => {
    // Of two concurrent resets with one code, only the first succeeds.
    const lockedAccount = await lockAccount(transaction, account.id);
    if (lockedAccount.recoveryCodeHash !== account.recoveryCodeHash) throw createInvalidRecoveryCodeError();
    await updateCredentials(transaction, account.id, { passwordHash, recoveryCodeHash });
    await deleteAllSessions(transaction, account.id);
    return { ...(await createSession(transaction, account.id)), recoveryCode };
  });
}
