const PLAIN_PATTERN = /^(\d*)(?:[.,](\d*))?$/;
/** Groups of three digits, or India's groups of two before the last, then an optional decimal part. */
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,\s'’])(?:\d{2,3}\2)*\d{3})(?:([.,])(\d*))?$/;
const DIGITS_PER_GROUP = 3;
/** Arabic-Indic and Persian digits. The last hexadecimal digit of each code point is its value. */
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;
const ARABIC_DECIMAL_SEPARATOR = '\u066b';

/** Trims `text`, and converts the digits and separators of non-Latin number pads to ASCII. */
export function normalizeNumberText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(ARABIC_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(ARABIC_DECIMAL_SEPARATOR, '.')
    .trim();
}

/**
 * Reads a non-negative number with either decimal separator and optional thousands separators, or returns null.
 * "1,050" and "1.050" mean 1050, unless usualFractionDigits says that the quantity has three decimals.
 */
export function parseGroupedNumber(text: string, usualFractionDigits = 2): number | null {
  const normalizedText = normalizeNumberText(text);
  if (!/\d/.test(normalizedText)) return null;

  const isPlain = PLAIN_PATTERN.test(normalizedText);
  const groupedMatch = GROUPED_PATTERN.exec(normalizedText);
  if (isPlain && (!groupedMatch || usualFractionDigits >= DIGITS_PER_GROUP)) {
    return Number(normalizedText.replace(',', '.'));
  }
  if (!groupedMatch) return null;

  const [, integerPart = '', groupSeparator, decimalSeparator, fractionPart = ''] = groupedMatch;
  if (groupSeparator === decimalSeparator) return null;
  return Number(`${integerPart.replace(/\D/g, '')}.${fractionPart}`);
}

export function roundToDigits(value: number, fractionDigits: number): number {
  const scale = 10 ** fractionDigits;
  return Math.round(value * scale) / scale;
}

export function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}
