import { act, screen } from '@testing-library/react-native';

import { ApiError, createResponseError } from '@/lib/api/apiError';
import { listRecords } from '@/lib/repositories/recordStorage';
import { useSettingsStore } from '@/stores/settingsStore';
import { buildSyncResponse } from '@dev/fakes/fakeServer';
import { buildCompetition, buildPlant, buildPumpkin } from '@dev/testing/builders';
import { grantPro } from '@dev/testing/grantPro';
import { buildEntry, buildPage } from '@dev/testing/leaderboardBuilders';
import { enterText, pressControl, renderApp, settleApp } from '@dev/testing/renderApp';

/** 754.5 kg, as stored. */
const WEIGHT_LB = 1663.3597883597883;
const WITHDRAWAL_WARNING = /P1 will be withdrawn from the leaderboard/;

const plant = buildPlant({ seasonYear: 2025 });
const pumpkin = buildPumpkin({
  plantId: plant.id,
  status: 'weighed',
  actualWeightLb: WEIGHT_LB,
  weighOffDate: '2026-03-28',
});
const competition = buildCompetition({ date: '2026-03-28', pumpkinIds: [pumpkin.id] });
const entry = buildEntry({ isOwn: true, pumpkinId: pumpkin.id, pumpkinLabel: 'P1', weightLb: WEIGHT_LB });
const options = { session: 'signedIn', records: { plant: [plant], pumpkin: [pumpkin], competition: [competition] } };

beforeEach(grantPro);

describe('publishing', () => {
  async function publishResult(displayName, routes = {}) {
    const app = await renderApp(`/pumpkins/${pumpkin.id}/result`, {
      ...options,
      routes: { 'GET /leaderboard': () => buildPage([]), 'POST /leaderboard': () => entry, ...routes },
    });
    await pressControl('Publish to leaderboard');
    await enterText('Display name', displayName);
    await pressControl('Publish');
    return app;
  }

  it("sends the unrounded weight, the competition's name and the year of the weigh-off", async () => {
    const { server } = await publishResult('Maple Hill');

    expect(server.listRequests('POST /leaderboard')[0].body).toEqual({
      pumpkinId: pumpkin.id,
      pumpkinLabel: 'P1',
      weightLb: 1663.3597883597883,
      seasonYear: 2026,
      competitionName: 'Valley Harvest Fair',
      growerDisplayName: 'Maple Hill',
    });
  });

  it('opens the leaderboard afterwards', async () => {
    await publishResult('Maple Hill');

    expect(screen).toHavePathname('/leaderboard');
  });

  it('asks for a display name', async () => {
    await publishResult(' ');

    expect(screen.getByText('Enter the name that other growers will see.')).toBeOnTheScreen();
  });

  it('remembers the first display name', async () => {
    await publishResult('Maple Hill');

    expect(useSettingsStore.getState().displayName).toBe('Maple Hill');
  });

  it('publishes nothing when the sync before it fails', async () => {
    const routes = { 'POST /sync': () => Promise.reject(createResponseError(500, 'internal_error', '')) };

    const { server } = await publishResult('Maple Hill', routes);

    expect(server.listRequests('POST /leaderboard')).toEqual([]);
  });

  it('publishes nothing when the form is closed during the sync before it', async () => {
    let resolveSync;
    const syncResponse = new Promise((resolve) => (resolveSync = resolve));
    const { server } = await publishResult('Maple Hill', { 'POST /sync': () => syncResponse });
    await pressControl('Close');
    await pressControl('Discard');

    resolveSync(buildSyncResponse());
    await settleApp();

    expect(server.listRequests('POST /leaderboard')).toEqual([]);
  });

  it('offers to withdraw an entry whose response was lost', async () => {
    const serverEntries = [];
    function publishWithoutResponse() {
      serverEntries.push(entry);
      throw new ApiError('timeout', '');
    }
    const routes = { 'GET /leaderboard': () => buildPage(serverEntries), 'POST /leaderboard': publishWithoutResponse };
    await publishResult('Maple Hill', routes);

    await pressControl('Close');
    await pressControl('Discard');

    expect(screen.getByRole('button', { name: 'Withdraw from leaderboard' })).toBeOnTheScreen();
  });

  it("shows the server's rejection", async () => {
    const rejection = createResponseError(422, 'entry_rejected', 'The weight must be between 1 and 3,000 lb.');

    await publishResult('Maple Hill', { 'POST /leaderboard': () => Promise.reject(rejection) });

    expect(screen.getByText('The weight must be between 1 and 3,000 lb.')).toBeOnTheScreen();
  });
});

describe('a pumpkin that another device published', () => {
  function renderPublishedPumpkin(url) {
    return renderApp(url, { ...options, routes: { 'GET /leaderboard': () => buildPage([entry]) } });
  }

  async function renderPumpkinOffline(url) {
    const app = await renderPublishedPumpkin(url);
    await act(() => app.server.setOnline(false));
    return app;
  }

  it('can be withdrawn from its competition', async () => {
    const { server } = await renderPublishedPumpkin(`/competitions/${competition.id}`);
    const withdrawalRoute = `DELETE /leaderboard/${entry.id}`;
    server.setRoutes({ [withdrawalRoute]: () => null, 'GET /leaderboard': () => buildPage([]) });

    await pressControl('Withdraw P1');
    await pressControl('Withdraw entry');

    expect(server.listRequests(withdrawalRoute)).toHaveLength(1);
    expect(screen.getByRole('button', { name: 'Publish to leaderboard: P1' })).toBeOnTheScreen();
  });

  it('stays published when its withdrawal fails', async () => {
    await renderPumpkinOffline(`/competitions/${competition.id}`);

    await pressControl('Withdraw P1');
    await pressControl('Withdraw entry');

    expect(screen.getByText('On the leaderboard')).toBeOnTheScreen();
  });

  it.each([
    ['Delete pumpkin', `/pumpkins/${pumpkin.id}/edit`],
    ['Delete plant', `/plants/${plant.id}/edit`],
    ['Delete weigh-off', `/pumpkins/${pumpkin.id}/weigh-off`],
  ])('warns offline before "%s"', async (buttonName, url) => {
    await renderPumpkinOffline(url);

    await pressControl(buttonName);

    expect(screen.getByText(WITHDRAWAL_WARNING)).toBeOnTheScreen();
  });

  it.each([
    ['Lost', 'edit', 'Save pumpkin'],
    ['Damaged', 'weigh-off', 'Save weigh-off'],
  ])('warns offline before it becomes "%s"', async (chipName, routeName, buttonName) => {
    await renderPumpkinOffline(`/pumpkins/${pumpkin.id}/${routeName}`);

    await pressControl(chipName, 'radio');
    await pressControl(buttonName);

    expect(screen.getByText(WITHDRAWAL_WARNING)).toBeOnTheScreen();
  });

  it.each([
    ['Keep editing', WEIGHT_LB],
    ['Save and withdraw', 1700],
  ])('after a new weight and "%s", weighs %d lb', async (buttonName, expectedWeightLb) => {
    const { database } = await renderPumpkinOffline(`/pumpkins/${pumpkin.id}/weigh-off`);

    await enterText('Weight on the scale', '1700');
    await pressControl('Save weigh-off');
    await pressControl(buttonName);

    expect(await listRecords(database, 'pumpkin')).toMatchObject([{ actualWeightLb: expectedWeightLb }]);
  });

  it('is renamed without a question', async () => {
    const { database } = await renderPumpkinOffline(`/pumpkins/${pumpkin.id}/edit`);

    await enterText('Label', 'Moose');
    await pressControl('Save pumpkin');

    expect(await listRecords(database, 'pumpkin')).toMatchObject([{ label: 'Moose' }]);
  });
});
