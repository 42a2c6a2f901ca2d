import { TAPE_DIMENSIONS } from './estimate';
import { isLengthInRange } from './length';
import { MAX_LENGTH_IN, MIN_LENGTH_IN } from './limits';
import type { DatedLengths } from './plausibility';
import type { LocalDate, Pumpkin } from './records';

export type DateViolation = 'inFuture' | 'beforePollination';

export function findDateViolation(
  date: LocalDate,
  { pollinationDate }: Pick<Pumpkin, 'pollinationDate'>,
  today: LocalDate,
): DateViolation | null {
  if (date > today) return 'inFuture';
  if (pollinationDate !== null && date < pollinationDate) return 'beforePollination';
  return null;
}

export function assertValidMeasurement(reading: DatedLengths, pumpkin: Pumpkin, today: LocalDate): void {
  const violation = findDateViolation(reading.date, pumpkin, today);
  if (violation === 'inFuture') {
    throw new RangeError(`date ${reading.date} is after today ${today}`);
  }
  if (violation === 'beforePollination') {
    throw new RangeError(`date ${reading.date} is before pollinationDate ${pumpkin.pollinationDate}`);
  }
  for (const dimension of TAPE_DIMENSIONS) {
    if (!isLengthInRange(reading[dimension])) {
      throw new RangeError(`${dimension} must be ${MIN_LENGTH_IN} to ${MAX_LENGTH_IN}, got ${reading[dimension]}`);
    }
  }
}
