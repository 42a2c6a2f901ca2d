import type { Database } from '../../database/connection';
import { formatCursor, parseCursor } from './cursor';
import { listEvents, normalizeEventName } from './events';
import { calculateRankings, listEntries, listOwnEntries, type Ranking } from './queries';
import type { LeaderboardEntry, LeaderboardPage, LeaderboardQuery, OwnLeaderboardEntry } from './schemas';
import type { EntryRow } from './tables';

const PAGE_SIZE = 50;
const MAX_LISTED_EVENT_COUNT = 500;

type RankingsByWeight = Map<number, Ranking>;

export async function getLeaderboardPage(
  database: Database,
  accountId: string,
  query: LeaderboardQuery,
): Promise<LeaderboardPage> {
  const scope = { seasonYear: query.season, eventKey: normalizeEventName(query.event ?? '') };
  const cursor = query.cursor ? parseCursor(query.cursor) : undefined;

  // The row after the page shows whether there is a next page.
  const [rows, ownRows] = await Promise.all([
    listEntries(database, scope, PAGE_SIZE + 1, cursor),
    listOwnEntries(database, scope, accountId),
  ]);
  const pageRows = rows.slice(0, PAGE_SIZE);
  const lastRow = pageRows.at(-1);

  const weightsLb = [...pageRows, ...ownRows].map((row) => row.weightLb);
  const [rankings, events] = await Promise.all([
    calculateRankings(database, scope, [...weightsLb, 0]),
    listEvents(database, scope.seasonYear),
  ]);
  // A weight of 0 lb ranks after every entry, which gives the number of ranked entries without a second scan.
  const rankAfterLastEntry = rankings.get(0)?.rank ?? 1;
  const eventsInScope = scope.eventKey ? events.filter((event) => event.eventKey === scope.eventKey) : events;

  return {
    entries: pageRows.map((row) => serializeEntry(row, rankings, accountId)),
    ownEntries: ownRows.map((row) => serializeOwnEntry(row, rankings)),
    eventNames: events.slice(0, MAX_LISTED_EVENT_COUNT).map((event) => event.name),
    entryCount: eventsInScope.reduce((total, event) => total + event.entryCount, 0),
    rankedEntryCount: rankAfterLastEntry - 1,
    nextCursor: lastRow && rows.length > PAGE_SIZE ? formatCursor(lastRow) : null,
  };
}

/** Returns the entry as its owner sees it, ranked within its season. */
export async function rankOwnEntry(database: Database, row: EntryRow): Promise<OwnLeaderboardEntry> {
  const rankings = await calculateRankings(database, { seasonYear: row.seasonYear }, [row.weightLb]);
  return serializeOwnEntry(row, rankings);
}

function getRanking(row: EntryRow, rankings: RankingsByWeight): Ranking | undefined {
  return row.resultType === 'official' ? rankings.get(row.weightLb) : undefined;
}

/** Names each public field, so that accountId, pumpkinId and future columns stay private. */
function serializeEntry(row: EntryRow, rankings: RankingsByWeight, viewerAccountId: string): LeaderboardEntry {
  return {
    id: row.id,
    rank: getRanking(row, rankings)?.rank ?? null,
    isOwn: row.accountId === viewerAccountId,
    competitionName: row.competitionName,
    seasonYear: row.seasonYear,
    weightLb: row.weightLb,
    resultType: row.resultType,
    growerDisplayName: row.growerDisplayName,
    pumpkinLabel: row.pumpkinLabel,
    publishedAt: row.publishedAt.toISOString(),
  };
}

function serializeOwnEntry(row: EntryRow, rankings: RankingsByWeight): OwnLeaderboardEntry {
  return {
    ...serializeEntry(row, rankings, row.accountId),
    pumpkinId: row.pumpkinId,
    nextBetterRank: getRanking(row, rankings)?.nextBetterRank ?? null,
  };
}
