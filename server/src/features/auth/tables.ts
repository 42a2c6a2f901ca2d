import { bigint, index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

/** A guest account has no email, passwordHash or recoveryCodeHash. */
export const accounts = pgTable('accounts', {
  id: uuid().primaryKey().defaultRandom(),
  /** Trimmed and in lower case. */
  email: text().unique(),
  passwordHash: text(),
  recoveryCodeHash: text(),
  /** The first part of the account's sync cursors. Restoring a backup replaces it. */
  syncEpoch: uuid().notNull().defaultRandom(),
  lastSequenceNumber: bigint({ mode: 'number' }).notNull().default(0),
  createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
});

/** One row per issued pair of tokens. A session is one sign-in: the pairs that share a sessionId. */
export const tokenPairs = pgTable(
  'token_pairs',
  {
    accessTokenHash: text().primaryKey(),
    refreshTokenHash: text().notNull().unique('token_pairs_refresh_token_hash_unique'),
    /** The refresh token that was exchanged for this pair; null for the first pair of a session. */
    parentRefreshTokenHash: text(),
    sessionId: uuid().notNull(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    issuedAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [index('token_pairs_session_index').on(table.accountId, table.sessionId)],
);
