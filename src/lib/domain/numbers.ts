const PLAIN_PATTERN = /^(\d*)(?:[.,](\d*))?$/;
/** Groups of three digits, or India's groups of two before the last, then an optional decimal part. */
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,\s'’])(?:\d{2,3}\2)*\d{3})(?:([.,])(\d*))?$/;
const DIGITS_PER_GROUP = 3;

/**
 * Reads a non-negative number with either decimal separator and optional thousands separators, or returns null.
 * "1,050" and "1.050" mean 1050, unless usualFractionDigits says that the quantity has three decimals.
 */
export function parseGroupedNumber(text: string, usualFractionDigits = 2): number | null {
  const normalizedText = text.normalize('NFKC').trim();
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
