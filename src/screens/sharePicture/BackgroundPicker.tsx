import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { PumpkinArtwork } from '@/components/illustrations/PumpkinArtwork';
import { PhotoImage } from '@/components/photos/PhotoImage';
import { AddPhotoTile, PhotoTile } from '@/components/photos/PhotoTile';
import { Touchable } from '@/components/ui/Touchable';
import type { AsyncAction } from '@/hooks/useAsyncAction';
import { useFormatter } from '@/hooks/useFormatter';
import { getPhotoDate } from '@/lib/domain/photos';
import type { Photo } from '@/lib/domain/records';
import { PAGE_MARGIN, RADII } from '@/theme/tokens';
import { createStylesHook } from '@/theme/useTheme';

const TILE_SIZE = 72;

interface BackgroundPickerProps {
  photos: Photo[];
  /** Null is the drawing. */
  selectedPhoto: Photo | null;
  onSelect: (photo: Photo | null) => void;
  addAction: AsyncAction<[]>;
}

export function BackgroundPicker({ photos, selectedPhoto, onSelect, addAction }: BackgroundPickerProps): ReactElement {
  const styles = useStyles();
  const { formatDate } = useFormatter();

  function renderOption(photo: Photo | null): ReactElement {
    const isSelected = photo === selectedPhoto;
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        aria-label={photo ? `Photo of ${formatDate(getPhotoDate(photo))}` : 'Drawing'}
        onPress={() => onSelect(photo)}
        style={[styles.option, isSelected && styles.selectedOption]}
      >
        <PhotoTile size={TILE_SIZE}>{photo ? <PhotoImage photo={photo} /> : <PumpkinArtwork width={58} />}</PhotoTile>
      </Touchable>
    );
  }

  return (
    <FlatList
      horizontal
      removeClippedSubviews={false}
      data={photos}
      renderItem={({ item }) => renderOption(item)}
      ListHeaderComponent={
        <>
          <AddPhotoTile size={TILE_SIZE} isPending={addAction.isPending} onPress={addAction.runAction} />
          {renderOption(null)}
        </>
      }
      ListHeaderComponentStyle={styles.header}
      initialNumToRender={4}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    scroller: { flexGrow: 0, marginHorizontal: -PAGE_MARGIN },
    content: { paddingHorizontal: PAGE_MARGIN },
    header: { flexDirection: 'row', alignItems: 'center', gap: 4 },
    option: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: RADII.tile },
    selectedOption: { borderColor: colors.text },
  }),
);
