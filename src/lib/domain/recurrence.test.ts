import fc from 'fast-check';

import { listNextOccurrenceDates, listOccurrenceDates } from './recurrence';

const DAY_MS = 86_400_000;
// These include clock changes at midnight (Santiago, Havana, Beirut), a half-hour one, and both sides of the date line.
const TIME_ZONES = [
  'UTC',
  'America/Denver',
  'America/Santiago',
  'America/Havana',
  'Asia/Beirut',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Europe/Berlin',
  'Pacific/Auckland',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

const task = { dueAt: '2026-08-11T07:00', repeat: 'everyN', repeatN: 3, repeatEndDate: null };

afterEach(() => setTimeZone('UTC'));

describe('listOccurrenceDates', () => {
  it.each([
    ['none', '2026-08-31', ['2026-08-11']],
    ['daily', '2026-08-13', ['2026-08-11', '2026-08-12', '2026-08-13']],
    ['everyN', '2026-08-19', ['2026-08-11', '2026-08-14', '2026-08-17']],
    ['weekly', '2026-08-31', ['2026-08-11', '2026-08-18', '2026-08-25']],
  ])('lists the dates of repeat %s', (repeat, toDate, expected) => {
    expect(listOccurrenceDates({ ...task, repeat }, '2026-08-01', toDate)).toEqual(expected);
  });

  it('includes both bounds', () => {
    expect(listOccurrenceDates(task, '2026-08-14', '2026-08-17')).toEqual(['2026-08-14', '2026-08-17']);
  });

  it('includes repeatEndDate and nothing after it', () => {
    const endingTask = { ...task, repeatEndDate: '2026-08-14' };

    expect(listOccurrenceDates(endingTask, '2026-08-01', '2026-08-31')).toEqual(['2026-08-11', '2026-08-14']);
  });

  it('counts a leap day', () => {
    const leapTask = { ...task, dueAt: '2028-02-27T07:00' };

    expect(listOccurrenceDates(leapTask, '2028-02-28', '2028-03-02')).toEqual(['2028-03-01']);
  });

  it('treats everyN without repeatN as a single date', () => {
    expect(listOccurrenceDates({ ...task, repeatN: null }, '2026-08-01', '2026-08-31')).toEqual(['2026-08-11']);
  });

  it('keeps the interval across a clock change in Auckland', () => {
    setTimeZone('Pacific/Auckland');

    const dates = listOccurrenceDates({ ...task, dueAt: '2026-09-25T07:00' }, '2026-09-26', '2026-10-01');

    expect(dates).toEqual(['2026-09-28', '2026-10-01']);
  });

  it.each(TIME_ZONES)('agrees with whole-day arithmetic in %s', (timeZone) => {
    setTimeZone(timeZone);
    const formatDay = (day) => new Date(Date.UTC(2025, 0, 1) + day * DAY_MS).toISOString().slice(0, 10);
    const scenarios = fc.record({
      startDay: fc.nat(700),
      time: fc.constantFrom('00:00', '00:30', '02:30', '07:00', '23:59'),
      repeatN: fc.oneof(fc.integer({ min: 1, max: 7 }), fc.integer({ min: 1, max: 365 })),
      endDay: fc.option(fc.nat(1400)),
      fromDay: fc.nat(1000),
      dayCount: fc.nat(400),
    });

    const property = fc.property(scenarios, ({ startDay, time, repeatN, endDay, fromDay, dayCount }) => {
      const repeatEndDate = endDay === null ? null : formatDay(endDay);
      const series = { dueAt: `${formatDay(startDay)}T${time}`, repeat: 'everyN', repeatN, repeatEndDate };
      const expected = Array.from({ length: dayCount }, (_, index) => fromDay + index)
        .filter((day) => day >= startDay && day <= (endDay ?? day) && (day - startDay) % repeatN === 0)
        .map(formatDay);

      expect(listOccurrenceDates(series, formatDay(fromDay), formatDay(fromDay + dayCount - 1))).toEqual(expected);
    });

    fc.assert(property, { seed: 20260925, numRuns: 100 });
  });
});

describe('listNextOccurrenceDates', () => {
  it.each([
    ['has started', '2026-08-12', ['2026-08-14', '2026-08-17']],
    ['starts later', '2026-01-01', ['2026-08-11', '2026-08-14']],
  ])('returns maxCount dates of a series that %s', (_state, fromDate, expected) => {
    expect(listNextOccurrenceDates(task, fromDate, 2)).toEqual(expected);
  });
});
