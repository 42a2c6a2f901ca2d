import type { LeaderboardPage } from '@/lib/api/generated/types.gen';
import { buildCompetition, TODAY } from '@dev/testing/builders';
import { buildEntry, buildPage } from '@dev/testing/leaderboardBuilders';

import { createAccount } from '../support/accounts';
import type { Device, LaunchOptions } from '../support/device';
import { API_URL } from '../support/environment';
import { launchWithCachedPro } from '../support/pro';
import { pastFair, proGarden, upcomingFair } from '../support/proGarden';
import { longNameGarden, longNamePumpkin, moose } from '../support/sampleGarden';
import { defineScene } from '../support/scene';

const LONG_EVENT_NAME = 'Great Northern Valley Giant Pumpkin Growers Championship Weigh-Off and Hog Roast';

const ownEntry = buildEntry({
  isOwn: true,
  pumpkinId: moose.id,
  seasonYear: 2025,
  rank: 5,
  nextBetterRank: { rank: 4, weightLb: 1112.5 },
});
const heavierEntries = [
  buildEntry({ rank: 1, growerDisplayName: 'Ridge Road Giants', pumpkinLabel: 'Tank', weightLb: 1742.5 }),
  buildEntry({
    rank: null,
    growerDisplayName: 'Heron Point',
    pumpkinLabel: 'Buoy',
    weightLb: 1655,
    resultType: 'damaged',
  }),
  buildEntry({ rank: 2, growerDisplayName: 'Two Crows Farm', pumpkinLabel: 'Marigold', weightLb: 1518 }),
  buildEntry({ rank: 3, growerDisplayName: 'Hollow Creek', pumpkinLabel: 'Big Earl', weightLb: 1306 }),
  buildEntry({ rank: 4, growerDisplayName: 'The Back Forty', pumpkinLabel: 'Dumpling', weightLb: 1112.5 }),
];
const lighterEntry = buildEntry({
  rank: 6,
  growerDisplayName: 'Orchard Lane',
  pumpkinLabel: 'Otis',
  weightLb: 987,
  competitionName: 'Lakeside Giants',
});
const samplePage = buildPage([...heavierEntries, ownEntry, lighterEntry]);

/** Other tests publish to the same server, so scenes answer GET /leaderboard themselves. A null page never loads. */
async function launchWithLeaderboard(
  device: Device,
  url: string,
  page: LeaderboardPage | null,
  options: LaunchOptions = {},
) {
  await device.page.route(`${API_URL}/leaderboard?*`, (route) => page && route.fulfill({ json: page }));
  await launchWithCachedPro(device, url, { ...options, account: await createAccount({ isPro: true }) });
}

defineScene('competition-in-garden', async (device) => {
  await launchWithCachedPro(device, '/', { ...proGarden, records: { ...proGarden.records, measurement: [] } });
  await device.getText(/^In 52 days/).waitFor();
});

defineScene('competitions-empty', (device) => launchWithCachedPro(device, '/competitions'));

defineScene('competitions-filled', (device) => launchWithCachedPro(device, '/competitions', proGarden));

defineScene('competition-upcoming', (device) =>
  launchWithCachedPro(device, `/competitions/${upcomingFair.id}`, proGarden),
);

defineScene('competition-today-long-names', (device) => {
  const competition = buildCompetition({ name: LONG_EVENT_NAME, date: TODAY, pumpkinIds: [longNamePumpkin.id] });
  const records = { ...longNameGarden.records, competition: [competition] };
  return launchWithCachedPro(device, `/competitions/${competition.id}`, { ...longNameGarden, records });
});

defineScene('competition-published', async (device) => {
  await launchWithLeaderboard(device, `/competitions/${pastFair.id}`, samplePage, proGarden);
  await device.getText('On the leaderboard').waitFor();
});

defineScene('competition-form', (device) =>
  launchWithCachedPro(device, `/competitions/${upcomingFair.id}/edit`, proGarden),
);

defineScene('competition-result', (device) => launchWithCachedPro(device, `/pumpkins/${moose.id}/result`, proGarden));

defineScene('publish-rejected', async (device) => {
  await launchWithLeaderboard(device, `/pumpkins/${moose.id}/publish`, buildPage([]), proGarden);
  await device.enterText('Display name', 'maple@example.com');
  await device.pressControl('Publish');
  await device.page.getByRole('alert').waitFor();
});

defineScene('publish-withdraw-sheet', async (device) => {
  await launchWithLeaderboard(device, `/pumpkins/${moose.id}/result`, samplePage, proGarden);
  await device.pressControl('Withdraw from leaderboard');
});

defineScene('leaderboard-filled', (device) => launchWithLeaderboard(device, '/leaderboard', samplePage));

defineScene('leaderboard-without-own-entry', (device) =>
  launchWithLeaderboard(device, '/leaderboard', buildPage(heavierEntries)),
);

defineScene('leaderboard-own-entry-off-page', (device) => {
  const longNames = {
    growerDisplayName: 'Wolfeschlegelstein Family Giant Pumpkins',
    pumpkinLabel: longNamePumpkin.label,
    competitionName: LONG_EVENT_NAME,
  };
  const page = buildPage([{ ...heavierEntries[0], ...longNames }, ...heavierEntries.slice(1)], {
    ownEntries: [{ ...ownEntry, rank: 1023, nextBetterRank: { rank: 1021, weightLb: 1050.5 } }],
    rankedEntryCount: 2480,
  });
  return launchWithLeaderboard(device, '/leaderboard', page);
});

defineScene('leaderboard-offline', async (device) => {
  await launchWithLeaderboard(device, '/leaderboard', samplePage);
  await device.pressControl('Valley Harvest Fair', 'radio');
  await device.getText(/^Tank$/).waitFor();
  await device.setOffline(true);
  await device.getText(/^Offline/).waitFor();
});

defineScene('leaderboard-empty', (device) => launchWithLeaderboard(device, '/leaderboard', buildPage([])));

defineScene('leaderboard-loading', (device) => launchWithLeaderboard(device, '/leaderboard', null), {
  isLoading: true,
});

defineScene('leaderboard-signed-out', (device) => launchWithCachedPro(device, '/leaderboard'));
