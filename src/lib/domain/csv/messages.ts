import { findMeasurementDateProblem } from '@/lib/domain/measurementRules';
import type { LocalDate } from '@/lib/domain/records';

import type { SelectableRole } from './types';

export const ROLE_NAMES: Record<SelectableRole, string> = {
  date: 'date',
  ccIn: 'circumference (CC)',
  ssIn: 'side to side (SS)',
  stIn: 'stem to blossom (ST)',
  pumpkinLabel: 'pumpkin name',
};

export function describeDateProblem(
  date: LocalDate,
  pollinationDate: LocalDate | null,
  today: LocalDate,
): string | null {
  const problem = findMeasurementDateProblem(date, { pollinationDate }, today);
  if (problem === 'inFuture') return `The date ${date} is in the future.`;
  if (problem === 'beforePollination') return `The date ${date} is before pollination on ${pollinationDate}.`;
  return null;
}
