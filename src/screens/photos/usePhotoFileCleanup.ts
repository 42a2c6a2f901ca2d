import { useEffect } from 'react';

import { useDatabase } from '@/hooks/useDatabase';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useServices } from '@/hooks/useServices';
import { deleteUnreferencedFiles } from '@/lib/repositories/photoFiles';
import { getPhotoDeletionVersion } from '@/lib/repositories/photoRepository';

/** Deletes the files of deleted photos after each deletion, and at launch in case an earlier run was interrupted. */
export function usePhotoFileCleanup(): void {
  const database = useDatabase();
  const { photoStorage } = useServices();
  const { data: deletionVersion } = useLocalQuery(['photoDeletionVersion'], getPhotoDeletionVersion);

  useEffect(() => {
    if (deletionVersion !== undefined) deleteUnreferencedFiles(database, photoStorage).catch(console.warn);
  }, [database, photoStorage, deletionVersion]);
}
