import { sql } from 'drizzle-orm';
import type { Logger } from 'pino';
import type { Database } from '../../database/connection';
import { ApiError } from '../../http/errors';
import { createRouter, type Router } from '../../http/router';
import { getHealthRoute } from './routes';

export function createHealthRouter({ database, logger }: { database: Database; logger: Logger }): Router {
  const router = createRouter();

  router.openapi(getHealthRoute, async (context) => {
    await database.execute(sql`SELECT 1`).catch((error: unknown) => {
      logger.warn({ error }, 'Health check failed');
      throw new ApiError(503, 'database_unavailable', 'PostgreSQL does not answer.');
    });
    return context.json({ status: 'ok' as const }, 200);
  });

  return router;
}
