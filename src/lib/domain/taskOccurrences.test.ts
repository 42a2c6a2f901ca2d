import { buildCareTask } from '@dev/testing/builders';

import { listMissedOccurrences, listOccurrences, listUpcomingOccurrences } from './taskOccurrences';

const listDueTimes = (occurrences) => occurrences.map(({ dueAt }) => dueAt);

describe('listOccurrences', () => {
  it('orders the tasks of a day by time', () => {
    const records = [buildCareTask({ dueAt: '2026-08-11T18:00' }), buildCareTask({ dueAt: '2026-08-11T07:00' })];

    expect(listDueTimes(listOccurrences(records, '2026-08-11', '2026-08-11'))).toEqual([
      '2026-08-11T07:00',
      '2026-08-11T18:00',
    ]);
  });

  it('omits an annotated occurrence whose series was deleted on another device', () => {
    const records = [buildCareTask({ seriesId: 'deleted-series', note: '3 oz today' })];

    expect(listOccurrences(records, '2026-08-01', '2026-08-31')).toEqual([]);
  });
});

describe('listUpcomingOccurrences', () => {
  const series = buildCareTask({ dueAt: '2026-08-01T07:00', repeat: 'daily' });

  it('lists one date for each task', () => {
    const records = [series, buildCareTask({ dueAt: '2026-12-01T09:00' })];

    expect(listDueTimes(listUpcomingOccurrences(records, '2026-08-11'))).toEqual([
      '2026-08-11T07:00',
      '2026-12-01T09:00',
    ]);
  });

  it('omits a skipped date', () => {
    const records = [series, buildCareTask({ seriesId: series.id, dueAt: '2026-08-11T07:00', isSkipped: true })];

    expect(listDueTimes(listUpcomingOccurrences(records, '2026-08-11'))).toEqual(['2026-08-12T07:00']);
  });
});

describe('listMissedOccurrences', () => {
  const toTimestamp = (localTime) => new Date(localTime).toISOString();

  it.each([
    ['lists an open single task', { dueAt: '2026-08-09T07:00' }, ['2026-08-09T07:00']],
    [
      'lists only the latest missed date of a series',
      { dueAt: '2026-08-01T07:00', repeat: 'weekly' },
      ['2026-08-08T07:00'],
    ],
    ['omits a series that is due again today', { dueAt: '2026-08-01T07:00', repeat: 'daily' }, []],
    ['omits a task done before today', { dueAt: '2026-08-09T07:00', doneAt: toTimestamp('2026-08-10T23:00') }, []],
    [
      'keeps a task done today',
      { dueAt: '2026-08-09T07:00', doneAt: toTimestamp('2026-08-11T01:00') },
      ['2026-08-09T07:00'],
    ],
  ])('%s', (_title, fields, expected) => {
    expect(listDueTimes(listMissedOccurrences([buildCareTask(fields)], '2026-07-28', '2026-08-11'))).toEqual(expected);
  });
});
