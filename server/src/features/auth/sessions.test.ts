import { eq, sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createRegisteredClient, isAccessTokenValid, requestRefresh, requestSignIn } from '../../testing/accounts';
import { createAuthenticatedClient, createClient, database } from '../../testing/testServer';
import { tokenPairs } from './tables';

async function backdateTokens(accountId: string, age: string) {
  await database
    .update(tokenPairs)
    .set({ issuedAt: sql`now() - ${age}::interval` })
    .where(eq(tokenPairs.accountId, accountId));
}

function requestSignOut(refreshToken: string) {
  return createClient().post('/auth/logout', { refreshToken });
}

describe('tokens', () => {
  it.each([
    ['14 minutes', true],
    ['15 minutes', false],
  ])('an access token issued %s ago is valid: %s', async (age, expectedValidity) => {
    const { userId, accessToken } = await createAuthenticatedClient();

    await backdateTokens(userId, age);

    expect(await isAccessTokenValid(accessToken)).toBe(expectedValidity);
  });

  it('a refresh token is not an access token', async () => {
    const { refreshToken } = await createAuthenticatedClient();

    expect(await isAccessTokenValid(refreshToken)).toBe(false);
  });

  it.each(['accessToken', 'refreshToken'])('the database does not contain the %s', async (tokenName) => {
    const client = await createAuthenticatedClient();

    const rows = await database.select().from(tokenPairs);

    expect(JSON.stringify(rows)).not.toContain(client[tokenName]);
  });
});

describe('POST /auth/refresh', () => {
  it('renews a session after a year without use', async () => {
    const { userId, refreshToken } = await createAuthenticatedClient();
    await backdateTokens(userId, '1 year');

    const { body } = await requestRefresh(refreshToken);

    expect(await isAccessTokenValid(body.accessToken)).toBe(true);
  });

  it('accepts a refresh token again while its successor is unused', async () => {
    const { refreshToken } = await createAuthenticatedClient();
    await requestRefresh(refreshToken);

    expect((await requestRefresh(refreshToken)).status).toBe(200);
  });

  it('rejects a refresh token once its successor has been used', async () => {
    const { refreshToken } = await createAuthenticatedClient();
    const { body: successor } = await requestRefresh(refreshToken);
    await requestRefresh(successor.refreshToken);

    expect((await requestRefresh(refreshToken)).status).toBe(401);
  });

  it('keeps a successor valid when a delayed duplicate request arrives after it', async () => {
    const { refreshToken } = await createAuthenticatedClient();
    const { body: successor } = await requestRefresh(refreshToken);
    await requestRefresh(refreshToken);

    expect((await requestRefresh(successor.refreshToken)).status).toBe(200);
  });

  it('revokes the other successors when one is used', async () => {
    const { refreshToken } = await createAuthenticatedClient();
    const { body: unusedSuccessor } = await requestRefresh(refreshToken);
    const { body: usedSuccessor } = await requestRefresh(refreshToken);
    await requestRefresh(usedSuccessor.refreshToken);

    expect((await requestRefresh(unusedSuccessor.refreshToken)).status).toBe(401);
  });
});

describe('POST /auth/logout', () => {
  it('revokes the access token at once', async () => {
    const { accessToken, refreshToken } = await createAuthenticatedClient();

    await requestSignOut(refreshToken);

    expect(await isAccessTokenValid(accessToken)).toBe(false);
  });

  it('leaves no token from a concurrent refresh', async () => {
    const { userId, refreshToken } = await createAuthenticatedClient();

    await Promise.all([requestRefresh(refreshToken), requestSignOut(refreshToken), requestRefresh(refreshToken)]);

    expect(await database.$count(tokenPairs, eq(tokenPairs.accountId, userId))).toBe(0);
  });

  it('keeps the sessions of other devices', async () => {
    const { email, refreshToken } = await createRegisteredClient();
    const { body: otherDevice } = await requestSignIn(email);

    await requestSignOut(refreshToken);

    expect(await isAccessTokenValid(otherDevice.accessToken)).toBe(true);
  });

  it('answers 204 to an unknown token', async () => {
    expect((await requestSignOut('unknown')).status).toBe(204);
  });
});
