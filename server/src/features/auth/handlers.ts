import { randomUUID } from 'node:crypto';
import type { Database } from '../../database/connection';
import { createRouter, type Router } from '../../http/router';
import { createGuestAccountRoute } from './routes';
import { createSession } from './sessions';
import { accounts } from './tables';

export function createAuthRouter({ database }: { database: Database }): Router {
  const router = createRouter();

  router.openapi(createGuestAccountRoute, async (context) => {
    const id = randomUUID();
    await database.insert(accounts).values({ id });
    return context.json(await createSession(database, id), 200);
  });

  return router;
}
