import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ImageLayout, Point } from '@/lib/domain/imageLayout';
import { MARKER_NAMES, type MarkerName, type Markers } from '@/lib/domain/photoAnnotation';
import { capitalizeText } from '@/lib/format/text';

import { DragHandle } from './DragHandle';
import { Magnifier } from './Magnifier';
import { ReferenceOverlay } from './Overlays';
import { CANVAS_COLORS } from './PhotoCanvas';

interface MarkerHandlesProps {
  photoUri: string;
  markers: Markers;
  layout: ImageLayout;
  onMove: (name: MarkerName, point: Point) => void;
}

export function MarkerHandles({ photoUri, markers, layout, onMove }: MarkerHandlesProps): ReactElement {
  const [magnifiedName, setMagnifiedName] = useState<MarkerName>('top');
  return (
    <>
      <ReferenceOverlay layout={layout} markers={markers} />
      <Magnifier photoUri={photoUri} point={markers[magnifiedName]} layout={layout} />
      {MARKER_NAMES.map((name) => (
        <DragHandle
          key={name}
          label={capitalizeText(`${name} marker`)}
          point={markers[name]}
          layout={layout}
          onMove={(point) => {
            setMagnifiedName(name);
            onMove(name, point);
          }}
        >
          <View style={[styles.ring, name === magnifiedName && styles.magnifiedRing]}>
            <View style={styles.center} />
          </View>
        </DragHandle>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
    borderWidth: 3,
    borderColor: CANVAS_COLORS.text,
    boxShadow: `0 0 0 1.5px ${CANVAS_COLORS.backdrop}`,
  },
  magnifiedRing: { borderColor: CANVAS_COLORS.accent },
  center: { width: 4, height: 4, borderRadius: 2, backgroundColor: CANVAS_COLORS.text },
});
