import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useToday } from '@/hooks/useToday';
import { addDaysToDate } from '@/lib/domain/dates';
import { listMissedOccurrences, listUpcomingOccurrences, type TaskOccurrence } from '@/lib/domain/taskOccurrences';
import { getCarePlan } from '@/lib/repositories/careTaskRepository';

/** An older missed task shows only on its own day. */
const MAX_MISSED_AGE_DAYS = 14;

export interface Agenda {
  /** What was left open before today. */
  missed: TaskOccurrence[];
  /** Each task's first occurrence from today on, which includes all of today's. */
  upcoming: TaskOccurrence[];
  plantNamesById: Record<string, string>;
}

/** One query shared by the Garden, Plant detail and the Calendar. */
export function useAgenda(): UseQueryResult<Agenda> {
  const today = useToday();
  return useLocalQuery(['agenda', today], async (database) => {
    const fromDate = addDaysToDate(today, -MAX_MISSED_AGE_DAYS);
    const { records, plantNamesById } = await getCarePlan(database, fromDate);
    return {
      missed: listMissedOccurrences(records, fromDate, today),
      upcoming: listUpcomingOccurrences(records, today),
      plantNamesById,
    };
  });
}
