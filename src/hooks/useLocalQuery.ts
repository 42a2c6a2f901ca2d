import { keepPreviousData, useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { Database } from '@/lib/db/database';

import { useDatabase } from './useDatabase';

/** The first element of the key of every query that reads SQLite. */
export const LOCAL_QUERY_SCOPE = 'local';

/** Reads from SQLite, and reads again after every committed write. `queryKey` lists all that readData depends on. */
export function useLocalQuery<Data>(
  queryKey: unknown[],
  readData: (database: Database) => Promise<Data>,
  { keepsPreviousData = false } = {},
): UseQueryResult<Data> {
  const database = useDatabase();
  return useQuery({
    queryKey: [LOCAL_QUERY_SCOPE, ...queryKey],
    queryFn: () => readData(database),
    staleTime: Infinity,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

/** Marks the results as stale before it returns, because the writer may open another screen in the next microtask. */
export function refreshLocalQueries(queryClient: QueryClient): void {
  const queryKey = [LOCAL_QUERY_SCOPE];
  // A form takes its initial values once, so it must never mount with a cached result from before the write.
  queryClient.removeQueries({ queryKey, type: 'inactive' });
  // Invalidation would reuse a first read that is still running, and that read may predate the write.
  void queryClient.cancelQueries({ queryKey });
  void queryClient.invalidateQueries({ queryKey });
}
