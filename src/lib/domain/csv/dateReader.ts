import type { LocalDate } from '@/lib/domain/records';

import { quoteCell } from './cellText';
import { buildDate, type DateCell, type DateOrder } from './dateCells';
import { listPossibleOrders } from './dateOrder';
import type { CellResult, CsvAnswers, CsvQuestion } from './types';

const LAST_MONTH_OF_SOUTHERN_SEASON = '06';

interface DateReaderOptions {
  /** Every date cell of the file. Together they may rule out all orders but one. */
  cells: DateCell[];
  statedOrder: DateOrder | null;
  answers: CsvAnswers;
  onQuestion: (question: CsvQuestion) => void;
}

/** rowYear is the value of the row's season column, if it has one. */
export type DateReader = (text: string, rowYear: number | null) => CellResult<LocalDate>;

function getMonthText(date: LocalDate): string {
  return date.slice(5, 7);
}

export function createDateReader({ cells, statedOrder, answers, onQuestion }: DateReaderOptions): DateReader {
  const cellsByText = new Map(cells.map((cell) => [cell.text, cell]));
  const possibleOrders = listPossibleOrders(cells, statedOrder);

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
    if (!cell) return { errorMessage: `${quoteCell(text)} is not a calendar date. Write it like 2026-08-25.` };
    const date = datesByText.get(text);
    if (!date) return { errorMessage: `The date ${quoteCell(text)} could have the day or the month first.` };
    if (cell.hasYear) return { value: date };

    const year = resolveYear(date, rowYear);
    if (year === null) return { errorMessage: `The date ${quoteCell(text)} has no year.` };
    const dateInYear = buildDate(String(year), getMonthText(date), date.slice(8));
    return dateInYear ? { value: dateInYear } : { errorMessage: `${quoteCell(text)} is not a date in ${year}.` };
  };
}
