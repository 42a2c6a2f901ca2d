import type { MiddlewareHandler } from 'hono';
import type { Database } from '../../database/connection';
import { ApiError } from '../../http/errors';
import type { AppEnv } from '../../http/router';
import { findSession } from './sessions';

/** Answers 401 unless the request has a valid access token, and sets `accountId` and `sessionId`. */
export function requireAccount(database: Database): MiddlewareHandler<AppEnv> {
  return async (context, next) => {
    const accessToken = context.req.header('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
    const session = accessToken && (await findSession(database, accessToken));
    if (!session) throw new ApiError(401, 'unauthorized', 'The access token is missing, expired or revoked.');
    context.set('accountId', session.accountId);
    context.set('sessionId', session.sessionId);
    await next();
  };
}
