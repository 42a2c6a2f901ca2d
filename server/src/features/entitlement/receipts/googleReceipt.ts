import { createPublicKey, verify, type KeyObject } from 'node:crypto';
import { z } from 'zod';
import { StartupError } from '../../../startup';
import type { SignedPurchase } from './receipt';

/** Purchase.getOriginalJson() and Purchase.getSignature() of the Play Billing Library. */
const receiptSchema = z.object({ originalJson: z.string(), signature: z.string() });

const purchaseSchema = z.object({
  packageName: z.string(),
  productId: z.string(),
  purchaseToken: z.string().min(1),
  /** Unix time in milliseconds. */
  purchaseTime: z.number(),
  purchaseState: z.int(),
});

// The values of purchaseState in the JSON differ from the Purchase.PurchaseState constants of the Kotlin API.
const PURCHASE_STATE_PURCHASED = 0;
const PURCHASE_STATE_PENDING = 4;

/** Parses the licensing key as the Play Console shows it: a base64-encoded SubjectPublicKeyInfo. */
export function parseGooglePublicKey(base64Key: string): KeyObject {
  try {
    return createPublicKey({ key: Buffer.from(base64Key, 'base64'), format: 'der', type: 'spki' });
  } catch (cause) {
    throw new StartupError('GOOGLE_PLAY_PUBLIC_KEY must be the base64 RSA public key from the Play Console', { cause });
  }
}

/** Verifies the RSA-SHA1 signature of a Google Play purchase. Throws if it is invalid. */
export function decodeGoogleReceipt(receipt: string, publicKey: KeyObject): SignedPurchase {
  const { originalJson, signature } = receiptSchema.parse(JSON.parse(receipt));
  if (!verify('RSA-SHA1', Buffer.from(originalJson), publicKey, Buffer.from(signature, 'base64'))) {
    throw new Error('signature does not match originalJson under the configured public key');
  }
  const purchase = purchaseSchema.parse(JSON.parse(originalJson));

  return {
    appId: purchase.packageName,
    productId: purchase.productId,
    // orderId cannot identify a purchase: one made with a promo code has none.
    purchaseId: purchase.purchaseToken,
    purchasedAt: new Date(purchase.purchaseTime),
    state: mapPurchaseState(purchase.purchaseState),
  };
}

function mapPurchaseState(purchaseState: number): SignedPurchase['state'] {
  if (purchaseState === PURCHASE_STATE_PURCHASED) return 'purchased';
  if (purchaseState === PURCHASE_STATE_PENDING) return 'pending';
  return 'revoked';
}
