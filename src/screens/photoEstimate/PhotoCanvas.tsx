import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { FileImage } from '@/components/photos/PhotoImage';
import { calculateImageLayout, type Box, type ImageLayout } from '@/lib/domain/imageLayout';
import type { ImageSize, PickedPhoto } from '@/lib/domain/photos';
import { COLORS } from '@/theme/colors';
import { RADII } from '@/theme/tokens';

/** Marks lie on a photo, so they do not follow the colour scheme. */
export const CANVAS_COLORS = COLORS.dark;

interface PhotoCanvasProps {
  photo: PickedPhoto;
  /** Read by screen readers. */
  label: string;
  /** The part of the photo that must be visible. */
  focusBox: Box;
  style: StyleProp<ViewStyle>;
  children: (layout: ImageLayout) => ReactNode;
}

/** A photo with an overlay that is positioned by the photo's own coordinates. */
export function PhotoCanvas({ photo, label, focusBox, style, children }: PhotoCanvasProps): ReactElement {
  const [canvasSize, setCanvasSize] = useState<ImageSize | null>(null);
  const layout = canvasSize && calculateImageLayout(photo, canvasSize, focusBox);
  return (
    <View
      testID="photo-canvas"
      onLayout={({ nativeEvent }) => setCanvasSize(nativeEvent.layout)}
      style={[styles.canvas, style]}
    >
      {layout && (
        <>
          <View accessible role="img" aria-label={label} style={[styles.image, layout.imageRect]}>
            <FileImage uri={photo.uri} />
          </View>
          {children(layout)}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { overflow: 'hidden', borderRadius: RADII.card, backgroundColor: CANVAS_COLORS.control },
  image: { position: 'absolute', pointerEvents: 'none' },
});
