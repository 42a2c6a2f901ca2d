import { createDateFormatter } from '@/lib/format/dateFormatter';

import { getClockOptions } from './clockOptions';

const getEveningOptions = (locale, uses24HourClock) =>
  getClockOptions(18, createDateFormatter(locale, '2026-08-11', uses24HourClock));

it.each([
  [24, 'en-US', true],
  [12, 'de-DE', false],
  [12, 'en-US', null],
  [24, 'de-DE', null],
])('offers %i hours in %s when uses24HourClock is %s', (hourCount, locale, uses24HourClock) => {
  expect(getEveningOptions(locale, uses24HourClock).hourOptions).toHaveLength(hourCount);
});

it('labels noon as 12 on a 12-hour clock', () => {
  expect(getEveningOptions('en-US', false).hourOptions[0]).toEqual({ value: 12, label: '12' });
});

it("names the halves of the day in the locale's words", () => {
  expect(getEveningOptions('ja-JP', false).periodOptions).toEqual([
    { value: 6, label: '午前' },
    { value: 18, label: '午後' },
  ]);
});
