import { screen } from '@testing-library/react-native';

import { listRecords } from '@/lib/repositories/recordStorage';
import { buildCompetition, buildMeasurement, buildPlant, buildPumpkin } from '@dev/testing/builders';
import { grantPro } from '@dev/testing/grantPro';
import { enterText, pressControl, renderApp } from '@dev/testing/renderApp';

const plant = buildPlant();
const pumpkin = buildPumpkin({ plantId: plant.id });
/** OTT 350.5, which is 1,000 lb. */
const measurement = buildMeasurement({ pumpkinId: pumpkin.id, date: '2026-08-07', ccIn: 160.5 });
const upcomingFair = buildCompetition({ date: '2026-10-02' });
const pastFair = buildCompetition({ name: 'County Fair', date: '2026-08-08', pumpkinIds: [pumpkin.id] });
const garden = { plant: [plant], pumpkin: [pumpkin], measurement: [measurement] };
const records = { ...garden, competition: [upcomingFair, pastFair] };

async function enterWeight() {
  const app = await renderApp(`/competitions/${pastFair.id}`, { records });
  await pressControl('Enter weight: P1');
  await enterText('Weight on the scale', '1,050');
  await pressControl('Save weigh-off');
  return app;
}

beforeEach(grantPro);

it('counts down to the next weigh-off', async () => {
  await renderApp('/competitions', { records });

  expect(screen.getByLabelText('52 days to Valley Harvest Fair')).toBeOnTheScreen();
});

it("counts down beside the Garden's hero", async () => {
  await renderApp('/', { records });

  expect(screen.getByLabelText('Weigh-off 52 days')).toBeOnTheScreen();
});

it('counts down in a Garden that has no weight yet', async () => {
  await renderApp('/', { records: { plant: [plant], competition: [upcomingFair] } });

  expect(screen.getByText('In 52 days, Oct 2')).toBeOnTheScreen();
});

it('saves a competition with its pumpkins', async () => {
  const { database } = await renderApp('/competitions/new', { records: garden });

  await enterText('Event name', 'Lakeside Giants');
  await pressControl('Date: Not set');
  await pressControl(/August 29, 2026/, 'radio');
  await pressControl(/^P1/, 'checkbox');
  await pressControl('Save competition');

  expect(await listRecords(database, 'competition')).toMatchObject([
    { name: 'Lakeside Giants', date: '2026-08-29', pumpkinIds: [pumpkin.id] },
  ]);
});

it('requires a date', async () => {
  await renderApp('/competitions/new');

  await pressControl('Save competition');

  expect(screen.getByText('Choose the day of the weigh-off.')).toBeOnTheScreen();
});

it('shows on the competition how heavy an entered weight is', async () => {
  await enterWeight();

  expect(screen).toHavePathname(`/competitions/${pastFair.id}`);
  expect(screen.getByText('+5.0% heavy')).toBeOnTheScreen();
});

it('dates an entered weight on the day of the competition', async () => {
  const { database } = await enterWeight();

  expect(await listRecords(database, 'pumpkin')).toMatchObject([{ weighOffDate: '2026-08-08' }]);
});

it('returns to the list after a competition is deleted', async () => {
  await renderApp('/competitions', { records });

  await pressControl(/^Valley Harvest Fair/);
  await pressControl('Edit competition');
  await pressControl('Delete competition');
  await pressControl('Delete competition');

  expect(screen.getByRole('heading', { name: 'No weigh-off planned' })).toBeOnTheScreen();
});
