import { buildCareTask } from '@dev/testing/builders';

import { newTaskParamsSchema } from './routeParams';
import { getNewTaskValues, getStoredTaskValues, getTaskChanges, taskFormSchema } from './taskForm';

const parseForm = (changes) => taskFormSchema.safeParse({ ...getNewTaskValues({}, '2026-08-11T09:00'), ...changes });

describe('taskFormSchema', () => {
  it.each(['', '0', '-2', '2.5', '366', 'three'])('rejects a repeat of "%s" days', (repeatN) => {
    expect(parseForm({ repeat: 'everyN', repeatN }).error.issues).toMatchObject([
      { path: ['repeatN'], message: 'Enter a whole number of days, from 1 to 365.' },
    ]);
  });

  it('rejects an end date before the date', () => {
    expect(parseForm({ repeat: 'daily', repeatEndDate: '2026-08-10' }).error.issues).toMatchObject([
      { path: ['repeatEndDate'] },
    ]);
  });

  it('discards the hidden repeat fields of a single task', () => {
    expect(parseForm({ repeatN: 'three', repeatEndDate: '2026-08-10' }).data).toMatchObject({
      repeatN: null,
      repeatEndDate: null,
    });
  });
});

describe('getNewTaskValues', () => {
  it.each([
    ['2026-08-11', '05:10', '07:00'],
    ['2026-08-11', '09:20', '10:00'],
    ['2026-08-11', '23:20', '23:59'],
    ['2026-08-12', '09:20', '07:00'],
  ])('starts a task for %s, opened on August 11 at %s, at %s', (date, currentTime, expected) => {
    expect(getNewTaskValues({ date }, `2026-08-11T${currentTime}`).time).toBe(expected);
  });

  it('uses the defaults in place of invalid route parameters', () => {
    const params = newTaskParamsSchema.parse({ date: '2026-02-30', type: 'mow' });

    expect(getNewTaskValues(params, '2026-08-11T09:00')).toMatchObject({ date: '2026-08-11', type: 'water' });
  });
});

describe('editing a weekly series that started on August 1', () => {
  const task = buildCareTask({ dueAt: '2026-08-01T07:00', repeat: 'weekly' });

  it('opens at its next date', () => {
    expect(getStoredTaskValues(task, '2026-08-11').date).toBe('2026-08-15');
  });

  it.each([
    ['keeps dueAt for a new note', { note: '5 oz' }, undefined],
    ['keeps the start date for a new time', { dueAt: '2026-08-15T08:00' }, '2026-08-01T08:00'],
    ['restarts at a new date', { dueAt: '2026-08-16T07:00' }, '2026-08-16T07:00'],
    ['restarts at the next date for a new rule', { repeat: 'daily' }, '2026-08-15T07:00'],
  ])('%s', (_title, changedFields, expected) => {
    const fields = { ...task, dueAt: '2026-08-15T07:00', ...changedFields };

    expect(getTaskChanges({ task, initialDate: '2026-08-15', fields, changedFields }).dueAt).toBe(expected);
  });
});
