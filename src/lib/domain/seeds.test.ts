import { buildPlant, buildPumpkin, buildSeed } from '@dev/testing/builders';

import { describeHarvestedSeed, searchSeeds, sortSeeds } from './seeds';

const listLabels = (seeds) => seeds.map(({ label }) => label);

it('sorts seeds by the weight in their label, then by name', () => {
  const labels = ['Zed', '763 UOW Sample', 'Atlantic Giant', '1,624.8 Example 2024', '980,6 Muster 23*'];

  expect(listLabels(sortSeeds(labels.map((label) => buildSeed({ label }))))).toEqual([
    '1,624.8 Example 2024',
    '980,6 Muster 23*',
    '763 UOW Sample',
    'Atlantic Giant',
    'Zed',
  ]);
});

it.each([
  ['1624', ['1,624.8 Kürbis']],
  ['KURBIS', ['1,624.8 Kürbis']],
  ['auction 2023', ['1885 Werner']],
  ['wolf', ['1885 Werner']],
  ['werner kürbis', []],
  ['  ', ['1,624.8 Kürbis', '1885 Werner']],
])('finds for "%s" the seeds %j', (searchText, expected) => {
  const seeds = [
    buildSeed({ label: '1,624.8 Kürbis' }),
    buildSeed({ label: '1885 Werner', source: 'Club auction', year: 2023, notes: '2365 Wolf × self' }),
  ];

  expect(listLabels(searchSeeds(seeds, searchText))).toEqual(expected);
});

describe('describeHarvestedSeed', () => {
  const plant = buildPlant({ seedLabel: '2145 McMullen' });
  const pumpkin = buildPumpkin({ actualWeightLb: 1050, weighOffDate: '2027-03-20', pollinatorLabel: 'Self' });

  it.each([
    [{}, 'Maple Hill', '1050 Maple Hill 2027'],
    [{ actualWeightLb: 754.5 / 0.4536 }, 'Muster', '1663.4 Muster 2027'],
    [{ resultType: 'damaged' }, 'Maple Hill', '1050 DMG Maple Hill 2027'],
    [{ weighOffDate: null }, '', '1050 2026'],
  ])('labels a pumpkin with %j, grown by "%s", as "%s"', (overrides, displayName, expected) => {
    expect(describeHarvestedSeed({ ...pumpkin, ...overrides }, plant, displayName).label).toBe(expected);
  });

  it('puts the cross in the notes', () => {
    expect(describeHarvestedSeed(pumpkin, plant, '').notes).toBe('Cross: 2145 McMullen × self');
  });
});
