import { index, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { accounts } from '../auth/tables';
import { BILLING_PROVIDERS } from './receipts/receipt';

/** One row per store purchase and account that it unlocks. An account has Pro if it has any row. */
export const purchases = pgTable(
  'purchases',
  {
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    billingProvider: text({ enum: BILLING_PROVIDERS }).notNull(),
    purchaseId: text().notNull(),
    purchasedAt: timestamp({ withTimezone: true }).notNull(),
    /** When this account last presented a receipt of the purchase. */
    verifiedAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ name: 'purchases_pkey', columns: [table.accountId, table.billingProvider, table.purchaseId] }),
    index('purchases_purchase_index').on(table.billingProvider, table.purchaseId),
  ],
);
