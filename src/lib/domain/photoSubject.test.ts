import { buildMeasurement, buildPhoto, buildPumpkin } from '@dev/testing/builders';

import { calculatePhotoDifference, findPhotoSubject } from './photoSubject';

function buildMeasuredPumpkin(overrides, weightsByDate) {
  const pumpkin = buildPumpkin({ pollinationDate: '2026-06-20', ...overrides });
  const measurements = Object.entries(weightsByDate).map(([date, estWeightLb]) => ({
    ...buildMeasurement({ pumpkinId: pumpkin.id, date }),
    estWeightLb,
  }));
  return { pumpkin, measurements };
}

function buildPhotoOn(date, measuredPumpkin?) {
  return buildPhoto({ takenAt: `${date}T22:15:00`, pumpkinId: measuredPumpkin?.pumpkin.id ?? null });
}

const bertha = buildMeasuredPumpkin({ label: 'Bertha' }, { '2026-07-20': 300, '2026-08-05': 750, '2026-08-06': 780 });
const tiny = buildMeasuredPumpkin({ label: 'Tiny', status: 'weighed', actualWeightLb: 1200 }, { '2026-08-05': 400 });
const pumpkins = [tiny, bertha];

describe('findPhotoSubject', () => {
  it("gives the day and the estimate at the photo's date", () => {
    const subject = findPhotoSubject(buildPhotoOn('2026-08-05', bertha), pumpkins);

    expect(subject).toMatchObject({ ageDays: 46, measurement: { estWeightLb: 750 } });
  });

  it('uses the last earlier measurement on a day without one', () => {
    expect(findPhotoSubject(buildPhotoOn('2026-08-04', bertha), pumpkins).measurement.date).toBe('2026-07-20');
  });

  it('has no estimate before the first measurement', () => {
    expect(findPhotoSubject(buildPhotoOn('2026-06-25', bertha), pumpkins)).toMatchObject({
      ageDays: 5,
      measurement: null,
    });
  });

  it('gives a photo of the plant the pumpkin that led on its date', () => {
    expect(findPhotoSubject(buildPhotoOn('2026-08-05'), pumpkins).pumpkin.label).toBe('Bertha');
  });

  it('has no subject before pollination', () => {
    expect(findPhotoSubject(buildPhotoOn('2026-05-01'), pumpkins)).toBeNull();
  });
});

describe('calculatePhotoDifference', () => {
  it('spreads the gain over the days between the measurements', () => {
    const difference = calculatePhotoDifference(
      buildPhotoOn('2026-07-26', bertha),
      buildPhotoOn('2026-08-05', bertha),
      pumpkins,
    );

    expect(difference).toMatchObject({ dayCount: 10, growth: { dayCount: 16, gainLb: 450, dailyGainLb: 28.125 } });
  });

  it('gives no gain between two pumpkins', () => {
    const difference = calculatePhotoDifference(
      buildPhotoOn('2026-07-20', bertha),
      buildPhotoOn('2026-08-05', tiny),
      pumpkins,
    );

    expect(difference.growth).toBeNull();
  });

  it('gives no gain when nothing was measured between the photos', () => {
    const difference = calculatePhotoDifference(
      buildPhotoOn('2026-07-21', bertha),
      buildPhotoOn('2026-07-30', bertha),
      pumpkins,
    );

    expect(difference.growth).toBeNull();
  });
});
