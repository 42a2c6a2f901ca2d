import { keepPreviousData, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { useDatabase } from '@/hooks/useDatabase';
import { LOCAL_QUERY_SCOPE } from '@/hooks/useLocalQuery';
import type { JournalEntry } from '@/lib/domain/records';
import { listJournalEntries, type JournalFilter } from '@/lib/repositories/journalRepository';
import type { WithPhotos } from '@/lib/repositories/photoRepository';

const PAGE_SIZE = 30;

/** The pages read so far, as one list. The previous result stays while another filter loads. */
export function useJournalEntries(filter: JournalFilter): UseInfiniteQueryResult<WithPhotos<JournalEntry>[]> {
  const database = useDatabase();
  return useInfiniteQuery({
    queryKey: [LOCAL_QUERY_SCOPE, 'journalEntries', filter],
    queryFn: ({ pageParam }) => listJournalEntries(database, { ...filter, pageSize: PAGE_SIZE, cursor: pageParam }),
    initialPageParam: null as JournalEntry | null,
    getNextPageParam: (lastPage) => lastPage[PAGE_SIZE - 1],
    select: ({ pages }) => pages.flat(),
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });
}
