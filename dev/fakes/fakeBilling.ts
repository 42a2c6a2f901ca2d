import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Billing, Purchase } from '@/lib/platform/billing';

/** The purchase is stored, because a store account outlives both a restart and "Delete my data". */
const PURCHASE_STORAGE_KEY = 'dev.fakePurchase';

export type FakeStoreMode = 'purchased' | 'cancelled' | 'failed' | 'pending' | 'unavailable';

export interface FakeBilling extends Billing {
  getMode(): FakeStoreMode;
  /** Sets how the following purchases end. */
  setMode(mode: FakeStoreMode): void;
  /** Completes a payment outside the app, as when a pending purchase is approved. */
  completePayment(): Promise<void>;
}

async function readPurchase(): Promise<Purchase | null> {
  return JSON.parse((await AsyncStorage.getItem(PURCHASE_STORAGE_KEY)) ?? 'null');
}

async function writePurchase(purchase: Purchase): Promise<void> {
  await AsyncStorage.setItem(PURCHASE_STORAGE_KEY, JSON.stringify(purchase));
}

async function getOrCreatePurchase(): Promise<Purchase> {
  const transactionId = randomUUID();
  const purchase = (await readPurchase()) ?? {
    billingProvider: 'apple',
    receipt: `dev:${transactionId}`,
    transactionId,
    isFinished: false,
  };
  await writePurchase(purchase);
  return purchase;
}

/** A store that charges nothing. Only the dev server accepts its receipts. */
export function createFakeBilling(initialMode: FakeStoreMode = 'purchased'): FakeBilling {
  const listeners = new Set<() => void>();
  let mode = initialMode;

  function assertStoreResponds(): void {
    if (mode === 'failed' || mode === 'unavailable') throw new Error(`fake store mode is ${mode}`);
  }

  return {
    getProduct: async () => (mode === 'unavailable' ? null : { displayPrice: '$19.99' }),

    async purchase() {
      assertStoreResponds();
      if (mode === 'cancelled' || mode === 'pending') return { status: mode };
      return { status: 'purchased', purchase: await getOrCreatePurchase() };
    },

    async restore() {
      if (mode === 'unavailable') return { status: 'storeUnavailable' };
      assertStoreResponds();
      if (mode === 'cancelled' || mode === 'pending') return { status: mode };
      const purchase = await readPurchase();
      return purchase ? { status: 'purchased', purchase } : { status: 'notFound' };
    },

    finishPurchase: (purchase) => writePurchase({ ...purchase, isFinished: true }),

    async getUnfinishedPurchase() {
      const purchase = await readPurchase();
      return purchase?.isFinished ? null : purchase;
    },

    subscribeToPurchases(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    getMode: () => mode,

    setMode(nextMode) {
      mode = nextMode;
    },

    async completePayment() {
      mode = 'purchased';
      await getOrCreatePurchase();
      listeners.forEach((listener) => listener());
    },
  };
}
