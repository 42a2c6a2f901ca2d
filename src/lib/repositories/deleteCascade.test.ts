import {
  buildCareTask,
  buildCompetition,
  buildExpense,
  buildJournalEntry,
  buildMeasurement,
  buildMilestone,
  buildPhoto,
  buildPlant,
  buildPumpkin,
  buildSeed,
} from '@dev/testing/builders';
import { insertRecords } from '@dev/testing/insertRecords';
import { createTestDatabase } from '@dev/testing/testDatabase';

import { countPlantDependents, deleteWithDependents } from './deleteCascade';
import { listRecords } from './recordStorage';

function buildPlantRecords(overrides) {
  const plant = buildPlant(overrides);
  const pumpkin = buildPumpkin({ plantId: plant.id });
  return {
    plant: [plant],
    pumpkin: [pumpkin],
    measurement: [
      buildMeasurement({ pumpkinId: pumpkin.id, date: '2026-08-01' }),
      buildMeasurement({ pumpkinId: pumpkin.id }),
    ],
    milestone: [buildMilestone({ plantId: plant.id })],
    photo: [buildPhoto({ plantId: plant.id }), buildPhoto({ pumpkinId: pumpkin.id })],
  };
}

const seed = buildSeed();
const deleted = buildPlantRecords();
const unrelated = buildPlantRecords({ seedId: seed.id, seedLabel: '1885 Example' });
const plantId = deleted.plant[0].id;

let database;

beforeEach(async () => {
  database = await createTestDatabase();
  await insertRecords(database, deleted);
  await insertRecords(database, unrelated);
  await insertRecords(database, {
    seed: [seed],
    careTask: [buildCareTask({ plantId })],
    expense: [buildExpense({ plantId })],
    journalEntry: [buildJournalEntry({ plantId, photoIds: [deleted.photo[0].id, unrelated.photo[0].id] })],
    competition: [buildCompetition({ pumpkinIds: [deleted.pumpkin[0].id, unrelated.pumpkin[0].id] })],
  });
});

it('counts what deleting a plant removes', async () => {
  expect(await countPlantDependents(database, plantId)).toEqual({
    pumpkinCount: 1,
    measurementCount: 2,
    milestoneCount: 1,
    photoCount: 2,
  });
});

describe('deleting a plant', () => {
  beforeEach(() => deleteWithDependents(database, 'plant', [plantId]));

  it.each(['plant', 'pumpkin', 'measurement', 'milestone', 'photo'])(
    "leaves only other plants' %s records",
    async (entityType) => {
      expect(await listRecords(database, entityType)).toEqual(unrelated[entityType]);
    },
  );

  it.each(['careTask', 'journalEntry', 'expense'])('keeps its %s as a general one', async (entityType) => {
    expect(await listRecords(database, entityType)).toMatchObject([{ plantId: null }]);
  });

  it('detaches its photos from journal entries', async () => {
    expect(await listRecords(database, 'journalEntry')).toMatchObject([{ photoIds: [unrelated.photo[0].id] }]);
  });

  it('removes its pumpkins from competitions', async () => {
    expect(await listRecords(database, 'competition')).toMatchObject([{ pumpkinIds: [unrelated.pumpkin[0].id] }]);
  });
});

it('keeps the seed label of a plant whose seed is deleted', async () => {
  await deleteWithDependents(database, 'seed', [seed.id]);

  expect((await listRecords(database, 'plant'))[1]).toMatchObject({ seedId: null, seedLabel: '1885 Example' });
});
