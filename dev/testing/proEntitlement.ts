import type { Entitlement } from '@/lib/api/generated/types.gen';

export const PRO_ENTITLEMENT: Entitlement = {
  pro: true,
  purchaseId: 'test-purchase',
  purchasedAt: '2026-04-02T12:00:00.000Z',
};
