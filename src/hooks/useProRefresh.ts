import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { subscribeToForeground } from '@/lib/platform/foreground';
import { redeemUnfinishedPurchase, refreshEntitlement } from '@/stores/entitlementActions';
import { useAccount } from '@/stores/sessionStore';

import { LEADERBOARD_QUERY_SCOPE, usePublishedEntries } from './usePublishedEntries';
import { useServices } from './useServices';

/** Keeps the cached entitlement and leaderboard current: at launch, at sign-in, on foreground and on reconnect. */
export function useProRefresh(): void {
  const { api, billing, network } = useServices();
  const queryClient = useQueryClient();
  const userId = useAccount()?.userId;
  usePublishedEntries();

  useEffect(() => {
    if (userId === undefined) return;

    function checkEntitlement(): void {
      // A failure changes nothing, and the next trigger repeats the check.
      void Promise.allSettled([refreshEntitlement(api), redeemUnfinishedPurchase(api, billing)]);
    }

    function refreshProData(): void {
      checkEntitlement();
      void queryClient.refetchQueries({ queryKey: [LEADERBOARD_QUERY_SCOPE], type: 'active', stale: true });
    }

    checkEntitlement();
    const unsubscribeFunctions = [
      billing.subscribeToPurchases(checkEntitlement),
      subscribeToForeground(refreshProData),
      network.subscribeToChanges((isOnline) => isOnline && refreshProData()),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [api, billing, network, queryClient, userId]);
}
