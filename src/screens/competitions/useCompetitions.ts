import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useToday } from '@/hooks/useToday';
import { countDaysBetween } from '@/lib/domain/dates';
import type { Competition } from '@/lib/domain/records';
import { findNextWeighOff, listCompetitions } from '@/lib/repositories/competitionRepository';

export interface UpcomingWeighOff {
  competition: Competition;
  /** 0 on the day itself. */
  dayCount: number;
}

/** In date order. */
export function useCompetitions(): UseQueryResult<Competition[]> {
  return useLocalQuery(['allCompetitions'], listCompetitions);
}

export function useNextWeighOff(): UpcomingWeighOff | null {
  const today = useToday();
  const { data: competition } = useLocalQuery(['nextWeighOff', today], (database) => findNextWeighOff(database, today));
  return competition ? { competition, dayCount: countDaysBetween(today, competition.date) } : null;
}
