import { findDateViolation } from '@/lib/domain/measurementRules';
import type { LocalDate, Measurement, MeasurementSource, Pumpkin } from '@/lib/domain/records';

import type { Formatter } from './formatter';

interface MeasurementDateContext {
  date: LocalDate;
  source: MeasurementSource;
  pumpkin: Pumpkin;
  /** Another measurement that already has `date`. */
  replacedMeasurement: Measurement | undefined;
  today: LocalDate;
}

export function describeMeasurementDateError(
  context: MeasurementDateContext,
  { formatDate }: Formatter,
): string | undefined {
  const { date, source, pumpkin, replacedMeasurement, today } = context;
  const violation = findDateViolation(date, pumpkin, today);
  if (violation === 'inFuture') return `${formatDate(date)} is in the future. Choose another date.`;
  if (violation === 'beforePollination') return `${formatDate(date)} is before ${pumpkin.label} was pollinated.`;
  if (source === 'photo' && replacedMeasurement?.source === 'manual') {
    return `${formatDate(date)} already has a tape measurement, and a photo estimate never replaces one.`;
  }
  return undefined;
}
