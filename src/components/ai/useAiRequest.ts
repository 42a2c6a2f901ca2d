import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useRequireAccount } from '@/hooks/useRequireAccount';
import { useServices } from '@/hooks/useServices';
import type { ApiClient } from '@/lib/api/apiClient';
import { hasErrorCode, throwIfAborted } from '@/lib/api/apiError';
import { refreshEntitlement } from '@/stores/entitlementActions';

type AiRequestState = { status: 'idle' | 'pending' } | { status: 'failed'; error: unknown; retryRequest: () => void };

export interface AiRequestProgress {
  state: AiRequestState;
  /** Aborts a pending request, or dismisses a failure. */
  resetRequest: () => void;
}

export interface AiRequest<Input> extends AiRequestProgress {
  sendRequest: (input: Input) => Promise<void>;
}

/** Runs one AI request at a time. onResult is never called after a failure, a reset or an unmount. */
export function useAiRequest<Input, Result>(
  fetchResult: (api: ApiClient, input: Input, signal: AbortSignal) => Promise<Result>,
  onResult: (result: Result, input: Input) => void,
): AiRequest<Input> {
  const { api } = useServices();
  const requireAccount = useRequireAccount();
  const [state, setState] = useState<AiRequestState>({ status: 'idle' });
  // Null unless a request is pending. State alone would miss a second tap that arrives before the next render.
  const abortController = useRef<AbortController>(null);

  useEffect(() => () => abortController.current?.abort(), []);

  function endRequest(nextState: AiRequestState): void {
    abortController.current = null;
    setState(nextState);
  }

  async function sendRequest(input: Input): Promise<void> {
    Keyboard.dismiss();
    if (!(await requireAccount()) || abortController.current) return;

    abortController.current = new AbortController();
    const { signal } = abortController.current;
    setState({ status: 'pending' });
    try {
      const result = await fetchResult(api, input, signal);
      throwIfAborted(signal);
      endRequest({ status: 'idle' });
      onResult(result, input);
    } catch (error) {
      if (signal.aborted) return;
      endRequest({ status: 'failed', error, retryRequest: () => sendRequest(input) });
      // The cached entitlement is outdated. Correcting it shows the Pro hub, which offers to restore the purchase.
      if (hasErrorCode(error, 'pro_required')) await refreshEntitlement(api).catch(console.warn);
    }
  }

  function resetRequest(): void {
    abortController.current?.abort();
    endRequest({ status: 'idle' });
  }

  return { state, sendRequest, resetRequest };
}
