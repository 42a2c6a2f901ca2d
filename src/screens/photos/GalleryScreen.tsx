import Camera from 'lucide-react-native/icons/camera';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { IconArtwork } from '@/components/illustrations/IconArtwork';
import { ListBody } from '@/components/layout/ListBody';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { useFormatter } from '@/hooks/useFormatter';
import { filterPhotosByTag, listTags } from '@/lib/domain/photoTags';
import type { PhotoCollection } from '@/lib/repositories/photoRepository';
import { ScreenHeader } from '@/navigation/ScreenHeader';
import { PAGE_MARGIN } from '@/theme/tokens';

import { DatedThumbnail } from './DatedThumbnail';
import { getCollectionName } from './photoCaption';
import { PhotoCollectionLoader } from './PhotoCollectionLoader';
import { openComparison, openPhotoViewer } from './photoRoutes';
import { useAddPhotos } from './useAddPhotos';

const COLUMN_COUNT = 3;
const COLUMN_GAP = 8;

function Gallery({ collection }: { collection: PhotoCollection }): ReactElement {
  const { formatCount } = useFormatter();
  const addAction = useAddPhotos(collection.owner);
  const [chosenTag, setChosenTag] = useState<string>();
  const gridWidth = useWindowDimensions().width - 2 * PAGE_MARGIN;
  const tileSize = (gridWidth - (COLUMN_COUNT - 1) * COLUMN_GAP) / COLUMN_COUNT;

  const tags = listTags(collection.photos);
  // The filter ends when its tag is removed from the last photo.
  const activeTag = tags.find((tag) => tag === chosenTag);
  const photos = filterPhotosByTag(collection.photos, activeTag);
  const tagOptions = [{ value: undefined, label: 'All' }, ...tags.map((tag) => ({ value: tag, label: tag }))];

  return (
    <Screen>
      <ScreenHeader
        title={getCollectionName(collection)}
        subtitle={addAction.isPending ? 'Adding photos…' : formatCount(photos.length, 'photo')}
        exitButton="back"
      >
        {collection.photos.length > 1 && (
          <IconButton icon={Columns2} label="Compare photos" onPress={() => openComparison(collection.scope)} />
        )}
        <IconButton icon={Plus} label="New photo" disabled={addAction.isPending} onPress={addAction.runAction} />
      </ScreenHeader>
      <ListBody
        data={photos}
        numColumns={COLUMN_COUNT}
        initialNumToRender={6}
        renderItem={({ item }) => (
          <DatedThumbnail
            photo={item}
            size={tileSize}
            onPress={(photoId) => openPhotoViewer(collection.scope, photoId, activeTag)}
          />
        )}
        ItemSeparatorComponent={null}
        ListHeaderComponent={
          tags.length > 0 ? (
            <ChipGroup label="Tag" options={tagOptions} value={activeTag} onChange={setChosenTag} isScrollable />
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            artwork={<IconArtwork icon={Camera} />}
            title="No photos yet"
            message="Take one from the same spot every few days, and watch it swell."
          >
            <Button label="Add photo" icon={Plus} isPending={addAction.isPending} onPress={addAction.runAction} />
          </EmptyState>
        }
        contentContainerStyle={styles.content}
        columnWrapperStyle={styles.row}
      />
    </Screen>
  );
}

export function GalleryScreen(): ReactElement {
  return <PhotoCollectionLoader title="Photos" component={Gallery} />;
}

const styles = StyleSheet.create({
  content: { paddingTop: 8 },
  row: { gap: COLUMN_GAP, paddingTop: 12 },
});
