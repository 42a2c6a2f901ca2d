import { addDaysToDate, countDaysBetween, toLocalDate } from './dates';

it('takes the date from the local clock when UTC is a day ahead', () => {
  setTimeZone('America/Denver');

  expect(toLocalDate(new Date('2026-08-06T04:15:00Z'))).toBe('2026-08-05');
});

it.each(['America/Denver', 'Pacific/Auckland'])('counts 46 days from 20 June to 5 August in %s', (timeZone) => {
  setTimeZone(timeZone);

  expect(countDaysBetween('2026-06-20', '2026-08-05')).toBe(46);
});

it('counts days across the new year', () => {
  setTimeZone('Pacific/Auckland');

  expect(countDaysBetween('2026-12-20', '2027-03-20')).toBe(90);
});

it('adds a calendar day where daylight saving time skips midnight', () => {
  setTimeZone('America/Santiago');

  expect(addDaysToDate('2026-09-05', 1)).toBe('2026-09-06');
});
