import { buildGrowthSeries, interpolateValue } from './growthSeries';

const ORIGIN_DATE = '2026-07-01';
const measurements = [
  { date: '2026-07-31', source: 'manual', ottIn: 300, estWeightLb: 600 },
  { date: '2026-08-01', source: 'manual', ottIn: 304, estWeightLb: 630 },
  { date: '2026-08-03', source: 'photo', ottIn: 330, estWeightLb: 800 },
  { date: '2026-08-06', source: 'manual', ottIn: 320, estWeightLb: 730 },
];

describe('buildGrowthSeries', () => {
  it.each([
    ['weight', { 30: 600, 31: 630, 36: 730 }],
    ['ott', { 30: 300, 31: 304, 36: 320 }],
    ['dailyGain', { 30: 30, 31: 30, 32: 20, 36: 20 }],
  ])('builds the %s line from the tape measurements', (metric, expectedValuesByDay) => {
    const { line } = buildGrowthSeries(measurements, ORIGIN_DATE, metric);

    expect(Object.fromEntries(line.map(({ day, value }) => [day, value]))).toEqual(expectedValuesByDay);
  });

  it('lists photo estimates apart from the line', () => {
    expect(buildGrowthSeries(measurements, ORIGIN_DATE, 'weight').photoEstimates).toEqual([{ day: 33, value: 800 }]);
  });
});

describe('interpolateValue', () => {
  const line = [
    { day: 10, value: 100 },
    { day: 14, value: 200 },
  ];

  it.each([
    [9, null],
    [10, 100],
    [11, 125],
    [14, 200],
    [15, null],
  ])('reads day %i as %p', (day, expectedValue) => {
    expect(interpolateValue(line, day)).toBe(expectedValue);
  });
});
