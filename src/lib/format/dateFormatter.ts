import { parseISO } from 'date-fns/parseISO';

import { addDaysToDate, getYear, toLocalDate } from '@/lib/domain/dates';
import type { LocalDate, LocalDateTime, Timestamp } from '@/lib/domain/records';

export interface DateFormatter {
  /** "Aug 10", with the year when it is not the current one. */
  formatDate(date: LocalDate): string;
  /** "Aug 10" in any year, where space is short and the season is known. */
  formatMonthAndDay(date: LocalDate): string;
  /** "today", "yesterday" or "tomorrow", and otherwise like formatDate. */
  formatRelativeDate(date: LocalDate): string;
  /** "Wednesday, August 11, 2027" */
  formatFullDate(date: LocalDate): string;
  /** "August" */
  formatMonth(date: LocalDate): string;
  /** "Wed" */
  formatWeekday(date: LocalDate): string;
  /** "7:00 AM" or "07:00" */
  formatTime(time: LocalDateTime | Timestamp): string;
  /** "today, 9:12 AM" */
  formatDateTime(time: LocalDateTime | Timestamp): string;
}

/** uses24HourClock is the phone's setting, or null to follow the locale. */
export function createDateFormatter(locale: string, today: LocalDate, uses24HourClock: boolean | null): DateFormatter {
  function createFormatFunction(options: Intl.DateTimeFormatOptions): (isoText: string) => string {
    const format = new Intl.DateTimeFormat(locale, {
      ...options,
      calendar: 'gregory',
      numberingSystem: 'latn',
      timeZone: 'UTC',
    });
    return (isoText) => {
      // A format keeps the time zone of its creation when the phone's changes, so it gets the wall-clock time as UTC.
      const time = parseISO(isoText);
      return format.format(
        Date.UTC(time.getFullYear(), time.getMonth(), time.getDate(), time.getHours(), time.getMinutes()),
      );
    };
  }

  const formatMonthAndDay = createFormatFunction({ month: 'short', day: 'numeric' });
  const formatWithYear = createFormatFunction({ month: 'short', day: 'numeric', year: 'numeric' });
  const hourCycle = uses24HourClock ? 'h23' : 'h12';
  const formatTime = createFormatFunction({
    hour: 'numeric',
    minute: '2-digit',
    ...(uses24HourClock !== null && { hourCycle }),
  });
  const relativeNames = {
    [addDaysToDate(today, -1)]: 'yesterday',
    [today]: 'today',
    [addDaysToDate(today, 1)]: 'tomorrow',
  };

  function formatDate(date: LocalDate): string {
    return getYear(date) === getYear(today) ? formatMonthAndDay(date) : formatWithYear(date);
  }

  function formatRelativeDate(date: LocalDate): string {
    return relativeNames[date] ?? formatDate(date);
  }

  return {
    formatDate,
    formatMonthAndDay,
    formatRelativeDate,
    formatTime,
    formatFullDate: createFormatFunction({ weekday: 'long', month: 'long', day: 'numeric', year: 'numeric' }),
    formatMonth: createFormatFunction({ month: 'long' }),
    formatWeekday: createFormatFunction({ weekday: 'short' }),
    formatDateTime: (time) => `${formatRelativeDate(toLocalDate(parseISO(time)))}, ${formatTime(time)}`,
  };
}
