import { parseISO } from 'date-fns/parseISO';

import { findDateViolation } from '@/lib/domain/measurementRules';
import type { LocalDate } from '@/lib/domain/records';

import type { SelectableRole } from './types';

export const ROLE_NAMES: Record<SelectableRole, string> = {
  date: 'date',
  ccIn: 'circumference (CC)',
  ssIn: 'side to side (SS)',
  stIn: 'stem to blossom (ST)',
  pumpkinLabel: 'pumpkin name',
};

const MONTH_NAMES = 'January February March April May June July August September October November December'.split(' ');

/** "1 July 2026". It avoids Intl, which on Hermes would call native code for each of up to 100,000 rows. */
function formatLongDate(date: LocalDate): string {
  const day = parseISO(date);
  return `${day.getDate()} ${MONTH_NAMES[day.getMonth()]} ${day.getFullYear()}`;
}

export function describeDateError(date: LocalDate, pollinationDate: LocalDate | null, today: LocalDate): string | null {
  const violation = findDateViolation(date, { pollinationDate }, today);
  if (violation === 'inFuture') return `The date ${formatLongDate(date)} is in the future.`;
  if (violation === 'beforePollination' && pollinationDate !== null) {
    return `The date ${formatLongDate(date)} is before pollination on ${formatLongDate(pollinationDate)}.`;
  }
  return null;
}
