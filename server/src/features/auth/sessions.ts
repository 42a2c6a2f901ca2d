import { randomUUID } from 'node:crypto';
import { and, eq, gt, ne, sql } from 'drizzle-orm';
import type { Database, QueryExecutor } from '../../database/connection';
import type { SyncCursor } from '../sync/cursor';
import { createUnauthorizedError } from './errors';
import { lockAccount } from './queries';
import type { AuthTokens } from './schemas';
import { generateToken, hashToken } from './secrets';
import { accounts, tokenPairs } from './tables';

const ACCESS_TOKEN_LIFETIME = sql`interval '15 minutes'`;

const SESSION_COLUMNS = { accountId: tokenPairs.accountId, sessionId: tokenPairs.sessionId };

export interface Session {
  accountId: string;
  sessionId: string;
}

async function issueTokens(
  executor: QueryExecutor,
  session: Session,
  parentRefreshTokenHash: string | null,
): Promise<AuthTokens> {
  const accessToken = generateToken();
  const refreshToken = generateToken();
  await executor.insert(tokenPairs).values({
    ...session,
    accessTokenHash: hashToken(accessToken),
    refreshTokenHash: hashToken(refreshToken),
    parentRefreshTokenHash,
  });
  return { userId: session.accountId, accessToken, refreshToken };
}

export function createSession(executor: QueryExecutor, accountId: string): Promise<AuthTokens> {
  return issueTokens(executor, { accountId, sessionId: randomUUID() }, null);
}

export interface AuthenticatedSession extends Session {
  /** The cursor after the account's latest write. Reading it with the session saves every sync a round trip. */
  headCursor: SyncCursor;
}

export type FindSession = (accessToken: string) => Promise<AuthenticatedSession | undefined>;

/** The lookup runs on every request, so its statement is prepared once. */
export function prepareSessionLookup(database: Database): FindSession {
  const isUnexpired = gt(tokenPairs.issuedAt, sql`now() - ${ACCESS_TOKEN_LIFETIME}`);
  const statement = database
    .select({
      ...SESSION_COLUMNS,
      headCursor: { epoch: accounts.syncEpoch, sequenceNumber: accounts.lastSequenceNumber },
    })
    .from(tokenPairs)
    .innerJoin(accounts, eq(accounts.id, tokenPairs.accountId))
    .where(and(eq(tokenPairs.accessTokenHash, sql.placeholder('accessTokenHash')), isUnexpired))
    .prepare('find_session');

  return async (accessToken) => {
    const [session] = await statement.execute({ accessTokenHash: hashToken(accessToken) });
    return session;
  };
}

async function findSessionByRefreshToken(executor: QueryExecutor, refreshToken: string): Promise<Session | undefined> {
  const [session] = await executor
    .select(SESSION_COLUMNS)
    .from(tokenPairs)
    .where(eq(tokenPairs.refreshTokenHash, hashToken(refreshToken)));
  return session;
}

/** Rotation and revocation both hold the account's lock, so a rotation cannot outlive a concurrent revocation. */
async function lockSession(transaction: QueryExecutor, refreshToken: string): Promise<Session | undefined> {
  const session = await findSessionByRefreshToken(transaction, refreshToken);
  if (!session) return undefined;
  await lockAccount(transaction, session.accountId);
  return findSessionByRefreshToken(transaction, refreshToken);
}

/**
 * Exchanges `refreshToken` for a new pair and revokes its predecessor. `refreshToken` itself stays valid until one
 * of its successors is used, so a client that lost the response can repeat the request.
 */
export function rotateTokens(database: Database, refreshToken: string): Promise<AuthTokens> {
  const refreshTokenHash = hashToken(refreshToken);
  return database.transaction(async (transaction) => {
    const session = await lockSession(transaction, refreshToken);
    if (!session) throw createUnauthorizedError();
    await transaction
      .delete(tokenPairs)
      .where(
        and(
          eq(tokenPairs.accountId, session.accountId),
          eq(tokenPairs.sessionId, session.sessionId),
          ne(tokenPairs.refreshTokenHash, refreshTokenHash),
          sql`${tokenPairs.parentRefreshTokenHash} IS DISTINCT FROM ${refreshTokenHash}`,
        ),
      );
    return issueTokens(transaction, session, refreshTokenHash);
  });
}

export async function deleteSession(database: Database, refreshToken: string): Promise<void> {
  await database.transaction(async (transaction) => {
    const session = await lockSession(transaction, refreshToken);
    if (!session) return;
    await transaction
      .delete(tokenPairs)
      .where(and(eq(tokenPairs.accountId, session.accountId), eq(tokenPairs.sessionId, session.sessionId)));
  });
}

export async function deleteOtherSessions(transaction: QueryExecutor, session: Session): Promise<void> {
  await transaction
    .delete(tokenPairs)
    .where(and(eq(tokenPairs.accountId, session.accountId), ne(tokenPairs.sessionId, session.sessionId)));
}

export async function deleteAllSessions(transaction: QueryExecutor, accountId: string): Promise<void> {
  await transaction.delete(tokenPairs).where(eq(tokenPairs.accountId, accountId));
}
