import fc from 'fast-check';

import { parseAmountMinor } from '@/lib/domain/money';

import { createMoneyFormatter } from './moneyFormatter';

it.each([
  ['en-US', 128450, 'USD', '$1,284.50'],
  ['en-US', 1500, 'JPY', '¥1,500'],
  ['de-DE', 128450, 'EUR', '1.284,50\u00a0€'],
])('formats in %s %i minor units of %s as %s', (locale, amountMinor, currency, expected) => {
  expect(createMoneyFormatter(locale).formatMoney({ amountMinor, currency })).toBe(expected);
});

it.each(['en-US', 'de-DE', 'de-CH', 'fr-FR', 'en-IN'])('formats amounts in %s that parse back unchanged', (locale) => {
  const { formatAmount } = createMoneyFormatter(locale);
  const money = fc.record({
    amountMinor: fc.integer({ min: 0, max: 10 ** 12 }),
    currency: fc.constantFrom('USD', 'JPY', 'KWD'),
  });

  fc.assert(
    fc.property(money, (value) => parseAmountMinor(formatAmount(value), value.currency) === value.amountMinor),
    { seed: 1 },
  );
});
