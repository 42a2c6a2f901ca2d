import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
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
  buildSettings,
  buildTombstone,
} from '../../../dev/recordBuilders';
import { pullChanges, pushChanges } from '../../testing/requests';
import { createAuthenticatedClient } from '../../testing/testServer';

const RECORD_BUILDERS = [
  buildPlant,
  buildPumpkin,
  buildMeasurement,
  buildCareTask,
  buildJournalEntry,
  buildMilestone,
  buildPhoto,
  buildExpense,
  buildSeed,
  buildCompetition,
  buildSettings,
];

/** Pushes to a new account, and returns the rejections and what a second device then receives. */
async function pushAndPull(changes: unknown[]) {
  const client = await createAuthenticatedClient();
  const { rejectedChanges } = await pushChanges(client, changes);
  const { changes: records } = await pullChanges(client);
  return { rejectedChanges, records, ownerId: client.userId };
}

describe('valid records', () => {
  it.each(RECORD_BUILDERS.map((buildRecord) => buildRecord()))('a $entityType is stored unchanged', async (record) => {
    const { records, ownerId } = await pushAndPull([record]);

    expect(records).toEqual([{ ...record, ownerId }]);
  });

  it.each(['1,624.8 Example 2024', ' 980,6 Muster 23* ', "'); -- $1 \\u0000", '🎃 Kürbis\n南瓜'])(
    'the text %j is kept exactly',
    async (seedLabel) => {
      const { records } = await pushAndPull([buildPlant({ seedLabel })]);

      expect(records).toMatchObject([{ seedLabel }]);
    },
  );

  it('unknown keys are stripped', async () => {
    const photo = buildPhoto();

    const { records, ownerId } = await pushAndPull([{ ...photo, localUri: 'a.jpg', uploadState: 'pending' }]);

    expect(records).toEqual([{ ...photo, ownerId }]);
  });

  it('a tombstone keeps only the common fields', async () => {
    const plant = buildPlant();

    const { records } = await pushAndPull([{ ...plant, ...buildTombstone(plant) }]);

    expect(Object.keys(records[0]).sort()).toEqual([
      'createdAt',
      'deleted',
      'entityType',
      'id',
      'ownerId',
      'updatedAt',
    ]);
  });

  it('takenAt may have an offset', async () => {
    const { records } = await pushAndPull([buildPhoto({ takenAt: '2024-08-01T07:00:00-06:00' })]);

    expect(records).toMatchObject([{ takenAt: '2024-08-01T07:00:00-06:00' }]);
  });
});

describe('invalid records', () => {
  it('one invalid record of three is identified and blocks nothing', async () => {
    const changes = [buildMeasurement(), buildMeasurement({ ccIn: 401 }), buildMeasurement()];

    const { records, rejectedChanges } = await pushAndPull(changes);

    expect(records).toMatchObject([{ id: changes[0].id }, { id: changes[2].id }]);
    expect(rejectedChanges).toEqual([{ id: changes[1].id, message: 'ccIn: Too big: expected number to be <=400' }]);
  });

  it.each([
    ['name', '', buildPlant],
    ['name', 'x'.repeat(41), buildPlant],
    ['notes', 'NUL \0', buildPlant],
    ['notes', 'lone surrogate \ud83c', buildPlant],
    ['sowDate', '2023-02-29', buildPlant],
    ['sowDate', '0000-01-01', buildPlant],
    ['updatedAt', '0000-01-01T00:00:00.000Z', buildPlant],
    ['id', 'not a uuid', buildPlant],
    ['id', '6F0C3C0E-5B1A-4D57-9A3E-2F6D8C41B7A2', buildPlant],
    ['id', '6f0c3c0e-5b1a-4d57-9a3e-2f6d8c41b7a2', buildSettings],
    ['entityType', 'entitlement', buildPlant],
    ['actualWeightLb', 5000.5, buildPumpkin],
    ['dueAt', '2024-08-01T07:00Z', buildCareTask],
    ['dueAt', '2024-08-01T24:00', buildCareTask],
    ['amountMinor', 12.5, buildExpense],
    ['quantity', -1, buildSeed],
  ])('%s %j is rejected with the name of the field', async (fieldName, value, buildRecord) => {
    const { rejectedChanges } = await pushAndPull([buildRecord({ [fieldName]: value })]);

    expect(rejectedChanges).toMatchObject([{ message: expect.stringMatching(`^${fieldName}: `) }]);
  });

  it('the second record with one id is rejected', async () => {
    const plant = buildPlant();

    const { rejectedChanges } = await pushAndPull([plant, plant]);

    expect(rejectedChanges).toEqual([{ id: plant.id, message: 'id: Must appear only once in changes' }]);
  });

  it('a change that is not an object is rejected with an empty id', async () => {
    const { rejectedChanges } = await pushAndPull([null]);

    expect(rejectedChanges).toMatchObject([{ id: '' }]);
  });

  it('no value in any field fails the whole request', async () => {
    const client = await createAuthenticatedClient();
    const codeUnit = fc
      .oneof(fc.constantFrom(0, 0xd800, 0xdc00), fc.nat(0xffff))
      .map((code) => String.fromCharCode(code));
    const timestamp = fc.date({ min: new Date('0000-01-01'), max: new Date('9999-12-31'), noInvalidDate: true });
    const fieldValue = fc.oneof(fc.jsonValue(), fc.string({ unit: codeUnit }), timestamp);
    const change = fc
      .tuple(fc.constantFrom(...RECORD_BUILDERS), fc.nat(), fieldValue)
      .map(([buildRecord, index, value]) => {
        const fieldNames = Object.keys(buildRecord());
        return buildRecord({ [fieldNames[index % fieldNames.length]]: value });
      });

    await fc.assert(
      fc.asyncProperty(fc.array(change, { minLength: 200 }), async (changes) => {
        expect((await client.post('/sync', { since: null, changes })).status).toBe(200);
      }),
      { seed: 1, numRuns: 20 },
    );
  });
});
