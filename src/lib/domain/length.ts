import { MAX_LENGTH_IN, MIN_LENGTH_IN } from './limits';
import { normalizeNumberText, roundToDigits } from './numbers';

export const LENGTH_UNITS = ['in', 'cm'] as const;

export type LengthUnit = (typeof LENGTH_UNITS)[number];

const CM_PER_INCH = 2.54;
/** Keeps sixty-fourths of an inch exact and drops floating-point noise. */
const STORED_FRACTION_DIGITS = 6;

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const FRACTION_PATTERN = /^(?:(\d+)[\s-]+)?(\d+)\s*[/⁄]\s*(\d+)$/;
const FRACTION_GLYPH_PATTERN = /[¼-¾⅐-⅞]/g;

/** Reads "93.5", "93,5", "93 1/2", "93-1/2" or "93½". Returns null for any other text. */
export function parseLength(text: string): number | null {
  // Normalization expands "½" to "1⁄2"; the inserted space keeps it apart from the whole number.
  const normalizedText = normalizeNumberText(text.replace(FRACTION_GLYPH_PATTERN, ' $&'));
  if (DECIMAL_PATTERN.test(normalizedText)) {
    return Number(normalizedText.replace(',', '.'));
  }

  const fractionMatch = FRACTION_PATTERN.exec(normalizedText);
  if (!fractionMatch) return null;
  const wholeNumber = Number(fractionMatch[1] ?? 0);
  const numerator = Number(fractionMatch[2]);
  const denominator = Number(fractionMatch[3]);
  // An improper fraction such as "931/2" is a missing space, not 465.5.
  return numerator < denominator ? wholeNumber + numerator / denominator : null;
}

export function getOtherLengthUnit(unit: LengthUnit): LengthUnit {
  return unit === 'in' ? 'cm' : 'in';
}

export function convertToInches(length: number, unit: LengthUnit): number {
  return unit === 'in' ? length : roundToDigits(length / CM_PER_INCH, STORED_FRACTION_DIGITS);
}

export function convertFromInches(lengthIn: number, unit: LengthUnit): number {
  return unit === 'in' ? lengthIn : lengthIn * CM_PER_INCH;
}

export function isLengthInRange(lengthIn: number): boolean {
  return lengthIn >= MIN_LENGTH_IN && lengthIn <= MAX_LENGTH_IN;
}
