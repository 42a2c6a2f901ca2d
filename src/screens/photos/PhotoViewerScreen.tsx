import { useLocalSearchParams } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Tag from 'lucide-react-native/icons/tag';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NotFoundState } from '@/components/layout/NotFoundState';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { useBottomPadding } from '@/components/layout/useBottomPadding';
import { requestDeletion } from '@/components/sheets/requestDeletion';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Quantity } from '@/components/ui/Quantity';
import { Text } from '@/components/ui/Text';
import { DELETE_FAILURE_MESSAGE, useAsyncAction } from '@/hooks/useAsyncAction';
import { useDatabase } from '@/hooks/useDatabase';
import { useFormatter } from '@/hooks/useFormatter';
import { getPhotoDate } from '@/lib/domain/photos';
import { filterPhotosByTag, listTags } from '@/lib/domain/photoTags';
import type { Photo } from '@/lib/domain/records';
import { capitalizeText, joinDetails } from '@/lib/format/text';
import { deleteWithDependents } from '@/lib/repositories/deleteCascade';
import type { PhotoCollection } from '@/lib/repositories/photoRepository';
import { listIds } from '@/lib/repositories/recordStorage';
import { goBack } from '@/navigation/goBack';
import { ScreenHeader } from '@/navigation/ScreenHeader';
import { showSheet } from '@/stores/sheetStore';
import { PAGE_MARGIN } from '@/theme/tokens';

import { describePhoto } from './photoCaption';
import { PhotoCollectionLoader } from './PhotoCollectionLoader';
import { PhotoPager } from './PhotoPager';
import { openComparison } from './photoRoutes';
import { TagEditor } from './TagEditor';

interface PhotoDetailsProps {
  photo: Photo;
  collection: PhotoCollection;
}

function Caption({ photo, collection }: PhotoDetailsProps): ReactElement {
  const formatter = useFormatter();
  const { weightText, details } = describePhoto(photo, collection, formatter);
  return (
    <View accessible aria-live="polite" style={styles.caption}>
      {weightText !== null && (
        <Quantity variant="statement" value={weightText} unit={`${formatter.weightUnit} estimated`} />
      )}
      <Text numberOfLines={2}>{details}</Text>
    </View>
  );
}

function TagButton({ photo, collection }: PhotoDetailsProps): ReactElement {
  const tagText = joinDetails(photo.tags);

  function showTagEditor(): void {
    void showSheet({
      title: 'Tags',
      renderContent: (closeSheet) => (
        <TagEditor photo={photo} knownTags={listTags(collection.photos)} onSaved={closeSheet} />
      ),
    });
  }

  return (
    <View style={styles.tagSlot}>
      <Chip
        icon={Tag}
        label={tagText || 'Add tags'}
        aria-label={tagText ? `Edit tags: ${tagText}` : 'Add tags'}
        onPress={showTagEditor}
        style={styles.tagButton}
      />
    </View>
  );
}

function PhotoViewer({ collection }: { collection: PhotoCollection }): ReactElement {
  const { photoId, tag } = useLocalSearchParams<{ photoId: string; tag?: string }>();
  const database = useDatabase();
  const { formatRelativeDate, formatTime } = useFormatter();
  const paddingBottom = useBottomPadding();
  // Read once, so that removing the filter's tag from a photo does not take it off the screen.
  const [photoIds] = useState(() => listIds(filterPhotosByTag(collection.photos, tag)));
  const [selectedId, setSelectedId] = useState(photoId);
  const photos = collection.photos.filter(({ id }) => photoIds.includes(id));
  // Counting the remaining photos before the selected one keeps it on screen when others are deleted, and moves on to
  // the next when it is deleted itself.
  const earlierIds = photoIds.slice(0, Math.max(photoIds.indexOf(selectedId), 0));
  const index = Math.min(photos.filter(({ id }) => earlierIds.includes(id)).length, photos.length - 1);
  const photo = photos[index];

  function setIndex(nextIndex: number): void {
    setSelectedId(photos[nextIndex]?.id ?? selectedId);
  }

  const deleteAction = useAsyncAction(async (id: string) => {
    const isConfirmed = await requestDeletion(
      'photo',
      'It also leaves any journal entry, measurement or milestone that it is attached to. You cannot undo this.',
    );
    if (!isConfirmed) return;
    await deleteWithDependents(database, 'photo', [id]);
    if (photos.length === 1) goBack();
  }, DELETE_FAILURE_MESSAGE);

  if (!photo) {
    return (
      <Screen>
        <ScreenHeader title="Photo" exitButton="back" />
        <ScrollBody>
          <NotFoundState />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader
        title={capitalizeText(formatRelativeDate(getPhotoDate(photo)))}
        subtitle={joinDetails([formatTime(photo.takenAt), `${index + 1} of ${photos.length}`])}
        exitButton="back"
      >
        {collection.photos.length > 1 && (
          <IconButton
            icon={Columns2}
            label="Compare photos"
            onPress={() => openComparison(collection.scope, photo.id)}
          />
        )}
        <IconButton icon={Trash2} label="Delete photo" onPress={() => deleteAction.runAction(photo.id)} />
      </ScreenHeader>
      <PhotoPager photos={photos} index={index} onChangeIndex={setIndex} />
      <View style={[styles.footer, { paddingBottom }]}>
        <Caption photo={photo} collection={collection} />
        <View style={styles.controls}>
          <TagButton photo={photo} collection={collection} />
          <IconButton
            icon={ChevronLeft}
            label="Previous photo"
            disabled={index === 0}
            onPress={() => setIndex(index - 1)}
          />
          <IconButton
            icon={ChevronRight}
            label="Next photo"
            disabled={index === photos.length - 1}
            onPress={() => setIndex(index + 1)}
          />
        </View>
      </View>
    </Screen>
  );
}

export function PhotoViewerScreen(): ReactElement {
  return <PhotoCollectionLoader title="Photo" component={PhotoViewer} />;
}

const styles = StyleSheet.create({
  footer: { gap: 12, paddingTop: 12, paddingHorizontal: PAGE_MARGIN },
  // The height of a caption with a weight, so that the photo keeps its size from one page to the next.
  caption: { minHeight: 72, justifyContent: 'flex-end' },
  controls: { flexDirection: 'row', gap: 8 },
  tagSlot: { flex: 1, flexDirection: 'row' },
  tagButton: { flexShrink: 1 },
});
