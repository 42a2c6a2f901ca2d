import { integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { accounts } from '../auth/tables';

/** One row per file in the media directory. `id` is the id of the photo's sync record. */
export const photoFiles = pgTable(
  'photo_files',
  {
    ownerId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    /** What the file counts towards the account's storage limit. */
    quotaBytes: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.id] })],
);
