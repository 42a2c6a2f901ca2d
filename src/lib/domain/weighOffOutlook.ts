import { findPumpkinCompetition } from './competitions';
import { addDaysToDate, countDaysBetween } from './dates';
import type { EstimatedMeasurement } from './estimate';
import { forecastWeight, type Forecast } from './forecast';
import { calculateDailyGainLb, selectGrowthMeasurements } from './growth';
import type { Competition, LocalDate, Pumpkin } from './records';

export const DEFAULT_TARGET_DAY = 100;
/** Bounds the work for a weigh-off that is years away. */
const MAX_FORECAST_STEP_COUNT = 150;

export type NoForecastReason = 'noPollinationDate' | 'targetPassed' | 'tooYoung';

export interface DailyForecast extends Forecast {
  day: number;
}

export interface WeighOffOutlook {
  competition: Competition | null;
  /** The competition's date, or else DEFAULT_TARGET_DAY. Null without a competition and a pollination date. */
  targetDate: LocalDate | null;
  /** The date of the measurement from which the forecast and neededGainLb count. */
  lastMeasuredDate: LocalDate;
  /** From lastMeasuredDate to targetDate. Empty when there is a noForecastReason. */
  forecasts: DailyForecast[];
  noForecastReason: NoForecastReason | null;
  /** The daily gain that reaches the goal on targetDate: 0 once it is reached, and null without a goal or days left. */
  neededGainLb: number | null;
}

/** An upcoming competition wins over a past one, however near that is. */
function findTargetCompetition(competitions: Competition[], pumpkinId: string, today: LocalDate): Competition | null {
  const upcomingCompetitions = competitions.filter(({ date }) => date >= today);
  return (
    findPumpkinCompetition(upcomingCompetitions, pumpkinId, today) ??
    findPumpkinCompetition(competitions, pumpkinId, today)
  );
}

function listForecasts(
  measurements: EstimatedMeasurement[],
  pollinationDate: LocalDate,
  targetDate: LocalDate,
): DailyForecast[] {
  const samples = measurements.map(({ date, estWeightLb }) => ({
    daysAfterPollination: countDaysBetween(pollinationDate, date),
    weightLb: estWeightLb,
  }));
  const startDay = Math.max(...samples.map((sample) => sample.daysAfterPollination));
  const dayCount = countDaysBetween(pollinationDate, targetDate) - startDay;
  const stepCount = Math.min(dayCount, MAX_FORECAST_STEP_COUNT);
  const days = Array.from({ length: stepCount + 1 }, (_, index) => startDay + (index * dayCount) / stepCount);
  return days.flatMap((day) => {
    const forecast = forecastWeight(samples, day);
    return forecast ? { ...forecast, day } : [];
  });
}

function calculateNeededGainLb(
  latest: EstimatedMeasurement,
  goalWeightLb: number | null,
  targetDate: LocalDate | null,
): number | null {
  if (goalWeightLb === null) return null;
  if (latest.estWeightLb >= goalWeightLb) return 0;
  if (targetDate === null || targetDate <= latest.date) return null;
  return calculateDailyGainLb(latest, { date: targetDate, estWeightLb: goalWeightLb });
}

/** Returns null for a pumpkin that is unmeasured or no longer growing. `measurements` is in date order. */
export function buildWeighOffOutlook(
  pumpkin: Pumpkin,
  measurements: EstimatedMeasurement[],
  competitions: Competition[],
  today: LocalDate,
): WeighOffOutlook | null {
  const growthMeasurements = selectGrowthMeasurements(measurements);
  const latest = growthMeasurements.at(-1);
  if (!latest || pumpkin.status !== 'growing') return null;

  const { pollinationDate, goalWeightLb } = pumpkin;
  const competition = findTargetCompetition(competitions, pumpkin.id, today);
  const targetDate = competition?.date ?? (pollinationDate && addDaysToDate(pollinationDate, DEFAULT_TARGET_DAY));
  const neededGainLb = calculateNeededGainLb(latest, goalWeightLb, targetDate);
  const outlook = { competition, targetDate, lastMeasuredDate: latest.date, forecasts: [], neededGainLb };
  if (targetDate !== null && targetDate <= latest.date) return { ...outlook, noForecastReason: 'targetPassed' };
  if (targetDate === null || pollinationDate === null) return { ...outlook, noForecastReason: 'noPollinationDate' };

  const forecasts = listForecasts(growthMeasurements, pollinationDate, targetDate);
  return { ...outlook, forecasts, noForecastReason: forecasts.length === 0 ? 'tooYoung' : null };
}
