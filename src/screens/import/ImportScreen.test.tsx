import { screen } from '@testing-library/react-native';

import { countAllRecords } from '@/lib/repositories/allRecords';
import { listRecords } from '@/lib/repositories/recordStorage';
import { useSettingsStore } from '@/stores/settingsStore';
import { createFakeFilePicker } from '@dev/fakes/fakeFilePicker';
import { buildMeasurement, buildPlant, buildPumpkin } from '@dev/testing/builders';
import backupFixture from '@dev/testing/fixtures/backupVersion1.json';
import { grantPro } from '@dev/testing/grantPro';
import { buildEntry, buildPage } from '@dev/testing/leaderboardBuilders';
import { enterText, pressControl, renderApp } from '@dev/testing/renderApp';

const VALID_FILE = 'Pumpkin,Date,CC (in),SS (in),ST (in)\nP1,2026-08-05,151,100,90';
const AMBIGUOUS_FILE = 'Pumpkin,Date,Circ,Side to side,EE\nP1,5/8/2026,127,90,80';
const BACKUP_FILE = JSON.stringify(backupFixture);

const plant = buildPlant();
const pumpkin = buildPumpkin({ plantId: plant.id });

async function openFile(text, records) {
  const filePicker = createFakeFilePicker({ fileName: 'patch.csv', text });
  const app = await renderApp('/import', { records, services: { filePicker } });
  await pressControl('Choose a file');
  return app;
}

it('stays on the introduction when the picker is cancelled', async () => {
  await renderApp('/import');

  await pressControl('Choose a file');

  expect(screen.getByRole('heading', { name: 'Bring your seasons in' })).toBeOnTheScreen();
});

it.each([
  ['an empty file', '', /The file is empty/],
  ['a file over 64 MB', '{'.repeat(65 * 1024 * 1024), /This file is too large/],
])('explains why %s will not import', async (_kind, text, expectedMessage) => {
  await openFile(text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('writes nothing before the grower confirms', async () => {
  const { database } = await openFile(VALID_FILE);
  await screen.findByRole('button', { name: 'Import 1 measurement' });

  expect(await countAllRecords(database)).toMatchObject({ total: 0 });
});

it('lists an error with its row number', async () => {
  await openFile(`${VALID_FILE}\nP1,2026-08-12,152,100,90`);

  for (const text of ['Row 3', 'The date 12 August 2026 is in the future.']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('offers no import while a question is unanswered', async () => {
  await openFile(AMBIGUOUS_FILE);

  await pressControl('cm', 'radio');

  expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
});

it('imports with the chosen date order and unit', async () => {
  const { database } = await openFile(AMBIGUOUS_FILE);

  await pressControl('Aug 5', 'radio');
  await pressControl('cm', 'radio');
  await pressControl('Import 1 measurement');

  expect(await listRecords(database, 'measurement')).toMatchObject([{ date: '2026-08-05', ccIn: 50 }]);
});

it('preselects a unit that is evident from the lengths', async () => {
  await openFile('Pumpkin,Date,CC,SS,ST\nP1,2026-08-05,381,254,228.6');

  expect(screen.getByRole('radio', { name: 'cm' })).toBeChecked();
});

it('imports with the chosen column', async () => {
  const { database } = await openFile(VALID_FILE.replace('CC', 'Round'));

  await pressControl(/^Which column is the circumference/);
  await pressControl(/^Round/);
  await pressControl('Import 1 measurement');

  expect(await listRecords(database, 'measurement')).toMatchObject([{ ccIn: 151 }]);
});

it('disables Import until a plant is chosen', async () => {
  await openFile(VALID_FILE, { plant: [plant] });

  expect(screen.getByRole('button', { name: 'Import 1 measurement' })).toBeDisabled();
});

it('creates an unnamed pumpkin with the typed name on the chosen plant', async () => {
  const { database } = await openFile('Date,CC (in),SS,ST\n2026-08-05,150,100,90', { plant: [plant] });

  await pressControl(/^Add to/);
  await pressControl(/^A new pumpkin on Vine A/);
  await enterText('Pumpkin name', 'Bertha');
  await pressControl('Import 1 measurement');

  expect(await listRecords(database, 'pumpkin')).toMatchObject([{ label: 'Bertha', plantId: plant.id }]);
});

it('replaces a different measurement after the grower opts in', async () => {
  const measurement = buildMeasurement({ pumpkinId: pumpkin.id, date: '2026-08-05' });
  const { database } = await openFile(VALID_FILE, { plant: [plant], pumpkin: [pumpkin], measurement: [measurement] });

  await pressControl(/^Replace with/, 'switch');
  await pressControl('Import 1 measurement');

  expect(await listRecords(database, 'measurement')).toMatchObject([{ ccIn: 151 }]);
});

it("opens the Garden at the file's season", async () => {
  await openFile(VALID_FILE.replace('2026', '2024'));

  await pressControl('Import 1 measurement');
  await pressControl('See your garden');

  expect(screen.getByRole('button', { name: 'Season: 2024' })).toBeOnTheScreen();
});

it("reports a backup's missing photo files", async () => {
  await openFile(BACKUP_FILE);

  expect(screen.getByText(/The picture is missing for 1 photo/)).toBeOnTheScreen();
});

describe('a backup of a published pumpkin', () => {
  const published = { ...pumpkin, status: 'weighed', actualWeightLb: 1050, weighOffDate: '2026-08-10' };
  const entry = buildEntry({ isOwn: true, pumpkinId: pumpkin.id, weightLb: 1050 });

  async function openNewerBackup(changes) {
    const records = { pumpkin: [{ ...published, ...changes, updatedAt: '2030-01-01T00:00:00.000Z' }] };
    const text = JSON.stringify({ ...backupFixture, records });
    grantPro();
    await renderApp('/import', {
      session: 'signedIn',
      records: { plant: [plant], pumpkin: [published] },
      routes: { 'GET /leaderboard': () => buildPage([entry]) },
      services: { filePicker: createFakeFilePicker({ fileName: 'backup.json', text }) },
    });
    await pressControl('Choose a file');
    await screen.findByRole('button', { name: 'Import 1 record' });
  }

  it('warns of the withdrawal if it changes the weight', async () => {
    await openNewerBackup({ actualWeightLb: 1060 });

    expect(screen.getByText(/P1 will be withdrawn from the leaderboard/)).toBeOnTheScreen();
  });

  it('does not warn if it only renames the pumpkin', async () => {
    await openNewerBackup({ label: 'Bertha' });

    expect(screen.queryByText(/withdrawn/)).toBeNull();
  });
});

it.each([
  ['applies', 'an empty app', {}, 'metric'],
  ['does not apply', 'an app in use', { plant: [plant] }, 'imperial'],
])("%s a backup's settings in %s by default", async (_verb, _state, records, expectedUnits) => {
  await openFile(BACKUP_FILE, records);

  await pressControl('Import 12 records');

  expect(useSettingsStore.getState().units).toBe(expectedUnits);
});
