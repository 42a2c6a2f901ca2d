import { describe, expect, it } from 'vitest';
import { createRegisteredClient, isAccessTokenValid, PASSWORD, requestSignIn } from '../../testing/accounts';
import { createAuthenticatedClient } from '../../testing/testServer';

const PASSWORD_CHANGE = { currentPassword: PASSWORD, newPassword: 'a brand new password' };

describe('POST /auth/change-password', () => {
  it.each([
    [PASSWORD_CHANGE.newPassword, 200],
    [PASSWORD, 401],
  ])('makes a sign-in with "%s" answer %i', async (password, expectedStatus) => {
    const client = await createRegisteredClient();

    await client.post('/auth/change-password', PASSWORD_CHANGE);

    expect((await requestSignIn(client.email, password)).status).toBe(expectedStatus);
  });

  it('keeps the current session', async () => {
    const client = await createRegisteredClient();

    await client.post('/auth/change-password', PASSWORD_CHANGE);

    expect(await isAccessTokenValid(client.accessToken)).toBe(true);
  });

  it('ends the other sessions', async () => {
    const client = await createRegisteredClient();
    const { body: otherDevice } = await requestSignIn(client.email);

    await client.post('/auth/change-password', PASSWORD_CHANGE);

    expect(await isAccessTokenValid(otherDevice.accessToken)).toBe(false);
  });

  it('rejects a wrong current password', async () => {
    const client = await createRegisteredClient();

    const response = await client.post('/auth/change-password', { ...PASSWORD_CHANGE, currentPassword: 'wrong' });

    expect(response).toMatchObject({ status: 422, body: { code: 'wrong_password' } });
  });

  it('rejects a guest, who has no password', async () => {
    const guest = await createAuthenticatedClient();

    expect((await guest.post('/auth/change-password', PASSWORD_CHANGE)).status).toBe(422);
  });
});

describe('POST /auth/recovery-code', () => {
  it.each([
    ['new', 200],
    ['old', 422],
  ])('makes a reset with the %s code answer %i', async (codeVersion, expectedStatus) => {
    const client = await createRegisteredClient();
    const { body } = await client.post('/auth/recovery-code', { password: PASSWORD });
    const recoveryCode = codeVersion === 'new' ? body.recoveryCode : client.recoveryCode;

    const response = await client.post('/auth/reset-password', {
      email: client.email,
      recoveryCode,
      newPassword: PASSWORD,
    });

    expect(response.status).toBe(expectedStatus);
  });

  it('rejects a wrong password', async () => {
    const client = await createRegisteredClient();

    const response = await client.post('/auth/recovery-code', { password: 'wrong' });

    expect(response).toMatchObject({ status: 422, body: { code: 'wrong_password' } });
  });
});
