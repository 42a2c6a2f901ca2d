import { screen } from '@testing-library/react-native';

import { buildMeasurement, buildPlant, buildPumpkin } from '@dev/testing/builders';
import { pressControl, renderApp } from '@dev/testing/renderApp';

const plant = buildPlant({ seedLabel: '2145 McMullen' });
const pumpkin = buildPumpkin({ plantId: plant.id, pollinationDate: '2026-06-24' });
const records = { plant: [plant], pumpkin: [pumpkin], measurement: [buildMeasurement({ pumpkinId: pumpkin.id })] };

it('shows the empty state without plants', async () => {
  await renderApp('/');

  expect(screen.getByRole('heading', { name: 'No plants yet' })).toBeOnTheScreen();
});

it.each([
  ['seed label', '2145 McMullen'],
  ['weight', '916 lb'],
  ['age', 'Day 48, P1'],
  ['last measurement date', 'Measured today'],
])("shows the %s on a plant's card", async (_fieldName, expectedText) => {
  await renderApp('/', { records });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('lists the plants of the chosen season', async () => {
  await renderApp('/', { records: { plant: [plant, buildPlant({ name: 'Old vine', seasonYear: 2025 })] } });

  await pressControl('Season: 2026');
  await pressControl('2025', 'radio');

  expect(screen.getByText('Old vine')).toBeOnTheScreen();
  expect(screen.queryByText('Vine A')).toBeNull();
});

it('opens with the default season', async () => {
  await renderApp('/', { settings: { defaultSeason: 2024 } });

  expect(screen.getByRole('button', { name: 'Season: 2024' })).toBeOnTheScreen();
});

it('opens the measurement form of the only growing pumpkin', async () => {
  await renderApp('/', {
    records: { ...records, pumpkin: [pumpkin, buildPumpkin({ plantId: plant.id, status: 'lost' })] },
  });

  await pressControl('Measure Vine A');

  expect(screen).toHavePathname(`/pumpkins/${pumpkin.id}/measure`);
});

it('asks which pumpkin to measure when several are growing', async () => {
  const secondPumpkin = buildPumpkin({ plantId: plant.id, label: 'P2' });
  await renderApp('/', { records: { ...records, pumpkin: [pumpkin, secondPumpkin] } });

  await pressControl('Measure Vine A');
  await pressControl(/^P2/);

  expect(screen).toHavePathname(`/pumpkins/${secondPumpkin.id}/measure`);
});
