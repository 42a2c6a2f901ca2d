import { screen } from '@testing-library/react-native';

import { listRecords } from '@/lib/repositories/recordStorage';
import { buildExpense } from '@dev/testing/builders';
import { grantPro } from '@dev/testing/grantPro';
import { enterText, pressControl, renderApp } from '@dev/testing/renderApp';

const kelp = buildExpense({ note: 'Kelp', amountMinor: 2450 });
const yenSeed = buildExpense({ amountMinor: 1500, currency: 'JPY', category: 'seed' });

beforeEach(grantPro);

it("saves an expense in the locale's currency, dated today", async () => {
  const { database } = await renderApp('/expenses/new');

  await enterText('Amount', '1,024.5');
  await pressControl('Entry fee', 'radio');
  await pressControl('Save expense');

  expect(await listRecords(database, 'expense')).toMatchObject([
    { amountMinor: 102450, currency: 'USD', category: 'entryFee', date: '2026-08-11', seasonYear: 2026 },
  ]);
});

it('rejects decimals in a currency that has none', async () => {
  await renderApp(`/expenses/${kelp.id}`, { records: { expense: [kelp] } });

  await pressControl('Currency: USD');
  await pressControl(/^JPY/, 'radio');
  await pressControl('Save expense');

  expect(screen.getByText('Enter an amount in JPY, such as 2,450.')).toBeOnTheScreen();
});

it("totals only the season's expenses", async () => {
  await renderApp('/expenses', { records: { expense: [kelp, buildExpense(), buildExpense({ seasonYear: 2025 })] } });

  expect(screen.getByLabelText('49.00 USD spent in 2026')).toBeOnTheScreen();
});

it('shows the categories of the chosen currency', async () => {
  await renderApp('/expenses', { records: { expense: [kelp, buildExpense(), yenSeed] } });

  await pressControl('¥1,500', 'radio');

  expect(screen.getByLabelText('Seed: ¥1,500')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Fertilizer:/)).toBeNull();
});

it('shows the new total after an edit', async () => {
  await renderApp('/expenses', { records: { expense: [kelp] } });

  await pressControl(/^Kelp/);
  await enterText('Amount', '30');
  await pressControl('Save expense');

  expect(screen.getByLabelText('30.00 USD spent in 2026')).toBeOnTheScreen();
});

it('deletes an expense after a confirmation', async () => {
  await renderApp('/expenses', { records: { expense: [kelp] } });

  await pressControl(/^Kelp/);
  await pressControl('Delete expense');
  await pressControl('Delete expense');

  expect(screen.getByRole('heading', { name: 'No expenses in 2026' })).toBeOnTheScreen();
});

it('offers a season that has only expenses', async () => {
  await renderApp('/expenses', { records: { expense: [buildExpense({ seasonYear: 2015 })] } });

  await pressControl('Season: 2026');

  expect(screen.getByRole('radio', { name: '2015' })).toBeOnTheScreen();
});
