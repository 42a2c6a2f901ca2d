import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Photo } from '@/lib/domain/records';
import { DURATIONS_MS, PAGE_MARGIN } from '@/theme/tokens';

import { ZoomablePhoto } from './ZoomablePhoto';

const ACTIVATION_DISTANCE = 12;
/** The fraction of a page by which a drag may pass the first or the last photo. */
const MAX_OVERSCROLL = 0.15;
/** A released drag is projected this far ahead at its velocity, so that a short flick turns the page. */
const PROJECTION_SECONDS = 0.3;
const TIMING = { duration: DURATIONS_MS.standard };

interface PageProps {
  pageIndex: number;
  pageWidth: number;
  /** The index at the centre of the screen, fractional during a swipe. */
  position: SharedValue<number>;
  isCurrent: boolean;
  children: ReactNode;
}

function Page({ pageIndex, pageWidth, position, isCurrent, children }: PageProps): ReactElement {
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (pageIndex - position.get()) * pageWidth }],
  }));
  return (
    <Animated.View aria-hidden={!isCurrent} style={[StyleSheet.absoluteFill, offsetStyle]}>
      {children}
    </Animated.View>
  );
}

interface PhotoPagerProps {
  photos: Photo[];
  index: number;
  onChangeIndex: (index: number) => void;
}

/** Renders the current photo and its two neighbours. While the photo is zoomed, a drag pans it instead of paging. */
export function PhotoPager({ photos, index, onChangeIndex }: PhotoPagerProps): ReactElement {
  const pageWidth = useWindowDimensions().width + PAGE_MARGIN;
  const position = useSharedValue(index);
  const [zoomedPhotoId, setZoomedPhotoId] = useState<string | null>(null);
  if (zoomedPhotoId !== null && zoomedPhotoId !== photos[index]?.id) setZoomedPhotoId(null);
  const previousIndex = Math.max(index - 1, 0);
  const nextIndex = Math.min(index + 1, photos.length - 1);

  useEffect(() => position.set(withTiming(index, TIMING)), [index, position]);

  const swipeGesture = Gesture.Pan()
    .enabled(zoomedPhotoId === null)
    .maxPointers(1)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      position.set(clamp(index - translationX / pageWidth, previousIndex - MAX_OVERSCROLL, nextIndex + MAX_OVERSCROLL));
    })
    .onEnd(({ translationX, velocityX }) => {
      const projectedPosition = index - (translationX + velocityX * PROJECTION_SECONDS) / pageWidth;
      const targetIndex = clamp(Math.round(projectedPosition), previousIndex, nextIndex);
      position.set(withTiming(targetIndex, TIMING));
      scheduleOnRN(onChangeIndex, targetIndex);
    });

  return (
    <GestureDetector gesture={swipeGesture}>
      <View collapsable={false} style={styles.pager}>
        {photos.slice(previousIndex, nextIndex + 1).map((photo, offset) => {
          const pageIndex = previousIndex + offset;
          return (
            <Page
              key={photo.id}
              pageIndex={pageIndex}
              pageWidth={pageWidth}
              position={position}
              isCurrent={pageIndex === index}
            >
              <ZoomablePhoto
                photo={photo}
                label={`Photo ${pageIndex + 1} of ${photos.length}`}
                contentFit="contain"
                isZoomed={photo.id === zoomedPhotoId}
                onChangeZoomed={(isZoomed) => setZoomedPhotoId(isZoomed ? photo.id : null)}
              />
            </Page>
          );
        })}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: 'hidden' },
});
