import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { Photo } from '@/lib/domain/records';
import { PAGE_MARGIN } from '@/theme/tokens';

import { DatedThumbnail } from './DatedThumbnail';

export const STRIP_TILE_SIZE = 96;

interface PhotoStripProps {
  photos: Photo[];
  leading?: ReactElement;
  onPress: (photoId: string) => void;
}

/** One line of thumbnails that scrolls to the edges of the page. */
export function PhotoStrip({ photos, leading, onPress }: PhotoStripProps): ReactElement {
  return (
    <FlatList
      horizontal
      removeClippedSubviews={false}
      data={photos}
      renderItem={({ item }) => <DatedThumbnail photo={item} size={STRIP_TILE_SIZE} onPress={onPress} />}
      ListHeaderComponent={leading}
      initialNumToRender={4}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -PAGE_MARGIN },
  content: { gap: 8, paddingHorizontal: PAGE_MARGIN },
});
