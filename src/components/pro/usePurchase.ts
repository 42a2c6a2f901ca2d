import { useQuery } from '@tanstack/react-query';
import { useState, type ComponentProps } from 'react';

import type { Notice } from '@/components/ui/Notice';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRequireAccount } from '@/hooks/useRequireAccount';
import { useServices } from '@/hooks/useServices';
import { playSuccessHaptic } from '@/lib/platform/haptics';
import { showToast } from '@/stores/toastStore';

import { runPurchaseFlow, type PurchaseAction, type PurchaseOutcome } from './purchaseFlow';

type PurchaseNotice = ComponentProps<typeof Notice>;

const NOTICES: Record<Exclude<PurchaseOutcome, 'unlocked' | 'alreadyPro'> | 'offline', PurchaseNotice> = {
  pending: { tone: 'info', message: 'Your payment is pending. Pro unlocks by itself once the store confirms it.' },
  cancelled: { tone: 'info', message: 'Cancelled. You have not been charged.' },
  notFound: {
    tone: 'warning',
    message: 'No purchase to restore. Use the Overtop account or the store account that bought Pro.',
  },
  storeFailed: { tone: 'error', message: 'The store could not complete that. Try again: it never charges twice.' },
  storeUnavailable: {
    tone: 'warning',
    message: 'The store is unavailable here right now. If your account has Pro, you can still restore it.',
  },
  serverUnreachable: {
    tone: 'error',
    message: 'Could not reach Overtop. Check your connection and try again.',
  },
  signedOut: { tone: 'warning', message: 'You have been signed out, and not charged. Tap again to sign in.' },
  unverified: {
    tone: 'warning',
    message: 'The store has your purchase, but Overtop could not confirm it yet. Tap Restore purchase when online.',
  },
  rejected: { tone: 'error', message: 'The store refunded that purchase, or its receipt is not valid.' },
  offline: { tone: 'offline', message: 'You are offline. Buying and restoring need a connection.' },
};

interface PurchaseControls {
  /** Null until the store has answered, and where it is unavailable. */
  displayPrice: string | null;
  /** How the last attempt ended, unless it unlocked Pro. */
  outcomeNotice: PurchaseNotice | null;
  /** Why an attempt would not work now. */
  availabilityNotice: PurchaseNotice | null;
  pendingAction: PurchaseAction | null;
  runAction: (action: PurchaseAction) => void;
}

export function usePurchase(): PurchaseControls {
  const { api, billing } = useServices();
  const requireAccount = useRequireAccount();
  const isOnline = useIsOnline();
  const product = useQuery({ queryKey: ['proProduct', isOnline], queryFn: () => billing.getProduct() });
  const [lastAction, setLastAction] = useState<PurchaseAction | null>(null);
  const [outcomeNotice, setOutcomeNotice] = useState<PurchaseNotice | null>(null);

  const storeAction = useAsyncAction(async (action: PurchaseAction) => {
    setLastAction(action);
    setOutcomeNotice(null);
    // The grower must see the price before being asked for an account or a payment.
    if (action === 'purchase' && !product.data) return product.refetch();
    if (!(await requireAccount())) return;

    const outcome = await runPurchaseFlow(api, billing, action);
    if (outcome !== 'unlocked' && outcome !== 'alreadyPro') return setOutcomeNotice(NOTICES[outcome]);
    playSuccessHaptic();
    showToast(action === 'purchase' && outcome === 'unlocked' ? 'Pro is yours for life' : 'Pro is restored');
  });

  function getAvailabilityNotice(): PurchaseNotice | null {
    if (!isOnline) return NOTICES.offline;
    return product.isPending || product.data ? null : NOTICES.storeUnavailable;
  }

  return {
    displayPrice: product.data?.displayPrice ?? null,
    outcomeNotice,
    availabilityNotice: getAvailabilityNotice(),
    pendingAction: storeAction.isPending ? lastAction : null,
    runAction: storeAction.runAction,
  };
}
