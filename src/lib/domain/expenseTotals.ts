import type { Money } from './money';
import type { PumpkinSummary } from './pumpkinSummary';
import { EXPENSE_CATEGORIES, type Expense, type ExpenseCategory } from './records';
import { convertFromPounds, type WeightUnit } from './weight';

export interface CategoryTotal extends Money {
  category: ExpenseCategory;
  /** The category's fraction of its currency's total, from 0 to 1. */
  fraction: number;
}

export interface CurrencyTotal extends Money {
  expenseCount: number;
  /** Largest first, without the categories in which nothing was spent. */
  categories: CategoryTotal[];
}

function sumAmountsMinor(expenses: Expense[]): number {
  return expenses.reduce((sum, { amountMinor }) => sum + amountMinor, 0);
}

function calculateCurrencyTotal(currency: string, allExpenses: Expense[]): CurrencyTotal {
  const expenses = allExpenses.filter((expense) => expense.currency === currency);
  const totalMinor = sumAmountsMinor(expenses);
  const categories = EXPENSE_CATEGORIES.map((category) => {
    const amountMinor = sumAmountsMinor(expenses.filter((expense) => expense.category === category));
    return { category, currency, amountMinor, fraction: amountMinor / totalMinor };
  })
    .filter(({ amountMinor }) => amountMinor > 0)
    .sort((first, second) => second.amountMinor - first.amountMinor);
  return { currency, amountMinor: totalMinor, expenseCount: expenses.length, categories };
}

/** Returns one total per currency, the most used first. Amounts are never summed across currencies. */
export function calculateExpenseTotals(expenses: Expense[]): CurrencyTotal[] {
  const currencies = new Set(expenses.map(({ currency }) => currency));
  return [...currencies]
    .map((currency) => calculateCurrencyTotal(currency, expenses))
    .sort((first, second) => second.expenseCount - first.expenseCount);
}

/** Divides `total` by the weight of the pumpkins that are not lost. Returns null before any has a weight. */
export function calculateCostPerWeightUnit(total: Money, pumpkins: PumpkinSummary[], unit: WeightUnit): Money | null {
  const totalWeightLb = pumpkins
    .filter(({ pumpkin }) => pumpkin.status !== 'lost')
    .reduce((sum, { weightLb }) => sum + (weightLb ?? 0), 0);
  if (totalWeightLb === 0) return null;
  const amountMinor = Math.round(total.amountMinor / convertFromPounds(totalWeightLb, unit));
  return { amountMinor, currency: total.currency };
}
