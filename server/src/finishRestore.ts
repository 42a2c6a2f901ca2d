// Run after restoring a database backup and before starting the server. See docs/deployment.md.
import { openDatabase } from './database/connection';
import { migrateDatabase } from './database/migrations';
import { parseEnvironment } from './environment';
import { replaceSyncEpochs } from './features/sync/queries';
import { createLogger } from './logger';
import { runEntryPoint } from './startup';

await runEntryPoint(async () => {
  const environment = parseEnvironment(process.env);
  const logger = createLogger(environment.LOG_LEVEL);
  await migrateDatabase(environment.DATABASE_URL);

  const database = openDatabase(environment.DATABASE_URL, logger);
  const accountCount = await replaceSyncEpochs(database);
  await database.$client.end();
  logger.info({ accountCount }, 'Replaced the sync epochs');
});
