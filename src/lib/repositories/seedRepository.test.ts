import { buildSeed } from '@dev/testing/builders';
import { insertRecords } from '@dev/testing/insertRecords';
import { createTestDatabase } from '@dev/testing/testDatabase';

import { getRecord } from './recordStorage';
import { changeSeedQuantity } from './seedRepository';

it.each([
  ['counts each of several concurrent changes', 2, [1, 1, 1], 5],
  ['stops at 0', 1, [-1, -1], 0],
  ['stops at the largest quantity that syncs', 99_999, [1], 99_999],
])('changeSeedQuantity %s', async (_title, quantity, changes, expected) => {
  const database = await createTestDatabase();
  const seed = buildSeed({ quantity });
  await insertRecords(database, { seed: [seed] });

  await Promise.all(changes.map((change) => changeSeedQuantity(database, seed.id, change)));

  expect(await getRecord(database, 'seed', seed.id)).toMatchObject({ quantity: expected });
});
