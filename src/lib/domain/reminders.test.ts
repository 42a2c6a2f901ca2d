import { buildCareTask } from '@dev/testing/builders';

import { computeReminderWindow } from './reminders';

const NOW = '2026-08-11T09:00';
const series = buildCareTask({ dueAt: '2026-08-11T18:00', repeat: 'daily', reminder: true });

const listReminderTimes = (records) => computeReminderWindow(records, NOW).reminders.map(({ dueAt }) => dueAt);

describe('three daily reminders for 120 days', () => {
  const records = ['18:00', '07:00', '12:00'].map((time) =>
    buildCareTask({ dueAt: `2026-08-11T${time}`, repeat: 'daily', repeatEndDate: '2026-12-08', reminder: true }),
  );

  it('keeps 60 reminders', () => {
    expect(listReminderTimes(records)).toHaveLength(60);
  });

  it('orders them earliest first', () => {
    expect(listReminderTimes(records).slice(0, 3)).toEqual([
      '2026-08-11T12:00',
      '2026-08-11T18:00',
      '2026-08-12T07:00',
    ]);
  });

  it('reports the first one that did not fit', () => {
    expect(computeReminderWindow(records, NOW).firstOmitted.dueAt).toBe('2026-08-31T12:00');
  });
});

it('omits nothing from a series of exactly 60 dates', () => {
  expect(computeReminderWindow([{ ...series, repeatEndDate: '2026-10-09' }], NOW).firstOmitted).toBeNull();
});

it('fills the window although the time has passed today and tomorrow is skipped', () => {
  const records = [
    { ...series, dueAt: '2026-08-11T07:00' },
    buildCareTask({ seriesId: series.id, dueAt: '2026-08-12T07:00', isSkipped: true }),
  ];

  expect(computeReminderWindow(records, NOW).firstOmitted.dueAt).toBe('2026-10-12T07:00');
});

it('has no reminder for a date that is already done', () => {
  const done = buildCareTask({ seriesId: series.id, dueAt: series.dueAt, doneAt: '2026-08-11T08:00:00.000Z' });

  expect(listReminderTimes([series, done])[0]).toBe('2026-08-12T18:00');
});

it.each([
  ['without a reminder', { reminder: false }],
  ['that is done', { doneAt: '2026-08-11T08:00:00.000Z' }],
  ['due in the current minute', { dueAt: NOW }],
])('has no reminder for a task %s', (_state, fields) => {
  expect(listReminderTimes([buildCareTask({ reminder: true, ...fields })])).toEqual([]);
});

it('includes a single task years ahead', () => {
  expect(listReminderTimes([buildCareTask({ reminder: true, dueAt: '2029-04-15T08:00' })])).toEqual([
    '2029-04-15T08:00',
  ]);
});
