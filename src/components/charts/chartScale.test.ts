import { convertValueToY, createChartScale, findNearestDay } from './chartScale';

/** The plot is 330 pt wide. */
function createScale(valuesByDay, unitFactor = 1) {
  const line = Object.entries(valuesByDay).map(([day, value]) => ({ day: Number(day), value }));
  const data = { mainSeries: { line, photoEstimates: [] }, comparedSeries: [], forecast: null, unitFactor };
  return createChartScale(data, 390);
}

describe('createChartScale', () => {
  it.each([
    [{ 10: 20, 100: 1690 }, [500, 1000, 1500]],
    [{ 10: 38, 11: -9 }, [0, 15, 30]],
    [{ 10: 0, 11: 0 }, [1, 2, 3]],
  ])('gives %j the gridlines %j', (valuesByDay, expectedValues) => {
    expect(createScale(valuesByDay).gridlineValues).toEqual(expectedValues);
  });

  it('puts the first gridline at a round 200 kg in metric units', () => {
    expect(createScale({ 10: 20, 100: 1500 }, 0.4536).gridlineValues[0]).toBeCloseTo(440.92);
  });

  it.each([
    [{ 10: 1, 100: 2 }, [20, 40, 60, 80, 100]],
    [{ 47: 1, 48: 2 }, [48]],
    [{ 0: 1, 36_500: 2 }, [10_000, 20_000, 30_000]],
  ])('gives %j the day ticks %j', (valuesByDay, expectedDays) => {
    expect(createScale(valuesByDay).tickDays).toEqual(expectedDays);
  });

  it('spans one day for a single point', () => {
    expect(createScale({ 48: 916 })).toMatchObject({ startDay: 48, endDay: 49 });
  });

  it('puts the most negative value at the bottom of the plot', () => {
    expect(convertValueToY(createScale({ 10: 38, 11: -7 }), -7)).toBe(240);
  });
});

describe('findNearestDay', () => {
  it.each([
    [-20, 10],
    [166, 55],
    [389, 100],
  ])('maps x = %i to day %i', (x, expectedDay) => {
    expect(findNearestDay(createScale({ 10: 20, 100: 1690 }), x)).toBe(expectedDay);
  });
});
