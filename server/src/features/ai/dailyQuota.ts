import { and, eq, lt, sql } from 'drizzle-orm';
import type { Database } from '../../database/connection';
import { ApiError } from '../../http/errors';
import { aiUsage, type AiTool } from './tables';

const MAX_DAILY_REQUEST_COUNT = 20;

interface UsageKey {
  accountId: string;
  tool: AiTool;
  utcDate: string;
}

/** One statement checks and increments the count under the row's lock, so concurrent requests cannot exceed it. */
async function reserveRequest(database: Database, key: UsageKey): Promise<boolean> {
  const { rowCount } = await database
    .insert(aiUsage)
    .values({ ...key, requestCount: 1 })
    .onConflictDoUpdate({
      target: [aiUsage.accountId, aiUsage.tool, aiUsage.utcDate],
      set: { requestCount: sql`${aiUsage.requestCount} + 1` },
      setWhere: lt(aiUsage.requestCount, MAX_DAILY_REQUEST_COUNT),
    });
  return rowCount === 1;
}

async function releaseRequest(database: Database, { accountId, tool, utcDate }: UsageKey): Promise<void> {
  await database
    .update(aiUsage)
    .set({ requestCount: sql`${aiUsage.requestCount} - 1` })
    .where(and(eq(aiUsage.accountId, accountId), eq(aiUsage.tool, tool), eq(aiUsage.utcDate, utcDate)));
}

/** Counts `runRequest` against the quota of the UTC day, unless it throws. Throws a 429 ApiError over quota. */
export async function runWithDailyQuota<Result>(
  database: Database,
  { accountId, tool }: Omit<UsageKey, 'utcDate'>,
  runRequest: () => Promise<Result>,
): Promise<Result> {
  const key = { accountId, tool, utcDate: new Date().toISOString().slice(0, 'YYYY-MM-DD'.length) };
  const isReserved = await reserveRequest(database, key);
  if (!isReserved) throw new ApiError(429, 'daily_limit_reached', 'Daily limit reached, try tomorrow');

  try {
    return await runRequest();
  } catch (error) {
    await releaseRequest(database, key);
    throw error;
  }
}
