import { Image, type ImageProps } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { usePhotoFile } from '@/hooks/usePhotoFile';
import type { Photo } from '@/lib/domain/records';

type ImageOptions = Pick<ImageProps, 'contentFit' | 'onLoad'>;

interface PhotoImageProps extends ImageOptions {
  photo: Photo;
  /** There is room to say why a file is missing. */
  isLarge?: boolean;
}

/** Fills its parent, which carries the accessibility label. A disk cache would keep copies of deleted photos. */
export function FileImage({ uri, ...imageOptions }: ImageOptions & { uri: string }): ReactElement {
  return (
    <Image
      source={{ uri }}
      accessibilityLabel=""
      cachePolicy="memory"
      {...imageOptions}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function MissingPhoto({ isLarge = false }: Pick<PhotoImageProps, 'isLarge'>): ReactElement {
  return (
    <View style={styles.missing}>
      <Icon icon={ImageOff} size={isLarge ? 36 : 22} color="secondaryText" />
      {isLarge && (
        <>
          <Text variant="value" align="center">
            Not on this phone yet
          </Text>
          <Text variant="caption" color="secondaryText" align="center">
            It appears once it is backed up and you are online.
          </Text>
        </>
      )}
    </View>
  );
}

/** A stored photo that fills its parent. */
export function PhotoImage({ photo, isLarge, ...imageOptions }: PhotoImageProps): ReactElement | null {
  const { uri, isLoading } = usePhotoFile(photo);
  if (uri !== null) return <FileImage uri={uri} {...imageOptions} />;
  return isLoading ? null : <MissingPhoto isLarge={isLarge} />;
}

const styles = StyleSheet.create({
  missing: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 20 },
});
