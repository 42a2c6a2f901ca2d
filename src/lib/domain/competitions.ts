import { countDaysBetween } from './dates';
import type { Competition, LocalDate } from './records';

/** Of the competitions that a pumpkin is entered in, returns the one nearest to `date`. */
export function findPumpkinCompetition(
  competitions: Competition[],
  pumpkinId: string,
  date: LocalDate,
): Competition | null {
  const countDaysApart = (competition: Competition): number => Math.abs(countDaysBetween(date, competition.date));
  const [nearestCompetition] = competitions
    .filter(({ pumpkinIds }) => pumpkinIds.includes(pumpkinId))
    .sort((first, second) => countDaysApart(first) - countDaysApart(second));
  return nearestCompetition ?? null;
}
