import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { requestConfirmation } from '@/components/sheets/requestConfirmation';
import { useDatabase } from '@/hooks/useDatabase';
import { useServices } from '@/hooks/useServices';
import type { Database } from '@/lib/db/database';
import { toLocalDate } from '@/lib/domain/dates';
import { MAX_TEXT_LENGTH } from '@/lib/domain/limits';
import { createAttachments } from '@/lib/domain/photos';
import { removeUnstorableCharacters } from '@/lib/domain/storableText';
import { pluralizeNoun } from '@/lib/format/text';
import { subscribeToForeground } from '@/lib/platform/foreground';
import type { Services } from '@/lib/platform/services';
import { saveWithAttachments } from '@/lib/repositories/photoFiles';
import { saveRecords } from '@/lib/repositories/recordWrites';
import { clearPickContext, loadPickContext } from '@/stores/pickContextStorage';
import { showToast } from '@/stores/toastStore';

import { PHOTO_SAVE_FAILURE_MESSAGE } from './useAddPhotos';

async function recoverPendingPhotos(database: Database, { photoPicker, photoStorage }: Services): Promise<void> {
  const { photos, failure } = await photoPicker.takePendingResult();
  if (failure !== null) showToast(PHOTO_SAVE_FAILURE_MESSAGE, 'error');
  if (photos.length === 0) return;

  const { text, ...owner } = await loadPickContext();
  const entry = {
    id: randomUUID(),
    plantId: owner.plantId,
    date: toLocalDate(new Date()),
    text: removeUnstorableCharacters(text.trim().slice(0, MAX_TEXT_LENGTH)),
  };
  const attachments = createAttachments(photos, randomUUID);
  await saveWithAttachments(database, { photoStorage, attachments, owner }, (transaction, photoIds) =>
    saveRecords(transaction, 'journalEntry', [{ ...entry, kind: 'note', photoIds }]),
  );
  await clearPickContext();

  const noun = pluralizeNoun(photos.length, 'photo');
  const isConfirmed = await requestConfirmation({
    title: 'Saved to your journal',
    message: `Your phone closed Overtop while you were adding the ${noun}, so a new journal entry holds what you had.`,
    confirmLabel: 'Open the entry',
    cancelLabel: 'Not now',
  });
  if (isConfirmed) router.navigate(`/journal/${entry.id}`);
}

/** Android may restart the app behind an open picker. The form is gone by then, so its photos become a journal entry. */
export function usePendingPhotoRecovery(): void {
  const database = useDatabase();
  const services = useServices();

  useEffect(() => {
    function startRecovery(): void {
      recoverPendingPhotos(database, services).catch(() => showToast(PHOTO_SAVE_FAILURE_MESSAGE, 'error'));
    }

    startRecovery();
    return subscribeToForeground(startRecovery);
  }, [database, services]);
}
