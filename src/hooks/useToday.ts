import { createContext } from 'react';

import type { LocalDate } from '@/lib/domain/records';

import { useRequiredContext } from './useRequiredContext';

export const TodayContext = createContext<LocalDate | null>(null);

/** The current date in the grower's calendar, which changes at midnight. */
export function useToday(): LocalDate {
  return useRequiredContext(TodayContext);
}
