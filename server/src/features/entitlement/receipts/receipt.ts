export const BILLING_PROVIDERS = ['apple', 'google'] as const;

export type BillingProvider = (typeof BILLING_PROVIDERS)[number];

export interface VerifiedPurchase {
  /** Unique within the billing provider, and identical in every restored receipt of the purchase. */
  purchaseId: string;
  purchasedAt: Date;
}

/** The content of a receipt with a valid store signature. It may still be for another app or product. */
export interface SignedPurchase extends VerifiedPurchase {
  appId: string;
  productId: string;
  state: 'purchased' | 'pending' | 'revoked';
}

type ReceiptErrorReason = 'invalidSignature' | 'wrongApp' | 'wrongProduct' | 'pending' | 'revoked';

export class ReceiptError extends Error {
  override readonly name = 'ReceiptError';
  readonly reason: ReceiptErrorReason;

  constructor(reason: ReceiptErrorReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.reason = reason;
  }
}

/** Resolves if `receipt` proves a completed purchase of Pro, and rejects with a ReceiptError otherwise. */
export type VerifyReceipt = (billingProvider: BillingProvider, receipt: string) => Promise<VerifiedPurchase>;
