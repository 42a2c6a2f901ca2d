import { addMonths } from 'date-fns/addMonths';
import { millisecondsInDay } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import type { LocalDate } from './records';

/** Returns the calendar date of an instant in the device's time zone. */
export function toLocalDate(instant: Date): LocalDate {
  return formatISO(instant, { representation: 'date' });
}

export function addDaysToDate(date: LocalDate, dayCount: number): LocalDate {
  // Parsing and formatting are both in UTC, which has no clock changes. Task series call this once per occurrence.
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, -'T00:00:00.000Z'.length);
}

export function addMonthsToDate(date: LocalDate, monthCount: number): LocalDate {
  return toLocalDate(addMonths(parseISO(date), monthCount));
}

/** Negative when toDate is before fromDate. */
export function countDaysBetween(fromDate: LocalDate, toDate: LocalDate): number {
  // Date.parse reads both dates as midnight UTC, so no time zone or clock change affects the difference.
  return (Date.parse(toDate) - Date.parse(fromDate)) / millisecondsInDay;
}

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

/** Returns YYYY-MM. */
export function getYearMonth(date: LocalDate): string {
  return date.slice(0, 7);
}

export function getMonthStart(date: LocalDate): LocalDate {
  return `${getYearMonth(date)}-01`;
}

/** Orders two dates or times of the same ISO format. localeCompare would call the platform's collator for each pair. */
export function compareIsoTexts(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
