import { randomUUID } from 'node:crypto';
import { createAuthenticatedClient, database } from '../../../testing/testServer';
import type { Router } from '../../../http/router';
import { savePurchase } from '../purchases';

/** Returns a client that is signed in to a new guest account with Pro. */
export async function createProClient(app?: Router) {
  const client = await createAuthenticatedClient(app);
  await savePurchase(database, client.userId, 'apple', { purchaseId: randomUUID(), purchasedAt: new Date() });
  return client;
}
