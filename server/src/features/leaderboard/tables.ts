import { sql } from 'drizzle-orm';
import { doublePrecision, index, pgTable, smallint, text, timestamp, unique, uuid } from 'drizzle-orm/pg-core';
import { accounts } from '../auth/tables';
import { RESULT_TYPES } from '../sync/recordConstants';

/** The condition of the partial indexes. A query must contain it to use them. */
export const IS_RANKED = sql`result_type = 'official'`;

export const leaderboardEntries = pgTable(
  'leaderboard_entries',
  {
    id: uuid().primaryKey().defaultRandom(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    pumpkinId: uuid().notNull(),
    seasonYear: smallint().notNull(),
    weightLb: doublePrecision().notNull(),
    resultType: text({ enum: RESULT_TYPES }).notNull(),
    competitionName: text().notNull(),
    /** normalizeEventName(competitionName). */
    eventKey: text().notNull(),
    growerDisplayName: text().notNull(),
    pumpkinLabel: text().notNull(),
    publishedAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  ({ id, accountId, pumpkinId, seasonYear, weightLb, competitionName, eventKey }) => [
    unique('leaderboard_entries_pumpkin_unique').on(accountId, pumpkinId),
    index('leaderboard_entries_season_index').on(seasonYear, weightLb, id),
    index('leaderboard_entries_event_index').on(seasonYear, eventKey, weightLb, id),
    index('leaderboard_entries_season_rank_index').on(seasonYear, weightLb).where(IS_RANKED),
    index('leaderboard_entries_event_rank_index').on(seasonYear, eventKey, weightLb).where(IS_RANKED),
    index('leaderboard_entries_event_name_index').on(seasonYear, eventKey, competitionName),
  ],
);

export type EntryRow = typeof leaderboardEntries.$inferSelect;
