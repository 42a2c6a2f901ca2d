import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { FileImage } from '@/components/photos/PhotoImage';
import { toCanvasPoint, type ImageLayout, type Point } from '@/lib/domain/imageLayout';

import { CANVAS_COLORS } from './PhotoCanvas';

const DIAMETER = 112;
const MARGIN = 12;
const MAGNIFICATION = 3;
const CROSSHAIR_PATH = 'M-24 0H-5M5 0H24M0 -24V-5M0 5V24';

interface MagnifierProps {
  photoUri: string;
  /** In image coordinates. */
  point: Point;
  layout: ImageLayout;
}

/** Enlarges the photo around `point`, in the top corner of the canvas that is further from the finger. */
export function Magnifier({ photoUri, point, layout }: MagnifierProps): ReactElement {
  const isPointOnLeft = toCanvasPoint(point, layout).x < layout.canvasSize.width / 2;
  const width = layout.imageRect.width * MAGNIFICATION;
  const height = layout.imageRect.height * MAGNIFICATION;
  // A transform leaves the image's layout unchanged, so the image is not decoded again during a drag.
  const transform = [{ translateX: DIAMETER / 2 - point.x * width }, { translateY: DIAMETER / 2 - point.y * height }];
  return (
    <View aria-hidden style={[styles.magnifier, isPointOnLeft ? { right: MARGIN } : { left: MARGIN }]}>
      <View style={{ width, height, transform }}>
        <FileImage uri={photoUri} />
      </View>
      <Svg viewBox="-50 -50 100 100" fill="none" strokeLinecap="round" style={StyleSheet.absoluteFill}>
        <Path d={CROSSHAIR_PATH} stroke={CANVAS_COLORS.backdrop} strokeWidth={3.5} />
        <Path d={CROSSHAIR_PATH} stroke={CANVAS_COLORS.text} strokeWidth={1.5} />
        <Circle r={49} stroke={CANVAS_COLORS.accent} strokeWidth={4} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  magnifier: {
    position: 'absolute',
    top: MARGIN,
    width: DIAMETER,
    height: DIAMETER,
    overflow: 'hidden',
    borderRadius: DIAMETER / 2,
    backgroundColor: CANVAS_COLORS.page,
    pointerEvents: 'none',
  },
});
