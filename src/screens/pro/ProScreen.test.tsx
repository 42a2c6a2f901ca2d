import { readdirSync } from 'node:fs';

import { act, screen } from '@testing-library/react-native';

import { ApiError, createResponseError } from '@/lib/api/apiError';
import { createFakeBilling } from '@dev/fakes/fakeBilling';
import { rejectToken } from '@dev/fakes/fakeServer';
import { buildPlant, buildPumpkin } from '@dev/testing/builders';
import { grantPro } from '@dev/testing/grantPro';
import { PRO_ENTITLEMENT } from '@dev/testing/proEntitlement';
import { pressControl, renderApp, settleApp } from '@dev/testing/renderApp';

const FREE_ENTITLEMENT = { pro: false, purchaseId: null, purchasedAt: null };
const OFFER_TEXT = /Pay once/;
const UNLOCKED_TEXT = /^Unlocked/;

async function renderFreeAccount({ url = '/pro', billing = createFakeBilling(), routes = {}, ...options } = {}) {
  let entitlement = FREE_ENTITLEMENT;
  function verifyReceipt() {
    entitlement = PRO_ENTITLEMENT;
    return entitlement;
  }

  const { server } = await renderApp(url, {
    session: 'signedIn',
    services: { billing },
    routes: { 'GET /entitlement': () => entitlement, 'POST /entitlement/verify': verifyReceipt, ...routes },
    ...options,
  });
  return { billing, server };
}

const createRejectingHandler = (error) => () => Promise.reject(error);

describe('the gate', () => {
  const proUrls = readdirSync('src/app/(pro)', { recursive: true })
    .filter((fileName) => fileName.endsWith('.tsx'))
    .map((fileName) => `/${fileName}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '').replace(/\[\w+\]/g, 'any-id'));

  it.each(proUrls)('shows the offer at the link %s', async (url) => {
    await renderApp(url);

    expect(screen.getByRole('button', { name: 'Unlock for life' })).toBeOnTheScreen();
  });

  it('does not mount the screen behind the offer', async () => {
    const { server } = await renderFreeAccount({ url: '/leaderboard' });

    expect(server.listRequests('GET /leaderboard')).toEqual([]);
  });

  it('returns to the Garden with Back', async () => {
    await renderApp('/seeds');

    await pressControl('Back');

    expect(screen).toHavePathname('/');
  });

  it('shows the requested screen after the purchase', async () => {
    await renderFreeAccount({ url: '/seeds' });

    await pressControl('Unlock for life');

    expect(screen.getByRole('heading', { name: 'No seeds yet' })).toBeOnTheScreen();
  });
});

describe('buying', () => {
  it("shows the store's price", async () => {
    await renderApp('/pro');

    expect(screen.getByText('$19.99, once.')).toBeOnTheScreen();
  });

  it('needs only a guest account', async () => {
    await renderFreeAccount({ session: undefined });

    await pressControl('Unlock for life');
    await pressControl(/^Continue as a guest/);

    expect(screen.getByText(UNLOCKED_TEXT)).toBeOnTheScreen();
  });

  it('finishes a verified purchase', async () => {
    const { billing } = await renderFreeAccount();

    await pressControl('Unlock for life');

    expect(await billing.restore()).toMatchObject({ purchase: { isFinished: true } });
  });

  it('leaves a purchase unfinished when its verification fails', async () => {
    const routes = { 'POST /entitlement/verify': createRejectingHandler(new ApiError('timeout', '')) };
    const { billing } = await renderFreeAccount({ routes });

    await pressControl('Unlock for life');

    expect(await billing.restore()).toMatchObject({ purchase: { isFinished: false } });
  });

  it.each([
    ['pending', /payment is pending/],
    ['cancelled', /Cancelled. You have not been charged/],
    ['failed', /store could not complete/],
    ['unavailable', /store is unavailable/],
  ])('explains the store state %s', async (mode, expectedText) => {
    await renderFreeAccount({ billing: createFakeBilling(mode) });

    await pressControl('Unlock for life');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['purchase_pending', /payment is pending/],
    ['purchase_revoked', /refunded that purchase/],
    ['internal_error', /could not confirm it yet/],
  ])('explains the verification error %s', async (code, expectedText) => {
    await renderFreeAccount({
      routes: { 'POST /entitlement/verify': createRejectingHandler(createResponseError(422, code, '')) },
    });

    await pressControl('Unlock for life');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('says that the server has ended the session', async () => {
    const { server } = await renderFreeAccount();

    server.setRoutes({ 'GET /entitlement': rejectToken, 'POST /auth/refresh': rejectToken });

    await pressControl('Unlock for life');

    expect(screen.getByText(/^You have been signed out/)).toBeOnTheScreen();
  });

  it('does not charge while offline', async () => {
    const { billing } = await renderFreeAccount({ isOnline: false });

    await pressControl('Unlock for life');

    expect(await billing.restore()).toEqual({ status: 'notFound' });
  });

  it('does not charge an account that has bought Pro on another device', async () => {
    const { billing, server } = await renderFreeAccount();
    server.setRoutes({ 'GET /entitlement': () => PRO_ENTITLEMENT });

    await pressControl('Unlock for life');

    expect(await billing.restore()).toEqual({ status: 'notFound' });
  });

  it('unlocks when a pending payment completes', async () => {
    const { billing } = await renderFreeAccount({ billing: createFakeBilling('pending') });
    await pressControl('Unlock for life');

    await act(billing.completePayment);

    expect(await screen.findByText(UNLOCKED_TEXT)).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  it('says when there is nothing to restore', async () => {
    await renderFreeAccount();

    await pressControl('Restore purchase');

    expect(screen.getByText(/No purchase to restore/)).toBeOnTheScreen();
  });

  it('restores a purchase that the store no longer sells', async () => {
    const billing = { ...createFakeBilling(), getProduct: async () => null };
    await billing.finishPurchase((await billing.purchase()).purchase);
    await renderFreeAccount({ billing });

    await pressControl('Restore purchase');

    expect(screen.getByText(UNLOCKED_TEXT)).toBeOnTheScreen();
  });

  it("restores the account's Pro without a store", async () => {
    const { server } = await renderFreeAccount({ billing: createFakeBilling('unavailable') });
    server.setRoutes({ 'GET /entitlement': () => PRO_ENTITLEMENT });

    await pressControl('Restore purchase');

    expect(screen.getByText(UNLOCKED_TEXT)).toBeOnTheScreen();
  });
});

describe('at launch', () => {
  it('verifies an unfinished purchase', async () => {
    const billing = createFakeBilling();
    await billing.completePayment();

    await renderFreeAccount({ billing });

    expect(screen.getByText(UNLOCKED_TEXT)).toBeOnTheScreen();
  });

  it('keeps a purchase that was verified during a slow check', async () => {
    const billing = createFakeBilling();
    await billing.completePayment();
    let resolveCheck;
    const routes = { 'GET /entitlement': () => new Promise((resolve) => (resolveCheck = resolve)) };
    await renderFreeAccount({ billing, routes });

    resolveCheck(FREE_ENTITLEMENT);
    await settleApp();

    expect(screen.getByText(UNLOCKED_TEXT)).toBeOnTheScreen();
  });

  it.each([
    ['offline', { isOnline: false }],
    [
      'after a server error',
      { routes: { 'GET /entitlement': createRejectingHandler(createResponseError(500, 'internal', '')) } },
    ],
    ['behind a Wi-Fi login page', { routes: { 'GET /entitlement': () => '<html>' } }],
    ['after the session expired', { session: 'expired' }],
  ])('keeps cached Pro %s', async (_situation, options) => {
    grantPro();

    await renderFreeAccount(options);

    expect(screen.getByText(UNLOCKED_TEXT)).toBeOnTheScreen();
  });

  it('removes Pro when the server says that the account has none', async () => {
    grantPro();

    await renderFreeAccount();

    expect(screen.getByText(OFFER_TEXT)).toBeOnTheScreen();
  });
});

describe('the unlocked hub', () => {
  beforeEach(grantPro);

  it('opens the chart of the chosen pumpkin', async () => {
    const plant = buildPlant();
    const pumpkins = ['P1', 'P2'].map((label) => buildPumpkin({ plantId: plant.id, label }));
    await renderApp('/pro', { records: { plant: [plant], pumpkin: pumpkins } });

    await pressControl(/^Growth charts/);
    await pressControl(/^P2/);

    expect(screen).toHavePathname(`/pumpkins/${pumpkins[1].id}/chart`);
  });

  it('says that the plant doctor needs a plant', async () => {
    await renderApp('/pro');

    await pressControl(/^Plant doctor/);

    expect(screen.getByText('Add a plant in the Garden first.')).toBeOnTheScreen();
  });
});
