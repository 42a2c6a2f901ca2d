import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { MIN_TARGET_SIZE } from '@/theme/tokens';

/** The rules that carry over from the browser's markup to a phone. */
const AXE_RULES = [
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-required-attr',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'image-alt',
  'label',
  'link-name',
  'nested-interactive',
  'role-img-alt',
];

const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab', 'textbox'] as const;

async function listSmallTargets(page: Page) {
  const controls = CONTROL_ROLES.map((role) => page.getByRole(role)).reduce((first, second) => first.or(second));
  const targets = await controls.evaluateAll((elements) =>
    elements.map((element: HTMLElement) => ({
      name: element.ariaLabel ?? element.textContent,
      width: element.offsetWidth,
      height: element.offsetHeight,
    })),
  );
  return targets
    .filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE)
    .map(({ name, width, height }) => `target-size: "${name}" is ${width} × ${height}`);
}

/** Returns one line for each unlabelled control, text under 4.5:1 contrast, and target under 44 pt. */
export async function auditAccessibility(page: Page) {
  // axe cannot compute contrast over a picture, and would skip all text that lies on a glow or a chart.
  await page.addStyleTag({ content: 'svg, :has(> img[src*="glow"]) { visibility: hidden }' });
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().withRules(AXE_RULES).analyze();
  const findings = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
  );
  return [...findings, ...(await listSmallTargets(page))];
}
