import { addDaysToDate, countDaysBetween } from './dates';
import type { CareTask, LocalDate } from './records';
import { getDatePart } from './wallClock';

export type Recurrence = Pick<CareTask, 'dueAt' | 'repeat' | 'repeatN' | 'repeatEndDate'>;

/** Returns the days between two occurrences, or null for a task that does not repeat. */
export function getIntervalDays({ repeat, repeatN }: Pick<Recurrence, 'repeat' | 'repeatN'>): number | null {
  return { none: null, daily: 1, everyN: repeatN, weekly: 7 }[repeat];
}

/** Returns the task's first maxCount dates from fromDate on. The cost does not depend on the age of the series. */
export function listNextOccurrenceDates(task: Recurrence, fromDate: LocalDate, maxCount: number): LocalDate[] {
  const startDate = getDatePart(task.dueAt);
  const earliestDate = startDate > fromDate ? startDate : fromDate;
  const dayCount = maxCount * (getIntervalDays(task) ?? 1);
  return listOccurrenceDates(task, earliestDate, addDaysToDate(earliestDate, dayCount - 1));
}

/** Returns the task's dates in order. fromDate, toDate and repeatEndDate are inclusive. */
export function listOccurrenceDates(task: Recurrence, fromDate: LocalDate, toDate: LocalDate): LocalDate[] {
  const startDate = getDatePart(task.dueAt);
  const intervalDays = getIntervalDays(task);
  if (!intervalDays) return fromDate <= startDate && startDate <= toDate ? [startDate] : [];

  const endDate = task.repeatEndDate && task.repeatEndDate < toDate ? task.repeatEndDate : toDate;
  const firstIndex = Math.max(0, Math.ceil(countDaysBetween(startDate, fromDate) / intervalDays));
  const lastIndex = Math.floor(countDaysBetween(startDate, endDate) / intervalDays);

  const dates: LocalDate[] = [];
  for (let index = firstIndex; index <= lastIndex; index += 1) {
    dates.push(addDaysToDate(startDate, index * intervalDays));
  }
  return dates;
}
