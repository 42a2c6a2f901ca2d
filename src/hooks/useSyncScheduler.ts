import { createContext } from 'react';

import type { SyncScheduler } from '@/lib/sync/syncScheduler';

import { useRequiredContext } from './useRequiredContext';

export const SyncSchedulerContext = createContext<SyncScheduler | null>(null);

export function useSyncScheduler(): SyncScheduler {
  return useRequiredContext(SyncSchedulerContext);
}
