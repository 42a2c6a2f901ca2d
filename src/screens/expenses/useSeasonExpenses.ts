import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/hooks/useLocalQuery';
import type { Expense } from '@/lib/domain/records';
import { listSeasonExpenses } from '@/lib/repositories/expenseRepository';

export function useSeasonExpenses(seasonYear: number): UseQueryResult<Expense[]> {
  return useLocalQuery(['expenses', seasonYear], (database) => listSeasonExpenses(database, seasonYear));
}
