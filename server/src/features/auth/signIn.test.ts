import { describe, expect, it } from 'vitest';
import {
  buildEmail,
  createRegisteredClient,
  isAccessTokenValid,
  PASSWORD,
  requestRefresh,
  requestSignIn,
} from '../../testing/accounts';
import { createAuthenticatedClient, createClient, database } from '../../testing/testServer';
import { findAccountByEmail } from './queries';

const NEW_PASSWORD = 'a brand new password';

function requestSignUp(email: string, client = createClient()) {
  return client.post('/auth/signup', { email, password: PASSWORD });
}

function requestReset(email: string, recoveryCode: string) {
  return createClient().post('/auth/reset-password', { email, recoveryCode, newPassword: NEW_PASSWORD });
}

describe('POST /auth/signup', () => {
  it('returns a working access token', async () => {
    const { body } = await requestSignUp(buildEmail());

    expect(await isAccessTokenValid(body.accessToken)).toBe(true);
  });

  it('returns a recovery code of five groups', async () => {
    const { body } = await requestSignUp(buildEmail());

    expect(body.recoveryCode).toMatch(/^([0-9A-Z]{4}-){4}[0-9A-Z]{4}$/);
  });

  it('stores the password as an argon2id hash', async () => {
    const { email } = await createRegisteredClient();

    const account = await findAccountByEmail(database, email);

    expect(account?.passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  });

  it('keeps the account id of a guest', async () => {
    const guest = await createAuthenticatedClient();

    const { body } = await requestSignUp(buildEmail(), guest);

    expect(body.userId).toBe(guest.userId);
  });

  it('creates a separate account when the caller already has an e-mail', async () => {
    const grower = await createRegisteredClient();

    await requestSignUp(buildEmail(), grower);

    expect(await requestSignIn(grower.email)).toMatchObject({ status: 200, body: { userId: grower.userId } });
  });

  it('answers 401 to an invalid access token instead of abandoning the guest account', async () => {
    const response = await requestSignUp(buildEmail(), createClient(undefined, { accessToken: 'expired' }));

    expect(response).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
  });

  it('rejects an e-mail that differs from a registered one only in case and spaces', async () => {
    await createRegisteredClient('taken@example.com');

    const response = await requestSignUp(' Taken@Example.COM ');

    expect(response).toMatchObject({ status: 409, body: { code: 'email_taken' } });
  });

  it('lets one of two concurrent sign-ups have an e-mail', async () => {
    const email = buildEmail();

    const responses = await Promise.all([requestSignUp(email), requestSignUp(email)]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });

  it.each([
    ['an e-mail without a domain', { email: 'grower@' }],
    ['an e-mail with NUL', { email: 'grower\0@example.com' }],
    ['an e-mail of 60,000 characters', { email: `a@${'.'.repeat(60_000)}@` }],
    ['a password of 7 characters', { password: '1234567' }],
    ['a password of 257 characters', { password: 'x'.repeat(257) }],
  ])('rejects %s', async (_title, fields) => {
    const response = await createClient().post('/auth/signup', { email: buildEmail(), password: PASSWORD, ...fields });

    expect(response).toMatchObject({ status: 422, body: { code: 'invalid_request' } });
  });
});

describe('POST /auth/login', () => {
  it('matches the e-mail regardless of case and surrounding spaces', async () => {
    const { userId } = await createRegisteredClient('jörg@example.com');

    const response = await requestSignIn('  JÖRG@Example.com ');

    expect(response).toMatchObject({ status: 200, body: { userId } });
  });

  it('matches a password typed with combining accents', async () => {
    const { email } = await createRegisteredClient(buildEmail(), 'riesenk\u00fcrbis');

    const response = await requestSignIn(email, 'riesenku\u0308rbis');

    expect(response.status).toBe(200);
  });

  it('rejects a wrong password', async () => {
    const { email } = await createRegisteredClient();

    const response = await requestSignIn(email, 'wrong password');

    expect(response).toMatchObject({ status: 401, body: { code: 'invalid_credentials' } });
  });

  it('answers an unknown e-mail exactly as it answers a wrong password', async () => {
    const { email } = await createRegisteredClient();
    const { status, body } = await requestSignIn(email, 'wrong password');

    expect(await requestSignIn(buildEmail())).toMatchObject({ status, body });
  });
});

describe('POST /auth/reset-password', () => {
  it('sets the new password', async () => {
    const { email, recoveryCode } = await createRegisteredClient();

    await requestReset(email, recoveryCode);

    expect((await requestSignIn(email, NEW_PASSWORD)).status).toBe(200);
  });

  it('ends the earlier sessions', async () => {
    const { email, recoveryCode, refreshToken } = await createRegisteredClient();

    await requestReset(email, recoveryCode);

    expect((await requestRefresh(refreshToken)).status).toBe(401);
  });

  it('accepts a recovery code once, also from concurrent requests', async () => {
    const { email, recoveryCode } = await createRegisteredClient();

    const responses = await Promise.all([requestReset(email, recoveryCode), requestReset(email, recoveryCode)]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 422]);
  });

  it('returns the next recovery code', async () => {
    const { email, recoveryCode } = await createRegisteredClient();

    const { body } = await requestReset(email, recoveryCode);

    expect((await requestReset(email, body.recoveryCode)).status).toBe(200);
  });

  it("rejects another account's recovery code", async () => {
    const [grower, other] = await Promise.all([createRegisteredClient(), createRegisteredClient()]);

    const response = await requestReset(grower.email, other.recoveryCode);

    expect(response).toMatchObject({ status: 422, body: { code: 'invalid_recovery_code' } });
  });

  it('answers an unknown e-mail as it answers a wrong code', async () => {
    const response = await requestReset(buildEmail(), '');

    expect(response).toMatchObject({ status: 422, body: { code: 'invalid_recovery_code' } });
  });
});
