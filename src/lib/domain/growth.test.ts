import { buildMeasurement } from '@dev/testing/builders';

import { addEstimate } from './estimate';
import { calculateWeeklyAverageGainLb, findBestDailyGain, listDailyGains } from './growth';

function buildEstimate(dayOfAugust, estWeightLb, source = 'manual') {
  return { date: `2026-08-${String(dayOfAugust).padStart(2, '0')}`, estWeightLb, source };
}

describe('listDailyGains', () => {
  it('divides a gain by the days between two measurements', () => {
    expect(listDailyGains([buildEstimate(1, 500), buildEstimate(5, 620)])).toEqual([
      { date: '2026-08-05', gainLb: 30 },
    ]);
  });

  it('gives −7 lb for OTT 340 followed by 339', () => {
    const measurements = [
      buildMeasurement({ date: '2026-08-10' }),
      buildMeasurement({ date: '2026-08-11', ccIn: 149 }),
    ];

    const gains = listDailyGains(measurements.map((measurement) => addEstimate(measurement, 'gpc-2025')));

    expect(gains).toEqual([{ date: '2026-08-11', gainLb: -7 }]);
  });

  it('skips a photo estimate between tape measurements', () => {
    const measurements = [buildEstimate(1, 500), buildEstimate(2, 700, 'photo'), buildEstimate(3, 560)];

    expect(listDailyGains(measurements)).toEqual([{ date: '2026-08-03', gainLb: 30 }]);
  });

  it('uses photo estimates where a pumpkin has no others', () => {
    const measurements = [buildEstimate(1, 500, 'photo'), buildEstimate(2, 540, 'photo')];

    expect(listDailyGains(measurements)).toEqual([{ date: '2026-08-02', gainLb: 40 }]);
  });
});

it('finds the day with the highest gain', () => {
  const gains = listDailyGains([buildEstimate(1, 500), buildEstimate(2, 538), buildEstimate(4, 590)]);

  expect(findBestDailyGain(gains)).toEqual({ date: '2026-08-02', gainLb: 38 });
});

describe('calculateWeeklyAverageGainLb', () => {
  it('ignores growth before the last 7 days', () => {
    expect(calculateWeeklyAverageGainLb([buildEstimate(1, 100), buildEstimate(3, 500), buildEstimate(10, 710)])).toBe(
      30,
    );
  });

  it('interpolates the weight of 7 days ago', () => {
    expect(calculateWeeklyAverageGainLb([buildEstimate(1, 400), buildEstimate(5, 600), buildEstimate(10, 640)])).toBe(
      20,
    );
  });

  it('averages over all days when there are fewer than 7', () => {
    expect(calculateWeeklyAverageGainLb([buildEstimate(1, 500), buildEstimate(2, 510), buildEstimate(3, 550)])).toBe(
      25,
    );
  });

  it('returns null for one measurement', () => {
    expect(calculateWeeklyAverageGainLb([buildEstimate(1, 500)])).toBeNull();
  });
});
