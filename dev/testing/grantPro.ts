import { setEntitlement } from '@/stores/entitlementStore';

import { PRO_ENTITLEMENT } from './proEntitlement';

/** Caches Pro on the device. Call it before renderApp. */
export function grantPro(): void {
  setEntitlement(PRO_ENTITLEMENT);
}
