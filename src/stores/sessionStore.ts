import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import type { ApiClient } from '@/lib/api/apiClient';
import type { Account, Session } from '@/lib/api/sessionStorage';
import type { Database } from '@/lib/db/database';
import { getSyncState } from '@/lib/repositories/syncRepository';

const SKIPPED_SIGN_IN_KEY = 'overtop.hasSkippedSignIn';

/** The session without its tokens, which stay in the API client. */
export interface SessionState {
  account: Account | null;
  /** The account whose tokens were refused or lost. Its records stay on the device. */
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

/** Synced records have no session when the keychain is unreadable, or when a phone backup restored them without it. */
export async function expireMissingSession(database: Database): Promise<void> {
  const { account, expiredAccount } = useSessionStore.getState();
  if (account || expiredAccount) return;
  const { ownerId } = await getSyncState(database);
  if (ownerId !== null) useSessionStore.setState({ expiredAccount: { userId: ownerId, email: null } });
}

export async function skipSignIn(): Promise<void> {
  await AsyncStorage.setItem(SKIPPED_SIGN_IN_KEY, 'true');
  useSessionStore.setState({ hasSkippedSignIn: true });
}

export function hasAccount(): boolean {
  return useSessionStore.getState().account !== null;
}

export function useAccount(): Account | null {
  return useSessionStore((state) => state.account);
}

/** True on a fresh install, and again after the device has been cleared. */
export function useIsFirstRun(): boolean {
  return useSessionStore((state) => !state.account && !state.expiredAccount && !state.hasSkippedSignIn);
}
