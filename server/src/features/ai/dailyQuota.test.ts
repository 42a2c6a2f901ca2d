import { afterEach, expect, it, vi } from 'vitest';
import { createAuthenticatedClient, database } from '../../testing/testServer';
import { runWithDailyQuota } from './dailyQuota';

const returnResult = async () => 'result';

async function createUsage(requestCount) {
  const { userId } = await createAuthenticatedClient();
  const key = { accountId: userId, tool: 'photoEstimate' };
  await Promise.all(Array.from({ length: requestCount }, () => runWithDailyQuota(database, key, returnResult)));
  return key;
}

afterEach(() => vi.useRealTimers());

it('refuses the 21st request of a day', async () => {
  const key = await createUsage(20);

  const result = runWithDailyQuota(database, key, returnResult);

  await expect(result).rejects.toMatchObject({ status: 429, code: 'daily_limit_reached' });
});

it('does not count a request that fails', async () => {
  const key = await createUsage(19);
  await Promise.allSettled([runWithDailyQuota(database, key, () => Promise.reject(new Error('task failed')))]);

  expect(await runWithDailyQuota(database, key, returnResult)).toBe('result');
});

it('counts each tool separately', async () => {
  const key = await createUsage(20);

  expect(await runWithDailyQuota(database, { ...key, tool: 'diagnosis' }, returnResult)).toBe('result');
});

it('counts each account separately', async () => {
  await createUsage(20);
  const otherKey = await createUsage(0);

  expect(await runWithDailyQuota(database, otherKey, returnResult)).toBe('result');
});

it('starts again at midnight UTC', async () => {
  vi.setSystemTime('2027-08-14T23:59:59Z');
  const key = await createUsage(20);

  vi.setSystemTime('2027-08-15T00:00:00Z');

  expect(await runWithDailyQuota(database, key, returnResult)).toBe('result');
});
