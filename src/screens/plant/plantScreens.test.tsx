import { fireEvent, screen } from '@testing-library/react-native';

import { listRecords } from '@/lib/repositories/recordStorage';
import { updateRecord } from '@/lib/repositories/recordWrites';
import { buildMeasurement, buildPlant, buildPumpkin } from '@dev/testing/builders';
import { enterText, pressControl, renderApp, settleApp } from '@dev/testing/renderApp';

describe('Add plant', () => {
  it.each(['1,624.8 Example 2024', '980,6 Muster 23*', '763 UOW Sample'])(
    'shows the seed label %j in the Garden as typed',
    async (seedLabel) => {
      await renderApp('/plants/new');
      await enterText('Name', 'Vine A');
      await enterText('Seed label', seedLabel);

      await pressControl('Save plant');

      expect(screen.getByText(seedLabel)).toBeOnTheScreen();
    },
  );

  describe.each([
    ['  ', 'Give your plant a name.'],
    ['x'.repeat(41), 'Keep it to 40 characters. This has 41.'],
  ])('after saving the invalid name %j', (name, expectedMessage) => {
    beforeEach(async () => {
      await renderApp('/plants/new');
      await enterText('Name', name);
      await pressControl('Save plant');
    });

    it('shows the error', () => {
      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    });

    it('keeps the text in its field', () => {
      expect(screen.getByLabelText('Name')).toHaveDisplayValue(name);
    });
  });

  it('saves once for a double tap', async () => {
    const { database } = await renderApp('/plants/new');
    await enterText('Name', 'Vine A');
    const saveButton = screen.getByRole('button', { name: 'Save plant' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await settleApp();

    expect(await listRecords(database, 'plant')).toHaveLength(1);
  });

  it.each([
    ['Keep editing', '/plants/new'],
    ['Discard', '/'],
  ])('follows the answer "%s" when closed with changes', async (answer, expectedPathname) => {
    await renderApp('/plants/new');
    await enterText('Name', 'Vine A');
    await pressControl('Close');

    await pressControl(answer);

    expect(screen).toHavePathname(expectedPathname);
  });
});

describe('Edit plant', () => {
  const plant = buildPlant();
  const pumpkin = buildPumpkin({ plantId: plant.id });
  const records = { plant: [plant], pumpkin: [pumpkin], measurement: [buildMeasurement({ pumpkinId: pumpkin.id })] };

  it('keeps an untouched field that changed while the form was open', async () => {
    const { database } = await renderApp(`/plants/${plant.id}/edit`, { records });
    await updateRecord(database, 'plant', plant.id, { notes: 'From another device' });
    await enterText('Name', 'Renamed');

    await pressControl('Save plant');

    expect(await listRecords(database, 'plant')).toMatchObject([{ name: 'Renamed', notes: 'From another device' }]);
  });

  it('shows the counts before deleting', async () => {
    await renderApp(`/plants/${plant.id}/edit`, { records });

    await pressControl('Delete plant');

    expect(screen.getByText(/^This also deletes 1 pumpkin and 1 measurement\./)).toBeOnTheScreen();
  });

  it('returns to the Garden without the deleted plant', async () => {
    await renderApp(`/plants/${plant.id}/edit`, { records });
    await pressControl('Delete plant');

    await pressControl('Delete plant');

    expect(screen.getByRole('heading', { name: 'No plants yet' })).toBeOnTheScreen();
  });
});

it('says so when a link names a plant that does not exist', async () => {
  await renderApp('/plants/unknown');

  expect(screen.getByRole('heading', { name: 'Not in your patch' })).toBeOnTheScreen();
});
