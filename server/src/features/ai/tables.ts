import { date, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { accounts } from '../auth/tables';

export const aiUsage = pgTable(
  'ai_usage',
  {
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    tool: text({ enum: ['photoEstimate', 'diagnosis'] }).notNull(),
    utcDate: date().notNull(),
    /** Requests that have succeeded or are in progress. */
    requestCount: integer().notNull(),
  },
  (table) => [primaryKey({ name: 'ai_usage_pkey', columns: [table.accountId, table.tool, table.utcDate] })],
);

export type AiTool = typeof aiUsage.$inferSelect.tool;
