import { randomUUID } from 'node:crypto';

import { pendingChanges } from '@/lib/db/syncTables';
import { parseMeasurementCsv } from '@/lib/domain/measurementCsv';
import { countAllRecords, listAllRecords } from '@/lib/repositories/allRecords';
import { listRecords } from '@/lib/repositories/recordStorage';
import { buildMeasurement, buildPlant, buildPumpkin, TODAY } from '@dev/testing/builders';
import { insertRecords } from '@dev/testing/insertRecords';
import { createTestDatabase } from '@dev/testing/testDatabase';

import { importMeasurements } from './csvImport';
import { planCsvImport } from './csvImportPlan';
import { exportCsv } from './exportFiles';
import { loadGardenIndex } from './gardenIndex';
import { listPumpkinSeries } from './pumpkinSeries';

const HEADER = 'Pumpkin,Date,CC (in),SS (in),ST (in)';
const FILE = `${HEADER}\nP1,2026-08-05,151,100,90`;

const plant = buildPlant();
const pumpkin = buildPumpkin({ plantId: plant.id, pollinationDate: '2026-06-20' });
const measurement = buildMeasurement({ pumpkinId: pumpkin.id, date: '2026-08-05', photoIds: [randomUUID()] });
const garden = { plant: [plant], pumpkin: [pumpkin] };
const measuredGarden = { ...garden, measurement: [measurement] };

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function buildRequest(text, choice = {}) {
  const seriesList = listPumpkinSeries(parseMeasurementCsv(text, { today: TODAY }).rows);
  return { seriesList, choices: Object.fromEntries(seriesList.map(({ key }) => [key, choice])), today: TODAY };
}

function importText(text, { choice, replacesConflicts = false } = {}) {
  return importMeasurements(database, { ...buildRequest(text, choice), replacesConflicts, createId: randomUUID });
}

async function planText(text, choice) {
  return planCsvImport(buildRequest(text, choice), await loadGardenIndex(database));
}

it('creates the plant and the pumpkin in an empty garden', async () => {
  await importText(FILE);

  expect(await listAllRecords(database)).toMatchObject({
    plant: [{ name: 'P1', seasonYear: 2026 }],
    pumpkin: [{ label: 'P1', status: 'growing' }],
    measurement: [{ date: '2026-08-05', ccIn: 151, source: 'manual' }],
  });
});

it('queues each new record for sync', async () => {
  await importText(FILE);

  expect(await database.orm.$count(pendingChanges)).toBe(3);
});

it('changes nothing the second time', async () => {
  await importText(FILE);
  const recordsAfterFirstImport = await listAllRecords(database);

  await importText(FILE);

  expect(await listAllRecords(database)).toEqual(recordsAfterFirstImport);
});

it('recognizes a file without names the second time', async () => {
  const text = 'Date,CC (in),SS,ST\n2026-08-05,150,100,90';
  await importText(text, { choice: { label: 'Bertha' } });

  expect(await planText(text)).toMatchObject([{ storedPumpkin: { label: 'Bertha' }, added: [] }]);
});

it('keeps one name in two seasons apart', async () => {
  await importText(`${FILE}\nP1,2025-08-05,120,80,70`);

  const pumpkins = await listRecords(database, 'pumpkin');
  expect(pumpkins.map(({ status }) => status).sort()).toEqual(['growing', 'picked']);
});

it('takes the season from the dates when a year column is far from them', async () => {
  await importText(`${HEADER},Year\nP1,2026-08-05,150,100,90,2019`);

  expect(await listRecords(database, 'plant')).toMatchObject([{ seasonYear: 2026 }]);
});

it('puts pumpkins with the same plant name on one plant', async () => {
  await importText(`${HEADER},Plant\nP1,2026-08-05,150,100,90,North\nP2,2026-08-05,90,60,60,north`);

  expect(await countAllRecords(database)).toMatchObject({ plant: 1, pumpkin: 2 });
});

it('adds to the stored pumpkin of the same name and season', async () => {
  await insertRecords(database, garden);

  await importText(FILE.replace('P1', 'p1'));

  expect(await listRecords(database, 'measurement')).toMatchObject([{ pumpkinId: pumpkin.id }]);
});

it('has no destination when the season has plants and the file names none', async () => {
  await insertRecords(database, { plant: [plant] });

  expect(await planText(FILE)).toMatchObject([{ destination: null }]);
});

it('has no destination when two pumpkins have the name', async () => {
  await insertRecords(database, { ...garden, pumpkin: [pumpkin, buildPumpkin({ plantId: plant.id })] });

  expect(await planText(FILE)).toMatchObject([{ destination: null }]);
});

it('keeps a stored measurement that differs', async () => {
  await insertRecords(database, measuredGarden);

  await importText(FILE);

  expect(await listRecords(database, 'measurement')).toEqual([measurement]);
});

it('replaces only the lengths of a stored measurement on request', async () => {
  await insertRecords(database, measuredGarden);

  await importText(FILE, { replacesConflicts: true });

  expect(await listRecords(database, 'measurement')).toMatchObject([{ ccIn: 151, photoIds: measurement.photoIds }]);
});

it('never replaces a tape measurement with a photo estimate', async () => {
  await insertRecords(database, measuredGarden);

  await importText(`${HEADER},Source\nP1,2026-08-05,151,100,90,photo`, { replacesConflicts: true });

  expect(await listRecords(database, 'measurement')).toEqual([measurement]);
});

it("reports a row from before the stored pumpkin's pollination", async () => {
  await insertRecords(database, garden);

  const [plan] = await planText(`${HEADER}\nP1,2026-06-19,20,15,15`);

  expect(plan.errors).toEqual([
    { rowNumber: 2, message: 'The date 19 June 2026 is before pollination on 20 June 2026.' },
  ]);
});

it('reports the second of two rows that are sent to one pumpkin and day', async () => {
  await insertRecords(database, garden);

  const plans = await planText(`${FILE}\nP2,2026-08-05,90,60,60`, { destination: pumpkin.id });

  expect(plans[1].errors).toEqual([{ rowNumber: 3, message: 'Row 2 goes to the same pumpkin and date.' }]);
});

it('writes nothing when the last write fails', async () => {
  const trigger = "CREATE TRIGGER fail BEFORE INSERT ON measurements BEGIN SELECT RAISE(ABORT, 'disk full'); END";
  await database.executeSql(trigger, []);

  await expect(importText(FILE)).rejects.toThrow('disk full');

  expect(await countAllRecords(database)).toMatchObject({ total: 0 });
});

describe.each([
  { lengthUnit: 'in', weightUnit: 'lb', decimalSeparator: '.', formulaId: 'gpc-2025' },
  { lengthUnit: 'cm', weightUnit: 'kg', decimalSeparator: ',', formulaId: 'gpc-2025' },
])('our own CSV in $lengthUnit', (options) => {
  const fields = { date: '2026-08-05', ccIn: 93.125, ssIn: 63.25, stIn: 60, source: 'photo', confidence: 0.65 };
  const records = {
    plant: [plant],
    pumpkin: [{ ...pumpkin, label: '=Big; "one", 2' }],
    measurement: [buildMeasurement({ pumpkinId: pumpkin.id, ...fields })],
  };

  it('rebuilds the plant, the pumpkin and the measurement in an empty app', async () => {
    const sourceDatabase = await createTestDatabase();
    await insertRecords(sourceDatabase, records);

    await importText((await exportCsv(sourceDatabase, 'measurement', options)).content);

    expect(await listAllRecords(database)).toMatchObject({
      plant: [{ name: 'Vine A', seasonYear: 2026 }],
      pumpkin: [{ label: '=Big; "one", 2', pollinationDate: '2026-06-20' }],
      measurement: [fields],
    });
  });

  it('differs in nothing from the app that exported it', async () => {
    await insertRecords(database, { ...garden, measurement: [{ ...measurement, ccIn: 39.370079 }] });

    const plans = await planText((await exportCsv(database, 'measurement', options)).content);

    expect(plans).toMatchObject([{ added: [], conflicting: [], errors: [] }]);
  });
});
