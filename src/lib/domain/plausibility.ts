import { countDaysBetween } from './dates';
import { calculateOttIn, MAX_FORMULA_OTT_IN, TAPE_DIMENSIONS, type TapeDimension } from './estimate';
import { convertFromInches, convertToInches, getOtherLengthUnit, isLengthInRange, type LengthUnit } from './length';
import { roundToDigits } from './numbers';
import type { LocalDate, TapeLengths } from './records';

/** How far two careful readings of one length can differ. */
const TAPE_TOLERANCE_IN = 4;
/** A young fruit's circumference, the fastest-growing length, stays under this rate. */
const MAX_DAILY_GROWTH_IN = 7;

export interface DatedLengths extends TapeLengths {
  date: LocalDate;
}

export interface UnitCorrection {
  unit: LengthUnit;
  lengths: TapeLengths;
}

/** Returns the dimensions that shrink, or grow faster than a pumpkin can, between two readings in either order. */
export function listImplausibleDimensions(reading: DatedLengths, reference: DatedLengths): TapeDimension[] {
  const [earlier, later] = reference.date <= reading.date ? [reference, reading] : [reading, reference];
  const maxGrowthIn = TAPE_TOLERANCE_IN + MAX_DAILY_GROWTH_IN * countDaysBetween(earlier.date, later.date);
  return TAPE_DIMENSIONS.filter((dimension) => {
    const growthIn = later[dimension] - earlier[dimension];
    return growthIn < -TAPE_TOLERANCE_IN || growthIn > maxGrowthIn;
  });
}

function isPlausibleReading(reading: DatedLengths, reference: DatedLengths | null): boolean {
  if (!TAPE_DIMENSIONS.every((dimension) => isLengthInRange(reading[dimension]))) return false;
  if (calculateOttIn(reading) > MAX_FORMULA_OTT_IN) return false;
  return reference === null || listImplausibleDimensions(reading, reference).length === 0;
}

/** Returns the same typed numbers in the other unit, if they are plausible only there. */
export function suggestUnitCorrection(
  reading: DatedLengths,
  selectedUnit: LengthUnit,
  reference: DatedLengths | null,
): UnitCorrection | null {
  if (isPlausibleReading(reading, reference)) return null;

  const unit = getOtherLengthUnit(selectedUnit);
  const reinterpretLength = (lengthIn: number): number =>
    convertToInches(roundToDigits(convertFromInches(lengthIn, selectedUnit), 4), unit);
  const lengths = {
    ccIn: reinterpretLength(reading.ccIn),
    ssIn: reinterpretLength(reading.ssIn),
    stIn: reinterpretLength(reading.stIn),
  };
  return isPlausibleReading({ ...lengths, date: reading.date }, reference) ? { unit, lengths } : null;
}
