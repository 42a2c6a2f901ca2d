import { buildMeasurement, buildPumpkin } from '@dev/testing/builders';
import { insertRecords } from '@dev/testing/insertRecords';
import { createTestDatabase } from '@dev/testing/testDatabase';

import { getMeasurementId, listMeasurements, saveMeasurement } from './measurementRepository';

const pumpkin = buildPumpkin({ pollinationDate: '2025-06-20' });
const stored = buildMeasurement({ pumpkinId: pumpkin.id, date: '2025-08-01', photoIds: ['photo-1'] });

let database;

beforeEach(async () => {
  database = await createTestDatabase();
  await insertRecords(database, { pumpkin: [pumpkin], measurement: [stored] });
});

it('derives the id as UUIDv5 of the date in the namespace of the pumpkin', () => {
  expect(getMeasurementId('6ba7b810-9dad-11d1-80b4-00c04fd430c8', '2026-08-11')).toBe(
    'e4f421a6-72e9-5937-8496-d520f68dad3d',
  );
});

it.each([
  [{ date: '2025-06-19' }, 'date 2025-06-19 is before pollinationDate 2025-06-20'],
  [{ date: '2199-01-01' }, 'date 2199-01-01 is after today'],
  [{ ssIn: 400.25 }, 'ssIn must be 1 to 400, got 400.25'],
  [{ source: 'photo' }, 'source photo cannot replace the manual measurement of date 2025-08-01'],
])('rejects %j', async (changes, expectedMessage) => {
  await expect(saveMeasurement(database, { ...stored, ...changes })).rejects.toThrow(expectedMessage);
});

it('replaces the measurement of the same date', async () => {
  await saveMeasurement(database, { ...stored, ccIn: 151 });

  expect(await listMeasurements(database, pumpkin.id)).toMatchObject([{ date: '2025-08-01', ccIn: 151 }]);
});

it('keeps the photos of the measurement that it replaces', async () => {
  await saveMeasurement(database, { ...stored, photoIds: [] });

  expect(await listMeasurements(database, pumpkin.id)).toMatchObject([{ photoIds: ['photo-1'] }]);
});

it('moves an edited measurement to its new date', async () => {
  await saveMeasurement(database, { ...stored, date: '2025-08-02' }, stored.id);

  expect(await listMeasurements(database, pumpkin.id)).toMatchObject([{ date: '2025-08-02' }]);
});
