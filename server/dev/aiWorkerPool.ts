import path from 'node:path';
import type { Logger } from 'pino';
import type { Environment } from '../src/environment';
import { createAiWorkerPool, type AiWorkerPool } from '../src/features/ai/workerPool';

/** Creates a pool whose workers run the TypeScript source instead of the production bundle. */
export function createSourceWorkerPool(environment: Environment, logger: Logger): AiWorkerPool {
  const workerPath = path.join(import.meta.dirname, 'aiWorker.js');
  return createAiWorkerPool({ workerPath, threadCount: environment.AI_THREAD_COUNT, logger });
}
