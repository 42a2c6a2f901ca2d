import type { TapeDimension } from '@/lib/domain/estimate';
import type { LengthUnit } from '@/lib/domain/length';
import type { PumpkinSummary } from '@/lib/domain/pumpkinSummary';
import type { PumpkinStatus, ResultType } from '@/lib/domain/records';

import type { Formatter } from './formatter';

export const STATUS_LABELS: Record<PumpkinStatus, string> = {
  growing: 'Growing',
  picked: 'Picked',
  weighed: 'Weighed',
  lost: 'Lost',
};

export const RESULT_TYPE_LABELS: Record<ResultType, string> = {
  official: 'Official',
  exhibition: 'Exhibition',
  damaged: 'Damaged',
  unofficial: 'Unofficial',
};

export const DIMENSION_LABELS: Record<TapeDimension, { name: string; abbreviation: string }> = {
  ccIn: { name: 'Circumference', abbreviation: 'CC' },
  ssIn: { name: 'Side to side', abbreviation: 'SS' },
  stIn: { name: 'Stem to blossom', abbreviation: 'ST' },
};

export const LENGTH_UNIT_NAMES: Record<LengthUnit, string> = { in: 'inches', cm: 'cm' };

export const FORMULA_RANGE_WARNING = 'This OTT is outside formula range, so the weight is a rough guess.';

/** A scale weight keeps its decimals, and an estimate is a whole number. */
export function getWeightFormat(summary: PumpkinSummary, formatter: Formatter): (weightLb: number) => string {
  return summary.isScaleWeight ? formatter.formatScaleWeight : formatter.formatWeight;
}

/** Says where a pumpkin's current weight comes from: "Measured today" or "Weighed Oct 2". */
export function describeWeightSource(summary: PumpkinSummary, { formatRelativeDate }: Formatter): string {
  const { pumpkin, latestMeasurement, isScaleWeight } = summary;
  if (isScaleWeight) return pumpkin.weighOffDate ? `Weighed ${formatRelativeDate(pumpkin.weighOffDate)}` : 'Weighed';
  if (!latestMeasurement) return 'Not measured yet';
  const source = latestMeasurement.source === 'photo' ? 'Photo-estimated' : 'Measured';
  return `${source} ${formatRelativeDate(latestMeasurement.date)}`;
}
