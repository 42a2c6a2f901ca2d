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

export function describeDateError(date: LocalDate, pollinationDate: LocalDate | null, today: LocalDate): string | null {
  const violation = findDateViolation(date, { pollinationDate }, today);
  if (violation === 'inFuture') return `The date ${date} is in the future.`;
  if (violation === 'beforePollination') return `The date ${date} is before pollination on ${pollinationDate}.`;
  return null;
}
