import { randomUUID } from 'node:crypto';

import type { LeaderboardPage, OwnLeaderboardEntry } from '@/lib/api/generated/types.gen';

export function buildEntry(overrides: Partial<OwnLeaderboardEntry> = {}): OwnLeaderboardEntry {
  return {
    id: randomUUID(),
    pumpkinId: randomUUID(),
    rank: 1,
    nextBetterRank: null,
    isOwn: false,
    competitionName: 'Valley Harvest Fair',
    seasonYear: 2026,
    weightLb: 1050,
    resultType: 'official',
    growerDisplayName: 'Maple Hill',
    pumpkinLabel: 'Moose',
    publishedAt: '2026-08-10T12:00:00.000Z',
    ...overrides,
  };
}

/** By default the only page of its season. */
export function buildPage(entries: OwnLeaderboardEntry[], overrides: Partial<LeaderboardPage> = {}): LeaderboardPage {
  return {
    entries,
    ownEntries: entries.filter(({ isOwn }) => isOwn),
    eventNames: [...new Set(entries.map(({ competitionName }) => competitionName))],
    entryCount: entries.length,
    rankedEntryCount: entries.filter(({ rank }) => rank !== null).length,
    nextCursor: null,
    ...overrides,
  };
}
