import type { Logger } from 'pino';
import type { AppDependencies } from './app';
import { openDatabase } from './database/connection';
import type { Environment } from './environment';
import { createAiWorkerPool } from './features/ai/workerPool';
import type { VerifyReceipt } from './features/entitlement/receipts/receipt';
import { AI_WORKER_BUNDLE_PATH } from './paths';

/** Creates the production dependencies. None of them connects or starts a thread before its first use. */
export function createDependencies(
  environment: Environment,
  logger: Logger,
  verifyReceipt: VerifyReceipt,
): AppDependencies {
  return {
    aiWorkerPool: createAiWorkerPool({
      workerPath: AI_WORKER_BUNDLE_PATH,
      threadCount: environment.AI_THREAD_COUNT,
      logger,
    }),
    database: openDatabase(environment.DATABASE_URL, logger),
    logger,
    mediaDirectory: environment.MEDIA_DIRECTORY,
    rateLimitMultiplier: 1,
    trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
    verifyReceipt,
  };
}

export async function closeDependencies({ aiWorkerPool, database }: AppDependencies): Promise<void> {
  await aiWorkerPool.close();
  await database.$client.end();
}
