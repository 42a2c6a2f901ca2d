import { act, screen } from '@testing-library/react-native';

import { deleteWithDependents } from '@/lib/repositories/deleteCascade';
import { listRecords } from '@/lib/repositories/recordStorage';
import { buildMilestone, buildPlant, buildPumpkin } from '@dev/testing/builders';
import { enterText, pressControl, renderApp } from '@dev/testing/renderApp';

const plant = buildPlant({ sowDate: '2026-04-14' });
const pumpkin = buildPumpkin({ plantId: plant.id, pollinationDate: '2026-06-24' });
const records = { plant: [plant], pumpkin: [pumpkin] };

it('adds a milestone with a photo to the pumpkin on screen', async () => {
  const { database } = await renderApp(`/pumpkins/${pumpkin.id}`, { records });

  await pressControl('Add milestone');
  await pressControl('Picked', 'radio');
  await pressControl('Add photo');
  await pressControl('Take a photo');
  await pressControl('Save milestone');

  expect(await listRecords(database, 'milestone')).toMatchObject([
    { type: 'picked', date: '2026-08-11', pumpkinId: pumpkin.id, photoIds: [expect.any(String)] },
  ]);
});

it('adds a note to a derived date without showing it twice', async () => {
  await renderApp(`/plants/${plant.id}`, { records });

  await pressControl(/^Sown/);
  await enterText('Note', 'Soaked for two hours');
  await pressControl('Save milestone');

  expect(screen.getByRole('button', { name: /^Sown/ })).toHaveTextContent(/Apr 14.*Soaked for two hours/);
});

it("moves the pumpkin's pollination date with its milestone", async () => {
  const { database } = await renderApp(`/plants/${plant.id}`, { records });

  await pressControl(/^Pollinated/);
  await pressControl(/^Date:/);
  await pressControl('Monday, June 22, 2026', 'radio');
  await pressControl('Save milestone');

  expect(await listRecords(database, 'pumpkin')).toMatchObject([{ pollinationDate: '2026-06-22' }]);
});

it.each([
  ['moves', '2026-04-14', '2026-04-12'],
  ['keeps', '2026-04-20', '2026-04-20'],
])('%s a sown milestone of %s when the sow date changes from 14 to 12 April', async (_verb, date, expectedDate) => {
  const milestone = buildMilestone({ plantId: plant.id, type: 'sown', date });
  const { database } = await renderApp(`/plants/${plant.id}/edit`, { records: { ...records, milestone: [milestone] } });

  await pressControl(/^Sow date:/);
  await pressControl('Sunday, April 12, 2026', 'radio');
  await pressControl('Save plant');

  expect(await listRecords(database, 'milestone')).toMatchObject([{ date: expectedDate }]);
});

it('saves for the whole plant when the pumpkin is deleted while the form is open', async () => {
  const { database } = await renderApp(`/plants/${plant.id}/milestone`, { records });

  await act(() => deleteWithDependents(database, 'pumpkin', [pumpkin.id]));
  await pressControl('Save milestone');

  expect(await listRecords(database, 'milestone')).toMatchObject([{ type: 'set', pumpkinId: null }]);
});

it('asks what a custom milestone is', async () => {
  await renderApp(`/plants/${plant.id}/milestone`, { records });

  await pressControl('Custom', 'radio');
  await pressControl('Save milestone');

  expect(screen.getByText('Say what happened.')).toBeOnTheScreen();
});

it('deletes a milestone', async () => {
  const milestone = buildMilestone({ plantId: plant.id });
  const { database } = await renderApp(`/plants/${plant.id}`, { records: { ...records, milestone: [milestone] } });

  await pressControl(/^Germinated/);
  await pressControl('Delete milestone');
  await pressControl('Delete milestone');

  expect(await listRecords(database, 'milestone')).toEqual([]);
});
