import { useSyncExternalStore } from 'react';

import type { LocalDateTime } from '@/lib/domain/records';
import { toLocalMinute } from '@/lib/domain/wallClock';
import { subscribeToForeground } from '@/lib/platform/foreground';

const POLL_INTERVAL_MS = 20_000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  const unsubscribe = subscribeToForeground(listener);
  return () => {
    unsubscribe();
    clearInterval(timer);
  };
}

export function useCurrentMinute(): LocalDateTime {
  return useSyncExternalStore(subscribeToClock, () => toLocalMinute(new Date()));
}
