import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { PhotoImage } from '@/components/photos/PhotoImage';
import type { ImageSize } from '@/lib/domain/photos';
import type { Photo } from '@/lib/domain/records';
import { DURATIONS_MS } from '@/theme/tokens';

/** x and y are the offset of the image's centre from the frame's centre. */
type Zoom = Record<'scale' | 'x' | 'y', number>;

const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 5;
const MAX_TAP_DISTANCE = 16;
const TIMING = { duration: DURATIONS_MS.standard };
const UNMEASURED_SIZE: ImageSize = { width: 1, height: 1 };

interface ZoomablePhotoProps {
  photo: Photo;
  /** Read by screen readers. */
  label: string;
  contentFit: 'contain' | 'cover';
  /** Changing it to false resets the zoom. */
  isZoomed: boolean;
  onChangeZoomed: (isZoomed: boolean) => void;
}

/** Zooms with a pinch or a double tap, and pans up to the image's edges. */
export function ZoomablePhoto({
  photo,
  label,
  contentFit,
  isZoomed,
  onChangeZoomed,
}: ZoomablePhotoProps): ReactElement {
  const [frameSize, setFrameSize] = useState(UNMEASURED_SIZE);
  const [imageSize, setImageSize] = useState(UNMEASURED_SIZE);
  const zoom = useSharedValue(NO_ZOOM);
  const edgeRatios = [frameSize.width / imageSize.width, frameSize.height / imageSize.height];
  const fitScale = contentFit === 'cover' ? Math.max(...edgeRatios) : Math.min(...edgeRatios);

  useEffect(() => {
    if (!isZoomed) zoom.set(withTiming(NO_ZOOM, TIMING));
  }, [isZoomed, zoom]);

  function clampToEdges({ scale, x, y }: Zoom): Zoom {
    'worklet';
    const maxX = Math.max(0, imageSize.width * fitScale * scale - frameSize.width) / 2;
    const maxY = Math.max(0, imageSize.height * fitScale * scale - frameSize.height) / 2;
    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  /** Keeps the image point under focalX and focalY, which are measured from the frame's top left. */
  function calculateZoom(requestedScale: number, focalX: number, focalY: number): Zoom {
    'worklet';
    const current = zoom.get();
    const scale = clamp(requestedScale, 1, MAX_SCALE);
    const ratio = scale / current.scale;
    return clampToEdges({
      scale,
      x: current.x * ratio + (focalX - frameSize.width / 2) * (1 - ratio),
      y: current.y * ratio + (focalY - frameSize.height / 2) * (1 - ratio),
    });
  }

  const pinchGesture = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) =>
      zoom.set(calculateZoom(zoom.get().scale * scaleChange, focalX, focalY)),
    )
    .onEnd(() => scheduleOnRN(onChangeZoomed, zoom.get().scale > 1));

  const panGesture = Gesture.Pan()
    .enabled(isZoomed || contentFit === 'cover')
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(clampToEdges({ scale, x: x + changeX, y: y + changeY }));
    });

  const doubleTapGesture = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      if (!isZoomed) zoom.set(withTiming(calculateZoom(DOUBLE_TAP_SCALE, x, y), TIMING));
      scheduleOnRN(onChangeZoomed, !isZoomed);
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinchGesture, panGesture, doubleTapGesture)}>
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        onLayout={({ nativeEvent }) => setFrameSize(nativeEvent.layout)}
        style={styles.frame}
      >
        <Animated.View style={[styles.content, zoomStyle]}>
          <PhotoImage photo={photo} contentFit={contentFit} isLarge onLoad={({ source }) => setImageSize(source)} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, pointerEvents: 'none' },
});
