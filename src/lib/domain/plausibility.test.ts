import { listImplausibleDimensions, suggestUnitCorrection } from './plausibility';

const reference = { date: '2026-08-10', ccIn: 148, ssIn: 99, stIn: 89 };

describe('listImplausibleDimensions', () => {
  it.each([
    ['a dropped digit', { date: '2026-08-11', ccIn: 15 }, ['ccIn']],
    ['growth of 20 in overnight', { date: '2026-08-11', ssIn: 119 }, ['ssIn']],
    ['an earlier reading that is much larger', { date: '2026-08-01', stIn: 98 }, ['stIn']],
    ['an inch of tape error', { date: '2026-08-11', ccIn: 147 }, []],
    ['growth of 20 in over two weeks', { date: '2026-08-24', ssIn: 119 }, []],
  ])('returns the implausible dimensions for %s', (_, changes, expectedDimensions) => {
    expect(listImplausibleDimensions({ ...reference, ...changes }, reference)).toEqual(expectedDimensions);
  });
});

describe('suggestUnitCorrection', () => {
  it('suggests cm for an OTT over 600 in', () => {
    expect(suggestUnitCorrection({ date: '2026-08-11', ccIn: 400, ssIn: 340, stIn: 332 }, 'in', null).unit).toBe('cm');
  });

  it('suggests inches for cm that continue the last reading in inches', () => {
    const reading = { date: '2026-08-11', ccIn: 150 / 2.54, ssIn: 100 / 2.54, stIn: 90 / 2.54 };

    expect(suggestUnitCorrection(reading, 'cm', reference)).toEqual({
      unit: 'in',
      lengths: { ccIn: 150, ssIn: 100, stIn: 90 },
    });
  });

  it('suggests nothing for a small first measurement', () => {
    expect(suggestUnitCorrection({ date: '2026-08-11', ccIn: 20, ssIn: 15, stIn: 15 }, 'cm', null)).toBeNull();
  });

  it('suggests nothing when the other unit is no more plausible', () => {
    expect(suggestUnitCorrection({ ...reference, date: '2026-08-11', ccIn: 15 }, 'in', reference)).toBeNull();
  });
});
