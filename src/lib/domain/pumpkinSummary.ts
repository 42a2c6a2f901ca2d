import { countDaysBetween } from './dates';
import type { EstimatedMeasurement } from './estimate';
import { listDailyGains } from './growth';
import type { LocalDate, Plant, Pumpkin } from './records';

export interface PumpkinSummary {
  pumpkin: Pumpkin;
  latestMeasurement: EstimatedMeasurement | null;
  dailyGainLb: number | null;
  /** The scale weight once the pumpkin is weighed, and the latest estimate before. */
  weightLb: number | null;
  isScaleWeight: boolean;
}

export interface PlantSummary {
  plant: Plant;
  /** The leading pumpkin first. */
  pumpkins: PumpkinSummary[];
}

export function getScaleWeightLb(pumpkin: Pumpkin): number | null {
  return pumpkin.status === 'weighed' ? pumpkin.actualWeightLb : null;
}

/** `measurements` is in date order and holds at least the last two of each source. */
export function summarizePumpkin(pumpkin: Pumpkin, measurements: EstimatedMeasurement[]): PumpkinSummary {
  const latestMeasurement = measurements.at(-1) ?? null;
  const scaleWeightLb = getScaleWeightLb(pumpkin);
  return {
    pumpkin,
    latestMeasurement,
    dailyGainLb: listDailyGains(measurements).at(-1)?.gainLb ?? null,
    weightLb: scaleWeightLb ?? latestMeasurement?.estWeightLb ?? null,
    isScaleWeight: scaleWeightLb !== null,
  };
}

/** Orders the heaviest first, with lost pumpkins after all others. */
export function rankPumpkins(summaries: PumpkinSummary[]): PumpkinSummary[] {
  return [...summaries].sort((first, second) => {
    const lostDifference = Number(first.pumpkin.status === 'lost') - Number(second.pumpkin.status === 'lost');
    return lostDifference || (second.weightLb ?? 0) - (first.weightLb ?? 0);
  });
}

/** Returns null without a pollinationDate, or for a date before it. */
export function countDaysAfterPollination(pumpkin: Pick<Pumpkin, 'pollinationDate'>, date: LocalDate): number | null {
  if (pumpkin.pollinationDate === null || date < pumpkin.pollinationDate) return null;
  return countDaysBetween(pumpkin.pollinationDate, date);
}

/** The age stops at the weigh-off, or at the last measurement, once the pumpkin is no longer growing. */
export function calculateAgeDays({ pumpkin, latestMeasurement }: PumpkinSummary, today: LocalDate): number | null {
  const endDate = pumpkin.status === 'growing' ? today : (pumpkin.weighOffDate ?? latestMeasurement?.date);
  return endDate ? countDaysAfterPollination(pumpkin, endDate) : null;
}

/** Returns the first growing pumpkin after currentPumpkinId, wrapping around, that has no measurement today. */
export function findNextUnmeasuredPumpkin(
  summaries: PumpkinSummary[],
  currentPumpkinId: string,
  today: LocalDate,
): PumpkinSummary | null {
  const currentIndex = summaries.findIndex(({ pumpkin }) => pumpkin.id === currentPumpkinId);
  const candidates = [...summaries.slice(currentIndex + 1), ...summaries.slice(0, Math.max(currentIndex, 0))];
  const nextSummary = candidates.find(
    ({ pumpkin, latestMeasurement }) => pumpkin.status === 'growing' && latestMeasurement?.date !== today,
  );
  return nextSummary ?? null;
}
