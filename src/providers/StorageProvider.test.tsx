import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { pressControl, settleApp } from '@dev/testing/renderApp';
import { createTestServices } from '@dev/testing/testServices';

import { AppProviders } from './AppProviders';

let services;

beforeEach(async () => {
  jest.useRealTimers();
  services = await createTestServices();
  jest.useFakeTimers();
});

async function renderProviders() {
  render(
    <AppProviders services={services}>
      <Text>Opened</Text>
    </AppProviders>,
  );
  await settleApp();
}

it('shows an error when a migration fails', async () => {
  await services.sqlDriver.executeSql('create table plants (name text)', []);

  await renderProviders();

  expect(screen.getByRole('heading', { name: 'Your garden did not open' })).toBeOnTheScreen();
});

it('asks for an update when the database is from a newer version', async () => {
  await services.sqlDriver.executeSql('pragma user_version = 999', []);

  await renderProviders();

  expect(screen.getByText(/Update the app to open them/)).toBeOnTheScreen();
});

it('opens on Retry after a transient failure', async () => {
  jest.spyOn(services.sqlDriver, 'executeSql').mockRejectedValueOnce(new Error('unable to open database file'));
  await renderProviders();

  await pressControl('Retry');

  expect(screen.getByText('Opened')).toBeOnTheScreen();
});
