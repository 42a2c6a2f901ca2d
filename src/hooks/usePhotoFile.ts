import { useQuery } from '@tanstack/react-query';

import type { Photo } from '@/lib/domain/records';

import { useServices } from './useServices';

interface PhotoFile {
  /** Null while the file loads, and when it is not on this device. */
  uri: string | null;
  isLoading: boolean;
}

export function usePhotoFile(photo: Photo): PhotoFile {
  const { photoStorage } = useServices();
  const { id, localUri } = photo;
  const query = useQuery({
    queryKey: ['photoFile', id, localUri],
    queryFn: () => (localUri === null ? null : photoStorage.resolveUri(localUri)),
    staleTime: Infinity,
  });
  return { uri: query.data ?? null, isLoading: query.isPending };
}
