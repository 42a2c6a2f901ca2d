import { buildCompetition } from '@dev/testing/builders';

import { findPumpkinCompetition } from './competitions';

const competitions = [
  buildCompetition({ name: 'County fair', date: '2026-09-05', pumpkinIds: ['bertha'] }),
  buildCompetition({ name: 'Lakeside', date: '2026-10-02', pumpkinIds: ['tiny'] }),
  buildCompetition({ name: 'Harvest fair', date: '2026-10-03', pumpkinIds: ['tiny', 'bertha'] }),
];

it("finds the pumpkin's competition that is nearest to the date", () => {
  expect(findPumpkinCompetition(competitions, 'bertha', '2026-10-02').name).toBe('Harvest fair');
});

it('finds no competition for a pumpkin that is not entered', () => {
  expect(findPumpkinCompetition(competitions, 'spare', '2026-10-02')).toBeNull();
});
