import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/hooks/useLocalQuery';
import { addDaysToDate, addMonthsToDate } from '@/lib/domain/dates';
import type { Competition, LocalDate } from '@/lib/domain/records';
import { listOccurrences, type TaskOccurrence } from '@/lib/domain/taskOccurrences';
import { getCarePlan } from '@/lib/repositories/careTaskRepository';
import { listWeighOffsBetween } from '@/lib/repositories/plannedWeighOffs';

export interface CalendarMonth {
  occurrences: TaskOccurrence[];
  weighOffs: Competition[];
  plantNamesById: Record<string, string>;
}

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

export function useCalendarMonth(monthDate: LocalDate): UseQueryResult<CalendarMonth> {
  const fromDate = getMonthStart(monthDate);
  return useLocalQuery(['calendarMonth', fromDate], async (database) => {
    const toDate = addDaysToDate(addMonthsToDate(fromDate, 1), -1);
    const { records, plantNamesById } = await getCarePlan(database, fromDate, toDate);
    return {
      occurrences: listOccurrences(records, fromDate, toDate),
      weighOffs: await listWeighOffsBetween(database, fromDate, toDate),
      plantNamesById,
    };
  });
}
