import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createLogger } from '../../logger';
import { buildEmail, PASSWORD } from '../../testing/accounts';
import { createAuthenticatedClient, createClient, createTestApp } from '../../testing/testServer';
import { calculateFingerprint } from './receipts/appleReceipt';
import { createStoreReceiptVerifier } from './receipts/storeReceipts';
import {
  generateAppleChain,
  generateGoogleKeyPair,
  signAppleReceipt,
  signGoogleReceipt,
} from './testing/signedReceipts';

const appleChain = await generateAppleChain();
const googleKeyPair = generateGoogleKeyPair();
const appleRootFingerprint = await calculateFingerprint(appleChain.root.certificate);
const app = createTestApp({
  verifyReceipt: createStoreReceiptVerifier(googleKeyPair.base64PublicKey, appleRootFingerprint),
  logger: createLogger('silent'),
});

function buildVerifyRequest(overrides = {}) {
  const receipt = signGoogleReceipt(googleKeyPair, { purchaseToken: randomUUID(), ...overrides });
  return { billingProvider: 'google', receipt };
}

async function createVerifiedClient(request = buildVerifyRequest()) {
  const client = await createAuthenticatedClient(app);
  await client.post('/entitlement/verify', request);
  return client;
}

async function createVerifiedClients(request, clientCount) {
  const clients = [];
  for (let index = 0; index < clientCount; index++) clients.push(await createVerifiedClient(request));
  return clients;
}

async function hasPro(client) {
  const { body } = await client.get('/entitlement');
  return body.pro;
}

async function signUp(client = createClient(app)) {
  const credentials = { email: buildEmail(), password: PASSWORD };
  await client.post('/auth/signup', credentials);
  return credentials;
}

async function logIn(credentials, client = createClient(app)) {
  const { body: tokens } = await client.post('/auth/login', credentials);
  return createClient(app, tokens);
}

describe('GET /entitlement', () => {
  it('reports no Pro for a new account', async () => {
    const client = await createAuthenticatedClient(app);

    const { body } = await client.get('/entitlement');

    expect(body).toEqual({ pro: false, purchaseId: null, purchasedAt: null });
  });

  it('reports Pro on a second device', async () => {
    const credentials = await signUp(await createVerifiedClient());

    expect(await hasPro(await logIn(credentials))).toBe(true);
  });
});

describe('POST /entitlement/verify', () => {
  it.each([
    ['apple', () => signAppleReceipt(appleChain), '2000000123'],
    ['google', () => signGoogleReceipt(googleKeyPair), 'token-123'],
  ])('grants Pro for a valid %s receipt', async (billingProvider, signReceipt, purchaseId) => {
    const client = await createAuthenticatedClient(app);

    const { body } = await client.post('/entitlement/verify', { billingProvider, receipt: await signReceipt() });

    expect(body).toEqual({ pro: true, purchaseId, purchasedAt: '2024-05-01T12:00:00.000Z' });
  });

  describe.each([
    ['a dev: receipt', { billingProvider: 'apple', receipt: 'dev:purchase-1' }, 'invalid_receipt'],
    ['another product', buildVerifyRequest({ productId: 'app.overtop.tip' }), 'invalid_receipt'],
    ['a pending purchase', buildVerifyRequest({ purchaseState: 4 }), 'purchase_pending'],
    ['a refunded purchase', buildVerifyRequest({ purchaseState: 2 }), 'purchase_revoked'],
  ])('with %s', (_description, request, code) => {
    it(`answers 422 ${code}`, async () => {
      const client = await createAuthenticatedClient(app);

      expect(await client.post('/entitlement/verify', request)).toMatchObject({ status: 422, body: { code } });
    });

    it('does not grant Pro', async () => {
      expect(await hasPro(await createVerifiedClient(request))).toBe(false);
    });
  });

  it('keeps Pro when a later receipt is rejected', async () => {
    const client = await createVerifiedClient();

    await client.post('/entitlement/verify', { billingProvider: 'google', receipt: 'truncated' });

    expect(await hasPro(client)).toBe(true);
  });

  it('answers 413 for an oversized receipt', async () => {
    const client = await createAuthenticatedClient(app);

    const { status } = await client.post('/entitlement/verify', { billingProvider: 'apple', receipt: 'a'.repeat(1e5) });

    expect(status).toBe(413);
  });

  it('restores Pro to a new account after DELETE /me', async () => {
    const request = buildVerifyRequest();
    const firstClient = await createVerifiedClient(request);
    expect(await firstClient.delete('/me')).toMatchObject({ status: 204 });

    expect(await hasPro(await createVerifiedClient(request))).toBe(true);
  });
});

describe('the limit of five accounts per purchase', () => {
  it('moves Pro from the least recent account to a sixth', async () => {
    const clients = await createVerifiedClients(buildVerifyRequest(), 6);

    expect(await Promise.all(clients.map(hasPro))).toEqual([false, true, true, true, true, true]);
  });

  it('counts an account as most recent when it presents the receipt again', async () => {
    const request = buildVerifyRequest();
    const clients = await createVerifiedClients(request, 5);

    await clients[0].post('/entitlement/verify', request);
    await createVerifiedClient(request);

    expect(await Promise.all(clients.map(hasPro))).toEqual([true, false, true, true, true]);
  });

  it('holds for concurrent requests', async () => {
    const request = buildVerifyRequest();

    const clients = await Promise.all(Array.from({ length: 12 }, () => createVerifiedClient(request)));

    expect((await Promise.all(clients.map(hasPro))).filter(Boolean)).toHaveLength(5);
  });

  it('does not affect other purchases', async () => {
    const client = await createVerifiedClient();

    await createVerifiedClients(buildVerifyRequest(), 6);

    expect(await hasPro(client)).toBe(true);
  });
});

describe('a guest with Pro who signs in', () => {
  it('transfers Pro to the account', async () => {
    const credentials = await signUp();

    const client = await logIn(credentials, await createVerifiedClient());

    expect(await hasPro(client)).toBe(true);
  });

  it('keeps Pro when the account already has the same purchase', async () => {
    const request = buildVerifyRequest();
    const credentials = await signUp(await createVerifiedClient(request));

    const client = await logIn(credentials, await createVerifiedClient(request));

    expect(await hasPro(client)).toBe(true);
  });
});
