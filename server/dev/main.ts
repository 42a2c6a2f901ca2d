import { except } from 'hono/combine';
import { cors } from 'hono/cors';
import pretty from 'pino-pretty';
import { createApp } from '../src/app';
import { runWithAdvisoryLock } from '../src/database/connection';
import { migrateDatabase } from '../src/database/migrations';
import { closeDependencies } from '../src/dependencies';
import { handleNotFound } from '../src/http/errors';
import { createRouter } from '../src/http/router';
import { serveUntilSignal } from '../src/http/server';
import { createLogger } from '../src/logger';
import { runEntryPoint } from '../src/startup';
import { createDatabaseIfMissing } from './databases';
import { seedDemoLeaderboard } from './demoLeaderboard';
import { createDevDependencies } from './dependencies';
import { parseDevEnvironment } from './environment';
import { seedTestLogins } from './testLogins';

await runEntryPoint(async () => {
  const environment = parseDevEnvironment();
  const logger = createLogger(environment.LOG_LEVEL, pretty({ singleLine: true, ignore: 'pid,hostname' }));
  await createDatabaseIfMissing(environment.DATABASE_URL);
  await migrateDatabase(environment.DATABASE_URL);

  const dependencies = createDevDependencies(environment, logger);
  await runWithAdvisoryLock(environment.DATABASE_URL, 'overtop_seeding', async () => {
    await seedTestLogins(dependencies);
    await seedDemoLeaderboard(dependencies.database, new Date().getFullYear());
  });

  // The browser preview runs on another origin. Phones send no Origin header and need no CORS.
  const app = createRouter();
  app.use(except((context) => !context.req.header('Origin'), cors({ maxAge: 3600 })));
  app.route('/', createApp(dependencies));
  app.notFound(handleNotFound);

  await serveUntilSignal(app, environment.PORT, logger);
  await closeDependencies(dependencies);
});
