import { act, fireEvent, screen } from '@testing-library/react-native';

import { listMeasurements } from '@/lib/repositories/measurementRepository';
import { buildMeasurement, buildPlant, buildPumpkin } from '@dev/testing/builders';
import { enterText, pressControl, renderApp, settleApp } from '@dev/testing/renderApp';

const plant = buildPlant();
const pumpkin = buildPumpkin({ plantId: plant.id, pollinationDate: '2026-06-20' });
const previousMeasurement = buildMeasurement({
  pumpkinId: pumpkin.id,
  date: '2026-08-10',
  ccIn: 148,
  ssIn: 99,
  stIn: 89,
});
const currentMeasurement = buildMeasurement({ pumpkinId: pumpkin.id });

async function renderForm({ measurement = [], editedId = '', ...options } = {}) {
  const records = { plant: [plant], pumpkin: [pumpkin], measurement };
  const { database } = await renderApp(`/pumpkins/${pumpkin.id}/measure?measurementId=${editedId}`, {
    records,
    ...options,
  });
  return { database, listStoredMeasurements: () => listMeasurements(database, pumpkin.id) };
}

async function enterLengths(cc, ss, st) {
  await enterText('Circumference (CC)', cc);
  await enterText('Side to side (SS)', ss);
  await enterText('Stem to blossom (ST)', st);
}

async function saveLengths(cc, ss, st) {
  await enterLengths(cc, ss, st);
  await pressControl('Save measurement');
}

describe('while typing', () => {
  it('shows OTT 340 and 916 lb for 150, 100 and 90', async () => {
    await renderForm();

    await enterLengths('150', '100', '90');

    expect(screen.getByLabelText('OTT 340 in')).toBeOnTheScreen();
    expect(screen.getByLabelText('916 lb estimated')).toBeOnTheScreen();
  });

  it('shows 415 kg for 381, 254 and 228.6 cm', async () => {
    await renderForm({ settings: { units: 'metric', lengthUnit: 'cm' } });

    await enterLengths('381', '254', '228.6');

    expect(screen.getByLabelText('415 kg estimated')).toBeOnTheScreen();
  });

  it('warns below an OTT of 60', async () => {
    await renderForm();

    await enterLengths('20', '15', '15');

    expect(screen.getByText(/outside formula range/)).toBeOnTheScreen();
  });

  it('converts a typed length when the unit is switched', async () => {
    await renderForm();
    await enterText('Circumference (CC)', '150');

    await pressControl('Switch to cm');

    expect(screen.getByLabelText('Circumference (CC)')).toHaveDisplayValue('381');
  });
});

it('moves a tape a quarter of an inch from the last reading for a screen reader', async () => {
  await renderForm({ measurement: [previousMeasurement] });

  fireEvent(screen.getByLabelText('Circumference tape'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(screen.getByLabelText('Circumference (CC)')).toHaveDisplayValue('148.25');
});

describe.each([
  ['9o', 'Enter a number, such as 93.5 or 93 1/2.'],
  ['0,5', 'Enter 1 to 400 in.'],
  ['', 'Enter this length.'],
])('after saving the invalid length %j', (text, expectedMessage) => {
  beforeEach(async () => {
    await renderForm();
    await saveLengths('150', '100', text);
  });

  it('shows the error', () => {
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('keeps the text in its field', () => {
    expect(screen.getByLabelText('Stem to blossom (ST)')).toHaveDisplayValue(text);
  });
});

describe('before saving', () => {
  it('offers cm for 400, 340 and 332 in inches', async () => {
    await renderForm();
    await saveLengths('400', '340', '332');

    await pressControl(/^Yes, cm/);

    expect(screen.getByLabelText(/^1,672 lb likely/)).toBeOnTheScreen();
  });

  it('lets the grower keep inches', async () => {
    const { listStoredMeasurements } = await renderForm();
    await saveLengths('400', '340', '332');

    await pressControl(/^Keep inches/);

    expect(await listStoredMeasurements()).toMatchObject([{ ccIn: 400 }]);
  });

  it('asks about CC 15 the day after CC 148', async () => {
    await renderForm({ measurement: [previousMeasurement] });

    await saveLengths('15', '100', '90');

    expect(screen.getByText('Circumference is 15 in, against 148 in (yesterday).')).toBeOnTheScreen();
  });

  it('lets the grower keep an implausible length', async () => {
    const { listStoredMeasurements } = await renderForm({ measurement: [previousMeasurement] });
    await saveLengths('15', '100', '90');

    await pressControl('Save anyway');

    expect(await listStoredMeasurements()).toMatchObject([{ ccIn: 148 }, { ccIn: 15 }]);
  });

  it('asks about rows that still show the last reading', async () => {
    await renderForm({ measurement: [previousMeasurement] });
    await enterText('Circumference (CC)', '150');

    await pressControl('Save measurement');

    expect(screen.getByText('Side to side and stem to blossom still show the last reading.')).toBeOnTheScreen();
  });

  it.each([
    ['Replace it', 151],
    ['Cancel', 150],
  ])('follows the answer "%s" about a second measurement on one date', async (answer, expectedCcIn) => {
    const { listStoredMeasurements } = await renderForm({ measurement: [currentMeasurement] });
    await saveLengths('151', '100', '90');

    await pressControl(answer);

    expect(await listStoredMeasurements()).toMatchObject([{ ccIn: expectedCcIn }]);
  });
});

it('saves a loss of an inch without a question, as −7 lb a day', async () => {
  await renderForm({ measurement: [buildMeasurement({ pumpkinId: pumpkin.id, date: '2026-08-10' })] });

  await saveLengths('149', '100', '90');

  expect(screen.getByLabelText('Daily gain: −7 lb a day')).toBeOnTheScreen();
});

it('dates a measurement by the new day after midnight', async () => {
  const { listStoredMeasurements } = await renderForm({ now: '2026-08-11T23:59:55' });
  await act(() => jest.advanceTimersByTimeAsync(6000));

  await saveLengths('150', '100', '90');

  expect(await listStoredMeasurements()).toMatchObject([{ date: '2026-08-12' }]);
});

describe('after a failed save', () => {
  beforeEach(async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    const { database } = await renderForm();
    await database.executeSql('pragma query_only = on', []);
    await saveLengths('150', '100', '90');
  });

  it('reports the failure', () => {
    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  });

  it('keeps the lengths', () => {
    expect(screen.getByLabelText('Circumference (CC)')).toHaveDisplayValue('150');
  });
});

it('saves once for a double tap', async () => {
  await renderForm();
  await enterLengths('150', '100', '90');
  const saveButton = screen.getByRole('button', { name: 'Save measurement' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await settleApp();

  expect(screen).toHavePathname(`/pumpkins/${pumpkin.id}`);
});

describe('editing', () => {
  it('keeps 63.25 in when only the date is edited in cm', async () => {
    const { listStoredMeasurements } = await renderForm({
      measurement: [{ ...currentMeasurement, ccIn: 63.25 }],
      editedId: currentMeasurement.id,
    });
    await pressControl('Switch to cm');
    await pressControl('Date: Today');
    await pressControl('Sunday, August 9, 2026', 'radio');

    await pressControl('Save measurement');

    expect(await listStoredMeasurements()).toMatchObject([{ date: '2026-08-09', ccIn: 63.25 }]);
  });

  it('deletes the measurement after a confirmation', async () => {
    const { listStoredMeasurements } = await renderForm({
      measurement: [currentMeasurement],
      editedId: currentMeasurement.id,
    });
    await pressControl('Delete measurement');

    await pressControl('Delete measurement');

    expect(await listStoredMeasurements()).toEqual([]);
  });
});
