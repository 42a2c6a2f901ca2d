import { buildExpense, buildPumpkin } from '@dev/testing/builders';

import { calculateCostPerWeightUnit, calculateExpenseTotals } from './expenseTotals';

it('totals each currency separately, the most used first', () => {
  const totals = calculateExpenseTotals([
    buildExpense({ amountMinor: 90000, currency: 'JPY' }),
    buildExpense({ amountMinor: 2450 }),
    buildExpense({ amountMinor: 550 }),
  ]);

  expect(totals).toMatchObject([
    { currency: 'USD', amountMinor: 3000 },
    { currency: 'JPY', amountMinor: 90000 },
  ]);
});

it('lists the categories with spending, the largest first', () => {
  const [total] = calculateExpenseTotals([
    buildExpense({ amountMinor: 1000, category: 'seed' }),
    buildExpense({ amountMinor: 2000, category: 'water' }),
    buildExpense({ amountMinor: 1000, category: 'water' }),
    buildExpense({ amountMinor: 0, category: 'other' }),
  ]);

  expect(total.categories).toMatchObject([
    { category: 'water', amountMinor: 3000, fraction: 0.75 },
    { category: 'seed', amountMinor: 1000, fraction: 0.25 },
  ]);
});

describe('calculateCostPerWeightUnit', () => {
  const total = { amountMinor: 50000, currency: 'USD' };
  const growing = { pumpkin: buildPumpkin(), weightLb: 1000 };
  const lost = { pumpkin: buildPumpkin({ status: 'lost' }), weightLb: 600 };

  it.each([
    ['lb', 50],
    ['kg', 110],
  ])('divides by the %s of the pumpkins that are not lost', (unit, expected) => {
    expect(calculateCostPerWeightUnit(total, [growing, lost], unit).amountMinor).toBe(expected);
  });

  it('returns null without a weight', () => {
    expect(calculateCostPerWeightUnit(total, [{ ...growing, weightLb: null }], 'lb')).toBeNull();
  });
});
