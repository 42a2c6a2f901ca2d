import type { StoreBillingModule, StorePurchase } from '@modules/store-billing';

import type { VerifyReceiptRequest } from '@/lib/api/generated/types.gen';

const PRO_PRODUCT_ID = 'app.overtop.pro';

export interface Product {
  /** In the currency and format of the grower's storefront. */
  displayPrice: string;
}

/** A paid purchase of Pro. */
export interface Purchase extends VerifyReceiptRequest {
  transactionId: string;
  isFinished: boolean;
}

export type PurchaseResult = { status: 'purchased'; purchase: Purchase } | { status: 'pending' | 'cancelled' };

export type RestoreResult = PurchaseResult | { status: 'notFound' | 'storeUnavailable' };

/** The store's side of the Pro purchase. A call rejects when the store reports a failure. */
export interface Billing {
  /** Resolves with null where there is no store, or the store does not offer Pro. */
  getProduct(): Promise<Product | null>;
  purchase(): Promise<PurchaseResult>;
  /** May prompt for the store's credentials, so it runs only at the grower's request. */
  restore(): Promise<RestoreResult>;
  /** Call after the server has verified the receipt. */
  finishPurchase(purchase: Purchase): Promise<void>;
  /** Never prompts. */
  getUnfinishedPurchase(): Promise<Purchase | null>;
  /** Calls `listener` when a payment completes outside `purchase`. Returns the function that unsubscribes. */
  subscribeToPurchases(listener: () => void): () => void;
}

/** `nativeModule` is null in a build without modules/store-billing. */
export function createStoreBilling(
  nativeModule: StoreBillingModule | null,
  billingProvider: Purchase['billingProvider'],
): Billing {
  function requireNativeModule(): StoreBillingModule {
    if (!nativeModule) throw new Error('nativeModule is null: this build does not contain StoreBilling');
    return nativeModule;
  }

  function toPurchaseResult({ receipt, transactionId, isFinished, isPending }: StorePurchase): PurchaseResult {
    if (isPending) return { status: 'pending' };
    return { status: 'purchased', purchase: { billingProvider, receipt, transactionId, isFinished } };
  }

  async function listProPurchases(): Promise<PurchaseResult[]> {
    const storePurchases = (await nativeModule?.listPurchases()) ?? [];
    return storePurchases.filter(({ productId }) => productId === PRO_PRODUCT_ID).map(toPurchaseResult);
  }

  return {
    getProduct: async () => nativeModule?.getProduct(PRO_PRODUCT_ID) ?? null,

    async purchase() {
      const result = await requireNativeModule().purchaseProduct(PRO_PRODUCT_ID);
      return result.status === 'purchased' ? toPurchaseResult(result.purchase) : result;
    },

    async restore() {
      if (!nativeModule) return { status: 'storeUnavailable' };
      if (!(await nativeModule.syncPurchases())) return { status: 'cancelled' };
      const results = await listProPurchases();
      return results.find(({ status }) => status === 'purchased') ?? results[0] ?? { status: 'notFound' };
    },

    async finishPurchase({ transactionId, isFinished }) {
      if (!isFinished) await requireNativeModule().finishPurchase(transactionId);
    },

    async getUnfinishedPurchase() {
      const paidResults = (await listProPurchases()).filter((result) => result.status === 'purchased');
      return paidResults.find(({ purchase }) => !purchase.isFinished)?.purchase ?? null;
    },

    subscribeToPurchases(listener) {
      const subscription = nativeModule?.addListener('onPurchasesChanged', listener);
      return () => subscription?.remove();
    },
  };
}
