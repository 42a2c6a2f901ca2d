import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { usePhotoPicker } from '@/components/photos/usePhotoPicker';
import { createAnnotatedPhoto, type AnnotatedPhoto } from '@/lib/domain/photoAnnotation';
import type { Pumpkin } from '@/lib/domain/records';
import type { PhotoSource } from '@/lib/platform/photoPicker';

export type ViewName = 'sideView' | 'endView';

export const VIEW_LABELS: Record<ViewName, string> = { sideView: 'Side photo', endView: 'End-on photo' };

interface ViewDraft {
  viewName: ViewName;
  photo: AnnotatedPhoto;
}

export interface PumpkinViews {
  /** Only photos whose markers are placed. */
  photos: Partial<Record<ViewName, AnnotatedPhoto>>;
  /** The photo that is open in the editor. */
  draft: ViewDraft | null;
  isPicking: boolean;
  setDraft: (draft: ViewDraft | null) => void;
  /** Opens the picked photo in the editor. The view keeps its previous photo until setPhoto. */
  pickPhoto: (viewName: ViewName, source?: PhotoSource) => Promise<void>;
  /** Also closes the editor. */
  setPhoto: (viewName: ViewName, photo: AnnotatedPhoto | undefined) => void;
}

export function usePumpkinViews(pumpkin: Pumpkin): PumpkinViews {
  const { pickPhotos, isPicking } = usePhotoPicker();
  const [photos, setPhotos] = useState<PumpkinViews['photos']>({});
  const [draft, setDraft] = useState<ViewDraft | null>(null);

  async function pickPhoto(viewName: ViewName, source?: PhotoSource): Promise<void> {
    const [picked] = await pickPhotos({ source, context: { plantId: pumpkin.plantId, pumpkinId: pumpkin.id } });
    if (picked) setDraft({ viewName, photo: createAnnotatedPhoto(randomUUID(), picked) });
  }

  function setPhoto(viewName: ViewName, photo: AnnotatedPhoto | undefined): void {
    setPhotos({ ...photos, [viewName]: photo });
    setDraft(null);
  }

  return { photos, draft, isPicking, setDraft, pickPhoto, setPhoto };
}
