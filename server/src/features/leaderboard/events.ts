import { sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection';

type EventSummary = { eventKey: string; name: string; entryCount: number };

/** Returns a key that is equal for names that differ only in letter case, spacing or Unicode composition. */
export function normalizeEventName(name: string): string {
  // Upper case, because it maps "ß" to "SS"; lower case would keep "Straße" and "STRASSE" distinct.
  return name.replace(/\s/g, '').toUpperCase().normalize();
}

/**
 * Lists the season's events by descending entry count, each named in its most frequent spelling.
 *
 * `spellings` is a loose index scan: it seeks from one distinct name to the next, whereas GROUP BY would compare the
 * names of all entries.
 */
export async function listEvents(executor: QueryExecutor, seasonYear: number): Promise<EventSummary[]> {
  const { rows } = await executor.execute<EventSummary>(sql`
    WITH RECURSIVE season_entries AS NOT MATERIALIZED (
      SELECT event_key, competition_name FROM leaderboard_entries WHERE season_year = ${seasonYear}
    ), spellings (key, name) AS (
      (SELECT * FROM season_entries ORDER BY event_key, competition_name LIMIT 1)
      UNION ALL
      SELECT next_spelling.* FROM spellings, LATERAL (
        SELECT * FROM season_entries WHERE (event_key, competition_name) > (key, name)
        ORDER BY event_key, competition_name LIMIT 1
      ) AS next_spelling
    )
    SELECT
      key AS "eventKey",
      (array_agg(name ORDER BY entry_count DESC, name))[1] AS name,
      sum(entry_count)::integer AS "entryCount"
    FROM spellings, LATERAL (
      SELECT count(*) AS entry_count FROM season_entries WHERE event_key = key AND competition_name = name
    ) AS spelling_counts
    GROUP BY key
    ORDER BY "entryCount" DESC, key
  `);
  return rows;
}
