import { test as baseTest, expect, type BrowserContext } from '@playwright/test';

import { Device } from './device';

interface Fixtures {
  /** Each call adds a phone with nothing stored. An uncaught error on any of them fails the test. */
  createDevice: () => Promise<Device>;
  device: Device;
}

export const test = baseTest.extend<Fixtures>({
  createDevice: async ({ browser }, provideFixture) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];
    await provideFixture(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      return new Device(page);
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
  device: async ({ createDevice }, provideFixture) => provideFixture(await createDevice()),
  page: async ({ device }, provideFixture) => provideFixture(device.page),
});

export { expect };
