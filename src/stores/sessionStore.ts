import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import type { ApiClient } from '@/lib/api/apiClient';
import type { Account, Session } from '@/lib/api/sessionStorage';

const SKIPPED_SIGN_IN_KEY = 'overtop.hasSkippedSignIn';

/** The session without its tokens, which stay in the API client. */
export interface SessionState {
  account: Account | null;
  /** The account that the server signed out. Its records stay on the device. */
  expiredAccount: Account | null;
  hasSkippedSignIn: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  account: null,
  expiredAccount: null,
  hasSkippedSignIn: false,
}));

function setAccounts(session: Session | null): void {
  useSessionStore.setState({
    account: session?.tokens ? session.account : null,
    expiredAccount: session?.tokens === null ? session.account : null,
  });
}

/** Loads the stored session, and follows the client's from then on. */
export async function restoreSession({ sessionStorage }: ApiClient): Promise<void> {
  sessionStorage.subscribeToSession(setAccounts);
  const [skippedValue] = await Promise.all([
    AsyncStorage.getItem(SKIPPED_SIGN_IN_KEY),
    // An unreadable keychain must not lock the grower out of the records on the device.
    sessionStorage.loadSession().catch(console.warn),
  ]);
  useSessionStore.setState({ hasSkippedSignIn: skippedValue !== null });
}

export async function skipSignIn(): Promise<void> {
  await AsyncStorage.setItem(SKIPPED_SIGN_IN_KEY, 'true');
  useSessionStore.setState({ hasSkippedSignIn: true });
}

export function useAccount(): Account | null {
  return useSessionStore((state) => state.account);
}

/** True on a fresh install, and again after the device has been cleared. */
export function useIsFirstRun(): boolean {
  return useSessionStore((state) => !state.account && !state.expiredAccount && !state.hasSkippedSignIn);
}
