import type { Context, MiddlewareHandler } from 'hono';
import type { Database } from '../../database/connection';
import type { AppEnv } from '../../http/router';
import { createUnauthorizedError } from './errors';
import { prepareSessionLookup, type AuthenticatedSession, type FindSession } from './sessions';

async function authenticateRequest(findSession: FindSession, context: Context): Promise<AuthenticatedSession> {
  const accessToken = context.req.header('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  const session = accessToken && (await findSession(accessToken));
  if (!session) throw createUnauthorizedError();
  return session;
}

/** Answers 401 unless the request has a valid access token, and sets the context's variables. */
export function requireAccount(database: Database): MiddlewareHandler<AppEnv> {
  const findSession = prepareSessionLookup(database);
  return async (context, next) => {
    const { accountId, sessionId, headCursor } = await authenticateRequest(findSession, context);
    context.set('accountId', accountId);
    context.set('sessionId', sessionId);
    context.set('headCursor', headCursor);
    await next();
  };
}

/**
 * Returns the caller's account id, or null without an Authorization header. An expired token is a 401 rather than
 * null: otherwise a guest who signs up or in would leave the guest account's data and purchase behind.
 */
export async function getCallerId(database: Database, context: Context): Promise<string | null> {
  if (context.req.header('Authorization') === undefined) return null;
  const { accountId } = await authenticateRequest(prepareSessionLookup(database), context);
  return accountId;
}
