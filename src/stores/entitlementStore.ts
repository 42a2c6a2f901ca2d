import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Entitlement } from '@/lib/api/generated/types.gen';

import { createPersistOptions } from './persistOptions';

const FREE_ENTITLEMENT: Entitlement = { pro: false, purchaseId: null, purchasedAt: null };

/** The server's last answer, cached so that Pro works offline. */
export const useEntitlementStore = create<Entitlement>()(
  persist(() => FREE_ENTITLEMENT, createPersistOptions('overtop.entitlement')),
);

export function useIsPro(): boolean {
  return useEntitlementStore((entitlement) => entitlement.pro);
}

export function setEntitlement(entitlement: Entitlement): void {
  useEntitlementStore.setState(entitlement);
}

export function clearEntitlement(): void {
  setEntitlement(FREE_ENTITLEMENT);
}
