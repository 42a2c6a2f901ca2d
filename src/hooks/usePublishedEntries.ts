import { useQuery, type QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '@/lib/api/apiClient';
import type { OwnLeaderboardEntry } from '@/lib/api/generated/types.gen';
import { getLeaderboard } from '@/lib/api/leaderboardApi';
import { listWeighedPumpkinVersions } from '@/lib/repositories/pumpkinRepository';
import { useIsPro } from '@/stores/entitlementStore';
import { cachePumpkinEntry, cacheSeasonEntries, useLeaderboardStore } from '@/stores/leaderboardStore';
import { useAccount } from '@/stores/sessionStore';

import { useLocalQuery } from './useLocalQuery';
import { useServices } from './useServices';

/** The first element of the key of every query that reads the leaderboard. */
export const LEADERBOARD_QUERY_SCOPE = 'leaderboard';

const OWN_ENTRIES_STALE_TIME_MS = 5 * 60_000;

/** Returns the seasons that it fetched: resultYears, and those of the cached entries. */
async function fetchOwnEntries(api: ApiClient, resultYears: number[], signal: AbortSignal): Promise<number[]> {
  const cachedYears = useLeaderboardStore.getState().ownEntries.map(({ seasonYear }) => seasonYear);
  const seasonYears = [...new Set([...resultYears, ...cachedYears])];
  for (const season of seasonYears) {
    const { ownEntries } = await getLeaderboard(api, { season }, signal);
    cacheSeasonEntries(season, ownEntries);
  }
  return seasonYears;
}

/** The account's cached leaderboard entries, including those of its other devices. Match them with findPublishedEntry. */
export function usePublishedEntries(): OwnLeaderboardEntry[] {
  const { api } = useServices();
  const account = useAccount();
  const isPro = useIsPro();
  const { data: versions = [] } = useLocalQuery(['weighedPumpkinVersions'], listWeighedPumpkinVersions);
  const resultYears = versions.map(({ seasonYear }) => seasonYear);
  useQuery({
    queryKey: [LEADERBOARD_QUERY_SCOPE, 'ownEntries', account?.userId, versions],
    queryFn: ({ signal }) => fetchOwnEntries(api, resultYears, signal),
    enabled: isPro && account !== null && versions.length > 0,
    staleTime: OWN_ENTRIES_STALE_TIME_MS,
  });
  return useLeaderboardStore((cache) => cache.ownEntries);
}

/** Resetting also aborts a request from before a change, whose response would undo that change in the cache. */
export function resetLeaderboardQueries(queryClient: QueryClient): void {
  void queryClient.resetQueries({ queryKey: [LEADERBOARD_QUERY_SCOPE] });
}

/** Call after publishing, or with a null `entry` after withdrawing. */
export function recordEntryChange(
  queryClient: QueryClient,
  pumpkinId: string,
  entry: OwnLeaderboardEntry | null,
): void {
  cachePumpkinEntry(pumpkinId, entry);
  resetLeaderboardQueries(queryClient);
}
