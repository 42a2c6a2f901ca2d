import { buildMeasurement, buildPlant, buildPumpkin } from '@dev/testing/builders';
import { insertRecords } from '@dev/testing/insertRecords';
import { createTestDatabase } from '@dev/testing/testDatabase';

import { listComparablePumpkins } from './comparablePumpkins';

async function insertPumpkin(database, { seasonYear = 2026, dates = ['2026-08-01', '2026-08-02'], ...fields }) {
  const plant = buildPlant({ seasonYear });
  const pumpkin = buildPumpkin({ plantId: plant.id, ...fields });
  const measurement = dates.map((date) => buildMeasurement({ pumpkinId: pumpkin.id, date }));
  await insertRecords(database, { plant: [plant], pumpkin: [pumpkin], measurement });
  return pumpkin;
}

describe('listComparablePumpkins', () => {
  it('lists the other pumpkins, the personal best first and then the newest seasons', async () => {
    const database = await createTestDatabase();
    const main = await insertPumpkin(database, { label: 'Main' });
    await insertPumpkin(database, { label: 'Older', seasonYear: 2024, status: 'weighed', actualWeightLb: 700 });
    await insertPumpkin(database, { label: 'Best', seasonYear: 2019, status: 'weighed', actualWeightLb: 1200.5 });
    await insertPumpkin(database, { label: 'Newer' });

    const pumpkins = await listComparablePumpkins(database, main.id);

    expect(pumpkins.map(({ label }) => label)).toEqual(['Best', 'Newer', 'Older']);
  });

  it('leaves out a pumpkin with one measurement', async () => {
    const database = await createTestDatabase();
    const main = await insertPumpkin(database, {});
    await insertPumpkin(database, { dates: ['2026-08-01'] });

    expect(await listComparablePumpkins(database, main.id)).toEqual([]);
  });
});
