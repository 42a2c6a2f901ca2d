import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Box, ImageLayout } from '@/lib/domain/imageLayout';
import { CORNERS, getCornerPoint, listCornerPoints, moveCorner } from '@/lib/domain/photoAnnotation';
import { capitalizeText } from '@/lib/format/text';

import { DragHandle } from './DragHandle';
import { PolygonOverlay } from './Overlays';
import { CANVAS_COLORS } from './PhotoCanvas';

interface FrameHandlesProps {
  frame: Box;
  layout: ImageLayout;
  onChange: (frame: Box) => void;
}

export function FrameHandles({ frame, layout, onChange }: FrameHandlesProps): ReactElement {
  return (
    <>
      <PolygonOverlay layout={layout} points={listCornerPoints(frame)} />
      {CORNERS.map((corner) => (
        <DragHandle
          key={corner.yEdge + corner.xEdge}
          label={capitalizeText(`${corner.yEdge} ${corner.xEdge} corner`)}
          point={getCornerPoint(frame, corner)}
          layout={layout}
          onMove={(point) => onChange(moveCorner(frame, corner, point))}
        >
          <View style={styles.handle} />
        </DragHandle>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 3,
    borderColor: CANVAS_COLORS.text,
    backgroundColor: CANVAS_COLORS.accent,
  },
});
