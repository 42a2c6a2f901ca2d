import { randomUUID } from 'expo-crypto';

import { usePhotoPicker } from '@/components/photos/usePhotoPicker';
import { useAsyncAction, type AsyncAction } from '@/hooks/useAsyncAction';
import { useDatabase } from '@/hooks/useDatabase';
import { useServices } from '@/hooks/useServices';
import { MAX_ATTACHED_PHOTO_COUNT } from '@/lib/domain/limits';
import { createAttachments, type PhotoOwner } from '@/lib/domain/photos';
import { playSuccessHaptic } from '@/lib/platform/haptics';
import { saveWithAttachments } from '@/lib/repositories/photoFiles';

export const PHOTO_SAVE_FAILURE_MESSAGE =
  'Could not save the photo. Check that your phone has free space, then add it again.';

/** Picks photos and stores them in the galleries of `owner`, attached to no record. */
export function useAddPhotos(owner: PhotoOwner): AsyncAction<[]> {
  const database = useDatabase();
  const { photoStorage } = useServices();
  const { pickPhotos, isPicking } = usePhotoPicker();

  const { runAction } = useAsyncAction(async () => {
    const photos = await pickPhotos({ maxCount: MAX_ATTACHED_PHOTO_COUNT, context: owner });
    if (photos.length === 0) return;
    const attachments = createAttachments(photos, randomUUID);
    await saveWithAttachments(database, { photoStorage, attachments, owner });
    playSuccessHaptic();
  }, PHOTO_SAVE_FAILURE_MESSAGE);

  // The action itself is also pending while the source sheet is open, when no spinner should show.
  return { runAction, isPending: isPicking };
}
