import { screen } from '@testing-library/react-native';

import { listRecords } from '@/lib/repositories/recordStorage';
import { clearEntitlement } from '@/stores/entitlementStore';
import { buildPlant, buildPumpkin, buildSeed } from '@dev/testing/builders';
import { grantPro } from '@dev/testing/grantPro';
import { enterText, pressControl, renderApp } from '@dev/testing/renderApp';

const werner = buildSeed({ label: '1885 Werner', quantity: 2 });
const depletedSeed = buildSeed({ label: '2145 McMullen', quantity: 0 });
const records = { seed: [werner, depletedSeed] };

async function pickSeed(label) {
  await pressControl('Pick from inventory');
  await pressControl(new RegExp(`^${label}`));
}

async function listQuantities(database) {
  return (await listRecords(database, 'seed')).map(({ quantity }) => quantity);
}

beforeEach(grantPro);

describe('the inventory', () => {
  it('lists a new seed', async () => {
    await renderApp('/seeds');

    await pressControl('Add seed');
    await enterText('Label', '980,6 Muster 23*');
    await pressControl('Save seed');

    expect(screen.getByRole('button', { name: 'Increase 980,6 Muster 23*' })).toBeOnTheScreen();
  });

  it('changes a quantity with the stepper', async () => {
    await renderApp('/seeds', { records });

    await pressControl('Increase 1885 Werner');

    expect(screen.getByLabelText('3 seeds on hand')).toBeOnTheScreen();
  });

  it('shows only the seeds that match the search', async () => {
    await renderApp('/seeds', { records });

    await enterText('Search seeds', 'mcm');

    expect(screen.getByText('2145 McMullen')).toBeOnTheScreen();
    expect(screen.queryByText('1885 Werner')).toBeNull();
  });
});

describe('the plant form', () => {
  it('warns when the picked seed has run out', async () => {
    await renderApp('/plants/new', { records });

    await pickSeed('2145 McMullen');

    expect(screen.getByText(/none of this seed on hand/)).toBeOnTheScreen();
  });

  it('still links a seed that has run out', async () => {
    const { database } = await renderApp('/plants/new', { records });

    await enterText('Name', 'Vine A');
    await pickSeed('2145 McMullen');
    await pressControl('Save plant');

    expect(await listRecords(database, 'plant')).toMatchObject([
      { seedId: depletedSeed.id, seedLabel: '2145 McMullen' },
    ]);
  });

  it('takes no seed after the label is edited by hand', async () => {
    const { database } = await renderApp('/plants/new', { records });

    await enterText('Name', 'Vine A');
    await pickSeed('1885 Werner');
    await enterText('Seed label', '1501 Vander');
    await pressControl('Save plant');

    expect(await listRecords(database, 'plant')).toMatchObject([{ seedId: null }]);
    expect(await listQuantities(database)).toEqual([2, 0]);
  });

  it('takes no seed when an existing plant is linked', async () => {
    const plant = buildPlant();
    const { database } = await renderApp(`/plants/${plant.id}/edit`, { records: { ...records, plant: [plant] } });

    await pickSeed('1885 Werner');
    await pressControl('Save plant');

    expect(await listRecords(database, 'plant')).toMatchObject([{ seedId: werner.id }]);
    expect(await listQuantities(database)).toEqual([2, 0]);
  });

  it('shows the Pro offer in place of the picker without Pro', async () => {
    clearEntitlement();
    await renderApp('/plants/new', { records });

    await pressControl('Pick from inventory');

    expect(screen.getByRole('button', { name: 'Unlock for life' })).toBeOnTheScreen();
  });
});

describe('Save its seeds', () => {
  const plant = buildPlant({ seedLabel: '1885 Werner' });
  const pumpkin = buildPumpkin({ plantId: plant.id, status: 'weighed', actualWeightLb: 1050, pollinatorLabel: 'Self' });

  async function saveSeeds() {
    const app = await renderApp(`/pumpkins/${pumpkin.id}/result`, {
      records: { plant: [plant], pumpkin: [pumpkin] },
      settings: { displayName: 'Maple Hill', units: 'metric' },
    });
    await pressControl(/^Save its seeds/);
    await enterText('Quantity', '320');
    await pressControl('Save seed');
    return app;
  }

  it('stores a seed named by its weight in lb, the display name and the year', async () => {
    const { database } = await saveSeeds();

    expect(await listRecords(database, 'seed')).toMatchObject([
      { label: '1050 Maple Hill 2026', quantity: 320, year: 2026, notes: 'Cross: 1885 Werner × self' },
    ]);
  });

  it('edits the same record the second time', async () => {
    const { database } = await saveSeeds();

    await pressControl(/^Seeds saved/);
    await enterText('Quantity', '300');
    await pressControl('Save seed');

    expect(await listQuantities(database)).toEqual([300]);
  });
});
