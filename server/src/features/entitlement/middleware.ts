import type { MiddlewareHandler } from 'hono';
import type { Database } from '../../database/connection';
import { ApiError } from '../../http/errors';
import { describeError } from '../../http/openApi';
import type { AppEnv } from '../../http/router';
import { findPurchase } from './purchases';

export const PRO_REQUIRED_RESPONSE = { 403: describeError('`pro_required`: the account does not have Pro') };

/** Answers 403 unless the account has Pro. It must run after `requireAccount`. */
export function requirePro(database: Database): MiddlewareHandler<AppEnv> {
  return async (context, next) => {
    const purchase = await findPurchase(database, context.var.accountId);
    if (!purchase) {
      throw new ApiError(403, 'pro_required', 'This needs Overtop Pro. Unlock or restore it on the Pro tab.');
    }
    await next();
  };
}
