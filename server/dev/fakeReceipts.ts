import {
  ReceiptError,
  type BillingProvider,
  type VerifiedPurchase,
} from '../src/features/entitlement/receipts/receipt';

const FAKE_RECEIPT_PATTERN = /^dev:([\w.:-]{1,100})$/;

/** Accepts `dev:<purchaseId>`, the receipt of the app's fake billing, for either billing provider. */
export function verifyFakeReceipt(_billingProvider: BillingProvider, receipt: string): Promise<VerifiedPurchase> {
  const purchaseId = FAKE_RECEIPT_PATTERN.exec(receipt)?.[1];
  if (purchaseId === undefined) {
    return Promise.reject(new ReceiptError('invalidSignature', 'receipt must have the form dev:<purchaseId>'));
  }
  return Promise.resolve({ purchaseId, purchasedAt: new Date() });
}
