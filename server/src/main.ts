import { createApp } from './app';
import { migrateDatabase } from './database/migrations';
import { closeDependencies, createDependencies } from './dependencies';
import { parseEnvironment } from './environment';
import { createStoreReceiptVerifier } from './features/entitlement/receipts/storeReceipts';
import { prepareMediaDirectory } from './features/photos/files';
import { serveUntilSignal } from './http/server';
import { createLogger } from './logger';
import { runEntryPoint } from './startup';

await runEntryPoint(async () => {
  const environment = parseEnvironment(process.env);
  const logger = createLogger(environment.LOG_LEVEL);
  const verifyReceipt = createStoreReceiptVerifier(environment.GOOGLE_PLAY_PUBLIC_KEY);
  await prepareMediaDirectory(environment.MEDIA_DIRECTORY);
  await migrateDatabase(environment.DATABASE_URL);

  const dependencies = createDependencies(environment, logger, verifyReceipt);
  await serveUntilSignal(createApp(dependencies), environment.PORT, logger);
  await closeDependencies(dependencies);
});
