import { randomUUID } from 'node:crypto';

import { signIn, signUp } from '@/lib/api/accountApi';
import { createApiClient, type ApiClient } from '@/lib/api/apiClient';
import { verifyReceipt } from '@/lib/api/entitlementApi';
import type { AuthTokens } from '@/lib/api/generated/types.gen';
import { createHttpTransport } from '@/lib/api/httpTransport';
import type { Session } from '@/lib/api/sessionStorage';
import { createFakeSecureStorage } from '@dev/fakes/fakeSecureStorage';

import { API_URL } from './environment';

export const PASSWORD = 'giant-pumpkin';

export interface TestAccount {
  userId: string;
  email: string;
  session: Session;
  /** Calls the server as this account, from the test process. */
  api: ApiClient;
}

export function createNodeApiClient() {
  return createApiClient(createHttpTransport(API_URL), createFakeSecureStorage());
}

async function buildTestAccount(email: string, { userId, accessToken, refreshToken }: AuthTokens) {
  const session = { account: { userId, email }, tokens: { accessToken, refreshToken } };
  const api = createNodeApiClient();
  await api.sessionStorage.saveSession(session);
  return { userId, email, session, api };
}

/** Creates an empty account on the real server. Pass it to launchApp as `account`. */
export async function createAccount({ isPro = false } = {}): Promise<TestAccount> {
  const email = `grower-${randomUUID().slice(0, 8)}@example.com`;
  const account = await buildTestAccount(email, await signUp(createNodeApiClient(), { email, password: PASSWORD }));
  if (isPro) await verifyReceipt(account.api, { billingProvider: 'apple', receipt: `dev:${randomUUID()}` });
  return account;
}

/** Starts another login of an existing account, such as a seeded test login. */
export async function signInToAccount(email: string): Promise<TestAccount> {
  return buildTestAccount(email, await signIn(createNodeApiClient(), { email, password: PASSWORD }));
}
