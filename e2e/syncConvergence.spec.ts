import { expect, test } from '@playwright/test';
import fc from 'fast-check';

import { getRecord } from '@/lib/repositories/recordStorage';
import { createTestDatabase } from '@dev/testing/testDatabase';

import { SyncSimulation, TARGETS } from './support/syncSimulation';

const SCENARIO_COUNT = Number(process.env.SYNC_SCENARIO_COUNT ?? 40);
const SEED = 20260811;
const DEVICE_COUNT = 3;
const TIMEOUT_PER_SCENARIO_MS = 5000;

const deviceIndex = fc.nat(DEVICE_COUNT - 1);
const writeFields = {
  type: fc.constantFrom('edit', 'edit', 'edit', 'delete'),
  targetIndex: fc.nat(TARGETS.length - 1),
};
const requestPlan = fc.record({
  fault: fc.constantFrom('none', 'none', 'lostRequest', 'lostResponse'),
  concurrentWrite: fc.option(fc.record(writeFields), { freq: 2 }),
});
const step = fc.oneof(
  fc.record({ ...writeFields, deviceIndex }),
  fc.record({ type: fc.constant('sync'), deviceIndex, requestPlans: fc.array(requestPlan, { maxLength: 2 }) }),
);
const clockSkewMs = fc.constantFrom(0, 50, -50, 90_000, -90_000, 86_400_000, -86_400_000);
const scenario = fc.record({
  clockSkewsMs: fc.array(clockSkewMs, { minLength: DEVICE_COUNT, maxLength: DEVICE_COUNT }),
  steps: fc.array(step, { maxLength: 40, size: 'max' }),
});

async function expectConvergence({ devices }: SyncSimulation, serverRecords) {
  for (const { entityType, ownerId, deleted, ...fields } of serverRecords) {
    const localRecords = await Promise.all(devices.map(({ database }) => getRecord(database, entityType, fields.id)));
    expect(localRecords).toEqual(devices.map(() => (deleted ? null : fields)));
  }
}

/** A write may lose only to a version that is at least as new, and never to one that it replaced. */
function expectNoLostWrite({ writes, overwrittenValues }: SyncSimulation, serverRecords) {
  const lostWrites = writes.filter(
    ({ id, minUpdatedAtMs }) =>
      !serverRecords.some((record) => record.id === id && Date.parse(record.updatedAt) >= minUpdatedAtMs),
  );
  const restoredValues = serverRecords.flatMap(Object.values).filter((value) => overwrittenValues.has(value));
  expect({ lostWrites, restoredValues }).toEqual({ lostWrites: [], restoredValues: [] });
}

test('three devices converge and lose no write, despite clock skew and lost messages', async () => {
  test.setTimeout(SCENARIO_COUNT * TIMEOUT_PER_SCENARIO_MS);
  const databases = await Promise.all(Array.from({ length: DEVICE_COUNT }, () => createTestDatabase()));

  const property = fc.asyncProperty(scenario, async ({ clockSkewsMs, steps }) => {
    const simulation = new SyncSimulation(clockSkewsMs);
    await simulation.start(databases);

    for (const currentStep of steps) await simulation.runStep(currentStep);
    await simulation.syncAllDevices();

    const serverRecords = await simulation.listServerRecords();
    await expectConvergence(simulation, serverRecords);
    expectNoLostWrite(simulation, serverRecords);
  });

  await fc.assert(property, { seed: SEED, numRuns: SCENARIO_COUNT });
});
