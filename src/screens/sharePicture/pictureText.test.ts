import { addEstimate } from '@/lib/domain/estimate';
import { createFormatter } from '@/lib/format/formatter';
import { buildMeasurement, buildPlant, buildPumpkin } from '@dev/testing/builders';

import { buildPictureText } from './pictureText';

const weighedFields = { status: 'weighed', actualWeightLb: 961.8, weighOffDate: '2026-08-14' };

/** By default 916 lb on day 48, nine days ago. */
function buildText({ pumpkinFields = {}, measurementFields = {}, units = 'imperial' } = {}) {
  const history = {
    plant: buildPlant(),
    pumpkin: buildPumpkin({ pollinationDate: '2026-06-24', ...pumpkinFields }),
    measurements: [addEstimate(buildMeasurement(measurementFields), 'gpc-2025')],
  };
  const options = { locale: 'en-US', units, lengthUnit: 'in', today: '2026-08-20', uses24HourClock: null };
  return buildPictureText(history, createFormatter(options));
}

describe('buildPictureText', () => {
  it('gives the age on the day of the measurement, not today', () => {
    expect(buildText().day).toBe('Day 48');
  });

  it('gives the date of the measurement without a pollination date', () => {
    expect(buildText({ pumpkinFields: { pollinationDate: null } }).day).toBe('Aug 11');
  });

  it('gives the weight in kilograms in metric units', () => {
    expect(buildText({ units: 'metric' })).toMatchObject({ weight: '415', weightCaption: 'kg estimated' });
  });

  it('says that a weight is from a photo', () => {
    expect(buildText({ measurementFields: { source: 'photo' } }).weightCaption).toBe('lb photo-estimated');
  });

  it('describes the weigh-off of a weighed pumpkin', () => {
    expect(buildText({ pumpkinFields: weighedFields })).toMatchObject({
      weight: '961.8',
      weightCaption: 'lb on the scale',
      day: 'Day 51',
      facts: ['OTT 340 in', '+5.0% heavy'],
    });
  });

  it('marks a result that is not official', () => {
    const pumpkinFields = { ...weighedFields, resultType: 'damaged' };

    expect(buildText({ pumpkinFields }).weightCaption).toBe('lb on the scale, damaged');
  });
});
