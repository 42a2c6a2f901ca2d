import { convertToInches, parseLength, type LengthUnit } from '@/lib/domain/length';
import { foldText } from '@/lib/domain/textSearch';

import { MAX_VALUE_LENGTH } from './cellText';

export type FileUnit = LengthUnit | 'ft' | 'mm' | 'm';

const FILE_UNITS: Record<FileUnit, { pattern: RegExp; baseUnit: LengthUnit; factor: number }> = {
  in: { pattern: /^(in|ins|inch|inches|zoll|"|”|''|′′)$/, baseUnit: 'in', factor: 1 },
  ft: { pattern: /^(ft|foot|feet)$/, baseUnit: 'in', factor: 12 },
  cm: { pattern: /^(cms?|[cz]entimet(er|re)s?)$/, baseUnit: 'cm', factor: 1 },
  mm: { pattern: /^(mm|millimet(er|re)s?)$/, baseUnit: 'cm', factor: 0.1 },
  m: { pattern: /^(m|met(er|re)s?)$/, baseUnit: 'cm', factor: 100 },
};

const FILE_UNIT_NAMES = Object.keys(FILE_UNITS) as FileUnit[];
const UNIT_SUFFIX_PATTERN = /([a-z]+\.?|["”″]|'')$/i;
const EXPONENT_PATTERN = /^\d+([.,]\d+)?e[+-]?\d+$/i;

export interface LengthCell {
  length: number;
  /** The unit written in the cell itself. */
  unit: FileUnit | null;
}

/** Reads "in", "(cm)" or "Inches". */
export function parseUnit(text: string): FileUnit | null {
  if (text === '') return null;
  const name = foldText(text).replace(/[()[\].\s]/g, '');
  return FILE_UNIT_NAMES.find((unit) => FILE_UNITS[unit].pattern.test(name)) ?? null;
}

/** Reads what parseLength does, a spreadsheet's "1.5E+02", and a length followed by its unit. */
export function parseLengthCell(cell: string): LengthCell | null {
  if (cell.length > MAX_VALUE_LENGTH) return null;
  if (EXPONENT_PATTERN.test(cell)) return { length: Number(cell.replace(',', '.')), unit: null };

  const suffix = UNIT_SUFFIX_PATTERN.exec(cell)?.[0] ?? '';
  const unit = parseUnit(suffix);
  const length = parseLength(unit ? cell.slice(0, -suffix.length) : cell);
  return length === null ? null : { length, unit };
}

export function convertFileLengthToInches(length: number, unit: FileUnit): number {
  const { baseUnit, factor } = FILE_UNITS[unit];
  return convertToInches(length * factor, baseUnit);
}
