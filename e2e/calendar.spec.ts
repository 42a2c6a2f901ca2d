import { expect, test } from './support/fixtures';
import { plannedGarden, swipeTaskRow } from './support/sampleTasks';

test('acceptance 7: a task every 3 days has dots on days 0, 3 and 6', async ({ device, page }) => {
  await device.launchApp('/calendar', { now: '2026-08-24T09:00' });

  await device.pressControl('Add task');
  await device.pressControl('Custom', 'radio');
  await device.enterText('Repeat every', '3');
  await device.pressControl(/^Remind me/, 'switch');
  await device.pressControl('Save task');

  await expect(page.getByRole('radio').filter({ has: page.getByTestId('day-dot') })).toHaveText(['24', '27', '30']);
});

test.describe('a swipe on a repeating task', () => {
  test.beforeEach(async ({ device }) => {
    await device.launchApp('/calendar', plannedGarden);
    await swipeTaskRow(device, /^Water North plot/);
  });

  test('deletes the chosen date', async ({ device }) => {
    await device.pressControl(/^Only this one/);

    await expect(device.getText('1 of 2 done')).toBeVisible();
  });

  test('leaves it open for the next tap to mark done', async ({ device, page }) => {
    await page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 20, y: 20 } });
    await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
    await expect(device.getText('1 of 3 done')).toBeVisible();

    await device.pressControl(/^Water North plot/, 'checkbox');

    await expect(device.getText('2 of 3 done')).toBeVisible();
  });
});
