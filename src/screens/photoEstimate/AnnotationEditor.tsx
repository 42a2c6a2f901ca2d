import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { useBottomPadding } from '@/components/layout/useBottomPadding';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { calculateFocusBox, WHOLE_IMAGE, type Box, type Point } from '@/lib/domain/imageLayout';
import {
  areMarkersPlaced,
  listAnnotatedPoints,
  listCornerPoints,
  type AnnotatedPhoto,
  type MarkerName,
} from '@/lib/domain/photoAnnotation';
import { ScreenHeader } from '@/navigation/ScreenHeader';
import { PAGE_MARGIN } from '@/theme/tokens';

import { FrameHandles } from './FrameHandles';
import { MarkerHandles } from './MarkerHandles';
import { PhotoCanvas } from './PhotoCanvas';

const STEPS = {
  frame: {
    title: 'Frame it',
    progress: 'step 1 of 2',
    instruction: 'Drag the corners until the frame just touches the pumpkin on all four sides.',
  },
  markers: {
    title: 'Mark the stick',
    progress: 'step 2 of 2',
    instruction: 'Drag one marker to the top of the yardstick, and one to where it meets the ground.',
  },
};

type Step = keyof typeof STEPS;

interface AnnotationEditorProps {
  label: string;
  initialPhoto: AnnotatedPhoto;
  onFinish: (photo: AnnotatedPhoto) => void;
  onCancel: () => void;
}

export function AnnotationEditor({ label, initialPhoto, onFinish, onCancel }: AnnotationEditorProps): ReactElement {
  const paddingBottom = useBottomPadding();
  const [photo, setPhoto] = useState(initialPhoto);
  const [step, setStep] = useState<Step>('frame');
  const [zoomBox, setZoomBox] = useState<Box | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isFraming = step === 'frame';
  const { title, progress, instruction } = STEPS[step];
  const leaveStep = isFraming ? onCancel : () => showStep('frame');

  function showStep(nextStep: Step): void {
    setStep(nextStep);
    setZoomBox(null);
    setIsSubmitted(false);
  }

  function toggleZoom(): void {
    const points = isFraming ? listCornerPoints(photo.frame) : listAnnotatedPoints(photo);
    setZoomBox(zoomBox ? null : calculateFocusBox(points));
  }

  function moveMarker(name: MarkerName, point: Point): void {
    setPhoto((current) => ({ ...current, markers: { ...current.markers, [name]: point } }));
  }

  function submitMarkers(): void {
    setIsSubmitted(true);
    if (areMarkersPlaced(photo.markers)) onFinish(photo);
  }

  return (
    <Screen>
      <ScreenHeader title={title} subtitle={`${label}, ${progress}`} exitButton="back" onExit={leaveStep}>
        <IconButton icon={zoomBox ? ZoomOut : ZoomIn} label={zoomBox ? 'Zoom out' : 'Zoom in'} onPress={toggleZoom} />
      </ScreenHeader>
      <View style={[styles.body, { paddingBottom }]}>
        <Text color="secondaryText">{instruction}</Text>
        <PhotoCanvas photo={photo.picked} label={label} focusBox={zoomBox ?? WHOLE_IMAGE} style={styles.canvas}>
          {(layout) =>
            isFraming ? (
              <FrameHandles frame={photo.frame} layout={layout} onChange={(frame) => setPhoto({ ...photo, frame })} />
            ) : (
              <MarkerHandles photoUri={photo.picked.uri} markers={photo.markers} layout={layout} onMove={moveMarker} />
            )
          }
        </PhotoCanvas>
        {/* The notice outlasts its cause, because removing it would resize the canvas during a drag. */}
        {isSubmitted && <Notice tone="warning" message="Both markers must sit on the ends of the yardstick." />}
        <Button label="Next" onPress={isFraming ? () => showStep('markers') : submitMarkers} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: 12, paddingHorizontal: PAGE_MARGIN },
  canvas: { flex: 1 },
});
