import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Photo } from '@/lib/domain/records';
import { RADII } from '@/theme/tokens';
import { useColors, useControlColor } from '@/theme/useTheme';

import { PhotoImage } from './PhotoImage';

const MAX_THUMBNAIL_COUNT = 3;

/** The rounded square behind a thumbnail. */
export function PhotoTile({ size, children }: { size: number; children: ReactNode }): ReactElement {
  const backgroundColor = useControlColor();
  return <View style={[styles.tile, { width: size, backgroundColor }]}>{children}</View>;
}

interface AddPhotoTileProps {
  size: number;
  isPending: boolean;
  onPress: () => void;
}

export function AddPhotoTile({ size, isPending, onPress }: AddPhotoTileProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable aria-label="Add photo" aria-busy={isPending} disabled={isPending} onPress={onPress}>
      <PhotoTile size={size}>
        {isPending ? (
          <ActivityIndicator aria-hidden color={colors.text} />
        ) : (
          <Icon icon={Camera} size={22} color="accentText" />
        )}
        <Text variant="caption" align="center" maxFontSizeMultiplier={1.15}>
          Add photo
        </Text>
      </PhotoTile>
    </Touchable>
  );
}

/** The first photos of a record in one line, and the count of the others. */
export function ThumbnailRow({ photos, size }: { photos: Photo[]; size: number }): ReactElement {
  return (
    <View style={styles.row}>
      {photos.slice(0, MAX_THUMBNAIL_COUNT).map((photo) => (
        <PhotoTile key={photo.id} size={size}>
          <PhotoImage photo={photo} />
        </PhotoTile>
      ))}
      {photos.length > MAX_THUMBNAIL_COUNT && <Text color="secondaryText">+{photos.length - MAX_THUMBNAIL_COUNT}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexShrink: 1,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    overflow: 'hidden',
    borderRadius: RADII.input,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, marginTop: 4 },
});
