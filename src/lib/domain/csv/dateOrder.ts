import { getYear, getYearMonth } from '@/lib/domain/dates';
import type { LocalDate } from '@/lib/domain/records';

import { DATE_ORDERS, type DateCell, type DateOrder } from './dateCells';

/** Daily rows, read in the wrong order, become one date in each month. No season has as many months of taping. */
const MAX_SEASON_MONTH_COUNT = 6;
const MIN_YEARLY_DATE_COUNT = 3;

/** Returns the orders in which every cell is a date. statedOrder comes from the header or the app that wrote the file. */
export function listPossibleOrders(cells: DateCell[], statedOrder: DateOrder | null): readonly DateOrder[] {
  const orders = listConsistentOrders(cells);
  if (statedOrder && orders.includes(statedOrder)) return [statedOrder];
  // A file that mixes orders rules none out.
  return orders.length > 0 ? orders : DATE_ORDERS;
}

function listConsistentOrders(cells: DateCell[]): DateOrder[] {
  return DATE_ORDERS.filter((order) => cells.every((cell) => cell.dateByOrder[order] !== null));
}

function isPlausibleSchedule(dates: LocalDate[]): boolean {
  const dateCount = new Set(dates).size;
  const monthCount = new Set(dates.map(getYearMonth)).size;
  const yearCount = new Set(dates.map(getYear)).size;
  const isMonthly = monthCount === dateCount && dateCount > MAX_SEASON_MONTH_COUNT * yearCount;
  const isYearly = yearCount === dateCount && dateCount >= MIN_YEARLY_DATE_COUNT;
  return !isMonthly && !isYearly;
}

/** Returns the only order that a grower's file can have, or undefined if several remain. */
export function inferDateOrder(cells: DateCell[], delimiter: string): DateOrder | undefined {
  const orders = listConsistentOrders(cells).filter((order) =>
    isPlausibleSchedule(cells.flatMap((cell) => cell.dateByOrder[order] ?? [])),
  );
  if (orders.length === 1) return orders[0];
  // The locales in which a spreadsheet writes both semicolons and dotted dates put the day before the month.
  const hasDayFirstLocale = delimiter === ';' && cells.every(({ text }) => text.includes('.'));
  return hasDayFirstLocale && orders.includes('dayFirst') ? 'dayFirst' : undefined;
}
