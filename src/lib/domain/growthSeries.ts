import { countDaysBetween } from './dates';
import type { EstimatedMeasurement } from './estimate';
import { listDailyGains, selectGrowthMeasurements } from './growth';
import type { LocalDate } from './records';

export type GrowthMetric = 'weight' | 'ott' | 'dailyGain';

/** `value` is in lb, inches or lb a day, by metric. */
export interface DayValue {
  day: number;
  value: number;
}

/** Both lists are in day order. */
export interface GrowthSeries {
  /** Passes through the tape measurements, or through the photo estimates where there are no others. */
  line: DayValue[];
  photoEstimates: DayValue[];
}

/** Each gain is the average since the measurement before, so it holds for every day between the two. */
function buildGainLine(measurements: EstimatedMeasurement[], originDate: LocalDate): DayValue[] {
  const days = selectGrowthMeasurements(measurements).map(({ date }) => countDaysBetween(originDate, date));
  return listDailyGains(measurements).flatMap(({ gainLb }, index) => {
    const [previousDay = 0, endDay = 0] = days.slice(index, index + 2);
    // The first gain starts at the first measurement, so that two measurements always make a line.
    const startDay = index === 0 ? previousDay : previousDay + 1;
    return [...new Set([startDay, endDay])].map((day) => ({ day, value: gainLb }));
  });
}

/** `measurements` is in date order, and originDate is day 0. */
export function buildGrowthSeries(
  measurements: EstimatedMeasurement[],
  originDate: LocalDate,
  metric: GrowthMetric,
): GrowthSeries {
  if (metric === 'dailyGain') return { line: buildGainLine(measurements, originDate), photoEstimates: [] };

  function toDayValue({ date, ottIn, estWeightLb }: EstimatedMeasurement): DayValue {
    return { day: countDaysBetween(originDate, date), value: metric === 'ott' ? ottIn : estWeightLb };
  }

  return {
    line: selectGrowthMeasurements(measurements).map(toDayValue),
    photoEstimates: measurements.filter(({ source }) => source === 'photo').map(toDayValue),
  };
}

/** Interpolates linearly. Returns null for a day before the start of `line` or after its end. */
export function interpolateValue(line: DayValue[], day: number): number | null {
  const nextIndex = line.findIndex((point) => point.day >= day);
  const next = line[nextIndex];
  if (next?.day === day) return next.value;

  const previous = line[nextIndex - 1];
  if (!previous || !next) return null;
  return previous.value + ((next.value - previous.value) * (day - previous.day)) / (next.day - previous.day);
}
