import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/hooks/useLocalQuery';
import { getTimeline, type Timeline } from '@/lib/repositories/milestoneRepository';

export function useTimeline(plantId: string, pumpkinId?: string): UseQueryResult<Timeline | null> {
  return useLocalQuery(['timeline', plantId, pumpkinId], (database) => getTimeline(database, plantId, pumpkinId));
}
