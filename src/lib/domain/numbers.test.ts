import fc from 'fast-check';

import { parseGroupedNumber } from './numbers';

it.each([
  ['1,050', 1050],
  ['1.050', 1050],
  ['1050,5', 1050.5],
  ['1,624.8', 1624.8],
  ['1.624,8', 1624.8],
  ['1 624,8', 1624.8],
  ["1'624.8", 1624.8],
  ['1,23,456.5', 123456.5],
  ['0.500', 0.5],
  ['12.', 12],
])('reads %j as %d', (text, expectedNumber) => {
  expect(parseGroupedNumber(text)).toBe(expectedNumber);
});

it.each(['', ',', '-4', '1,05,0', '1,050,5', '10 50', '12 lb', '1e3'])('rejects %j', (text) => {
  expect(parseGroupedNumber(text)).toBeNull();
});

it('reads three decimals where the quantity usually has three', () => {
  expect(parseGroupedNumber('1.250', 3)).toBe(1.25);
});

it('reads any hundredth as each locale prints it', () => {
  const formats = ['en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'sv-SE'].map((locale) => new Intl.NumberFormat(locale));
  const property = fc.property(fc.nat(999_999_999), fc.constantFrom(...formats), (hundredths, format) => {
    expect(parseGroupedNumber(format.format(hundredths / 100))).toBe(hundredths / 100);
  });
  fc.assert(property, { seed: 1050, numRuns: 500 });
});
