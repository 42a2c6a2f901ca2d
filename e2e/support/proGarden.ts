import { buildCompetition, buildExpense, buildSeed } from '@dev/testing/builders';

import { bertha, moose, northPlot, sampleGarden, tiny } from './sampleGarden';

export const upcomingFair = buildCompetition({
  date: '2026-10-02',
  place: 'Millbrook',
  pumpkinIds: [bertha.id, tiny.id],
});
export const pastFair = buildCompetition({ date: '2025-10-02', place: 'Millbrook', pumpkinIds: [moose.id] });

/** The sample garden with expenses, seeds and competitions, as launch options. */
export const proGarden = {
  now: sampleGarden.now,
  records: {
    ...sampleGarden.records,
    competition: [
      upcomingFair,
      pastFair,
      buildCompetition({ name: 'Lakeside Giants', date: '2026-10-10', place: 'Heron Point' }),
    ],
    expense: [
      buildExpense({ amountMinor: 8640, note: 'Kelp and fish', date: '2026-08-10', plantId: northPlot.id }),
      buildExpense({ amountMinor: 3500, category: 'entryFee', date: '2026-08-02' }),
      buildExpense({ amountMinor: 11825, category: 'water', note: 'July bill', date: '2026-07-31' }),
      buildExpense({ amountMinor: 24999, category: 'equipment', note: 'Shade cloth and fans', date: '2026-06-18' }),
      buildExpense({ amountMinor: 9200, note: 'Compost, 3 yards', date: '2026-04-04' }),
      buildExpense({ amountMinor: 6000, category: 'seed', note: '2145 McMullen', date: '2026-02-07' }),
      buildExpense({ amountMinor: 51230, seasonYear: 2025, date: '2025-06-01' }),
    ],
    seed: [
      buildSeed({ label: '2145 McMullen', source: 'Club auction', year: 2015, quantity: 0 }),
      buildSeed({ label: '1885 Werner', source: 'Seed swap', year: 2020, quantity: 2 }),
      buildSeed({ label: '1,624.8 Example 2024', source: 'From the grower', year: 2024, quantity: 3 }),
      buildSeed({ label: '1501 Vander', source: 'Club pack', year: 2018, quantity: 1 }),
      buildSeed({ label: '1306 Hollow Creek', source: 'Raffle', year: 2023, quantity: 12 }),
      buildSeed({ label: '980,6 Muster 23*', source: 'By mail', year: 2023, quantity: 4 }),
      buildSeed({ label: '763 UOW Sample', source: 'My own', year: 2022, quantity: 140 }),
    ],
  },
};
