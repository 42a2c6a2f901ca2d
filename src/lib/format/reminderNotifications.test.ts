import { computeReminderWindow } from '@/lib/domain/reminders';
import { buildCareTask } from '@dev/testing/builders';

import { createDateFormatter } from './dateFormatter';
import { buildReminderNotifications } from './reminderNotifications';

function buildNotifications(fields) {
  const reminderWindow = computeReminderWindow([buildCareTask({ reminder: true, ...fields })], '2026-08-11T09:00');
  return buildReminderNotifications(
    reminderWindow,
    { north: 'North plot' },
    createDateFormatter('en-US', '2026-08-11', true),
  );
}

const listTriggerTimes = (fields) => buildNotifications(fields).map(({ triggerTimeMs }) => new Date(triggerTimeMs));

afterEach(() => setTimeZone('UTC'));

it('names the task, its plant, its rule and its note', () => {
  const [notification] = buildNotifications({ plantId: 'north', repeat: 'everyN', repeatN: 2, note: '80 gal' });

  expect(notification).toMatchObject({ title: 'Water North plot', body: '18:00, every 2 days. 80 gal' });
});

it('fires at 07:00 on both sides of the clock change in Auckland', () => {
  setTimeZone('Pacific/Auckland');

  const times = listTriggerTimes({
    dueAt: '2026-09-25T07:00',
    repeat: 'everyN',
    repeatN: 3,
    repeatEndDate: '2026-10-01',
  });

  expect(times).toEqual([
    new Date('2026-09-25T07:00+12:00'),
    new Date('2026-09-28T07:00+13:00'),
    new Date('2026-10-01T07:00+13:00'),
  ]);
});

it('fires an hour later when a clock change skips the set time', () => {
  setTimeZone('Pacific/Auckland');

  expect(listTriggerTimes({ dueAt: '2026-09-27T02:30' })).toEqual([new Date('2026-09-27T03:30+13:00')]);
});

it('asks the grower to open the app when the window cuts a series short', () => {
  expect(buildNotifications({ repeat: 'daily' }).at(-1)).toMatchObject({
    date: '2026-10-10',
    body: 'This is your last reminder for now. Open Overtop to keep them coming.',
  });
});
