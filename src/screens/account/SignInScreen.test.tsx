import { screen } from '@testing-library/react-native';

import { createResponseError } from '@/lib/api/apiError';
import { listIds, listRecords } from '@/lib/repositories/recordStorage';
import { buildPlant } from '@dev/testing/builders';
import { enterText, pressControl, renderApp } from '@dev/testing/renderApp';
import { listPushedRecords } from '@dev/testing/wireRecords';

const plant = buildPlant();

async function submitCredentials(buttonName, email = 'grower@example.com', password = 'giant-pumpkin') {
  await enterText('E-mail', email);
  await enterText('Password', password);
  await pressControl(buttonName);
}

describe('on a fresh install', () => {
  const session = 'freshInstall';

  it('opens the Garden without an account', async () => {
    await renderApp('/', { session });

    await pressControl('Start without an account');

    expect(await screen.findByText('No plants yet')).toBeVisible();
  });

  it('sends no request when starting without an account', async () => {
    const { server } = await renderApp('/', { session });

    await pressControl('Start without an account');

    expect(server.listRequests()).toEqual([]);
  });

  it('opens the Garden after signing in', async () => {
    await renderApp('/', { session });

    await submitCredentials('Sign in', ' Grower@Example.com ');

    expect(await screen.findByText('No plants yet')).toBeVisible();
  });

  it('stores the e-mail trimmed and in lower case', async () => {
    const { services } = await renderApp('/', { session });

    await submitCredentials('Sign in', ' Grower@Example.com ');

    expect(services.api.sessionStorage.getSession().account.email).toBe('grower@example.com');
  });

  it('shows the server’s message for a wrong password', async () => {
    const error = createResponseError(401, 'invalid_credentials', 'That e-mail and password don’t match.');
    await renderApp('/', { session, routes: { 'POST /auth/login': () => Promise.reject(error) } });

    await submitCredentials('Sign in');

    expect(screen.getByRole('alert')).toHaveTextContent('That e-mail and password don’t match.');
  });

  it('says that there is no connection', async () => {
    await renderApp('/', { session, isOnline: false });

    await submitCredentials('Sign in');

    expect(screen.getByRole('alert')).toHaveTextContent(/^No connection/);
  });

  it('refuses a new password of seven characters', async () => {
    await renderApp('/create-account', { session });

    await submitCredentials('Create account', 'grower@example.com', '1234567');

    expect(screen.getByRole('alert')).toHaveTextContent('Use at least 8 characters.');
  });

  it('goes from a new account through its recovery code to the Garden', async () => {
    await renderApp('/', { session });
    await enterText('E-mail', 'grower@example.com');
    await pressControl('Create an account');
    await submitCredentials('Create account');
    expect(screen.getByText('7K2M-Q9XD-4HTB-0RWE-C5NP')).toBeVisible();

    await pressControl('I have saved it');

    expect(await screen.findByText('No plants yet')).toBeVisible();
  });

  it('shows a new recovery code after a password reset', async () => {
    await renderApp('/forgot-password?email=grower@example.com', { session });
    await enterText('Recovery code', 'AAAA-BBBB-CCCC-DDDD-EEEE');
    await enterText('New password', 'giant-pumpkin');

    await pressControl('Reset password');

    expect(screen.getByText('7K2M-Q9XD-4HTB-0RWE-C5NP')).toBeVisible();
  });
});

describe('before an account-only action', () => {
  async function startPurchase() {
    const routes = { 'GET /entitlement': () => ({ pro: false, purchaseId: null, purchasedAt: null }) };
    const app = await renderApp('/pro', { routes });
    await pressControl(/^Unlock for life/);
    return app;
  }

  it('continues the action after signing in', async () => {
    const { server } = await startPurchase();
    await pressControl(/^Sign in/);

    await submitCredentials('Sign in');

    expect(server.listRequests('POST /entitlement/verify')).not.toEqual([]);
  });

  it('cancels the action when Sign-in is closed', async () => {
    const { server } = await startPurchase();
    await pressControl(/^Sign in/);

    await pressControl('Close');

    expect(screen.getByRole('button', { name: /^Unlock for life/ })).toBeEnabled();
    expect(server.listRequests()).toEqual([]);
  });
});

describe('with a garden on the device', () => {
  const records = { plant: [plant] };
  const otherTokens = { userId: '22222222-2222-4222-8222-222222222222', accessToken: 'a', refreshToken: 'r' };
  const routes = { 'POST /auth/login': () => otherTokens };

  it.each([
    ['no account', { routes }],
    ['a guest account', { session: 'guest', routes }],
    ['the same account, signed out by the server', { session: 'expired' }],
  ])('merges it without a question when it belongs to %s', async (_, options) => {
    const { server } = await renderApp('/sign-in', { records, ...options });

    await submitCredentials('Sign in');

    expect(await screen.findByRole('heading', { name: 'Garden' })).toBeVisible();
    expect(listIds(listPushedRecords(server))).toContain(plant.id);
  });

  async function signInToOtherAccount() {
    const app = await renderApp('/sign-in', { records, routes, session: 'expired' });
    await submitCredentials('Sign in', 'other@example.com');
    return app;
  }

  it('sends it to a different account when the grower chooses to add it', async () => {
    const { server } = await signInToOtherAccount();

    await pressControl(/^Add it to this account/);

    expect(listPushedRecords(server)).toMatchObject([{ id: plant.id, ownerId: otherTokens.userId }]);
  });

  it('removes it unsent when the grower chooses to', async () => {
    const { server, database } = await signInToOtherAccount();

    await pressControl(/^Remove it from this phone/);
    await pressControl('Remove garden');

    expect(listPushedRecords(server)).toEqual([]);
    expect(await listRecords(database, 'plant')).toEqual([]);
  });

  it('keeps it when the grower does not confirm the removal', async () => {
    const { database } = await signInToOtherAccount();

    await pressControl(/^Remove it from this phone/);
    await pressControl('Keep it');

    expect(await listRecords(database, 'plant')).toEqual([plant]);
  });

  it('keeps it unsent when the grower dismisses the question', async () => {
    const { server, database } = await signInToOtherAccount();

    await pressControl('Dismiss');

    expect(listPushedRecords(server)).toEqual([]);
    expect(await listRecords(database, 'plant')).toEqual([plant]);
  });
});
