import { act, screen } from '@testing-library/react-native';

import { cacheFirstPage } from '@/stores/leaderboardStore';
import { grantPro } from '@dev/testing/grantPro';
import { buildEntry, buildPage } from '@dev/testing/leaderboardBuilders';
import { enterText, pressControl, renderApp } from '@dev/testing/renderApp';

const damagedEntry = buildEntry({
  growerDisplayName: 'Hollow Creek',
  weightLb: 2520,
  rank: null,
  resultType: 'damaged',
});
const leadingEntry = buildEntry({ growerDisplayName: 'Two Crows', weightLb: 2015, competitionName: 'Lakeside' });
const ownEntry = buildEntry({ isOwn: true, rank: 72, nextBetterRank: { rank: 70, weightLb: 1112.5 } });
const firstPage = buildPage([damagedEntry, leadingEntry], {
  ownEntries: [ownEntry],
  rankedEntryCount: 90,
  nextCursor: 'next',
});

function getPage({ query }) {
  if (query.event) return buildPage([{ ...leadingEntry, growerDisplayName: `Winner of ${query.event}` }]);
  return query.cursor === 'next' ? buildPage([ownEntry]) : firstPage;
}

function renderLeaderboard(options = {}) {
  return renderApp('/leaderboard', { session: 'signedIn', routes: { 'GET /leaderboard': getPage }, ...options });
}

beforeEach(grantPro);

it('lists a damaged pumpkin without a rank, above the lighter one in first place', async () => {
  await renderLeaderboard();

  expect(screen.getByLabelText(/^Damaged, not ranked, Hollow Creek.* 2,520 lb$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^1st, Two Crows.* 2,015 lb$/)).toBeOnTheScreen();
});

it("shows the grower's rank when the entry is not on the page", async () => {
  await renderLeaderboard();

  expect(screen.getByLabelText('72nd of 90 with Moose')).toBeOnTheScreen();
});

it('shows the weight that is missing to the next better rank', async () => {
  await renderLeaderboard();

  expect(screen.getByLabelText('To 70th place 62.5 lb')).toBeOnTheScreen();
});

it("lists the grower's entry once when its page has loaded", async () => {
  await renderLeaderboard();

  await pressControl('Show more');

  expect(screen.queryByRole('button', { name: 'Show more' })).toBeNull();
  expect(screen.getAllByLabelText(/^72nd, you/)).toHaveLength(1);
});

it('says when the next page does not load', async () => {
  const { server } = await renderLeaderboard();
  await act(() => server.setOnline(false));

  await pressControl('Show more');

  expect(screen.getByText(/More results did not load/)).toBeOnTheScreen();
});

it('filters by event', async () => {
  await renderLeaderboard();

  await pressControl('Lakeside', 'radio');

  expect(screen.getByText('Winner of Lakeside')).toBeOnTheScreen();
});

it('finds an event among many by search', async () => {
  const eventNames = Array.from({ length: 500 }, (_, index) => `Fair ${index}`);
  const routes = { 'GET /leaderboard': (request) => ({ ...getPage(request), eventNames }) };
  await renderLeaderboard({ routes });

  await pressControl('Find an event', 'radio');
  await enterText('Search events', '499');
  await pressControl('Fair 499');

  expect(screen.getByText('Winner of Fair 499')).toBeOnTheScreen();
});

it('shows the cached copy with its timestamp when offline', async () => {
  jest.useFakeTimers({ now: new Date('2026-08-10T18:12') });
  cacheFirstPage({ season: 2026 }, firstPage);

  await renderLeaderboard({ isOnline: false });

  expect(screen.getByText('Two Crows')).toBeOnTheScreen();
  expect(screen.getByText(/^Offline. Last updated yesterday, 6:12\sPM$/)).toBeOnTheScreen();
});

it("does not show another season's cached copy", async () => {
  cacheFirstPage({ season: 2025 }, firstPage);

  await renderLeaderboard({ isOnline: false });

  expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
});

it('loads when the connection returns', async () => {
  const { server } = await renderLeaderboard({ isOnline: false });

  await act(() => server.setOnline(true));

  expect(await screen.findByText('Two Crows')).toBeOnTheScreen();
});
