import { buildCompetition, buildMeasurement, buildPumpkin, TODAY } from '@dev/testing/builders';

import { addEstimate } from './estimate';
import { buildWeighOffOutlook } from './weighOffOutlook';

/** By default 916 lb today, which is day 48. */
function buildOutlook({ pumpkinFields = {}, measurementFields = [{}], competitionDates = [] } = {}) {
  const pumpkin = buildPumpkin({ pollinationDate: '2026-06-24', ...pumpkinFields });
  const measurements = measurementFields.map((fields) => addEstimate(buildMeasurement(fields), 'gpc-2025'));
  const competitions = [
    buildCompetition({ name: 'Not entered', date: '2026-08-20' }),
    ...competitionDates.map((date) => buildCompetition({ date, pumpkinIds: [pumpkin.id] })),
  ];
  return buildWeighOffOutlook(pumpkin, measurements, competitions, TODAY);
}

describe('buildWeighOffOutlook', () => {
  it.each([
    ['day 100 without a linked competition', [], '2026-10-02'],
    ['the linked competition', ['2026-09-26'], '2026-09-26'],
    ['the first upcoming competition', ['2026-08-10', '2026-09-26', '2026-10-10'], '2026-09-26'],
  ])('targets %s', (_, competitionDates, expectedDate) => {
    expect(buildOutlook({ competitionDates }).targetDate).toBe(expectedDate);
  });

  it('forecasts each day from the last measurement to the target', () => {
    const { forecasts } = buildOutlook({ competitionDates: ['2026-08-14'] });

    expect(forecasts.map(({ day }) => day)).toEqual([48, 49, 50, 51]);
  });

  it('bounds the number of forecasts for a competition a century away', () => {
    expect(buildOutlook({ competitionDates: ['2126-10-02'] }).forecasts).toHaveLength(151);
  });

  it('starts from the last tape measurement, not from a later photo estimate', () => {
    const { forecasts } = buildOutlook({ measurementFields: [{ date: '2026-08-10' }, { source: 'photo', ccIn: 170 }] });

    expect(forecasts[0]).toMatchObject({ day: 47, weightLb: 916 });
  });

  it.each([
    ['targetPassed', { competitionDates: ['2026-08-01'] }],
    ['targetPassed', { pumpkinFields: { pollinationDate: '2026-04-01' } }],
    ['tooYoung', { pumpkinFields: { pollinationDate: '2026-07-13' } }],
    ['noPollinationDate', { pumpkinFields: { pollinationDate: null } }],
  ])('gives the reason %s instead of a forecast for %j', (noForecastReason, options) => {
    expect(buildOutlook(options)).toMatchObject({ forecasts: [], noForecastReason });
  });

  it.each(['picked', 'weighed', 'lost'])('returns null for a %s pumpkin', (status) => {
    expect(buildOutlook({ pumpkinFields: { status } })).toBeNull();
  });

  it.each([
    [10, 1436, []],
    [0, 900, []],
    [null, null, []],
    [null, 1436, [TODAY]],
  ])('needs %p lb a day for a goal of %p lb and competitions on %j', (expectedLb, goalWeightLb, competitionDates) => {
    expect(buildOutlook({ pumpkinFields: { goalWeightLb }, competitionDates }).neededGainLb).toBe(expectedLb);
  });
});
