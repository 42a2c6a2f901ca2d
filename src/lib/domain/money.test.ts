import { parseAmountMinor } from './money';

it.each([
  ['24.50', 'USD', 2450],
  ['24,5', 'EUR', 2450],
  ['19.99', 'USD', 1999],
  ['1,050', 'USD', 105000],
  ['1.050,25', 'EUR', 105025],
  ["1'050.25", 'CHF', 105025],
  [' $24.50 ', 'USD', 2450],
  ['24,50 €', 'EUR', 2450],
  ['.5', 'USD', 50],
  ['1,500', 'JPY', 1500],
  ['１５００', 'JPY', 1500],
  ['1.250', 'KWD', 1250],
])('reads "%s" %s as %i minor units', (text, currency, expected) => {
  expect(parseAmountMinor(text, currency)).toBe(expected);
});

it.each([
  ['', 'USD'],
  ['$', 'USD'],
  ['-5', 'USD'],
  ['1e3', 'USD'],
  ['2$4', 'USD'],
  ['0.125', 'USD'],
  ['15.5', 'JPY'],
])('rejects "%s" %s', (text, currency) => {
  expect(parseAmountMinor(text, currency)).toBeNull();
});
