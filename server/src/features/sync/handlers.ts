import { BYTES_PER_MEGABYTE, limitBodySize } from '../../http/bodyLimit';
import { ApiError } from '../../http/errors';
import { createRouter, type Router } from '../../http/router';
import type { StorageDependencies } from '../../storageDependencies';
import { requireAccount } from '../auth/middleware';
import { MAX_BATCH_SIZE, syncRecordsRoute } from './routes';
import { syncAccount } from './syncAccount';

const MAX_SYNC_BODY_BYTES = 10 * BYTES_PER_MEGABYTE;

export function createSyncRouter(dependencies: StorageDependencies): Router {
  const router = createRouter();
  router.use('/sync', requireAccount(dependencies.database), limitBodySize(MAX_SYNC_BODY_BYTES));

  router.openapi(syncRecordsRoute, async (context) => {
    const request = context.req.valid('json');
    if (request.changes.length > MAX_BATCH_SIZE) {
      const message = `changes.length must be at most ${MAX_BATCH_SIZE}, got ${request.changes.length}.`;
      throw new ApiError(413, 'too_many_changes', message);
    }
    const { accountId, headCursor } = context.var;
    return context.json(await syncAccount(dependencies, accountId, headCursor, request), 200);
  });

  return router;
}
