import path from 'node:path';
import type { Logger } from 'pino';
import type { AppDependencies } from '../src/app';
import { createDependencies } from '../src/dependencies';
import type { Environment } from '../src/environment';
import { createAiWorkerPool } from '../src/features/ai/workerPool';
import { verifyFakeReceipt } from './fakeReceipts';

const RATE_LIMIT_MULTIPLIER = 100_000;

/** Runs the TypeScript source instead of the production bundle. */
const SOURCE_WORKER_PATH = path.join(import.meta.dirname, 'aiWorker.js');

/** Creates the dependencies of the dev server and the tests, which accept fake receipts and lift the rate limits. */
export function createDevDependencies(environment: Environment, logger: Logger): AppDependencies {
  return {
    ...createDependencies(environment, logger, verifyFakeReceipt),
    aiWorkerPool: createAiWorkerPool({
      workerPath: SOURCE_WORKER_PATH,
      threadCount: environment.AI_THREAD_COUNT,
      logger,
    }),
    rateLimitMultiplier: RATE_LIMIT_MULTIPLIER,
  };
}
