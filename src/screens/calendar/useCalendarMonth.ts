import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/hooks/useLocalQuery';
import type { LocalDate } from '@/lib/domain/records';
import { getCalendarMonth, type CalendarMonth } from '@/lib/repositories/agendaRepository';

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

export function useCalendarMonth(monthDate: LocalDate): UseQueryResult<CalendarMonth> {
  const monthStart = getMonthStart(monthDate);
  return useLocalQuery(['calendarMonth', monthStart], (database) => getCalendarMonth(database, monthStart));
}
