import { describe, expect, it } from 'vitest';
import { calculateFingerprint, decodeAppleReceipt } from './appleReceipt';
import { generateAppleChain, signAppleReceipt, type AppleChain } from '../testing/signedReceipts';

const chain = await generateAppleChain();
const otherChain = await generateAppleChain();

async function signAndDecode(signingChain: AppleChain, overrides = {}) {
  const rootFingerprint = await calculateFingerprint(signingChain.root.certificate);
  return decodeAppleReceipt(await signAppleReceipt(signingChain, overrides), rootFingerprint);
}

describe('decodeAppleReceipt with a trusted root', () => {
  it('rejects an intermediate that the root did not sign', async () => {
    const result = signAndDecode({ ...otherChain, root: chain.root });

    await expect(result).rejects.toThrow('certificate "CN=Intermediate" is not signed by "CN=Root"');
  });

  it('rejects a leaf that the intermediate did not sign', async () => {
    const result = signAndDecode({ ...chain, leaf: otherChain.leaf });

    await expect(result).rejects.toThrow('certificate "CN=Leaf" is not signed by "CN=Intermediate"');
  });

  it('rejects a JWS signed with a key other than that of the leaf', async () => {
    const result = signAndDecode({ ...chain, leaf: { ...chain.leaf, privateKey: otherChain.leaf.privateKey } });

    await expect(result).rejects.toThrow('signature verification failed');
  });

  it('rejects a leaf without the receipt signing extension', async () => {
    const result = signAndDecode(await generateAppleChain({ leafOid: '1.2.3.4' }));

    await expect(result).rejects.toThrow('certificate "CN=Leaf" lacks extension 1.2.840.113635.100.6.11.1');
  });

  it('rejects an intermediate without the WWDR extension', async () => {
    const result = signAndDecode(await generateAppleChain({ intermediateOid: '1.2.3.4' }));

    await expect(result).rejects.toThrow('certificate "CN=Intermediate" lacks extension 1.2.840.113635.100.6.2.1');
  });

  it('rejects an intermediate that is not a certificate authority', async () => {
    const result = signAndDecode(await generateAppleChain({ isIntermediateCa: false }));

    await expect(result).rejects.toThrow('certificate "CN=Intermediate" is not a certificate authority');
  });

  it.each(['2023-12-31T23:59:59.000Z', '2025-01-01T00:00:01.000Z'])(
    'rejects signedDate %s, outside the validity period of the chain',
    async (signedDate) => {
      const result = signAndDecode(chain, { signedDate: Date.parse(signedDate) });

      await expect(result).rejects.toThrow(`is not valid at signedDate ${signedDate}`);
    },
  );

  it('accepts a chain that expired after signedDate', async () => {
    const purchase = await signAndDecode(chain, { signedDate: Date.parse('2024-12-31T00:00:00Z') });

    expect(purchase.state).toBe('purchased');
  });
});
