import type { LocalDate } from '@/lib/domain/records';

import { quoteCell } from './cellText';
import { buildDate, DATE_ORDERS, parseDateCell, type DateCell, type DateOrder } from './dateCells';
import type { CellResult, CsvAnswers, CsvQuestion } from './types';

const LAST_MONTH_OF_SOUTHERN_SEASON = '06';

interface DateReaderOptions {
  /** Every date cell of the file. Together they may rule out all orders but one. */
  texts: string[];
  /** The order of the app that wrote the file, if that is known. */
  knownOrder: DateOrder | null;
  answers: CsvAnswers;
  onQuestion: (question: CsvQuestion) => void;
}

/** rowYear is the value of the row's season column, if it has one. */
export type DateReader = (text: string, rowYear: number | null) => CellResult<LocalDate>;

function getMonthText(date: LocalDate): string {
  return date.slice(5, 7);
}

function listPossibleOrders(cells: DateCell[], knownOrder: DateOrder | null): readonly DateOrder[] {
  const orders = DATE_ORDERS.filter((order) => cells.every((cell) => cell.dateByOrder[order] !== null));
  if (knownOrder && orders.includes(knownOrder)) return [knownOrder];
  // A file that mixes orders rules none out.
  return orders.length > 0 ? orders : DATE_ORDERS;
}

export function createDateReader({ texts, knownOrder, answers, onQuestion }: DateReaderOptions): DateReader {
  const cellsByText = new Map([...new Set(texts)].map((text) => [text, parseDateCell(text)]));
  const cells = [...cellsByText.values()].filter((cell) => cell !== null);
  const possibleOrders = listPossibleOrders(cells, knownOrder);

  function resolveOrder(cell: DateCell): LocalDate | null {
    const dates = possibleOrders.flatMap((order) => cell.dateByOrder[order] ?? []);
    if (new Set(dates).size === 1) return dates[0] ?? null;
    onQuestion({ topic: 'dateOrder', example: cell });
    return answers.dateOrder ? cell.dateByOrder[answers.dateOrder] : null;
  }

  const datesByText = new Map(cells.map((cell) => [cell.text, resolveOrder(cell)]));
  const yearlessMonths = cells
    .flatMap((cell) => (cell.hasYear ? [] : (datesByText.get(cell.text) ?? [])))
    .map(getMonthText);
  const crossesNewYear = yearlessMonths.some((month) => month >= '11') && yearlessMonths.some((month) => month <= '02');

  function resolveYear(date: LocalDate, rowYear: number | null): number | null {
    if (rowYear !== null && !crossesNewYear) return rowYear;
    onQuestion({ topic: 'year' });
    if (answers.year === undefined) return null;
    return crossesNewYear && getMonthText(date) <= LAST_MONTH_OF_SOUTHERN_SEASON ? answers.year + 1 : answers.year;
  }

  return function readDate(text, rowYear) {
    const cell = cellsByText.get(text);
    if (!cell) return { problem: `${quoteCell(text)} is not a calendar date. Write it like 2026-08-25.` };
    const date = datesByText.get(text);
    if (!date) return { problem: `The date ${quoteCell(text)} could have the day or the month first.` };
    if (cell.hasYear) return { value: date };

    const year = resolveYear(date, rowYear);
    if (year === null) return { problem: `The date ${quoteCell(text)} has no year.` };
    const dateInYear = buildDate(String(year), getMonthText(date), date.slice(8));
    return dateInYear ? { value: dateInYear } : { problem: `${quoteCell(text)} is not a date in ${year}.` };
  };
}
