import { isExists } from 'date-fns/isExists';

import { addDaysToDate } from '@/lib/domain/dates';
import { MAX_YEAR, MIN_YEAR } from '@/lib/domain/limits';
import type { LocalDate } from '@/lib/domain/records';
import { foldText } from '@/lib/domain/textSearch';

import { MAX_VALUE_LENGTH } from './cellText';

export const DATE_ORDERS = ['monthFirst', 'dayFirst', 'yearFirst'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

export interface DateCell {
  text: string;
  /** What the text means in each order, or null where it is no date in that order. */
  dateByOrder: Record<DateOrder, LocalDate | null>;
  /** When false, the dates carry PLACEHOLDER_YEAR. */
  hasYear: boolean;
}

type DateReadings = Omit<DateCell, 'text'>;

/** A leap year, so that 29 February exists until the real year is known. */
const PLACEHOLDER_YEAR = '2000';
const FIRST_TWO_DIGIT_YEAR_OF_1900S = 70;
const SERIAL_NUMBER_EPOCH = '1899-12-30';

/** English, German, French, Dutch, Italian and Spanish, without accents. */
const MONTH_PATTERNS = [
  /^(jan|gen|ene)/,
  /^fe[bv]/,
  /^(mar|maa|mrt|mrz)/,
  /^a[pvb]r/,
  /^(ma[yig]|mei)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|aou|ago)/,
  /^se[pt]/,
  /^o[ckt]t/,
  /^nov/,
  /^(de[cz]|dic)/,
];

const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,\s]+/;
/** A UTC time other than midnight does not match, because its calendar date depends on where it was taken. */
const TIME_PATTERN =
  /(t|,?\s+(at )?)(00:00(:00(\.0+)?)?z|\d{1,2}:\d\d(:\d\d(\.\d+)?)?\s*([ap]\.?m\.?|[+-]\d\d:?\d\d)?)$/;
/** "EDT", "CEST" or "GMT+2" after a local time, as in the timestamps of an online form. */
const TIME_ZONE_PATTERN = / ([a-z]{1,2}[sd]t|[cew]et|gmt([+-][\d:]+)?)$/;
const YEAR_FIRST_PATTERN = /^(\d{4})[-/. ]+(\d{1,2})[-/. ]+(\d{1,2})\.?$/;
const COMPACT_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;
const SERIAL_NUMBER_PATTERN = /^([3-6]\d{4})([.,]\d+)?$/;
const YEAR_LAST_PATTERN = /^(\d{1,2})[-/.] ?(\d{1,2})[-/.] ?(\d{4}|\d\d)$/;
const YEARLESS_PATTERN = /^(\d{1,2})(?:[-/](\d{1,2})|\. ?(\d{1,2})\.)$/;
/** "26-08-05" is also how Sweden and Canada shorten 2026-08-05. */
const SHORT_ISO_PATTERN = /^\d\d-\d\d-\d\d$/;
const MONTH_NAME_PATTERN = /^(?:(\d+) )?([a-z]+)(?: (\d+))?(?: (\d+))?$/;

function expandYear(yearText: string): number {
  const year = Number(yearText);
  if (yearText.length !== 2) return year;
  return year + (year < FIRST_TWO_DIGIT_YEAR_OF_1900S ? 2000 : 1900);
}

/** Returns null for a day that the calendar lacks, or a year that no season can have. */
export function buildDate(yearText = '', monthText = '', dayText = ''): LocalDate | null {
  const year = expandYear(yearText);
  if (year < MIN_YEAR || year > MAX_YEAR || dayText.length > 2) return null;
  if (!isExists(year, Number(monthText) - 1, Number(dayText))) return null;
  return `${year}-${monthText.padStart(2, '0')}-${dayText.padStart(2, '0')}`;
}

function buildSingleReading(date: LocalDate | null, hasYear = true): DateReadings {
  return { dateByOrder: { monthFirst: date, dayFirst: date, yearFirst: date }, hasYear };
}

function parseYearFirstDate(text: string): DateReadings | null {
  const match = YEAR_FIRST_PATTERN.exec(text) ?? COMPACT_PATTERN.exec(text);
  return match && buildSingleReading(buildDate(match[1], match[2], match[3]));
}

function parseSerialNumber(text: string): DateReadings | null {
  const match = SERIAL_NUMBER_PATTERN.exec(text);
  return match && buildSingleReading(addDaysToDate(SERIAL_NUMBER_EPOCH, Number(match[1])));
}

function parseNumericDate(text: string): DateReadings | null {
  const match = YEAR_LAST_PATTERN.exec(text) ?? YEARLESS_PATTERN.exec(text);
  if (!match) return null;
  const [first, second, third] = match.slice(1).filter(Boolean);
  const year = third ?? PLACEHOLDER_YEAR;
  return {
    dateByOrder: {
      monthFirst: buildDate(year, first, second),
      dayFirst: buildDate(year, second, first),
      yearFirst: SHORT_ISO_PATTERN.test(text) ? buildDate(first, second, third) : null,
    },
    hasYear: third !== undefined,
  };
}

function parseMonthNameDate(text: string): DateReadings | null {
  const words = text.replace(/(\d)(st|nd|rd|th)( of)?\b/, '$1').match(/\d+|[a-z]+/g) ?? [];
  const match = MONTH_NAME_PATTERN.exec(words.join(' '));
  if (!match) return null;
  const month = String(MONTH_PATTERNS.findIndex((pattern) => pattern.test(match[2] ?? '')) + 1);
  const numbers = [match[1], match[3], match[4]].filter(Boolean);
  if (numbers.length > 2) return null;
  const [day, year] = numbers[0]?.length === 4 ? [numbers[1], numbers[0]] : numbers;
  return buildSingleReading(buildDate(year ?? PLACEHOLDER_YEAR, month, day), year !== undefined);
}

/** Returns every date that `text` can mean, or null if it means none. A weekday and a time of day are ignored. */
export function parseDateCell(text: string): DateCell | null {
  if (text.length > MAX_VALUE_LENGTH) return null;
  const dateText = foldText(text).replace(WEEKDAY_PATTERN, '').replace(TIME_ZONE_PATTERN, '').replace(TIME_PATTERN, '');
  const readings =
    parseYearFirstDate(dateText) ??
    parseSerialNumber(dateText) ??
    parseNumericDate(dateText) ??
    parseMonthNameDate(dateText);
  return readings && Object.values(readings.dateByOrder).some(Boolean) ? { text, ...readings } : null;
}
