import { and, desc, eq, sum } from 'drizzle-orm';

import { selectRows } from '@/lib/db/batchSql';
import type { Database } from '@/lib/db/database';
import { expenses } from '@/lib/db/recordTables';
import type { Money } from '@/lib/domain/money';
import type { Expense } from '@/lib/domain/records';

/** Newest first. */
export function listSeasonExpenses(database: Database, seasonYear: number): Promise<Expense[]> {
  return selectRows(database, expenses, {
    where: eq(expenses.seasonYear, seasonYear),
    orderBy: [desc(expenses.date), desc(expenses.createdAt)],
  });
}

/** Returns null if nothing was spent in that season and currency. */
export async function getSeasonTotal({ orm }: Database, seasonYear: number, currency: string): Promise<Money | null> {
  const [row] = await orm
    .select({ amountMinor: sum(expenses.amountMinor).mapWith(Number) })
    .from(expenses)
    .where(and(eq(expenses.seasonYear, seasonYear), eq(expenses.currency, currency)));
  return row?.amountMinor ? { amountMinor: row.amountMinor, currency } : null;
}

export async function listExpenseSeasonYears({ orm }: Database): Promise<number[]> {
  const rows = await orm.selectDistinct({ seasonYear: expenses.seasonYear }).from(expenses);
  return rows.map(({ seasonYear }) => seasonYear);
}
