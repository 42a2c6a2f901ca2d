import { estimateWeightLb } from '@common/weightFormula';

import { MAX_FORMULA_OTT_IN, TAPE_DIMENSIONS } from '@/lib/domain/estimate';
import { convertToInches, LENGTH_UNITS, parseLength, type LengthUnit } from '@/lib/domain/length';
import { parseGroupedNumber } from '@/lib/domain/numbers';
import { foldText } from '@/lib/domain/textSearch';

import { getCell, type Layout } from './layout';
import type { TableRow } from './table';

const TITLE_PATTERNS: Record<LengthUnit, RegExp> = {
  in: /(\bin |\(|\bunits?:? )inches\b/,
  cm: /(\bin |\(|\bunits?:? )(cm|centimet(er|re)s)\b/,
};
/** The largest pumpkins measure about 135 in from side to side, and as much from stem to blossom. */
const MAX_PLAUSIBLE_SHORTEST_LENGTH_IN = 160;
// The wrong length unit changes an estimate sixteenfold, so these bounds can allow for any chart, in lb or kg.
const MIN_ESTIMATE_RATIO = 0.6;
const MAX_ESTIMATE_RATIO = 3;
const MIXED_UNIT_TOLERANCE = 0.2;

interface UnitlessRow {
  shortestLength: number;
  ott: number;
  weight: number | null;
}

function readUnitlessRow(row: TableRow, layout: Layout): UnitlessRow | null {
  const lengths = TAPE_DIMENSIONS.flatMap((dimension) => parseLength(getCell(row, layout, dimension)) ?? []);
  if (lengths.length < TAPE_DIMENSIONS.length || getCell(row, layout, 'unit') !== '') return null;
  return {
    shortestLength: Math.min(...lengths),
    ott: lengths.reduce((sum, length) => sum + length, 0),
    weight: parseGroupedNumber(getCell(row, layout, 'weight')),
  };
}

function findOnlyUnit(isMatch: (unit: LengthUnit) => boolean): LengthUnit | undefined {
  const units = LENGTH_UNITS.filter(isMatch);
  return units.length === 1 ? units[0] : undefined;
}

function matchesMostWeights(rows: UnitlessRow[], unit: LengthUnit): boolean {
  const matchingRows = rows.filter(({ ott, weight }) => {
    const ottIn = convertToInches(ott, unit);
    const ratio = weight ? estimateWeightLb(ottIn) / weight : 0;
    return ottIn <= MAX_FORMULA_OTT_IN && ratio >= MIN_ESTIMATE_RATIO && ratio <= MAX_ESTIMATE_RATIO;
  });
  return matchingRows.length > rows.length / 2;
}

/** Uses each row's shortest length, so that one mistyped number cannot rule a unit out. */
function hasPlausibleSizes(rows: UnitlessRow[], unit: LengthUnit): boolean {
  return rows.every(({ shortestLength }) => convertToInches(shortestLength, unit) <= MAX_PLAUSIBLE_SHORTEST_LENGTH_IN);
}

/** Rows that alternate between inches and cm have neighbours whose OTTs differ by about the conversion factor. */
function mayMixUnits(rows: UnitlessRow[]): boolean {
  return rows.some(({ ott }, index) => {
    const previousOtt = rows[index - 1]?.ott ?? ott;
    const ratio = convertToInches(Math.max(ott, previousOtt), 'cm') / Math.min(ott, previousOtt);
    return Math.abs(ratio - 1) < MIXED_UNIT_TOLERANCE;
  });
}

/** Returns the unit that the file's weights, sizes or title establish for lengths without one, or else undefined. */
export function inferLengthUnit(tableRows: TableRow[], layout: Layout, titleText: string): LengthUnit | undefined {
  if (TAPE_DIMENSIONS.some((dimension) => layout.headerUnits[dimension] !== null)) return undefined;
  const rows = tableRows.flatMap((row) => readUnitlessRow(row, layout) ?? []);
  if (mayMixUnits(rows)) return undefined;
  return (
    findOnlyUnit((unit) => matchesMostWeights(rows, unit)) ??
    findOnlyUnit((unit) => hasPlausibleSizes(rows, unit)) ??
    findOnlyUnit((unit) => TITLE_PATTERNS[unit].test(foldText(titleText)))
  );
}
