import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';

import { buildExpense, buildJournalEntry, buildMeasurement, buildPlant, buildPumpkin } from '@dev/testing/builders';
import { insertRecords } from '@dev/testing/insertRecords';
import { createTestDatabase } from '@dev/testing/testDatabase';

import { exportCsv, exportCsvArchive } from './exportFiles';

const IMPERIAL = { lengthUnit: 'in', weightUnit: 'lb', formulaId: 'gpc-2025', decimalSeparator: '.' };
const METRIC = { ...IMPERIAL, lengthUnit: 'cm', weightUnit: 'kg' };

const plant = buildPlant();
const pumpkin = buildPumpkin({ plantId: plant.id, pollinationDate: '2026-06-20' });
const garden = {
  plant: [plant],
  pumpkin: [pumpkin],
  measurement: [
    buildMeasurement({ pumpkinId: pumpkin.id, date: '2026-08-06', ccIn: 149 }),
    buildMeasurement({ pumpkinId: pumpkin.id, date: '2026-08-05', createdAt: '2026-08-06T04:15:00.000Z' }),
  ],
};

async function createFilledDatabase(records) {
  const database = await createTestDatabase();
  await insertRecords(database, records);
  return database;
}

async function exportText(records, entityType, options = IMPERIAL) {
  return (await exportCsv(await createFilledDatabase(records), entityType, options)).content;
}

function parseRows(text) {
  return Papa.parse(text, { header: true }).data;
}

it('puts names beside ids and units in the headers', async () => {
  const [row] = parseRows(await exportText(garden, 'measurement'));

  expect(row).toMatchObject({
    Pumpkin: 'P1',
    'Pumpkin ID': pumpkin.id,
    Plant: 'Vine A',
    'OTT (in)': '340',
    'Estimated weight (lb)': '916',
  });
});

it("converts to the grower's units", async () => {
  const [row] = parseRows(await exportText(garden, 'measurement', METRIC));

  expect(row).toMatchObject({ 'CC (cm)': '381', 'ST (cm)': '228.6', 'Estimated weight (kg)': '415.5' });
});

it.each(['America/Denver', 'Pacific/Auckland'])('keeps the date of an evening measurement in %s', async (timeZone) => {
  setTimeZone(timeZone);

  const [row] = parseRows(await exportText(garden, 'measurement'));

  expect(row).toMatchObject({ Date: '2026-08-05', 'Days after pollination': '46' });
});

it('writes a negative gain as a number', async () => {
  expect(await exportText(garden, 'measurement')).toContain(',339,909,-7,manual,');
});

it('uses semicolons with a decimal comma', async () => {
  const text = await exportText(garden, 'measurement', { ...METRIC, decimalSeparator: ',' });

  expect(text).toContain(';861,06;412,32;-3,18;manual;');
});

it('starts with a byte order mark', async () => {
  expect(await exportText({}, 'seed')).toBe('\ufeffSeed,Source,Year,Quantity,Notes,Seed ID');
});

it.each(['=1+1', '+1 gal', '-3 overnight', '@home', '\t=1+1', '=1+1\nsecond line', '1-2', '007'])(
  'marks the journal entry %j as text',
  async (text) => {
    const [row] = parseRows(await exportText({ journalEntry: [buildJournalEntry({ text })] }, 'journalEntry'));

    expect(row.Text).toBe(`'${text}`);
  },
);

it.each(['1,624.8 Example 2024', '1885', 'Said "wow",\nthen Kürbis 🎃'])('keeps the text %j as typed', async (text) => {
  const [row] = parseRows(await exportText({ journalEntry: [buildJournalEntry({ text })] }, 'journalEntry'));

  expect(row.Text).toBe(text);
});

it.each([
  ['USD', '24.5'],
  ['JPY', '2450'],
])('writes 2450 minor units of %s as %s', async (currency, expectedAmount) => {
  const [row] = parseRows(await exportText({ expense: [buildExpense({ currency })] }, 'expense'));

  expect(row.Amount).toBe(expectedAmount);
});

it('archives one file per entity, with one row per record', async () => {
  const { content } = await exportCsvArchive(await createFilledDatabase(garden), IMPERIAL);

  const files = Object.entries(unzipSync(content));
  expect(Object.fromEntries(files.map(([name, bytes]) => [name, parseRows(strFromU8(bytes)).length]))).toEqual({
    'plants.csv': 1,
    'pumpkins.csv': 1,
    'measurements.csv': 2,
    'care-tasks.csv': 0,
    'journal-entries.csv': 0,
    'milestones.csv': 0,
    'photos.csv': 0,
    'expenses.csv': 0,
    'seeds.csv': 0,
    'competitions.csv': 0,
  });
});
