import * as z from 'zod';

import { createFakeSecureStorage } from '@dev/fakes/fakeSecureStorage';
import { createFakeServer, rejectToken } from '@dev/fakes/fakeServer';
import { FAKE_SESSIONS, FAKE_USER_ID } from '@dev/fakes/fakeSessions';

import { deleteAccount, signIn } from './accountApi';
import { createApiClient } from './apiClient';
import { ApiError } from './apiError';

const NEW_TOKENS = { userId: FAKE_USER_ID, accessToken: 'new-access', refreshToken: 'new-refresh' };
const OTHER_SESSION = { account: { userId: 'other', email: null }, tokens: { accessToken: 'x', refreshToken: 'y' } };
const CREDENTIALS = { email: 'grower@example.com', password: 'giant-pumpkin' };
const REQUEST = { method: 'GET', path: '/entitlement', responseSchema: z.string() } as const;

/** By default the stored access token has expired and the refresh succeeds. */
async function createClient(routes = {}) {
  const server = createFakeServer({
    'GET /entitlement': ({ accessToken }) => (accessToken === 'new-access' ? 'ok' : rejectToken()),
    'POST /auth/refresh': () => NEW_TOKENS,
    ...routes,
  });
  const secureStorage = createFakeSecureStorage();
  const api = createApiClient(server.transport, secureStorage);
  await api.sessionStorage.saveSession(FAKE_SESSIONS.guest);
  return { api, server, secureStorage };
}

it('shares one refresh between concurrent 401s', async () => {
  const { api, server } = await createClient();

  const results = await Promise.all([api.sendRequest(REQUEST), api.sendRequest(REQUEST), api.sendRequest(REQUEST)]);

  expect(results).toEqual(['ok', 'ok', 'ok']);
  expect(server.listRequests('POST /auth/refresh')).toHaveLength(1);
});

it('has the rotated tokens after a restart', async () => {
  const { api, server, secureStorage } = await createClient();
  await api.sendRequest(REQUEST);

  const { sessionStorage } = createApiClient(server.transport, secureStorage);
  await sessionStorage.loadSession();

  expect(sessionStorage.getSession().tokens).toEqual({ accessToken: 'new-access', refreshToken: 'new-refresh' });
});

it('keeps the account without tokens when the refresh is refused', async () => {
  const { api } = await createClient({ 'POST /auth/refresh': rejectToken });

  await expect(api.sendRequest(REQUEST)).rejects.toMatchObject({ code: 'unauthorized' });

  expect(api.sessionStorage.getSession()).toEqual({ account: { userId: FAKE_USER_ID, email: null }, tokens: null });
});

it('keeps the tokens when the refresh times out', async () => {
  const { api } = await createClient({ 'POST /auth/refresh': () => Promise.reject(new ApiError('timeout', '')) });

  await expect(api.sendRequest(REQUEST)).rejects.toMatchObject({ kind: 'timeout' });

  expect(api.sessionStorage.getSession()).toEqual(FAKE_SESSIONS.guest);
});

it('stays signed out when a refresh finishes after sign-out', async () => {
  const { api } = await createClient({
    'POST /auth/refresh': () => api.sessionStorage.saveSession(null).then(() => NEW_TOKENS),
  });

  await expect(api.sendRequest(REQUEST)).rejects.toMatchObject({ kind: 'aborted' });

  expect(api.sessionStorage.getSession()).toBeNull();
});

it('discards a response that arrives after sign-out', async () => {
  const { api } = await createClient({
    'GET /entitlement': () => api.sessionStorage.saveSession(null).then(() => 'ok'),
  });

  await expect(api.sendRequest(REQUEST)).rejects.toMatchObject({ kind: 'aborted' });
});

it('does not retry a request with the token of the next account', async () => {
  const { api, server } = await createClient({
    'GET /entitlement': () => api.sessionStorage.saveSession(OTHER_SESSION).then(rejectToken),
  });

  await expect(api.sendRequest(REQUEST)).rejects.toMatchObject({ kind: 'aborted' });

  expect(server.listRequests()).toHaveLength(1);
});

it('rejects an HTML response to DELETE /me', async () => {
  const { api } = await createClient({ 'DELETE /me': () => '<html>Welcome</html>' });

  await expect(deleteAccount(api)).rejects.toThrow('DELETE /me returned an invalid body');
});

it('signs in without the guest token once the server has revoked it', async () => {
  const { api, server } = await createClient({
    'POST /auth/refresh': rejectToken,
    'POST /auth/login': ({ accessToken }) => (accessToken ? rejectToken() : NEW_TOKENS),
  });

  await signIn(api, CREDENTIALS);

  const sentTokens = server.listRequests('POST /auth/login').map((request) => request.accessToken);
  expect(sentTokens).toEqual(['fake-access-token', undefined]);
});
