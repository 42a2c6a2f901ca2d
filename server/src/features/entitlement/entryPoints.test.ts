import { expect, it, onTestFinished } from 'vitest';
import { startServerProcess } from '../../../dev/serverProcess';
import { createAuthenticatedClient, databaseUrl, mediaDirectory } from '../../testing/testServer';
import { generateGoogleKeyPair } from './testing/signedReceipts';

it.each([
  ['src/main.ts', { code: 'invalid_receipt' }],
  ['dev/main.ts', { pro: true, purchaseId: 'purchase-1' }],
])('%s answers a dev: receipt with %j', async (entryPoint, expected) => {
  const { accessToken } = await createAuthenticatedClient();
  const server = await startServerProcess(['--import', 'tsx', entryPoint], {
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: mediaDirectory,
    GOOGLE_PLAY_PUBLIC_KEY: generateGoogleKeyPair().base64PublicKey,
  });
  onTestFinished(async () => {
    await server.stopProcess();
  });

  const response = await fetch(`${server.origin}/entitlement/verify`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${accessToken}`, 'Content-Type': 'application/json' },
    body: JSON.stringify({ billingProvider: 'apple', receipt: 'dev:purchase-1' }),
  });

  expect(await response.json()).toMatchObject(expected);
});
