import type { ApiClient } from '@/lib/api/apiClient';
import { ApiError, hasErrorCode } from '@/lib/api/apiError';
import type { Billing, Purchase } from '@/lib/platform/billing';
import { redeemPurchase, refreshEntitlement } from '@/stores/entitlementActions';

export type PurchaseAction = 'purchase' | 'restore';

export type PurchaseOutcome =
  | 'unlocked'
  | 'alreadyPro'
  | 'pending'
  | 'cancelled'
  | 'notFound'
  | 'storeFailed'
  | 'storeUnavailable'
  | 'serverUnreachable'
  | 'signedOut'
  | 'unverified'
  | 'rejected';

async function verifyPurchase(api: ApiClient, billing: Billing, purchase: Purchase): Promise<PurchaseOutcome> {
  try {
    await redeemPurchase(api, billing, purchase);
    return 'unlocked';
  } catch (error) {
    if (hasErrorCode(error, 'purchase_pending')) return 'pending';
    return hasErrorCode(error, 'invalid_receipt', 'purchase_revoked') ? 'rejected' : 'unverified';
  }
}

/** Buys or restores Pro for the signed-in account. */
export async function runPurchaseFlow(
  api: ApiClient,
  billing: Billing,
  action: PurchaseAction,
): Promise<PurchaseOutcome> {
  try {
    // Asking the server first prevents a second charge on another platform, and a charge that cannot be verified.
    if (await refreshEntitlement(api)) return 'alreadyPro';
    // A purchase stays restorable where the store no longer sells the product.
    if (action === 'purchase' && !(await billing.getProduct())) return 'storeUnavailable';
    const result = action === 'purchase' ? await billing.purchase() : await billing.restore();
    return result.status === 'purchased' ? await verifyPurchase(api, billing, result.purchase) : result.status;
  } catch (error) {
    if (hasErrorCode(error, 'unauthorized')) return 'signedOut';
    return error instanceof ApiError ? 'serverUnreachable' : 'storeFailed';
  }
}
