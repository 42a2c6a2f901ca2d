import { useInfiniteQuery } from '@tanstack/react-query';

import { LEADERBOARD_QUERY_SCOPE } from '@/hooks/usePublishedEntries';
import { useServices } from '@/hooks/useServices';
import type { LeaderboardEntry, LeaderboardPage } from '@/lib/api/generated/types.gen';
import { getLeaderboard } from '@/lib/api/leaderboardApi';
import type { Timestamp } from '@/lib/domain/records';
import { cacheFirstPage, isSameFilter, useLeaderboardStore, type LeaderboardFilter } from '@/stores/leaderboardStore';
import { useAccount } from '@/stores/sessionStore';

export interface Leaderboard {
  /** From the server, or else from the cache. It has the counts and the account's own entries. */
  firstPage: LeaderboardPage | null;
  /** The entries of all loaded pages. */
  entries: LeaderboardEntry[];
  fetchedAt: Timestamp | null;
  /** Why firstPage is missing or out of date. */
  error: Error | null;
  nextPageState: 'none' | 'available' | 'loading' | 'failed';
  loadNextPage: () => void;
  refetchPages: () => Promise<unknown>;
}

export function useLeaderboard(filter: LeaderboardFilter): Leaderboard {
  const { api } = useServices();
  const cachedPage = useLeaderboardStore(({ pages }) => pages.find((page) => isSameFilter(page, filter)));
  const query = useInfiniteQuery({
    queryKey: [LEADERBOARD_QUERY_SCOPE, 'pages', useAccount()?.userId, filter],
    async queryFn({ pageParam: cursor, signal }) {
      const page = await getLeaderboard(api, { ...filter, cursor }, signal);
      if (cursor === undefined) cacheFirstPage(filter, page);
      return page;
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    // Coming back starts from the cached first page, instead of fetching every loaded page again.
    gcTime: 0,
  });

  function getNextPageState(): Leaderboard['nextPageState'] {
    if (!query.hasNextPage) return 'none';
    if (query.isFetching) return 'loading';
    return query.isFetchNextPageError ? 'failed' : 'available';
  }

  const pages = query.data?.pages ?? (cachedPage ? [cachedPage.page] : []);
  // An entry that is published again between two requests can be on both pages.
  const entriesById = new Map(pages.flatMap(({ entries }) => entries).map((entry) => [entry.id, entry]));
  return {
    firstPage: pages[0] ?? null,
    entries: [...entriesById.values()],
    fetchedAt: cachedPage?.fetchedAt ?? null,
    error: query.isFetchNextPageError ? null : query.error,
    nextPageState: getNextPageState(),
    loadNextPage: () => void query.fetchNextPage(),
    refetchPages: () => query.refetch(),
  };
}
