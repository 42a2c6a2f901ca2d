import { useDeferredValue, type ReactNode } from 'react';

/** Mounts content that starts below the fold in a background render, so that the top of the screen shows first. */
export function DeferredContent({ children }: { children: ReactNode }): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
