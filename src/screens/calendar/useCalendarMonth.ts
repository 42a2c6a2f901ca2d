import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/hooks/useLocalQuery';
import { getMonthStart } from '@/lib/domain/dates';
import type { LocalDate } from '@/lib/domain/records';
import { getCalendarMonth, type CalendarMonth } from '@/lib/repositories/agendaRepository';

export function useCalendarMonth(monthDate: LocalDate): UseQueryResult<CalendarMonth> {
  const monthStart = getMonthStart(monthDate);
  return useLocalQuery(['calendarMonth', monthStart], (database) => getCalendarMonth(database, monthStart));
}
