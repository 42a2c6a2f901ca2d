import type { Logger } from 'pino';
import { Piscina } from 'piscina';
import { ApiError } from '../../http/errors';
import type { TaskInput, TaskName, TaskResult } from './worker';

export interface AiWorkerPool {
  /**
   * Runs a task in a worker thread. Throws a 503 ApiError if the queue is full, or if `requestSignal` or the timeout
   * aborts the task, which removes it from the queue or terminates its thread.
   */
  runTask<Name extends TaskName>(
    taskName: Name,
    input: TaskInput<Name>,
    requestSignal: AbortSignal,
  ): Promise<TaskResult<Name>>;
  close(): Promise<void>;
}

interface AiWorkerPoolOptions {
  workerPath: string;
  threadCount: number;
  logger: Logger;
  timeoutMs?: number;
}

/** The app's own timeout: a later result would reach nobody. */
const DEFAULT_TIMEOUT_MS = 30_000;
/** Running and queued. The slowest task takes about 5 s, so the last one still finishes before the timeout. */
const MAX_TASKS_PER_THREAD = 5;
const IDLE_THREAD_TIMEOUT_MS = 300_000;

/** No thread starts and no model is loaded before the first task. */
export function createAiWorkerPool(options: AiWorkerPoolOptions): AiWorkerPool {
  const { workerPath, threadCount, logger, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
  let piscina: Piscina | undefined;
  // Piscina's maxQueue does not count tasks that have an abort signal.
  let pendingTaskCount = 0;

  function startThreads(): Piscina {
    return new Piscina({
      filename: workerPath,
      // After an abort, Piscina replaces the terminated thread only up to minThreads. With 0 the queue would stall.
      minThreads: 1,
      maxThreads: threadCount,
      idleTimeout: IDLE_THREAD_TIMEOUT_MS,
      stricterFIFO: true,
    }).on('error', (error: unknown) => logger.error({ error }, 'AI worker failed'));
  }

  return {
    async runTask(taskName, input, requestSignal) {
      if (pendingTaskCount >= threadCount * MAX_TASKS_PER_THREAD) {
        throw new ApiError(503, 'ai_busy', 'Lots of growers are sending photos. Try again in a moment.');
      }

      piscina ??= startThreads();
      const timeoutSignal = AbortSignal.timeout(timeoutMs);
      pendingTaskCount++;
      try {
        return await piscina.run({ taskName, input }, { signal: AbortSignal.any([requestSignal, timeoutSignal]) });
      } catch (error) {
        if (!requestSignal.aborted && !timeoutSignal.aborted) throw error;
        throw new ApiError(503, 'ai_timeout', 'That took too long. Try again in a moment.');
      } finally {
        pendingTaskCount--;
      }
    },

    async close() {
      await piscina?.destroy();
    },
  };
}
