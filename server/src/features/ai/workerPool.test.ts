import path from 'node:path';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createLogger } from '../../logger';
import { createAiWorkerPool } from './workerPool';

const { signal: openSignal } = new AbortController();

function createTestPool(overrides = {}) {
  const workerPath = path.join(import.meta.dirname, 'testing/controlledWorker.js');
  const pool = createAiWorkerPool({ workerPath, threadCount: 1, logger: createLogger('silent'), ...overrides });
  onTestFinished(() => pool.close());
  return pool;
}

/** Submits a task that never ends by itself. `outcome` resolves to its error. */
function submitBlockingTask(pool) {
  const controller = new AbortController();
  const startCounter = new Int32Array(new SharedArrayBuffer(4));
  return {
    outcome: pool.runTask('block', { startCounter }, controller.signal).catch((error) => error),
    abort: () => controller.abort(),
    hasStarted: () => Atomics.load(startCounter, 0) > 0,
  };
}

it('returns the result of a task', async () => {
  expect(await createTestPool().runTask('echo', { value: 42 }, openSignal)).toBe(42);
});

it('passes on the error of a task', async () => {
  await expect(createTestPool().runTask('throw', {}, openSignal)).rejects.toThrow('task failed');
});

it('fails a task with the cause when the worker file cannot be loaded', async () => {
  const pool = createTestPool({ workerPath: path.join(import.meta.dirname, 'missingWorker.js') });

  await expect(pool.runTask('echo', {}, openSignal)).rejects.toThrow('missingWorker.js');
});

it('answers 503 to a sixth pending task for one thread', async () => {
  const pool = createTestPool();
  Array.from({ length: 5 }, () => submitBlockingTask(pool));

  await expect(pool.runTask('echo', {}, openSignal)).rejects.toMatchObject({ status: 503, code: 'ai_busy' });
});

it('accepts tasks again after a full queue has drained', async () => {
  const pool = createTestPool();
  await Promise.allSettled(Array.from({ length: 8 }, () => pool.runTask('throw', {}, openSignal)));

  expect(await pool.runTask('echo', { value: 42 }, openSignal)).toBe(42);
});

it('runs the next task once the running one is aborted', async () => {
  const pool = createTestPool();
  const runningTask = submitBlockingTask(pool);
  const nextResult = pool.runTask('echo', { value: 42 }, openSignal);
  await vi.waitUntil(runningTask.hasStarted, { timeout: 20_000 });

  runningTask.abort();

  expect(await nextResult).toBe(42);
});

it('never starts a task that is aborted in the queue', async () => {
  const pool = createTestPool();
  const runningTask = submitBlockingTask(pool);
  const queuedTask = submitBlockingTask(pool);
  await vi.waitUntil(runningTask.hasStarted, { timeout: 20_000 });

  queuedTask.abort();
  runningTask.abort();
  await pool.runTask('echo', {}, openSignal);

  expect(queuedTask.hasStarted()).toBe(false);
});

it('answers 503 when a task exceeds the timeout', async () => {
  const { outcome } = submitBlockingTask(createTestPool({ timeoutMs: 200 }));

  expect(await outcome).toMatchObject({ status: 503, code: 'ai_timeout' });
});
