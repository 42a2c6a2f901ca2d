import { Mutex } from 'async-mutex';

import type { SecureStorage } from '@/lib/platform/secureStorage';

export const SESSION_KEY = 'overtop.session';

export interface Account {
  userId: string;
  /** Null for a guest account. */
  email: string | null;
}

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface Session {
  account: Account;
  /** Null after the server has refused the refresh token. */
  tokens: Tokens | null;
}

export interface SessionStorage {
  loadSession(): Promise<void>;
  getSession(): Session | null;
  saveSession(session: Session | null): Promise<void>;
  /** Does nothing unless the session still has `previousTokens`, so a late refresh cannot undo a sign-out. */
  replaceTokens(previousTokens: Tokens, tokens: Tokens | null): Promise<void>;
  /** Returns the function that unsubscribes. */
  subscribeToSession(listener: (session: Session | null) => void): () => void;
}

export function createSessionStorage(secureStorage: SecureStorage): SessionStorage {
  const mutex = new Mutex();
  const listeners = new Set<(session: Session | null) => void>();
  let currentSession: Session | null = null;

  function publishSession(session: Session | null): void {
    currentSession = session;
    listeners.forEach((listener) => listener(session));
  }

  /** Tokens are stored before they are used, because using a refresh token revokes its predecessor. */
  async function writeSession(session: Session | null): Promise<void> {
    if (session) await secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
    else await secureStorage.deleteItem(SESSION_KEY);
    publishSession(session);
  }

  return {
    async loadSession() {
      const json = await secureStorage.getItem(SESSION_KEY);
      publishSession(json === null ? null : JSON.parse(json));
    },
    getSession: () => currentSession,
    saveSession: (session) => mutex.runExclusive(() => writeSession(session)),
    replaceTokens: (previousTokens, tokens) =>
      mutex.runExclusive(async () => {
        if (currentSession?.tokens === previousTokens) await writeSession({ ...currentSession, tokens });
      }),
    subscribeToSession(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
