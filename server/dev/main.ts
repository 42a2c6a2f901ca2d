import { except } from 'hono/combine';
import { cors } from 'hono/cors';
import pretty from 'pino-pretty';
import { createApp, type AppDependencies } from '../src/app';
import { migrateDatabase } from '../src/database/migrations';
import { closeDependencies, createDependencies } from '../src/dependencies';
import { handleNotFound } from '../src/http/errors';
import { createRouter } from '../src/http/router';
import { serveUntilSignal } from '../src/http/server';
import { createLogger } from '../src/logger';
import { runEntryPoint } from '../src/startup';
import { createSourceWorkerPool } from './aiWorkerPool';
import { createDatabaseIfMissing } from './databases';
import { seedDemoLeaderboard } from './demoLeaderboard';
import { DEV_RATE_LIMIT_MULTIPLIER, parseDevEnvironment } from './environment';
import { verifyFakeReceipt } from './fakeReceipts';
import { seedTestLogins } from './testLogins';

await runEntryPoint(async () => {
  const environment = parseDevEnvironment();
  const logger = createLogger(environment.LOG_LEVEL, pretty({ singleLine: true, ignore: 'pid,hostname' }));
  await createDatabaseIfMissing(environment.DATABASE_URL);
  await migrateDatabase(environment.DATABASE_URL);

  const dependencies: AppDependencies = {
    ...createDependencies(environment, logger, verifyFakeReceipt),
    aiWorkerPool: createSourceWorkerPool(environment, logger),
    rateLimitMultiplier: DEV_RATE_LIMIT_MULTIPLIER,
  };
  await seedTestLogins(dependencies);
  await seedDemoLeaderboard(dependencies.database, new Date().getFullYear());

  // The browser preview runs on another origin. Phones send no Origin header and need no CORS.
  const app = createRouter();
  app.use(except((context) => !context.req.header('Origin'), cors({ maxAge: 3600 })));
  app.route('/', createApp(dependencies));
  app.notFound(handleNotFound);

  await serveUntilSignal(app, environment.PORT, logger);
  await closeDependencies(dependencies);
});
