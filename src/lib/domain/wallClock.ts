import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';

import type { LocalDate, LocalDateTime } from './records';

/** HH:mm on a 24-hour clock. */
export type LocalTime = string;

/** Returns the wall-clock minute of an instant in the device's time zone. */
export function toLocalMinute(instant: Date): LocalDateTime {
  return formatISO(instant).slice(0, 16);
}

export function getDatePart(dateTime: LocalDateTime): LocalDate {
  return dateTime.slice(0, 10);
}

export function getTimePart(dateTime: LocalDateTime): LocalTime {
  return dateTime.slice(11, 16);
}

export function joinDateAndTime(date: LocalDate, time: LocalTime): LocalDateTime {
  return `${date}T${time}`;
}

export function padClockNumber(value: number): string {
  return String(value).padStart(2, '0');
}

export function splitTime(time: LocalTime): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

/** A minute outside 0 to 59 carries into the hour, and the result wraps around midnight. */
export function createTime(hour: number, minute: number): LocalTime {
  const minuteOfDay = (hour * minutesInHour + minute + minutesInDay) % minutesInDay;
  return [Math.floor(minuteOfDay / minutesInHour), minuteOfDay % minutesInHour].map(padClockNumber).join(':');
}
