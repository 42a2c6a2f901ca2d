import type { WeightRange } from '@/lib/domain/estimate';
import { convertFromInches, type LengthUnit } from '@/lib/domain/length';
import { roundToDigits } from '@/lib/domain/numbers';
import { convertFromPounds, type WeightUnit } from '@/lib/domain/weight';

const MINUS_SIGN = '−';
const LENGTH_FRACTION_DIGITS: Record<LengthUnit, number> = { in: 2, cm: 1 };
/** Smaller gains keep one decimal. */
const MIN_WHOLE_GAIN = 10;
/** Larger range bounds are rounded to tens. */
const MIN_COARSE_BOUND = 200;

/** Converts stored pounds and inches to the grower's units. Results carry no unit, so that screens can style it. */
export interface NumberFormatter {
  weightUnit: WeightUnit;
  lengthUnit: LengthUnit;
  formatNumber(value: number, maxFractionDigits?: number): string;
  /** An estimate, in whole units: "1,672". */
  formatWeight(weightLb: number): string;
  /** A typed weight, with its decimals: "2,749.5". */
  formatScaleWeight(weightLb: number): string;
  /** "810 to 1,020" */
  formatWeightRange(range: WeightRange): string;
  /** "+27", "−7" or "+3.2" */
  formatGain(gainLb: number): string;
  formatLength(lengthIn: number): string;
  formatLengthChange(changeIn: number): string;
  /** A length as the text of an input, without thousands separators. */
  formatLengthInput(lengthIn: number): string;
  /** "+5.0% heavy" or "−2.1% light" */
  formatWeighOffDifference(differencePercent: number): string;
}

function getSign(value: number): string {
  if (value === 0) return '';
  return value > 0 ? '+' : MINUS_SIGN;
}

export function createNumberFormatter(locale: string, weightUnit: WeightUnit, lengthUnit: LengthUnit): NumberFormatter {
  const baseOptions = { numberingSystem: 'latn' };
  const groupedFormat = new Intl.NumberFormat(locale, baseOptions);
  const ungroupedFormat = new Intl.NumberFormat(locale, { ...baseOptions, useGrouping: false });
  const percentFormat = new Intl.NumberFormat(locale, { ...baseOptions, minimumFractionDigits: 1 });
  const lengthDigits = LENGTH_FRACTION_DIGITS[lengthUnit];

  function formatNumber(value: number, maxFractionDigits = 0): string {
    return groupedFormat.format(roundToDigits(value, maxFractionDigits));
  }

  function formatSignedNumber(value: number, maxFractionDigits: number): string {
    const roundedValue = roundToDigits(value, maxFractionDigits);
    return getSign(roundedValue) + groupedFormat.format(Math.abs(roundedValue));
  }

  function formatRangeBound(weightLb: number): string {
    const weight = convertFromPounds(weightLb, weightUnit);
    return formatNumber(weight >= MIN_COARSE_BOUND ? Math.round(weight / 10) * 10 : weight);
  }

  return {
    weightUnit,
    lengthUnit,
    formatNumber,
    formatWeight: (weightLb) => formatNumber(convertFromPounds(weightLb, weightUnit), weightLb < 2 ? 1 : 0),
    formatScaleWeight: (weightLb) => formatNumber(convertFromPounds(weightLb, weightUnit), 2),
    formatWeightRange: (range) => `${formatRangeBound(range.lowerBoundLb)} to ${formatRangeBound(range.upperBoundLb)}`,
    formatGain(gainLb) {
      const gain = convertFromPounds(gainLb, weightUnit);
      return formatSignedNumber(gain, Math.abs(gain) < MIN_WHOLE_GAIN ? 1 : 0);
    },
    formatLength: (lengthIn) => formatNumber(convertFromInches(lengthIn, lengthUnit), lengthDigits),
    formatLengthChange: (changeIn) => formatSignedNumber(convertFromInches(changeIn, lengthUnit), lengthDigits),
    formatLengthInput: (lengthIn) =>
      ungroupedFormat.format(roundToDigits(convertFromInches(lengthIn, lengthUnit), lengthDigits)),
    formatWeighOffDifference(differencePercent) {
      const roundedPercent = roundToDigits(differencePercent, 1);
      if (roundedPercent === 0) return 'Right on the chart';
      const direction = roundedPercent > 0 ? 'heavy' : 'light';
      return `${getSign(roundedPercent)}${percentFormat.format(Math.abs(roundedPercent))}% ${direction}`;
    },
  };
}
