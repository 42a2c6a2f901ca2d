import { useRef, useState } from 'react';

import { showToast } from '@/stores/toastStore';

export const SAVE_FAILURE_MESSAGE =
  'Could not save. Nothing was lost: check that your phone has free space, then try again.';

export const DELETE_FAILURE_MESSAGE = 'Could not delete it. Nothing was changed.';

export interface AsyncAction<Params extends unknown[]> {
  runAction: (...params: Params) => Promise<void>;
  isPending: boolean;
}

/** Ignores calls while `action` is running, and reports its failure in a toast. */
export function useAsyncAction<Params extends unknown[]>(
  action: (...params: Params) => Promise<unknown>,
  failureMessage = SAVE_FAILURE_MESSAGE,
): AsyncAction<Params> {
  // State alone would miss a second tap that arrives before the next render.
  const isRunning = useRef(false);
  const [isPending, setIsPending] = useState(false);

  async function runAction(...params: Params): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsPending(true);
    try {
      await action(...params);
    } catch (error) {
      console.warn(error);
      showToast(failureMessage, 'error');
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return { runAction, isPending };
}
