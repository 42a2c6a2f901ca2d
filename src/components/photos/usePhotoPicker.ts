import { openSettings } from 'expo-linking';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useEffect, useState } from 'react';

import { requestChoice } from '@/components/sheets/requestChoice';
import { requestConfirmation } from '@/components/sheets/requestConfirmation';
import type { Option } from '@/components/ui/option';
import { useServices } from '@/hooks/useServices';
import type { PickedPhoto } from '@/lib/domain/photos';
import type { PhotoSource, PickFailure } from '@/lib/platform/photoPicker';
import { clearPickContext, savePickContext, type PickContext } from '@/stores/pickContextStorage';
import { showToast } from '@/stores/toastStore';

const SOURCE_OPTIONS: Option<PhotoSource>[] = [
  { value: 'camera', label: 'Take a photo', icon: Camera },
  { value: 'gallery', label: 'Choose from gallery', icon: Images },
];

const DENIAL_TEXTS: Record<PhotoSource, { title: string; reason: string }> = {
  camera: { title: 'Camera access is off', reason: 'Overtop needs the camera to photograph your patch.' },
  gallery: { title: 'Photo access is off', reason: 'Overtop needs access to the photos that you choose.' },
};

const FAILURE_MESSAGES: Record<Exclude<PickFailure, 'permissionDenied'>, string> = {
  storageFull: 'Your phone has no room for another photo. Free up some space, then try again.',
  unreadableImage: 'A photo could not be read, so it was left out. Try another one.',
  pickerFailed: 'Your phone could not hand over the photo. Try again, or choose another one.',
};

interface PickOptions {
  /** Without it, the grower is asked. */
  source?: PhotoSource;
  maxCount?: number;
  /** Where the photos go if Android restarts the app while the picker is open. */
  context: Partial<PickContext>;
}

interface PhotoPickerControl {
  /** Resolves with no photos when the grower cancels, and after explaining a failure. */
  pickPhotos: (options: PickOptions) => Promise<PickedPhoto[]>;
  isPicking: boolean;
}

async function explainDenial(source: PhotoSource): Promise<void> {
  const { title, reason } = DENIAL_TEXTS[source];
  const isConfirmed = await requestConfirmation({
    title,
    message: `${reason} You can allow it in your phone’s settings. Everything else works without it.`,
    confirmLabel: 'Open Settings',
    cancelLabel: 'Not now',
  });
  if (isConfirmed) await openSettings();
}

/** The files of the picked photos are deleted when the calling component unmounts. */
export function usePhotoPicker(): PhotoPickerControl {
  const { photoPicker, photoStorage } = useServices();
  const [isPicking, setIsPicking] = useState(false);
  const [temporaryUris] = useState(() => new Set<string>());

  useEffect(
    () => () => temporaryUris.forEach((uri) => photoStorage.deleteTemporaryFile(uri)),
    [photoStorage, temporaryUris],
  );

  async function pickPhotos({ source, maxCount = 1, context }: PickOptions): Promise<PickedPhoto[]> {
    const chosenSource = source ?? (await requestChoice({ title: 'Add a photo', options: SOURCE_OPTIONS }));
    if (chosenSource === undefined) return [];

    setIsPicking(true);
    // These writes fail on a full disk, which the picker reports.
    await savePickContext(context).catch(console.warn);
    const { photos, failure } = await photoPicker.pickPhotos(chosenSource, maxCount);
    await clearPickContext().catch(console.warn);
    setIsPicking(false);

    photos.forEach(({ uri }) => temporaryUris.add(uri));
    if (failure === 'permissionDenied') await explainDenial(chosenSource);
    else if (failure !== null) showToast(FAILURE_MESSAGES[failure], 'error');
    return photos;
  }

  return { pickPhotos, isPicking };
}
