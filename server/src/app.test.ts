import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createAuthenticatedClient, createClient, createTestApp } from './testing/testServer';

const PUBLIC_PATHS = [
  '/health',
  '/auth/anonymous',
  '/auth/signup',
  '/auth/login',
  '/auth/reset-password',
  '/auth/refresh',
  '/auth/logout',
];

const app = createTestApp();
const routes = app.openAPIRegistry.definitions.flatMap((definition) =>
  definition.type === 'route' ? definition.route : [],
);
const privateRoutes = routes.filter((route) => !PUBLIC_PATHS.includes(route.path));
const routesWithBody = routes.filter((route) => route.request?.body);

const proClient = await createAuthenticatedClient();
await proClient.post('/entitlement/verify', { billingProvider: 'apple', receipt: 'dev:purchase' });

describe('every route', () => {
  it.each(privateRoutes)('$method $path answers 401 without an access token', async ({ method, path }) => {
    const response = await createClient().sendRequest(method, path.replace('{id}', randomUUID()));

    expect(response).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
  });

  it.each(routesWithBody)('$method $path answers 413 to a Content-Length of 100 MB', async ({ method, path }) => {
    const client = createClient(app, {
      accessToken: proClient.accessToken,
      headers: { 'Content-Length': '100000000' },
    });

    expect(await client.sendRequest(method, path, {})).toMatchObject({
      status: 413,
      body: { code: 'payload_too_large' },
    });
  });

  it.each(routes.filter(({ method }) => method === 'get'))('$method $path forbids caching', async ({ path }) => {
    const { headers } = await proClient.get(path.replace('{id}', randomUUID()));

    expect(headers.get('Cache-Control')).toBe('no-store');
  });

  it.each(routesWithBody)('$method $path answers 422 without a body', async ({ method, path }) => {
    expect((await proClient.sendRequest(method, path)).status).toBe(422);
  });
});

describe('errors', () => {
  it('an unknown path is a JSON 404', async () => {
    expect(await createClient().get('/unknown')).toMatchObject({ status: 404, body: { code: 'not_found' } });
  });

  it('malformed JSON is a 422', async () => {
    const request = { method: 'POST', headers: { 'Content-Type': 'application/json' }, body: '{"email":' };

    expect((await app.request('/auth/login', request)).status).toBe(422);
  });
});
