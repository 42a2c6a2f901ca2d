import { doublePrecision, index, pgTable, smallint, text, timestamp, unique, uuid } from 'drizzle-orm/pg-core';
import { accounts } from '../auth/tables';

export const RESULT_TYPES = ['official', 'exhibition', 'damaged', 'unofficial'] as const;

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
  ({ id, accountId, pumpkinId, seasonYear, weightLb, resultType, competitionName, eventKey }) => [
    unique('leaderboard_entries_pumpkin_unique').on(accountId, pumpkinId),
    // The trailing resultType lets PostgreSQL count ranks with an index-only scan.
    index('leaderboard_entries_season_index').on(seasonYear, weightLb, id, resultType),
    index('leaderboard_entries_event_index').on(seasonYear, eventKey, weightLb, id, resultType),
    index('leaderboard_entries_event_name_index').on(seasonYear, eventKey, competitionName),
  ],
);

export type EntryRow = typeof leaderboardEntries.$inferSelect;
