import type { ApiClient } from '@/lib/api/apiClient';
import { getEntitlement, verifyReceipt } from '@/lib/api/entitlementApi';
import type { Billing, Purchase } from '@/lib/platform/billing';

import { setEntitlement, useEntitlementStore } from './entitlementStore';

/** Asks the server whether the account has Pro, and caches the answer. A failure leaves the cache as it is. */
export async function refreshEntitlement(api: ApiClient): Promise<boolean> {
  const entitlementBeforeRequest = useEntitlementStore.getState();
  const entitlement = await getEntitlement(api);
  // A purchase that was verified during the request is newer than a negative answer.
  const isOutdated = !entitlement.pro && useEntitlementStore.getState() !== entitlementBeforeRequest;
  if (!isOutdated) setEntitlement(entitlement);
  return useEntitlementStore.getState().pro;
}

/** Unlocks the account with `purchase`, then finishes it with the store. Rejects only if the verification fails. */
export async function redeemPurchase(api: ApiClient, billing: Billing, purchase: Purchase): Promise<void> {
  setEntitlement(await verifyReceipt(api, purchase));
  // A purchase that stays unfinished is redeemed again at the next launch.
  await billing.finishPurchase(purchase).catch(console.warn);
}

export async function redeemUnfinishedPurchase(api: ApiClient, billing: Billing): Promise<void> {
  const purchase = await billing.getUnfinishedPurchase();
  if (purchase) await redeemPurchase(api, billing, purchase);
}
