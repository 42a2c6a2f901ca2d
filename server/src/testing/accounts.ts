import { randomUUID } from 'node:crypto';
import { createClient } from './testServer';

export const PASSWORD = 'correct horse battery';

export function buildEmail() {
  return `${randomUUID()}@example.com`;
}

/** Returns a client that is signed in to a new account, with its `email`, `recoveryCode` and tokens. */
export async function createRegisteredClient(email = buildEmail(), password = PASSWORD) {
  const { body: tokens } = await createClient().post('/auth/signup', { email, password });
  return { ...createClient(undefined, tokens), ...tokens, email };
}

export function requestSignIn(email: string, password = PASSWORD, client = createClient()) {
  return client.post('/auth/login', { email, password });
}

export function requestRefresh(refreshToken: string) {
  return createClient().post('/auth/refresh', { refreshToken });
}

export async function isAccessTokenValid(accessToken: string) {
  const { status } = await createClient(undefined, { accessToken }).post('/sync', { since: null, changes: [] });
  return status === 200;
}
