import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useToday } from '@/hooks/useToday';
import { getAgenda, type Agenda } from '@/lib/repositories/agendaRepository';

/** One query shared by the Garden, Plant detail and the Calendar. */
export function useAgenda(): UseQueryResult<Agenda> {
  const today = useToday();
  return useLocalQuery(['agenda', today], (database) => getAgenda(database, today));
}
