import type { LengthUnit } from '@/lib/domain/length';
import type { LocalDate } from '@/lib/domain/records';
import { getWeightUnit, type UnitSystem } from '@/lib/domain/weight';

import { createDateFormatter, type DateFormatter } from './dateFormatter';
import { createNumberFormatter, type NumberFormatter } from './numberFormatter';
import { pluralizeNoun } from './text';

export interface Formatter extends NumberFormatter, DateFormatter {
  locale: string;
  /** "1 photo" or "3,000 photos" */
  formatCount(count: number, noun: string): string;
}

interface FormatterOptions {
  locale: string;
  units: UnitSystem;
  lengthUnit: LengthUnit;
  today: LocalDate;
  uses24HourClock: boolean | null;
}

export function createFormatter({ locale, units, lengthUnit, today, uses24HourClock }: FormatterOptions): Formatter {
  const numberFormatter = createNumberFormatter(locale, getWeightUnit(units), lengthUnit);
  return {
    ...numberFormatter,
    ...createDateFormatter(locale, today, uses24HourClock),
    locale,
    formatCount: (count, noun) => `${numberFormatter.formatNumber(count)} ${pluralizeNoun(count, noun)}`,
  };
}
