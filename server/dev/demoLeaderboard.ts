import type { Database } from '../src/database/connection';
import { accounts } from '../src/features/auth/tables';
import { normalizeEventName } from '../src/features/leaderboard/events';
import { publishEntry } from '../src/features/leaderboard/publishing';
import { leaderboardEntries, type EntryRow } from '../src/features/leaderboard/tables';
import { getDemoId } from './demoGarden/demoValues';

type DemoResult = [grower: string, pumpkinLabel: string, weightLb: number, resultType?: EntryRow['resultType']];
type ResultsByEvent = Record<string, DemoResult[]>;

/** One account without credentials owns the entries of all invented growers. */
const DEMO_ACCOUNT_ID = getDemoId('Leaderboard growers');

const CURRENT_SEASON_RESULTS: ResultsByEvent = {
  'Valley Giant Weigh-Off': [
    ['Ridge Road Giants', 'Tank', 2184.5],
    ['Two Crows Farm', 'Marigold', 1918],
    ['Odalys Brightwater', 'La Reina', 1742.5],
    ['Hollow Creek', 'Boulder', 1655, 'damaged'],
    ['The Back Forty', 'Dumpling', 1306],
    ['Wendell Tarrow', 'Gus', 1112.5],
    ['Orchard Lane', 'Otis', 987],
    ['Fox Run', 'Peaches', 641.5],
  ],
  'Lakeside Giants': [
    ['Ingrid Solvang', 'Freya', 2066],
    ['North Shore Patch', 'Tugboat', 1831.5],
    ['Teo Marchbanks', 'Colossus', 1518],
    ['Heron Point', 'Buoy', 1306],
    ['Ridge Road Giants', 'Sidecar', 1240, 'exhibition'],
    ['Kürbishof Lindenau', 'Dicke Berta', 874],
  ],
  'Harvest Festival': [
    ['Juniper Okafor', 'Sunny', 1624.8],
    ['Millpond Growers', 'Hubcap', 1433],
    ['Grandpa Lou & Maisie', 'Pickle', 1079],
    ['Stone Wall Farm', 'Clementine', 932.5],
    ['Priya Thistlewood', 'Laddu', 763, 'unofficial'],
    ['Room 12 Garden Club', 'Homework', 412],
  ],
};

const PREVIOUS_SEASON_RESULTS: ResultsByEvent = {
  'Valley Giant Weigh-Off': [
    ['Two Crows Farm', 'Goldie', 2015],
    ['Ridge Road Giants', 'Dozer', 1987.5, 'damaged'],
    ['Hollow Creek', 'Granite', 1701],
    ['Odalys Brightwater', 'El Jefe', 1549.5],
    ['The Back Forty', 'Biscuit', 1425],
    ['Wendell Tarrow', 'Walter', 1163],
    ['Orchard Lane', 'Pippin', 902],
    ['Fox Run', 'Apricot', 558],
  ],
  'Lakeside Giants': [
    ['North Shore Patch', 'Barge', 1944],
    ['Ingrid Solvang', 'Odin', 1796.5],
    ['Two Crows Farm', 'Understudy', 1480, 'exhibition'],
    ['Teo Marchbanks', 'Atlas', 1291],
    ['Heron Point', 'Anchor', 1163],
    ['Kürbishof Lindenau', 'Moppel', 795.5],
  ],
  'Harvest Festival': [
    ['Millpond Growers', 'Flywheel', 1577],
    ['Juniper Okafor', 'Ember', 1338.5],
    ['Stone Wall Farm', 'Tangerine', 1021],
    ['Grandpa Lou & Maisie', 'Noodle', 846],
    ['Priya Thistlewood', 'Mango', 689.5],
    ['Room 12 Garden Club', 'Recess', 337],
  ],
};

function buildEntries(resultsByEvent: ResultsByEvent, seasonYear: number): (typeof leaderboardEntries.$inferInsert)[] {
  return Object.entries(resultsByEvent).flatMap(([competitionName, results]) =>
    results.map(([growerDisplayName, pumpkinLabel, weightLb, resultType = 'official']) => ({
      accountId: DEMO_ACCOUNT_ID,
      pumpkinId: getDemoId(`${pumpkinLabel} ${seasonYear}`),
      seasonYear,
      weightLb,
      resultType,
      competitionName,
      eventKey: normalizeEventName(competitionName),
      growerDisplayName,
      pumpkinLabel,
    })),
  );
}

/** Adds the missing entries of invented growers for `currentYear` and the year before. */
export async function seedDemoLeaderboard(database: Database, currentYear: number): Promise<void> {
  const entries = [
    ...buildEntries(CURRENT_SEASON_RESULTS, currentYear),
    ...buildEntries(PREVIOUS_SEASON_RESULTS, currentYear - 1),
  ];
  await database.insert(accounts).values({ id: DEMO_ACCOUNT_ID }).onConflictDoNothing();
  await database.insert(leaderboardEntries).values(entries).onConflictDoNothing();
}

/** Publishes one of the demo garden's two weighed pumpkins. The other remains available to try publishing. */
export async function publishDemoPumpkin(
  database: Database,
  accountId: string,
  growerDisplayName: string,
): Promise<void> {
  await publishEntry(database, accountId, {
    pumpkinId: getDemoId('Big Earl'),
    competitionName: 'Valley Giant Weigh-Off',
    seasonYear: new Date().getFullYear() - 1,
    weightLb: 1362.5,
    growerDisplayName,
    pumpkinLabel: 'Big Earl',
  });
}
