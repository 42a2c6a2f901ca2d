import { buildExpense, buildSeed, type RecordOf } from '../recordBuilders';
import {
  CREEK_BED_SEED_LABEL,
  getDemoId,
  HOOP_HOUSE_SEED_LABEL,
  NORTH_PLOT_ID,
  NORTH_PLOT_SEED_LABEL,
  shiftDate,
} from './demoValues';

const SEEDS = [
  { label: NORTH_PLOT_SEED_LABEL, source: 'Club auction', ageYears: 3, quantity: 1, notes: 'Tends to go heavy.' },
  { label: CREEK_BED_SEED_LABEL, source: 'Seed swap', ageYears: 2, quantity: 2, notes: 'Tall, round and orange.' },
  { label: HOOP_HOUSE_SEED_LABEL, source: 'Club seed pack', ageYears: 2, quantity: 4, notes: '' },
  { label: '1756 Hawthorn', source: 'From the grower', ageYears: 4, quantity: 0, notes: 'Grew Big Earl.' },
  { label: '1362.5 Big Earl', source: 'Own seed', ageYears: 1, quantity: 240, notes: '1756 Hawthorn × self.' },
];

const EXPENSES: (Partial<RecordOf<'expense'>> & { daysAgo: number; note: string })[] = [
  { daysAgo: 130, category: 'seed', amountMinor: 8500, plantId: NORTH_PLOT_ID, note: 'Club auction lot' },
  { daysAgo: 112, category: 'fertilizer', amountMinor: 18_000, note: 'Compost, 5 yards' },
  { daysAgo: 96, category: 'equipment', amountMinor: 14_299, note: 'Drip tape and timer' },
  { daysAgo: 78, category: 'other', amountMinor: 4500, note: 'Soil test' },
  { daysAgo: 36, category: 'equipment', amountMinor: 3850, plantId: NORTH_PLOT_ID, note: 'Sand and mill fabric' },
  { daysAgo: 29, category: 'fertilizer', amountMinor: 6475, note: 'Soluble kelp and potash' },
  { daysAgo: 9, category: 'water', amountMinor: 5820, note: 'Water bill' },
  { daysAgo: 3, category: 'entryFee', amountMinor: 5000, note: 'Two weigh-off entries' },
];

export function buildSeeds(seasonYear: number): RecordOf<'seed'>[] {
  return SEEDS.map(({ ageYears, ...fields }) =>
    buildSeed({ id: getDemoId(fields.label), year: seasonYear - ageYears, ...fields }),
  );
}

export function buildExpenses(today: string, seasonYear: number): RecordOf<'expense'>[] {
  return EXPENSES.map(({ daysAgo, ...fields }) =>
    buildExpense({ id: getDemoId(fields.note), seasonYear, date: shiftDate(today, -daysAgo), ...fields }),
  );
}
