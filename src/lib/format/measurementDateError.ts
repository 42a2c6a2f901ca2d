import { findMeasurementDateProblem } from '@/lib/domain/measurementRules';
import type { LocalDate, Measurement, MeasurementSource, Pumpkin } from '@/lib/domain/records';

import type { Formatter } from './formatter';

interface MeasurementDateContext {
  date: LocalDate;
  source: MeasurementSource;
  pumpkin: Pumpkin;
  /** Another measurement that already has `date`. */
  replaced: Measurement | undefined;
  today: LocalDate;
}

export function describeMeasurementDateError(
  context: MeasurementDateContext,
  { formatDate }: Formatter,
): string | undefined {
  const { date, source, pumpkin, replaced, today } = context;
  const problem = findMeasurementDateProblem(date, pumpkin, today);
  if (problem === 'inFuture') return `${formatDate(date)} is in the future. Choose another date.`;
  if (problem === 'beforePollination') return `${formatDate(date)} is before ${pumpkin.label} was pollinated.`;
  if (source === 'photo' && replaced?.source === 'manual') {
    return `${formatDate(date)} already has a tape measurement, and a photo estimate never replaces one.`;
  }
  return undefined;
}
