import { daysInWeek } from 'date-fns/constants';

import { addDaysToDate, countDaysBetween } from './dates';
import type { EstimatedMeasurement } from './estimate';
import type { LocalDate, Measurement } from './records';

type DatedEstimate = Pick<EstimatedMeasurement, 'date' | 'estWeightLb'>;

export interface DailyGain {
  date: LocalDate;
  gainLb: number;
}

/** Returns the tape measurements, or the photo estimates where a pumpkin has no others. */
export function selectGrowthMeasurements<Item extends Pick<Measurement, 'source'>>(measurements: Item[]): Item[] {
  const tapeMeasurements = measurements.filter((measurement) => measurement.source === 'manual');
  return tapeMeasurements.length > 0 ? tapeMeasurements : measurements;
}

export function calculateDailyGainLb(previous: DatedEstimate, current: DatedEstimate): number {
  return (current.estWeightLb - previous.estWeightLb) / countDaysBetween(previous.date, current.date);
}

/** Returns one gain for each growth measurement after the first. `measurements` is in date order. */
export function listDailyGains(measurements: EstimatedMeasurement[]): DailyGain[] {
  const growthMeasurements = selectGrowthMeasurements(measurements);
  return growthMeasurements.flatMap((current, index) => {
    const previous = growthMeasurements[index - 1];
    return previous ? [{ date: current.date, gainLb: calculateDailyGainLb(previous, current) }] : [];
  });
}

export function findBestDailyGain(dailyGains: DailyGain[]): DailyGain | null {
  if (dailyGains.length === 0) return null;
  return dailyGains.reduce((best, candidate) => (candidate.gainLb > best.gainLb ? candidate : best));
}

/**
 * Returns the average daily gain over the 7 days up to the last measurement, or over all days if there are fewer.
 * `measurements` is in date order.
 */
export function calculateWeeklyAverageGainLb(measurements: EstimatedMeasurement[]): number | null {
  const growthMeasurements = selectGrowthMeasurements(measurements);
  const latest = growthMeasurements.at(-1);
  if (!latest || growthMeasurements.length < 2) return null;

  const startDate = addDaysToDate(latest.date, -daysInWeek);
  const firstAfterStart = growthMeasurements.find(({ date }) => date > startDate) ?? latest;
  const lastUpToStart = growthMeasurements[growthMeasurements.indexOf(firstAfterStart) - 1];
  if (!lastUpToStart) return calculateDailyGainLb(firstAfterStart, latest);

  const interpolatedGainLb =
    calculateDailyGainLb(lastUpToStart, firstAfterStart) * countDaysBetween(lastUpToStart.date, startDate);
  return (latest.estWeightLb - lastUpToStart.estWeightLb - interpolatedGainLb) / daysInWeek;
}
