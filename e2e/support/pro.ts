import { PRO_ENTITLEMENT } from '@dev/testing/proEntitlement';

import type { Device, LaunchOptions } from './device';

/** Starts the app with Pro in its cache. The server knows nothing of it, so this suits screens that work offline. */
export async function launchWithCachedPro(device: Device, url: string, options?: LaunchOptions) {
  const storedValue = JSON.stringify({ state: PRO_ENTITLEMENT, version: 1 });
  await device.page.addInitScript((value) => localStorage.setItem('overtop.entitlement', value), storedValue);
  await device.launchApp(url, options);
}
