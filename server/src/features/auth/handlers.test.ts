import { beforeEach, describe, expect, it } from 'vitest';
import { buildEmail, PASSWORD, requestSignIn } from '../../testing/accounts';
import { createAuthenticatedClient, createClient, createTestApp, database } from '../../testing/testServer';
import { rateLimits } from '../rateLimit/tables';

const app = createTestApp({ rateLimitMultiplier: 1 });
const proxiedApp = createTestApp({ rateLimitMultiplier: 1, trustedProxyCount: 1 });

async function countAllowedRequests(requestCount: number, sendRequest: (index: number) => Promise<{ status: number }>) {
  const responses = await Promise.all(Array.from({ length: requestCount }, (_, index) => sendRequest(index)));
  return responses.filter((response) => response.status !== 429).length;
}

beforeEach(async () => {
  await database.delete(rateLimits);
});

describe('rate limits', () => {
  it('allow 30 new accounts per address, guests and sign-ups together', async () => {
    const allowedCount = await countAllowedRequests(32, (index) =>
      createClient(app).post(index < 4 ? '/auth/signup' : '/auth/anonymous', {
        email: buildEmail(),
        password: PASSWORD,
      }),
    );

    expect(allowedCount).toBe(30);
  });

  it.each(['/auth/login', '/auth/reset-password'])('allow 10 attempts per e-mail at %s', async (path) => {
    const request = { email: buildEmail(), password: PASSWORD, recoveryCode: 'wrong', newPassword: PASSWORD };

    const allowedCount = await countAllowedRequests(12, (index) =>
      createClient(app, { remoteAddress: `192.0.2.${index}` }).post(path, request),
    );

    expect(allowedCount).toBe(10);
  });

  it('allow 50 sign-ins per address', async () => {
    const allowedCount = await countAllowedRequests(52, () => requestSignIn(buildEmail(), PASSWORD, createClient(app)));

    expect(allowedCount).toBe(50);
  });

  it('allow a signed-in account 10 password checks', async () => {
    const client = await createAuthenticatedClient(app);

    const allowedCount = await countAllowedRequests(12, () => client.post('/auth/recovery-code', { password: 'x' }));

    expect(allowedCount).toBe(10);
  });

  it('are shared by server processes', async () => {
    const allowedCount = await countAllowedRequests(32, (index) =>
      createClient(index % 2 === 0 ? app : proxiedApp).post('/auth/anonymous'),
    );

    expect(allowedCount).toBe(30);
  });

  it('say when to try again', async () => {
    await countAllowedRequests(30, () => createClient(app).post('/auth/anonymous'));

    const { body, headers } = await createClient(app).post('/auth/anonymous');

    expect(body).toEqual({ code: 'rate_limited', message: 'Too many attempts. Try again in 60 min.' });
    expect(Number(headers.get('Retry-After'))).toBeGreaterThan(3540);
  });

  it.each([
    ['ignore X-Forwarded-For by default', app, 30],
    ['count forwarded addresses separately behind a trusted proxy', proxiedApp, 32],
  ])('%s', async (_title, targetApp, expectedCount) => {
    const allowedCount = await countAllowedRequests(32, (index) =>
      createClient(targetApp, { headers: { 'X-Forwarded-For': `198.51.100.${index}` } }).post('/auth/anonymous'),
    );

    expect(allowedCount).toBe(expectedCount);
  });
});
