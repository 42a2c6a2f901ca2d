import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PhotoImage } from '@/components/photos/PhotoImage';
import { PhotoTile } from '@/components/photos/PhotoTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/useFormatter';
import { getPhotoDate } from '@/lib/domain/photos';
import type { Photo } from '@/lib/domain/records';
import { capitalizeText, joinDetails } from '@/lib/format/text';

interface DatedThumbnailProps {
  photo: Photo;
  size: number;
  onPress: (photoId: string) => void;
}

export function DatedThumbnail({ photo, size, onPress }: DatedThumbnailProps): ReactElement {
  const dateText = useFormatter().formatRelativeDate(getPhotoDate(photo));
  return (
    <Touchable
      aria-label={joinDetails([`Photo from ${dateText}`, ...photo.tags])}
      onPress={() => onPress(photo.id)}
      style={{ width: size }}
    >
      <PhotoTile size={size}>
        <PhotoImage photo={photo} />
      </PhotoTile>
      <Text variant="caption" color="secondaryText" numberOfLines={1} maxFontSizeMultiplier={1.15} style={styles.date}>
        {capitalizeText(dateText)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  date: { marginTop: 4, marginLeft: 4 },
});
