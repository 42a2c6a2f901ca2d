import { describe, expect, it } from 'vitest';
import { calculateFingerprint } from './appleReceipt';
import { BILLING_PROVIDERS } from './receipt';
import { createStoreReceiptVerifier } from './storeReceipts';
import {
  generateAppleChain,
  generateGoogleKeyPair,
  signAppleReceipt,
  signGoogleReceipt,
} from '../testing/signedReceipts';

const appleChain = await generateAppleChain();
const googleKeyPair = generateGoogleKeyPair();
const verifyReceipt = createStoreReceiptVerifier(
  googleKeyPair.base64PublicKey,
  await calculateFingerprint(appleChain.root.certificate),
);

function replaceInJws(jws: string, searchText: string, replacement: string) {
  const [header = '', payload = '', signature] = jws.split('.');
  const editedSegments = [header, payload].map((segment) => {
    const json = Buffer.from(segment, 'base64url').toString();
    return Buffer.from(json.replace(searchText, replacement)).toString('base64url');
  });
  return [...editedSegments, signature].join('.');
}

describe('Apple receipts', () => {
  it('returns the original transaction of a valid receipt', async () => {
    const purchase = await verifyReceipt('apple', await signAppleReceipt(appleChain));

    expect(purchase).toEqual({ purchaseId: '2000000123', purchasedAt: new Date('2024-05-01T12:00:00Z') });
  });

  it('accepts the Sandbox environment, which App Review uses', async () => {
    const purchase = await verifyReceipt('apple', await signAppleReceipt(appleChain, { environment: 'Sandbox' }));

    expect(purchase.purchaseId).toBe('2000000123');
  });

  it.each([
    ['payload', '2000000123', '2000000124'],
    ['algorithm', '"ES256"', '"none"'],
  ])('rejects an altered %s', async (_part, searchText, replacement) => {
    const receipt = replaceInJws(await signAppleReceipt(appleChain), searchText, replacement);

    await expect(verifyReceipt('apple', receipt)).rejects.toMatchObject({ reason: 'invalidSignature' });
  });

  it('rejects a chain with another root', async () => {
    const receipt = await signAppleReceipt(await generateAppleChain());

    await expect(verifyReceipt('apple', receipt)).rejects.toMatchObject({ reason: 'invalidSignature' });
  });

  it('trusts only Apple Root CA G3 by default', async () => {
    const verifyWithDefaultRoot = createStoreReceiptVerifier(googleKeyPair.base64PublicKey);

    const result = verifyWithDefaultRoot('apple', await signAppleReceipt(appleChain));

    await expect(result).rejects.toHaveProperty('cause.message', expect.stringContaining('must be 63343abfb89a6a03'));
  });

  it.each([
    [{ bundleId: 'app.other' }, 'wrongApp'],
    [{ productId: 'app.overtop.tip' }, 'wrongProduct'],
    [{ revocationDate: 1717200000000 }, 'revoked'],
  ])('rejects %o as %s', async (overrides, reason) => {
    const receipt = await signAppleReceipt(appleChain, overrides);

    await expect(verifyReceipt('apple', receipt)).rejects.toMatchObject({ reason });
  });
});

describe('Google receipts', () => {
  it('returns the purchase token of a valid receipt', async () => {
    const purchase = await verifyReceipt('google', signGoogleReceipt(googleKeyPair));

    expect(purchase).toEqual({ purchaseId: 'token-123', purchasedAt: new Date('2024-05-01T12:00:00Z') });
  });

  it('accepts a promo code purchase, which has no orderId', async () => {
    const purchase = await verifyReceipt('google', signGoogleReceipt(googleKeyPair, { orderId: undefined }));

    expect(purchase.purchaseId).toBe('token-123');
  });

  it('rejects an altered purchase', async () => {
    const receipt = signGoogleReceipt(googleKeyPair).replace('token-123', 'token-124');

    await expect(verifyReceipt('google', receipt)).rejects.toMatchObject({ reason: 'invalidSignature' });
  });

  it('rejects a signature made with another key', async () => {
    const receipt = signGoogleReceipt(generateGoogleKeyPair());

    await expect(verifyReceipt('google', receipt)).rejects.toMatchObject({ reason: 'invalidSignature' });
  });

  it.each([
    [{ packageName: 'app.other' }, 'wrongApp'],
    [{ productId: 'app.overtop.tip' }, 'wrongProduct'],
    [{ purchaseState: 1 }, 'revoked'],
    [{ purchaseState: 2 }, 'revoked'],
    [{ purchaseState: 4 }, 'pending'],
  ])('rejects %o as %s', async (overrides, reason) => {
    const receipt = signGoogleReceipt(googleKeyPair, overrides);

    await expect(verifyReceipt('google', receipt)).rejects.toMatchObject({ reason });
  });

  it('names the environment variable when the public key is malformed', () => {
    expect(() => createStoreReceiptVerifier('not a key')).toThrow('GOOGLE_PLAY_PUBLIC_KEY');
  });
});

describe.each(BILLING_PROVIDERS)('unsigned %s receipts', (billingProvider) => {
  it.each(['dev:purchase-1', '', 'null', '{}', 'a.b.c'])('rejects %j', async (receipt) => {
    await expect(verifyReceipt(billingProvider, receipt)).rejects.toMatchObject({ reason: 'invalidSignature' });
  });
});
