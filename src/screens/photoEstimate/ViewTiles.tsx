import Camera from 'lucide-react-native/icons/camera';
import Crop from 'lucide-react-native/icons/crop';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { requestChoice } from '@/components/sheets/requestChoice';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import type { Option } from '@/components/ui/option';
import { Text } from '@/components/ui/Text';
import { TileRow } from '@/components/ui/Tiles';
import { Touchable } from '@/components/ui/Touchable';
import { calculateFocusBox } from '@/lib/domain/imageLayout';
import { listAnnotatedPoints, listCornerPoints, type AnnotatedPhoto } from '@/lib/domain/photoAnnotation';

import { PolygonOverlay, ReferenceOverlay } from './Overlays';
import { PhotoCanvas } from './PhotoCanvas';
import { VIEW_LABELS, type PumpkinViews, type ViewName } from './usePumpkinViews';

type ViewAction = 'adjust' | 'replace' | 'remove';

const SIDE_VIEW_OPTIONS: Option<ViewAction>[] = [
  { value: 'adjust', label: 'Adjust the frame and markers', icon: Crop },
  { value: 'replace', label: 'Use another photo', icon: Camera },
];

const VIEW_OPTIONS: Record<ViewName, Option<ViewAction>[]> = {
  sideView: SIDE_VIEW_OPTIONS,
  endView: [...SIDE_VIEW_OPTIONS, { value: 'remove', label: 'Remove it', icon: Trash2 }],
};

interface ViewTileProps {
  views: PumpkinViews;
  viewName: ViewName;
  photo: AnnotatedPhoto;
}

function ViewTile({ views, viewName, photo }: ViewTileProps): ReactElement {
  const label = VIEW_LABELS[viewName];
  const focusBox = calculateFocusBox(listAnnotatedPoints(photo));

  async function chooseAction(): Promise<void> {
    const action = await requestChoice({ title: label, options: VIEW_OPTIONS[viewName] });
    if (action === 'adjust') views.setDraft({ viewName, photo });
    if (action === 'replace') await views.pickPhoto(viewName);
    if (action === 'remove') views.setPhoto(viewName, undefined);
  }

  return (
    <Touchable
      aria-label={`Edit ${label.toLowerCase()}`}
      disabled={views.isPicking}
      onPress={chooseAction}
      style={styles.tile}
    >
      <PhotoCanvas photo={photo.picked} label={label} focusBox={focusBox} style={styles.canvas}>
        {(layout) => (
          <>
            <PolygonOverlay layout={layout} points={listCornerPoints(photo.frame)} />
            <ReferenceOverlay layout={layout} markers={photo.markers} />
          </>
        )}
      </PhotoCanvas>
      <View style={styles.badge}>
        <Badge icon={Pencil} label={label} />
      </View>
    </Touchable>
  );
}

function EndViewOffer({ views }: { views: PumpkinViews }): ReactElement {
  return (
    <Touchable disabled={views.isPicking} onPress={() => views.pickPhoto('endView')} style={styles.tile}>
      <Card style={styles.offer}>
        <IconCircle icon={Camera} />
        <Text align="center">Add an end-on photo</Text>
      </Card>
    </Touchable>
  );
}

export function ViewTiles({ views }: { views: PumpkinViews }): ReactElement {
  const { sideView, endView } = views.photos;
  return (
    <TileRow>
      {sideView && <ViewTile views={views} viewName="sideView" photo={sideView} />}
      {endView ? <ViewTile views={views} viewName="endView" photo={endView} /> : <EndViewOffer views={views} />}
    </TileRow>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, minHeight: 156, marginTop: 8 },
  canvas: { flexGrow: 1 },
  badge: { position: 'absolute', left: 10, bottom: 10 },
  offer: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8 },
});
