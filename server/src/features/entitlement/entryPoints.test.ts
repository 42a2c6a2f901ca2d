import { expect, it } from 'vitest';
import { startEntryPoint } from '../../testing/entryPoints';
import { createAuthenticatedClient } from '../../testing/testServer';

it.each([
  ['src/main.ts', { code: 'invalid_receipt' }],
  ['dev/main.ts', { pro: true, purchaseId: 'purchase-1' }],
])('%s answers a dev: receipt with %j', async (entryPoint, expected) => {
  const { accessToken } = await createAuthenticatedClient();
  const server = await startEntryPoint(entryPoint);

  const response = await fetch(`${server.origin}/entitlement/verify`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${accessToken}`, 'Content-Type': 'application/json' },
    body: JSON.stringify({ billingProvider: 'apple', receipt: 'dev:purchase-1' }),
  });

  expect(await response.json()).toMatchObject(expected);
});
