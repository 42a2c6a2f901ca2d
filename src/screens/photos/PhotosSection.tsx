import type { ReactElement } from 'react';

import { AddPhotoTile } from '@/components/photos/PhotoTile';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { listGalleryPhotos, type PhotoScope } from '@/lib/repositories/photoRepository';

import { openGallery, openPhotoViewer } from './photoRoutes';
import { PhotoStrip, STRIP_TILE_SIZE } from './PhotoStrip';
import { useAddPhotos } from './useAddPhotos';

const VISIBLE_PHOTO_COUNT = 10;

interface PhotosSectionProps {
  plantId: string;
  pumpkinId?: string;
}

/** The newest photos of a plant, or with pumpkinId of one pumpkin. */
export function PhotosSection({ plantId, pumpkinId }: PhotosSectionProps): ReactElement {
  const scope: PhotoScope = { scopeType: pumpkinId ? 'pumpkin' : 'plant', scopeId: pumpkinId ?? plantId };
  const addAction = useAddPhotos({ plantId, pumpkinId: pumpkinId ?? null });
  const { data: photos = [], isError } = useLocalQuery(['recentPhotos', scope], (database) =>
    listGalleryPhotos(database, scope, VISIBLE_PHOTO_COUNT),
  );
  const seeAllAction = { label: 'See all', accessibilityLabel: 'See all photos', onPress: () => openGallery(scope) };
  return (
    <Section title="Photos" action={photos.length > 0 ? seeAllAction : undefined}>
      <PhotoStrip
        photos={photos}
        leading={<AddPhotoTile size={STRIP_TILE_SIZE} isPending={addAction.isPending} onPress={addAction.runAction} />}
        onPress={(photoId) => openPhotoViewer(scope, photoId)}
      />
      {isError && <Notice tone="error" message="The photos did not load. Nothing was lost." />}
    </Section>
  );
}
