import { estimateWeightLb } from './weightFormula';

it.each([
  ['gpc-2025', 916],
  ['gpc-2017', 900],
  ['gpc-2017-first-term', 665],
])('estimates OTT 340 on %s as %d lb', (formulaId, expectedWeightLb) => {
  expect(estimateWeightLb(340, formulaId)).toBe(expectedWeightLb);
});

it.each([
  [160, 98],
  [175, 127],
  [422, 1672],
])('uses the 2025 chart by default: OTT %d is %d lb', (ottIn, expectedWeightLb) => {
  expect(estimateWeightLb(ottIn)).toBe(expectedWeightLb);
});

it('never estimates below 1 lb', () => {
  expect(estimateWeightLb(3)).toBe(1);
});
