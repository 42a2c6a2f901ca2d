import { auditAccessibility } from './accessibility';
import type { Device } from './device';
import { expect, test } from './fixtures';

const SCREENSHOT_DIRECTORY = 'screenshots';
const COLOR_SCHEMES = ['dark', 'light'] as const;
const PHONES = [
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
];
const LAYOUT_DELAY_MS = 250;
/** Tall enough that the audit sees the whole of a screen that scrolls. */
const AUDIT_HEIGHT = 1800;

interface SceneOptions {
  /** Replaces the phones' heights, to show the whole of a screen that scrolls. */
  height?: number;
  /** The scene shows a skeleton, so it does not wait for the content. */
  isLoading?: boolean;
}

async function emulatePhone({ page }: Device, phone: (typeof PHONES)[number], colorScheme: 'dark' | 'light') {
  await page.setViewportSize(phone);
  await page.emulateMedia({ colorScheme });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: phone.insets });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

async function captureScene(device: Device, name: string, options: SceneOptions) {
  for (const phone of PHONES) {
    for (const colorScheme of COLOR_SCHEMES) {
      await emulatePhone(device, { ...phone, height: options.height ?? phone.height }, colorScheme);
      await device.page.screenshot({ path: `${SCREENSHOT_DIRECTORY}/${name}.${phone.width}.${colorScheme}.png` });
    }
  }
}

/** Contrast depends on the scheme and target size on the width, so one pass per scheme covers both. */
async function auditScene(device: Device) {
  for (const [index, colorScheme] of COLOR_SCHEMES.entries()) {
    await emulatePhone(device, { ...PHONES[index], height: AUDIT_HEIGHT }, colorScheme);
    expect(await auditAccessibility(device.page)).toEqual([]);
  }
}

/** Declares one state of one screen. The screenshots project captures it, and the accessibility project audits it. */
export function defineScene(
  name: string,
  arrangeScene: (device: Device) => Promise<unknown>,
  options: SceneOptions = {},
) {
  test(name, async ({ device }, testInfo) => {
    await arrangeScene(device);
    if (!options.isLoading) await expect(device.page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    if (testInfo.project.name === 'screenshots') await captureScene(device, name, options);
    else await auditScene(device);
  });
}
