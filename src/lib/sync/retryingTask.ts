import { Mutex } from 'async-mutex';

import { throwIfAborted } from '@/lib/api/apiError';

const FIRST_RETRY_DELAY_MS = 4_000;
const MAX_RETRY_DELAY_MS = 300_000;

export interface TaskStatus {
  isRunning: boolean;
  /** Why the last run failed, or null. */
  error: unknown;
}

export const IDLE_STATUS: TaskStatus = { isRunning: false, error: null };

export interface RetryingTask {
  /** Settles with a run that starts after this call. Calls that wait for the same run share it. */
  queueRun(): Promise<void>;
  /** Like queueRun, but a failure shows only in the status. */
  runInBackground(): void;
  isBackingOff(): boolean;
  waitUntilIdle(): Promise<void>;
}

/** The jitter keeps devices from returning all at once after an outage. */
function calculateRetryDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return maxDelayMs * (0.5 + Math.random() / 2);
}

/** Runs `work` one call at a time, and retries a failure with exponential backoff until `signal` is aborted. */
export function createRetryingTask(
  work: () => Promise<void>,
  signal: AbortSignal,
  onStatusChange: (status: TaskStatus) => void,
): RetryingTask {
  const mutex = new Mutex();
  let queuedRun: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  signal.addEventListener('abort', () => {
    clearTimeout(retryTimer);
    onStatusChange(IDLE_STATUS);
  });

  async function runWork(): Promise<void> {
    queuedRun = null;
    clearTimeout(retryTimer);
    throwIfAborted(signal);
    onStatusChange({ isRunning: true, error: null });
    try {
      await work();
    } catch (error) {
      if (signal.aborted) throw error;
      failureCount += 1;
      retryTimer = setTimeout(runInBackground, calculateRetryDelayMs(failureCount));
      onStatusChange({ isRunning: false, error });
      throw error;
    }
    failureCount = 0;
    if (!signal.aborted) onStatusChange(IDLE_STATUS);
  }

  function queueRun(): Promise<void> {
    queuedRun ??= mutex.runExclusive(runWork);
    return queuedRun;
  }

  function runInBackground(): void {
    void Promise.allSettled([queueRun()]);
  }

  return {
    queueRun,
    runInBackground,
    isBackingOff: () => failureCount > 0,
    waitUntilIdle: () => mutex.waitForUnlock(),
  };
}
