import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { toCanvasPoint, type ImageLayout, type Point } from '@/lib/domain/imageLayout';
import type { Markers } from '@/lib/domain/photoAnnotation';

import { CANVAS_COLORS } from './PhotoCanvas';

interface OverlayProps {
  layout: ImageLayout;
}

function Overlay({ layout: { canvasSize }, children }: OverlayProps & { children: ReactNode }): ReactElement {
  return (
    <View aria-hidden style={styles.overlay}>
      <Svg width={canvasSize.width} height={canvasSize.height}>
        {children}
      </Svg>
    </View>
  );
}

/** Outlines the polygon of `points`, and dims the photo around it. */
export function PolygonOverlay({ layout, points }: OverlayProps & { points: Point[] }): ReactElement {
  const { width, height } = layout.canvasSize;
  const vertices = points.map((point) => toCanvasPoint(point, layout)).map(({ x, y }) => `${x} ${y}`);
  const polygonPath = `M${vertices.join('L')}Z`;
  return (
    <Overlay layout={layout}>
      <Path
        d={`M0 0H${width}V${height}H0Z${polygonPath}`}
        fillRule="evenodd"
        fill={CANVAS_COLORS.page}
        opacity={0.45}
      />
      <Path d={polygonPath} fill="none" stroke={CANVAS_COLORS.text} strokeWidth={2} strokeLinejoin="round" />
    </Overlay>
  );
}

export function ReferenceOverlay({ layout, markers }: OverlayProps & { markers: Markers }): ReactElement {
  const top = toCanvasPoint(markers.top, layout);
  const bottom = toCanvasPoint(markers.bottom, layout);
  const endpoints = { x1: top.x, y1: top.y, x2: bottom.x, y2: bottom.y };
  return (
    <Overlay layout={layout}>
      <Line {...endpoints} stroke={CANVAS_COLORS.page} strokeWidth={4} opacity={0.4} />
      <Line {...endpoints} stroke={CANVAS_COLORS.accent} strokeWidth={2} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
