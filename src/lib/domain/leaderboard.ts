import { getYear } from './dates';
import { getScaleWeightLb } from './pumpkinSummary';
import type { Plant, Pumpkin, ResultType } from './records';
import { getResultType } from './weighOff';

interface PublishedResult {
  pumpkinId: string;
  weightLb: number;
  resultType: ResultType;
}

/** A result counts in the year of its weigh-off, which in the southern hemisphere is the year after sowing. */
export function getResultSeasonYear(pumpkin: Pick<Pumpkin, 'weighOffDate'>, plant: Pick<Plant, 'seasonYear'>): number {
  return pumpkin.weighOffDate === null ? plant.seasonYear : getYear(pumpkin.weighOffDate);
}

/** Returns the pumpkin's entry, unless its weight, status or result type differs and so the next sync withdraws it. */
export function findPublishedEntry<Entry extends PublishedResult>(entries: Entry[], pumpkin: Pumpkin): Entry | null {
  const entry = entries.find(({ pumpkinId }) => pumpkinId === pumpkin.id);
  if (!entry) return null;
  const isCurrent = entry.weightLb === getScaleWeightLb(pumpkin) && entry.resultType === getResultType(pumpkin);
  return isCurrent ? entry : null;
}
