import { useQuery, type QueryClient } from '@tanstack/react-query';

import type { Photo } from '@/lib/domain/records';
import { downloadPhotoFile } from '@/lib/sync/photoTransfer';
import { useAccount } from '@/stores/sessionStore';

import { useDatabase } from './useDatabase';
import { useServices } from './useServices';

const DOWNLOAD_QUERY_SCOPE = 'photoDownload';

interface PhotoFile {
  /** Null while the file loads, and when it is not on this device. */
  uri: string | null;
  isLoading: boolean;
}

/** Downloads and keeps the file of a backed-up photo that is not on this device yet. */
export function usePhotoFile({ id, localUri, remoteKey }: Photo): PhotoFile {
  const { api, photoStorage } = useServices();
  const database = useDatabase();
  const account = useAccount();
  const localFile = useQuery({
    queryKey: ['photoFile', id, localUri],
    queryFn: () => (localUri === null ? null : photoStorage.resolveUri(localUri)),
    staleTime: Infinity,
  });
  const download = useQuery({
    queryKey: [DOWNLOAD_QUERY_SCOPE, id],
    queryFn: async ({ signal }) =>
      photoStorage.resolveUri(await downloadPhotoFile({ api, database, photoStorage }, id, signal)),
    enabled: localFile.data === null && remoteKey !== null && account !== null,
    staleTime: Infinity,
  });
  return { uri: localFile.data ?? download.data ?? null, isLoading: localFile.isPending || download.isLoading };
}

export function retryFailedDownloads(queryClient: QueryClient): Promise<void> {
  return queryClient.refetchQueries({
    queryKey: [DOWNLOAD_QUERY_SCOPE],
    type: 'active',
    predicate: (query) => query.state.status === 'error',
  });
}
