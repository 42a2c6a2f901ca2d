import { hash, randomBytes, randomUUID } from 'node:crypto';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection';
import type { AuthTokens } from './routes';
import { tokenPairs } from './tables';

export interface Session {
  accountId: string;
  sessionId: string;
}

function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

export async function createSession(executor: QueryExecutor, accountId: string): Promise<AuthTokens> {
  const accessToken = randomBytes(32).toString('base64url');
  const refreshToken = randomBytes(32).toString('base64url');
  await executor.insert(tokenPairs).values({
    accountId,
    sessionId: randomUUID(),
    accessTokenHash: hashToken(accessToken),
    refreshTokenHash: hashToken(refreshToken),
  });
  return { userId: accountId, accessToken, refreshToken };
}

export async function findSession(executor: QueryExecutor, accessToken: string): Promise<Session | undefined> {
  const [session] = await executor
    .select({ accountId: tokenPairs.accountId, sessionId: tokenPairs.sessionId })
    .from(tokenPairs)
    .where(
      and(
        eq(tokenPairs.accessTokenHash, hashToken(accessToken)),
        gt(tokenPairs.issuedAt, sql`now() - interval '15 minutes'`),
      ),
    );
  return session;
}
