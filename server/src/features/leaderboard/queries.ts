import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection';
import type { Cursor } from './cursor';
import { IS_RANKED, leaderboardEntries, type EntryRow } from './tables';

/** The entries that are ranked against each other: a season, or one event of it. */
interface Scope {
  seasonYear: number;
  /** Absent or empty for all events. */
  eventKey?: string;
}

export interface Ranking {
  rank: number;
  nextBetterRank: { rank: number; weightLb: number } | null;
}

const HEAVIEST_FIRST = [desc(leaderboardEntries.weightLb), desc(leaderboardEntries.id)];

function matchScope({ seasonYear, eventKey }: Scope): SQL | undefined {
  return and(
    eq(leaderboardEntries.seasonYear, seasonYear),
    eventKey ? eq(leaderboardEntries.eventKey, eventKey) : undefined,
  );
}

export function listEntries(
  executor: QueryExecutor,
  scope: Scope,
  limit: number,
  cursor?: Cursor,
): Promise<EntryRow[]> {
  const isAfterCursor = cursor && sql`(weight_lb, id) < (${cursor.weightLb}, ${cursor.id})`;
  return executor
    .select()
    .from(leaderboardEntries)
    .where(and(matchScope(scope), isAfterCursor))
    .orderBy(...HEAVIEST_FIRST)
    .limit(limit);
}

export function listOwnEntries(executor: QueryExecutor, scope: Scope, accountId: string): Promise<EntryRow[]> {
  return executor
    .select()
    .from(leaderboardEntries)
    .where(and(matchScope(scope), eq(leaderboardEntries.accountId, accountId)))
    .orderBy(...HEAVIEST_FIRST);
}

/**
 * Maps each of `weightsLb` to its ranking. A rank is 1 plus the number of heavier official entries.
 *
 * The weights split the index into disjoint intervals, and a rank is the running total of their entry counts. The
 * index is therefore scanned at most once, for any number of weights, and no entry is sorted.
 */
export async function calculateRankings(
  executor: QueryExecutor,
  scope: Scope,
  weightsLb: number[],
): Promise<Map<number, Ranking>> {
  const { rows } = await executor.execute<{ weightLb: number; ranking: Ranking }>(sql`
    WITH ranked_entries AS NOT MATERIALIZED (
      SELECT weight_lb FROM ${leaderboardEntries} WHERE ${and(matchScope(scope), IS_RANKED)}
    ), intervals AS (
      SELECT lower_lb, lag(lower_lb, 1, 'Infinity') OVER (ORDER BY lower_lb DESC) AS upper_lb
      FROM unnest(${sql.param([...new Set(weightsLb)])}::float8[]) AS lower_lb
    ), ranks AS (
      SELECT lower_lb, 1 + sum(entry_count) OVER (ORDER BY lower_lb DESC) AS rank
      FROM intervals, LATERAL (
        SELECT count(*) AS entry_count FROM ranked_entries WHERE weight_lb > lower_lb AND weight_lb <= upper_lb
      ) AS interval_counts
    )
    SELECT lower_lb AS "weightLb", json_build_object('rank', rank, 'nextBetterRank', (
      SELECT json_build_object('rank', rank - count(*), 'weightLb', weight_lb)
      FROM ranked_entries WHERE weight_lb > lower_lb GROUP BY weight_lb ORDER BY weight_lb LIMIT 1
    )) AS ranking
    FROM ranks
  `);
  return new Map(rows.map(({ weightLb, ranking }) => [weightLb, ranking]));
}
