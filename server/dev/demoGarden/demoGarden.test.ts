import { describe, expect, it } from 'vitest';
import { estimateWeightLb } from '../../../common/weightFormula';
import { validateChanges } from '../../src/features/sync/validateChanges';
import { buildDemoGarden } from './demoGarden';
import { BERTHA_ID } from './demoValues';

describe.each([
  { now: '2027-01-08T00:05', seasonYear: 2027, yesterday: '2027-01-07' },
  { now: '2028-03-01T12:00', seasonYear: 2028, yesterday: '2028-02-29' },
  { now: '2027-12-31T23:55', seasonYear: 2027, yesterday: '2027-12-30' },
])('the demo garden at $now', ({ now, seasonYear, yesterday }) => {
  const records = buildDemoGarden(new Date(now), 'Robin');

  it('has only valid records with distinct ids', () => {
    expect(validateChanges(records, '', new Date(now)).rejectedChanges).toEqual([]);
  });

  it("has three plants in the current year's season", () => {
    const plants = records.filter((record) => record.entityType === 'plant' && record.seasonYear === seasonYear);

    expect(plants.map((plant) => plant.name)).toEqual(['North plot', 'Creek bed', 'Hoop house']);
  });

  it('has Bertha at 907 lb as of yesterday', () => {
    const { date, ccIn, ssIn, stIn } = records.findLast(
      (record) => record.entityType === 'measurement' && record.pumpkinId === BERTHA_ID,
    );

    expect([date, estimateWeightLb(ccIn + ssIn + stIn)]).toEqual([yesterday, 907]);
  });
});
