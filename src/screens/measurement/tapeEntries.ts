import { TAPE_DIMENSIONS, type TapeDimension } from '@/lib/domain/estimate';
import { isLengthInRange } from '@/lib/domain/length';
import { MAX_LENGTH_IN, MIN_LENGTH_IN } from '@/lib/domain/limits';
import type { TapeLengths } from '@/lib/domain/records';
import type { Formatter } from '@/lib/format/formatter';

/** The state of one row of the measurement form. */
export interface TapeEntry {
  /** Null while the row is empty or its text is not a number. */
  lengthIn: number | null;
  /** The text as typed, or null when the row shows lengthIn in the current unit. */
  typedText: string | null;
  /** False while the row still shows the previous reading. */
  isTouched: boolean;
}

export type TapeEntries = Record<TapeDimension, TapeEntry>;

export function buildEntries(createEntry: (dimension: TapeDimension) => TapeEntry): TapeEntries {
  return { ccIn: createEntry('ccIn'), ssIn: createEntry('ssIn'), stIn: createEntry('stIn') };
}

/** Makes each row that holds a number show it in the current unit. `lengths`, if given, replaces the numbers. */
export function clearTypedText(entries: Partial<TapeEntries>, lengths?: TapeLengths): Partial<TapeEntries> {
  const clearedEntries = { ...entries };
  for (const dimension of TAPE_DIMENSIONS) {
    const lengthIn = lengths?.[dimension] ?? entries[dimension]?.lengthIn ?? null;
    if (lengthIn !== null) clearedEntries[dimension] = { lengthIn, typedText: null, isTouched: true };
  }
  return clearedEntries;
}

export function getCompleteLengths({ ccIn, ssIn, stIn }: TapeEntries): TapeLengths | null {
  if (ccIn.lengthIn === null || ssIn.lengthIn === null || stIn.lengthIn === null) return null;
  return { ccIn: ccIn.lengthIn, ssIn: ssIn.lengthIn, stIn: stIn.lengthIn };
}

export function listUntouchedDimensions(entries: TapeEntries): TapeDimension[] {
  return TAPE_DIMENSIONS.filter((dimension) => !entries[dimension].isTouched);
}

export function describeEntryError({ lengthIn, typedText }: TapeEntry, formatter: Formatter): string | undefined {
  const { formatLength, formatNumber, lengthUnit } = formatter;
  if (lengthIn === null) {
    return typedText?.trim() ? `Enter a number, such as ${formatNumber(93.5, 1)} or 93 1/2.` : 'Enter this length.';
  }
  if (!isLengthInRange(lengthIn)) {
    return `Enter ${formatLength(MIN_LENGTH_IN)} to ${formatLength(MAX_LENGTH_IN)} ${lengthUnit}.`;
  }
  return undefined;
}
