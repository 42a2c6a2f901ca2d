import fc from 'fast-check';

import * as enums from '@/lib/domain/records';
import { removeUnstorableCharacters } from '@/lib/domain/storableText';
import { listAllRecords } from '@/lib/repositories/allRecords';
import { getMeasurementId } from '@/lib/repositories/measurementRepository';
import { insertRecords } from '@dev/testing/insertRecords';
import { createTestDatabase } from '@dev/testing/testDatabase';

import { parseBackup } from './backupFile';
import { importBackup } from './backupImport';
import { exportBackup } from './exportFiles';

const SETTINGS = { units: 'metric', lengthUnit: 'in', defaultSeason: 2025, displayName: 'Jo', formulaId: 'gpc-2017' };

const id = fc.noBias(fc.uuid({ version: 4 }));
const timestamp = fc
  .date({ min: new Date('2000-01-01'), max: new Date('2040-01-01'), noInvalidDate: true })
  .map((instant) => instant.toISOString());
const date = timestamp.map((text) => text.slice(0, 10));
const year = fc.integer({ min: 1900, max: 2200 });
const lengthIn = fc.double({ min: 1, max: 400, noNaN: true });
const weightLb = fc.option(fc.double({ min: 1, max: 5000, noNaN: true }));
const ids = fc.array(id, { maxLength: 3 });
const text = fc.string({ unit: 'binary', maxLength: 14 }).map(removeUnstorableCharacters);
const name = text.filter((value) => value !== '');

function createListArbitrary(fields, minLength = 0) {
  return fc.array(fc.record({ id, createdAt: timestamp, updatedAt: timestamp, ...fields }), {
    minLength,
    maxLength: 4,
  });
}

function createLinkArbitrary(records) {
  return fc.constantFrom(...records.map((record) => record.id));
}

const plantFields = {
  name,
  seasonYear: year,
  seedLabel: fc.option(text),
  seedId: fc.option(id),
  sowDate: fc.option(date),
  transplantDate: fc.option(date),
  notes: text,
};

const pumpkinFields = {
  label: name,
  pollinationDate: fc.option(date),
  vinePosition: fc.option(text),
  pollinatorLabel: fc.option(text),
  status: fc.constantFrom(...enums.PUMPKIN_STATUSES),
  actualWeightLb: weightLb,
  goalWeightLb: weightLb,
  weighOffDate: fc.option(date),
  resultType: fc.constantFrom(null, ...enums.RESULT_TYPES),
};

function createGardenArbitrary(plants, pumpkins) {
  const plantId = createLinkArbitrary(plants);
  const pumpkinId = createLinkArbitrary(pumpkins);
  return fc.record({
    plant: fc.constant(plants),
    pumpkin: fc.constant(pumpkins),
    measurement: createListArbitrary({
      pumpkinId,
      date,
      ccIn: lengthIn,
      ssIn: lengthIn,
      stIn: lengthIn,
      source: fc.constantFrom(...enums.MEASUREMENT_SOURCES),
      confidence: fc.option(fc.double({ min: 0, max: 1, noNaN: true })),
      photoIds: ids,
    }).map((records) => records.map((record) => ({ ...record, id: getMeasurementId(record.pumpkinId, record.date) }))),
    careTask: createListArbitrary({
      plantId: fc.option(plantId),
      type: fc.constantFrom(...enums.TASK_TYPES),
      dueAt: timestamp.map((value) => value.slice(0, 16)),
      repeat: fc.constantFrom(...enums.REPEAT_RULES),
      repeatN: fc.option(fc.integer({ min: 1, max: 365 })),
      repeatEndDate: fc.option(date),
      seriesId: fc.option(id),
      reminder: fc.boolean(),
      doneAt: fc.option(timestamp),
      isSkipped: fc.boolean(),
      note: text,
    }),
    journalEntry: createListArbitrary({
      plantId: fc.option(plantId),
      date,
      text,
      photoIds: ids,
      kind: fc.constantFrom(...enums.JOURNAL_ENTRY_KINDS),
    }),
    milestone: createListArbitrary({
      plantId,
      pumpkinId: fc.option(pumpkinId),
      type: fc.constantFrom(...enums.MILESTONE_TYPES),
      date,
      note: text,
      photoIds: ids,
    }),
    photo: createListArbitrary({
      localUri: fc.constant(null),
      remoteKey: fc.option(id),
      takenAt: timestamp.map((value) => value.slice(0, 19)),
      plantId: fc.option(plantId),
      pumpkinId: fc.option(pumpkinId),
      tags: fc.array(name, { maxLength: 3 }),
    }).map((photos) => photos.map((photo) => ({ ...photo, uploadState: photo.remoteKey ? 'uploaded' : 'pending' }))),
    expense: createListArbitrary({
      seasonYear: year,
      amountMinor: fc.integer({ min: 0, max: 10 ** 12 }),
      currency: fc.constantFrom('USD', 'EUR', 'JPY'),
      date,
      category: fc.constantFrom(...enums.EXPENSE_CATEGORIES),
      plantId: fc.option(plantId),
      note: text,
    }),
    seed: createListArbitrary({
      label: name,
      source: text,
      year: fc.option(year),
      quantity: fc.nat(99_999),
      notes: text,
    }),
    competition: createListArbitrary({ name, date, place: text, pumpkinIds: fc.uniqueArray(pumpkinId) }),
  });
}

const gardenArbitrary = createListArbitrary(plantFields, 1).chain((plants) =>
  createListArbitrary({ ...pumpkinFields, plantId: createLinkArbitrary(plants) }, 1).chain((pumpkins) =>
    createGardenArbitrary(plants, pumpkins),
  ),
);

it('reproduces every record of an export in an empty app', async () => {
  const property = fc.asyncProperty(gardenArbitrary, async (records) => {
    const sourceDatabase = await createTestDatabase();
    const emptyDatabase = await createTestDatabase();
    await insertRecords(sourceDatabase, records);

    const { content } = await exportBackup(sourceDatabase, SETTINGS);
    await importBackup(emptyDatabase, parseBackup(content).backup);

    expect(await listAllRecords(emptyDatabase)).toEqual(await listAllRecords(sourceDatabase));
  });

  await fc.assert(property, { seed: 916, numRuns: 50 });
});
