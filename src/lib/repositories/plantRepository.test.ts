import { buildMeasurement, buildPlant, buildPumpkin, buildSeed } from '@dev/testing/builders';
import { insertRecords } from '@dev/testing/insertRecords';
import { createTestDatabase } from '@dev/testing/testDatabase';

import { createPlant, getPlantSummary, listSeasonPlants } from './plantRepository';
import { getRecord } from './recordStorage';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

describe('listSeasonPlants', () => {
  it.each([
    [{ sowDate: '2026-04-15', pollinationDate: '2026-06-20' }, [2026]],
    [{ sowDate: '2026-09-01', pollinationDate: null }, [2026, 2027]],
    [{ sowDate: null, pollinationDate: '2026-12-20' }, [2026, 2027]],
    [{ sowDate: null, pollinationDate: '2027-01-05' }, [2026, 2027]],
  ])('lists a 2026 plant with %j in %j', async ({ sowDate, pollinationDate }, expectedYears) => {
    const plant = buildPlant({ seasonYear: 2026, sowDate });
    await insertRecords(database, { plant: [plant], pumpkin: [buildPumpkin({ plantId: plant.id, pollinationDate })] });
    const years = [2025, 2026, 2027, 2028];

    const gardens = await Promise.all(years.map((year) => listSeasonPlants(database, year, 'gpc-2025')));

    expect(years.filter((_, index) => gardens[index].length === 1)).toEqual(expectedYears);
  });
});

describe('getPlantSummary', () => {
  const plant = buildPlant();
  const pumpkin = buildPumpkin({ plantId: plant.id });

  async function summarizeMeasurements(overridesList, formulaId = 'gpc-2025') {
    const measurement = overridesList.map((overrides) => buildMeasurement({ pumpkinId: pumpkin.id, ...overrides }));
    await insertRecords(database, { plant: [plant], pumpkin: [pumpkin], measurement });
    return (await getPlantSummary(database, plant.id, formulaId)).pumpkins[0];
  }

  it('shows no gain for equal lengths after a change of chart', async () => {
    const summary = await summarizeMeasurements([{ date: '2026-08-01' }, { date: '2026-08-02' }], 'gpc-2017');

    expect(summary).toMatchObject({ weightLb: 900, dailyGainLb: 0 });
  });

  it('takes the gain from tape measurements that photo estimates follow', async () => {
    const summary = await summarizeMeasurements([
      { date: '2026-07-01', ccIn: 50 },
      { date: '2026-08-01', ccIn: 149 },
      { date: '2026-08-02' },
      { date: '2026-08-03', source: 'photo', ccIn: 170 },
      { date: '2026-08-04', source: 'photo', ccIn: 140 },
    ]);

    expect(summary.dailyGainLb).toBe(7);
  });

  it('ranks a lost pumpkin after a lighter growing one', async () => {
    const lostPumpkin = buildPumpkin({ plantId: plant.id, label: 'Split', status: 'lost' });
    await insertRecords(database, {
      pumpkin: [lostPumpkin],
      measurement: [buildMeasurement({ pumpkinId: lostPumpkin.id })],
    });

    const leader = await summarizeMeasurements([{ ccIn: 50 }]);

    expect(leader.pumpkin.label).toBe('P1');
  });
});

it.each([
  [2, 1],
  [0, 0],
])('createPlant takes a seed quantity of %d to %d', async (quantity, expectedQuantity) => {
  const seed = buildSeed({ quantity });
  await insertRecords(database, { seed: [seed] });

  await createPlant(database, buildPlant({ seedId: seed.id }));

  expect((await getRecord(database, 'seed', seed.id)).quantity).toBe(expectedQuantity);
});
