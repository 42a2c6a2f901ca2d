import type { ZodError } from 'zod';
import { limitBodySize } from '../../http/bodyLimit';
import { ApiError, formatValidationError } from '../../http/errors';
import { createRouter, type Router } from '../../http/router';
import { requireAccount } from '../auth/middleware';
import { requirePro } from '../entitlement/middleware';
import { createRateLimiter, type RateLimitDependencies } from '../rateLimit/rateLimiter';
import { getLeaderboardPage, rankOwnEntry } from './page';
import { createEntryRejection, publishEntry, withdrawEntry } from './publishing';
import { getLeaderboardRoute, publishEntryRoute, withdrawEntryRoute } from './routes';

/** The request fields that a grower enters. Their schemas carry messages that the app shows unchanged. */
const GROWER_FIELDS = new Set<unknown>(['competitionName', 'weightLb', 'growerDisplayName', 'pumpkinLabel']);

export function createLeaderboardRouter(dependencies: RateLimitDependencies): Router {
  const { database } = dependencies;
  const rateLimiter = createRateLimiter(dependencies, { name: 'publishEntry', maxCount: 100, windowMinutes: 60 });
  const router = createRouter();
  router.use('/leaderboard/*', requireAccount(database), requirePro(database), limitBodySize());

  router.openapi(getLeaderboardRoute, async (context) => {
    return context.json(await getLeaderboardPage(database, context.var.accountId, context.req.valid('query')), 200);
  });

  router.openapi(
    publishEntryRoute,
    async (context) => {
      await rateLimiter.countAttempt(context.var.accountId);
      const row = await publishEntry(database, context.var.accountId, context.req.valid('json'));
      return context.json(await rankOwnEntry(database, row), 200);
    },
    (validation) => {
      if (!validation.success) throw createValidationError(validation.error);
    },
  );

  router.openapi(withdrawEntryRoute, async (context) => {
    await withdrawEntry(database, context.var.accountId, context.req.valid('param').id);
    return context.body(null, 204);
  });

  return router;
}

function createValidationError(error: ZodError): ApiError {
  const growerIssue = error.issues.find(({ path }) => GROWER_FIELDS.has(path[0]));
  if (growerIssue) return createEntryRejection(growerIssue.message);
  return new ApiError(422, 'invalid_request', formatValidationError(error));
}
