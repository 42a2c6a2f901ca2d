import { decodeAppleReceipt } from './appleReceipt';
import { decodeGoogleReceipt, parseGooglePublicKey } from './googleReceipt';
import { ReceiptError, type BillingProvider, type SignedPurchase, type VerifyReceipt } from './receipt';

/** The iOS bundle identifier and the Android package name. */
const APP_ID = 'app.overtop';
const PRO_PRODUCT_ID = 'app.overtop.pro';
/** SHA-256 fingerprint of "Apple Root CA - G3" (https://www.apple.com/certificateauthority/), valid until 2039. */
const APPLE_ROOT_CA_G3_FINGERPRINT = '63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179';

/** Creates the production verifier. It checks the stores' signatures locally and makes no network request. */
export function createStoreReceiptVerifier(
  googlePlayPublicKey: string,
  appleRootFingerprint: string = APPLE_ROOT_CA_G3_FINGERPRINT,
): VerifyReceipt {
  const googleKey = parseGooglePublicKey(googlePlayPublicKey);

  async function decodeReceipt(billingProvider: BillingProvider, receipt: string): Promise<SignedPurchase> {
    try {
      return billingProvider === 'apple'
        ? await decodeAppleReceipt(receipt, appleRootFingerprint)
        : decodeGoogleReceipt(receipt, googleKey);
    } catch (cause) {
      // Decoding performs no I/O, so every error from JSON, ASN.1 or JWS parsing describes the receipt.
      throw new ReceiptError('invalidSignature', `receipt has no valid ${billingProvider} signature`, { cause });
    }
  }

  return async (billingProvider, receipt) => {
    const purchase = await decodeReceipt(billingProvider, receipt);
    assertProPurchase(purchase);
    return { purchaseId: purchase.purchaseId, purchasedAt: purchase.purchasedAt };
  };
}

function assertProPurchase({ appId, productId, state }: SignedPurchase): void {
  if (appId !== APP_ID) {
    throw new ReceiptError('wrongApp', `appId must be ${APP_ID}, got ${appId}`);
  }
  if (productId !== PRO_PRODUCT_ID) {
    throw new ReceiptError('wrongProduct', `productId must be ${PRO_PRODUCT_ID}, got ${productId}`);
  }
  if (state !== 'purchased') {
    throw new ReceiptError(state, `state must be purchased, got ${state}`);
  }
}
