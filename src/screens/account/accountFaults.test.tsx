import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { createApiClient } from '@/lib/api/apiClient';
import { ApiError, createResponseError } from '@/lib/api/apiError';
import { listRecords } from '@/lib/repositories/recordStorage';
import { updateSyncState } from '@/lib/repositories/syncRepository';
import { createFakeSecureStorage } from '@dev/fakes/fakeSecureStorage';
import { buildSyncResponse, createFakeServer, rejectToken } from '@dev/fakes/fakeServer';
import { FAKE_RECOVERY_CODE, FAKE_TOKENS, FAKE_USER_ID } from '@dev/fakes/fakeSessions';
import { buildPlant } from '@dev/testing/builders';
import { grantPro } from '@dev/testing/grantPro';
import { enterText, pressControl, renderApp, settleApp } from '@dev/testing/renderApp';
import { createMemoryDriver, createTestDatabase } from '@dev/testing/testDatabase';
import { buildWireRecord } from '@dev/testing/wireRecords';

const plant = buildPlant();
const records = { plant: [plant] };

const dropResponse = () => Promise.reject(new ApiError('offline', ''));

async function confirmDeletion() {
  await enterText('Type DELETE to confirm', 'DELETE');
  await pressControl('Delete everything');
}

describe('after a reinstall that kept the keychain', () => {
  it('restores the garden from the account', async () => {
    const changes = [buildWireRecord('plant', plant)];

    await renderApp('/', { session: 'guest', routes: { 'POST /sync': () => buildSyncResponse({ changes }) } });

    expect(screen.getByText('Vine A')).toBeVisible();
  });
});

describe('with synced records and no session', () => {
  async function renderWithoutSession(url, services = {}) {
    const sqlDriver = await createMemoryDriver();
    await updateSyncState(await createTestDatabase(sqlDriver), { ownerId: FAKE_USER_ID });
    return renderApp(url, { session: 'freshInstall', records, services: { sqlDriver, ...services } });
  }

  it('opens the Garden although the keychain is unreadable', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    const secureStorage = { ...createFakeSecureStorage(), getItem: () => Promise.reject(new Error('cannot decrypt')) };

    await renderWithoutSession('/', { api: createApiClient(createFakeServer().transport, secureStorage) });

    expect(screen.getByText('Vine A')).toBeVisible();
  });

  it('asks before it gives the records to a different account', async () => {
    const { server } = await renderWithoutSession('/sign-in');
    const otherTokens = { ...FAKE_TOKENS, userId: '22222222-2222-4222-8222-222222222222' };
    server.setRoutes({ 'POST /auth/login': () => otherTokens });
    await enterText('E-mail', 'other@example.com');
    await enterText('Password', 'giant-pumpkin');

    await pressControl('Sign in');

    expect(screen.getByText('Keep the garden on this phone?')).toBeOnTheScreen();
  });

  it('says that Delete my data cannot reach the backup', async () => {
    await renderWithoutSession('/delete-data');

    expect(screen.getByText('Not your backup')).toBeVisible();
  });
});

describe('signing out', () => {
  it('removes the cached Pro status and the settings before the session', async () => {
    grantPro();
    const { services } = await renderApp('/settings', { session: 'signedIn', settings: { displayName: 'Maple Hill' } });
    let keysAtSignOut;
    services.api.sessionStorage.subscribeToSession(() => (keysAtSignOut = AsyncStorage.getAllKeys()));
    await pressControl('Sign out');

    await pressControl('Sign out');

    expect(await keysAtSignOut).toEqual([]);
  });

  it('dismisses the delivered reminders', async () => {
    const { services } = await renderApp('/settings', { session: 'signedIn' });
    const dismissDelivered = jest.spyOn(services.notifications, 'dismissDelivered');
    await pressControl('Sign out');

    await pressControl('Sign out');

    expect(dismissDelivered).toHaveBeenCalled();
  });

  it('keeps the garden of an account that another device has deleted', async () => {
    const { server } = await renderApp('/settings', { session: 'signedIn', records });
    server.setRoutes({ 'POST /sync': rejectToken, 'POST /auth/refresh': rejectToken });

    await pressControl('Sign out');

    expect(screen.getByText('You were already signed out. Your garden stays on this phone.')).toBeOnTheScreen();
  });
});

describe('Delete my data', () => {
  async function deleteWithoutResponse() {
    const app = await renderApp('/delete-data', {
      session: 'signedIn',
      records,
      routes: { 'DELETE /me': dropResponse },
    });
    await confirmDeletion();
    app.server.setRoutes({ 'DELETE /me': rejectToken, 'POST /auth/refresh': rejectToken });
    return app;
  }

  it('does not ask to sign in to the deleted account', async () => {
    await deleteWithoutResponse();

    await pressControl('Delete everything');

    expect(screen.getByRole('alert')).toHaveTextContent(/Tap again to delete what is on it/);
  });

  it('can still clear the device after a lost response', async () => {
    const { database } = await deleteWithoutResponse();
    await pressControl('Delete everything');

    await pressControl('Delete everything');

    expect(await listRecords(database, 'plant')).toEqual([]);
  });

  it('says when files could not be deleted', async () => {
    const { services } = await renderApp('/delete-data', { records });
    jest.spyOn(services.photoStorage, 'deleteAllFiles').mockRejectedValue(new Error('EBUSY'));
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

    await confirmDeletion();

    expect(screen.getByText('Could not delete everything on this phone. Try again.')).toBeOnTheScreen();
  });
});

describe('a recovery code', () => {
  const emailTakenError = createResponseError(409, 'email_taken', 'This e-mail already has an account.');

  async function signUpWithoutResponse() {
    const routes = { 'POST /auth/signup': dropResponse };
    const app = await renderApp('/create-account?email=grower@example.com', { routes });
    await enterText('Password', 'giant-pumpkin');
    await pressControl('Create account');
    app.server.setRoutes({ 'POST /auth/signup': () => Promise.reject(emailTakenError) });
    return app;
  }

  it('is shown when a sign-up is repeated after a lost response', async () => {
    await signUpWithoutResponse();

    await pressControl('Create account');

    expect(screen.getByText('7K2M-Q9XD-4HTB-0RWE-C5NP')).toBeVisible();
  });

  it('is not shown when the repeated sign-up has another grower’s e-mail', async () => {
    const { server } = await signUpWithoutResponse();
    server.setRoutes({ 'POST /auth/login': () => Promise.reject(createResponseError(401, 'invalid_credentials', '')) });

    await pressControl('Create account');

    expect(screen.getByRole('alert')).toHaveTextContent('This e-mail already has an account.');
  });

  it('is shown when a password reset is repeated after a lost response', async () => {
    const routes = { 'POST /auth/reset-password': dropResponse };
    const { server } = await renderApp('/forgot-password?email=grower@example.com', { routes });
    await enterText('Recovery code', 'AAAA-BBBB-CCCC-DDDD-EEEE');
    await enterText('New password', 'giant-pumpkin');
    await pressControl('Reset password');
    const usedCodeError = createResponseError(422, 'invalid_recovery_code', '');
    server.setRoutes({ 'POST /auth/reset-password': () => Promise.reject(usedCodeError) });

    await pressControl('Reset password');

    expect(screen.getByText('7K2M-Q9XD-4HTB-0RWE-C5NP')).toBeVisible();
  });

  it('is reported as missed when its form was closed during the request', async () => {
    let resolveRequest;
    const routes = { 'POST /auth/recovery-code': () => new Promise((resolve) => (resolveRequest = resolve)) };
    await renderApp('/settings', { session: 'signedIn', routes });
    await pressControl('Replace recovery code');
    await enterText('Password', 'giant-pumpkin');
    await pressControl('Get a new code');
    await pressControl('Close');
    await pressControl('Discard');

    await act(async () => resolveRequest({ recoveryCode: FAKE_RECOVERY_CODE }));
    await settleApp();

    expect(screen.getByText(/^You left before your recovery code was shown/)).toBeOnTheScreen();
  });
});
