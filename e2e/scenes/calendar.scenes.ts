import { TASK_TYPES } from '@/lib/domain/records';
import { buildCareTask, buildCompetition, TODAY } from '@dev/testing/builders';

import type { Device } from '../support/device';
import { test } from '../support/fixtures';
import { longNameGarden, longNamePlant, northPlot } from '../support/sampleGarden';
import { plannedGarden, sampleTasks, swipeTaskRow } from '../support/sampleTasks';
import { defineScene } from '../support/scene';

const [series] = sampleTasks;

const manyTaskGarden = {
  now: longNameGarden.now,
  records: {
    plant: [longNamePlant],
    careTask: [
      ...TASK_TYPES.map((type, index) =>
        buildCareTask({
          type,
          plantId: index < 2 ? longNamePlant.id : null,
          dueAt: `${TODAY}T${index === 0 ? '06' : '18'}:30`,
          reminder: index < 2,
          note: index === 1 ? 'Fish and kelp at the stump, then calcium on the leaves. '.repeat(8) : '',
        }),
      ),
      buildCareTask({ type: 'prune', dueAt: '2026-08-08T17:00', note: 'Tertiary vines' }),
    ],
    competition: [buildCompetition({ name: 'Greater Mammoth Hollow Giant Pumpkin Festival and Regatta', date: TODAY })],
  },
};

/** The app reads the permission again when it returns to the foreground. */
async function blockNotifications({ page }: Device) {
  await page.evaluate(() => {
    globalThis.overtopServices.notifications.permission = 'blocked';
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await page.getByRole('button', { name: 'Open phone settings' }).waitFor();
}

async function openTimeSheet(device: Device) {
  await device.launchApp(`/tasks/${series.id}/edit`, plannedGarden);
  await device.pressControl(/^Time:/);
}

defineScene('calendar-empty', (device) => device.launchApp('/calendar', { now: plannedGarden.now }));

defineScene('calendar-filled', (device) => device.launchApp('/calendar', plannedGarden));

defineScene('calendar-weigh-off-day', (device) => device.launchApp('/calendar?date=2026-08-29', plannedGarden));

defineScene(
  'calendar-crowded-denied',
  async (device) => {
    await device.launchApp('/calendar', manyTaskGarden);
    await blockNotifications(device);
  },
  { height: 1500 },
);

defineScene('calendar-options-sheet', async (device) => {
  await device.launchApp('/calendar', plannedGarden);
  await device.pressControl('Options for Water North plot');
});

defineScene('calendar-delete-sheet', async (device) => {
  await device.launchApp('/calendar', plannedGarden);
  await swipeTaskRow(device, /^Fertilize Barn side/);
});

defineScene('calendar-garden-card', (device) => device.launchApp('/', plannedGarden));

defineScene('calendar-plant-section', (device) => device.launchApp(`/plants/${northPlot.id}`, plannedGarden));

defineScene('calendar-settings-denied', async (device) => {
  await device.launchApp('/settings');
  await blockNotifications(device);
  await device.page.getByRole('button', { name: 'Open phone settings' }).scrollIntoViewIfNeeded();
});

defineScene('task-form-new', (device) => device.launchApp('/tasks/new', { now: plannedGarden.now }));

defineScene('task-form-invalid', async (device) => {
  await device.launchApp(`/tasks/${series.id}/edit`, plannedGarden);
  await device.enterText('Repeat every', '0');
  await device.pressControl('Save task');
});

defineScene('task-note-form', (device) => device.launchApp(`/tasks/${series.id}/note?date=${TODAY}`, plannedGarden));

defineScene('task-time-sheet', openTimeSheet);

test.describe('with a 24-hour clock', () => {
  test.use({ locale: 'de-DE' });

  defineScene('task-time-sheet-24-hour', openTimeSheet);
});
