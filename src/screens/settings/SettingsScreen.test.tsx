import { screen } from '@testing-library/react-native';

import { buildMeasurement, buildPlant, buildPumpkin } from '@dev/testing/builders';
import { pressControl, renderApp } from '@dev/testing/renderApp';

const plant = buildPlant();
const pumpkin = buildPumpkin({ plantId: plant.id });
const records = { plant: [plant], pumpkin: [pumpkin], measurement: [buildMeasurement({ pumpkinId: pumpkin.id })] };

it('applies the chosen weight chart to stored measurements', async () => {
  await renderApp('/settings', { records });
  await pressControl(/^Weight chart/);
  await pressControl(/^900 lb/, 'radio');

  await pressControl('Garden', 'tab');

  expect(screen.getByText('900 lb')).toBeOnTheScreen();
});

it('shows weights in kg with metric units', async () => {
  await renderApp('/settings', { records });
  await pressControl('Metric (kg)', 'radio');

  await pressControl('Garden', 'tab');

  expect(screen.getByText('415 kg')).toBeOnTheScreen();
});

it('applies the chosen theme', async () => {
  await renderApp('/settings');

  await pressControl('Dark', 'radio');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#f7f1ee' });
});
