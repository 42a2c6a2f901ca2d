import fc from 'fast-check';

import { createNumberFormatter } from '@/lib/format/numberFormatter';

import { parseWeightLb } from './weight';

it.each([
  ['1,050', 1050],
  ['1050,5', 1050.5],
  ['1,624.8', 1624.8],
])('reads the scale weight %j as %d lb', (text, expectedWeightLb) => {
  expect(parseWeightLb(text, 'lb')).toBe(expectedWeightLb);
});

it('reads 453.6 kg as 1,000 lb', () => {
  expect(parseWeightLb('453.6', 'kg')).toBeCloseTo(1000, 9);
});

it('shows any weight typed in kg again as typed', () => {
  const { formatScaleWeight } = createNumberFormatter('en-US', 'kg', 'cm');
  const property = fc.property(fc.integer({ min: 5, max: 9999 }), (tenthsKg) => {
    const text = String(tenthsKg / 10);
    expect(formatScaleWeight(parseWeightLb(text, 'kg'))).toBe(text);
  });
  fc.assert(property, { seed: 7545, examples: [[7545]] });
});
