import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/hooks/useLocalQuery';
import type { Seed } from '@/lib/domain/records';
import { listSeeds } from '@/lib/repositories/seedRepository';

export function useSeeds(): UseQueryResult<Seed[]> {
  return useLocalQuery(['seeds'], listSeeds);
}
