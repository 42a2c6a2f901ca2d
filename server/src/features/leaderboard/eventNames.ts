import { sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection';
import { leaderboardEntries } from './tables';

const MAX_LISTED_EVENT_COUNT = 500;

/** Returns a key that is equal for names that differ only in letter case, spacing or Unicode composition. */
export function normalizeEventName(name: string): string {
  // Upper case, because it maps "ß" to "SS"; lower case would keep "Straße" and "STRASSE" distinct.
  return name.replace(/\s/g, '').toUpperCase().normalize();
}

/** Lists the season's events by descending entry count, each in its most frequent spelling. */
export async function listEventNames(executor: QueryExecutor, seasonYear: number): Promise<string[]> {
  const { rows } = await executor.execute<{ name: string }>(sql`
    WITH spellings AS (
      SELECT event_key, competition_name, count(*) AS entry_count
      FROM ${leaderboardEntries}
      WHERE season_year = ${seasonYear}
      GROUP BY event_key, competition_name
    )
    SELECT (array_agg(competition_name ORDER BY entry_count DESC, competition_name))[1] AS name
    FROM spellings
    GROUP BY event_key
    ORDER BY sum(entry_count) DESC, event_key
    LIMIT ${MAX_LISTED_EVENT_COUNT}
  `);
  return rows.map(({ name }) => name);
}
