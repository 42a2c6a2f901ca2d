import Crop from 'lucide-react-native/icons/crop';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import type { PhotoEstimate } from '@/lib/api/generated/types.gen';
import { calculateFocusBox } from '@/lib/domain/imageLayout';
import { listAnnotatedPoints, type AnnotatedPhoto } from '@/lib/domain/photoAnnotation';

import { PolygonOverlay, ReferenceOverlay } from './Overlays';
import { PhotoCanvas } from './PhotoCanvas';
import type { EstimateReport } from './useEstimateSaving';
import { VIEW_LABELS, type ViewName } from './usePumpkinViews';

interface OutlinedPhotoProps {
  viewName: ViewName;
  photo: AnnotatedPhoto;
  contour: PhotoEstimate['contour'];
}

function OutlinedPhoto({ viewName, photo, contour }: OutlinedPhotoProps): ReactElement {
  return (
    <PhotoCanvas
      photo={photo.picked}
      label={`${VIEW_LABELS[viewName]} with the pumpkin outlined`}
      focusBox={calculateFocusBox(listAnnotatedPoints(photo))}
      style={styles.canvas}
    >
      {(layout) => (
        <>
          <PolygonOverlay layout={layout} points={contour.map(([x, y]) => ({ x, y }))} />
          <ReferenceOverlay layout={layout} markers={photo.markers} />
        </>
      )}
    </PhotoCanvas>
  );
}

interface OutlineCheckProps {
  report: EstimateReport;
  onAdjust: () => void;
}

/** The segmentation outlines any prominent object, so the grower checks the outline before saving. */
export function OutlineCheck({ report: { estimate, input }, onAdjust }: OutlineCheckProps): ReactElement {
  return (
    <>
      <View style={styles.photos}>
        <OutlinedPhoto viewName="sideView" photo={input.sideView} contour={estimate.contour} />
        {input.endView && estimate.endViewContour && (
          <OutlinedPhoto viewName="endView" photo={input.endView} contour={estimate.endViewContour} />
        )}
      </View>
      <View style={styles.question}>
        <Text color="secondaryText" style={styles.questionText}>
          Save it only if the white line follows your pumpkin.
        </Text>
        <Chip label="Adjust" icon={Crop} onPress={onAdjust} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  photos: { width: '100%', aspectRatio: 2, flexDirection: 'row', gap: 8 },
  canvas: { flex: 1 },
  question: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  questionText: { flex: 1 },
});
