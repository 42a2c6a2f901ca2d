import { createFormatter } from './formatter';

function buildFormatter(overrides = {}) {
  return createFormatter({
    locale: 'en-US',
    units: 'imperial',
    lengthUnit: 'in',
    today: '2026-08-11',
    uses24HourClock: null,
    ...overrides,
  });
}

it('shows 916 lb as 415 kg', () => {
  expect(buildFormatter({ units: 'metric' }).formatWeight(916)).toBe('415');
});

it("uses the locale's separators", () => {
  expect(buildFormatter({ locale: 'de-DE' }).formatScaleWeight(2749.5)).toBe('2.749,5');
});

it.each([
  [27.4, '+27'],
  [-7, '−7'],
  [3.25, '+3.3'],
  [-0.01, '0'],
])('shows a gain of %d lb as %s', (gainLb, expectedText) => {
  expect(buildFormatter().formatGain(gainLb)).toBe(expectedText);
});

it.each([
  [5, '+5.0% heavy'],
  [-2.14, '−2.1% light'],
  [0.04, 'Right on the chart'],
])('shows a weigh-off difference of %d percent as %s', (differencePercent, expectedText) => {
  expect(buildFormatter().formatWeighOffDifference(differencePercent)).toBe(expectedText);
});

it.each([
  ['2026-08-10', 'yesterday'],
  ['2026-08-09', 'Aug 9'],
  ['2025-08-11', 'Aug 11, 2025'],
])('shows %s as %s, also west of UTC', (date, expectedText) => {
  setTimeZone('America/Denver');

  expect(buildFormatter().formatRelativeDate(date)).toBe(expectedText);
});

it("follows the phone's 24-hour setting", () => {
  expect(buildFormatter({ uses24HourClock: true }).formatTime('2026-08-11T18:30')).toBe('18:30');
});

it('shows the same date after the phone changes its time zone', () => {
  setTimeZone('America/Denver');
  const { formatDate } = buildFormatter();

  setTimeZone('America/New_York');

  expect(formatDate('2026-08-05')).toBe('Aug 5');
});
