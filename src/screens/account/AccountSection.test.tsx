import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, RefreshControl } from 'react-native';

import { createResponseError } from '@/lib/api/apiError';
import { listRecords } from '@/lib/repositories/recordStorage';
import { setEntitlement, useEntitlementStore } from '@/stores/entitlementStore';
import { updateSettings } from '@/stores/settingsStore';
import { buildSyncResponse, rejectToken } from '@dev/fakes/fakeServer';
import { buildPlant, buildSeed } from '@dev/testing/builders';
import { enterText, pressControl, renderApp, settleApp } from '@dev/testing/renderApp';
import { buildWireRecord, listPushedRecords } from '@dev/testing/wireRecords';

const plant = buildPlant();

function renderSettings(options = {}) {
  return renderApp('/settings', { session: 'signedIn', records: { plant: [plant], seed: [buildSeed()] }, ...options });
}

async function deleteMyData(confirmation = 'DELETE') {
  await pressControl('Delete my data');
  await enterText('Type DELETE to confirm', confirmation);
  await pressControl('Delete everything');
}

describe('sync status', () => {
  it('shows the time of the last sync', async () => {
    await renderSettings();

    expect(screen.getByText(/^Last sync today, 9:00/)).toBeVisible();
  });

  it('counts the changes that wait while offline', async () => {
    await renderSettings({ isOnline: false });

    expect(screen.getByText('2 changes waiting')).toBeVisible();
  });

  it('syncs on reconnect', async () => {
    const { server } = await renderSettings({ isOnline: false });

    await act(async () => server.setOnline(true));
    await settleApp();

    expect(screen.getByText('Your garden is backed up')).toBeVisible();
  });

  it.each([
    ['on foreground', () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active'))],
    ['when the Garden is pulled down', () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh')],
  ])('syncs %s', async (_, triggerSync) => {
    const { server } = await renderApp('/', { session: 'signedIn' });
    const changes = [buildWireRecord('plant', plant)];
    server.setRoutes({ 'POST /sync': () => buildSyncResponse({ changes }) });

    await act(async () => triggerSync());

    expect(await screen.findByText('Vine A')).toBeVisible();
  });

  it('leads from a rejected record to its form', async () => {
    const rejectedChanges = [{ id: plant.id, message: 'name: Too big' }];
    await renderSettings({ routes: { 'POST /sync': () => buildSyncResponse({ rejectedChanges }) } });

    await pressControl(/^1 record not backed up/);
    await pressControl(/^Plant: Vine A/);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Vine A');
  });

  it('says that the server has ended the session', async () => {
    await renderSettings({
      routes: { 'POST /sync': rejectToken, 'POST /auth/refresh': rejectToken },
    });

    expect(screen.getByText('You have been signed out')).toBeVisible();
  });

  it('keeps the garden when the server ends the session', async () => {
    const { database } = await renderSettings({
      routes: { 'POST /sync': rejectToken, 'POST /auth/refresh': rejectToken },
    });

    expect(await listRecords(database, 'plant')).toEqual([plant]);
  });
});

describe('settings', () => {
  it('syncs the display name', async () => {
    const { server } = await renderSettings({ records: {} });
    await pressControl(/^Display name/);
    await enterText('Display name', 'Maple Hill');
    await pressControl('Save name');

    await pressControl('Sync now');

    expect(listPushedRecords(server)).toMatchObject([{ entityType: 'settings', displayName: 'Maple Hill' }]);
  });

  it('keeps the theme and notifications on the device', async () => {
    const { server } = await renderSettings({ records: {} });
    await act(async () => updateSettings({ theme: 'dark', notificationsOn: false }));

    await pressControl('Sync now');

    expect(listPushedRecords(server)).toEqual([]);
  });

  it('shows a wrong current password under its field', async () => {
    const error = createResponseError(422, 'wrong_password', 'That isn’t your current password.');
    await renderSettings({ routes: { 'POST /auth/change-password': () => Promise.reject(error) } });
    await pressControl('Change password');
    await enterText('Current password', 'wrong');
    await enterText('New password', 'giant-pumpkin');

    await pressControl('Save password');

    expect(screen.getByRole('alert')).toHaveTextContent('That isn’t your current password.');
  });

  it('replaces the recovery code', async () => {
    await renderSettings();
    await pressControl('Replace recovery code');
    await enterText('Password', 'giant-pumpkin');

    await pressControl('Get a new code');

    expect(screen.getByText('7K2M-Q9XD-4HTB-0RWE-C5NP')).toBeVisible();
  });
});

describe('signing out', () => {
  it('warns about unsent changes', async () => {
    await renderSettings({ isOnline: false });

    await pressControl('Sign out');

    expect(screen.getByText('2 changes could not be sent, and will be lost if you sign out now.')).toBeOnTheScreen();
  });

  it('leaves nothing of the account on the device', async () => {
    const { database, services } = await renderSettings();
    await act(async () => setEntitlement({ pro: true, purchaseId: 'p', purchasedAt: '2026-01-01T00:00:00Z' }));
    await services.photoStorage.storeBytes('photo', Uint8Array.of(1));
    await pressControl('Sign out');

    await pressControl('Sign out');

    expect(await listRecords(database, 'plant')).toEqual([]);
    expect(await services.photoStorage.listPhotoIds()).toEqual([]);
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(services.api.sessionStorage.getSession()).toBeNull();
    expect(useEntitlementStore.getState().pro).toBe(false);
  });

  it('revokes the refresh token', async () => {
    const { server } = await renderSettings();
    await pressControl('Sign out');

    await pressControl('Sign out');

    expect(server.listRequests('POST /auth/logout')).toMatchObject([{ body: { refreshToken: 'fake-refresh-token' } }]);
  });

  it('asks a guest to add an e-mail instead', async () => {
    await renderSettings({ session: 'guest' });

    expect(screen.getByRole('button', { name: /^Add an e-mail/ })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Sign out' })).toBeNull();
  });
});

describe('Delete my data', () => {
  it('returns to Sign-in afterwards', async () => {
    await renderSettings({ session: 'none', isOnline: false });

    await deleteMyData('delete ');

    expect(await screen.findByRole('button', { name: 'Start without an account' })).toBeVisible();
  });

  it('clears a device without an account', async () => {
    const { database } = await renderSettings({ session: 'none', isOnline: false });

    await deleteMyData('delete ');

    expect(await listRecords(database, 'plant')).toEqual([]);
  });

  it('deletes nothing without the confirmation word', async () => {
    const { server } = await renderSettings();

    await deleteMyData('DELET');

    expect(screen.getByRole('alert')).toHaveTextContent('Type the word DELETE.');
    expect(server.listRequests('DELETE /me')).toEqual([]);
  });

  it('deletes nothing when signed in and offline', async () => {
    const { database } = await renderSettings({ isOnline: false });

    await deleteMyData();

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Deleting your account needs a connection. Nothing on this phone was deleted.',
    );
    expect(await listRecords(database, 'plant')).toEqual([plant]);
  });
});
