import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconArtwork } from '@/components/illustrations/IconArtwork';
import { PumpkinLoader } from '@/components/layout/PumpkinLoader';
import { RecordLoader } from '@/components/layout/RecordLoader';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormatter } from '@/hooks/useFormatter';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useServices } from '@/hooks/useServices';
import type { Photo, Pumpkin } from '@/lib/domain/records';
import { joinDetails } from '@/lib/format/text';
import { playSelectionHaptic } from '@/lib/platform/haptics';
import { listGalleryPhotos } from '@/lib/repositories/photoRepository';
import type { PumpkinHistory } from '@/lib/repositories/pumpkinRepository';
import { ScreenHeader } from '@/navigation/ScreenHeader';
import { useAddPhotos } from '@/screens/photos/useAddPhotos';
import { PAGE_MARGIN, RADII } from '@/theme/tokens';

import { BackgroundPicker } from './BackgroundPicker';
import { Picture, PICTURE_ASPECT_RATIO } from './Picture';
import { buildPictureText, type PictureText } from './pictureText';

const LOADER_PROPS = { title: 'Share a picture', exitButton: 'close', skeleton: 'cards' } as const;
/** Keeps the choice of photos in view on a short screen. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.53;

interface PictureEditorProps {
  pumpkin: Pumpkin;
  text: PictureText;
  /** Newest first. */
  photos: Photo[];
}

function PictureEditor({ pumpkin, text, photos }: PictureEditorProps): ReactElement {
  const { sharing, viewCapture } = useServices();
  const windowSize = useWindowDimensions();
  const pictureRef = useRef<View>(null);
  const addAction = useAddPhotos({ plantId: pumpkin.plantId, pumpkinId: pumpkin.id });
  const [knownPhotos, setKnownPhotos] = useState<Photo[]>([]);
  const [selection, setSelection] = useState<{ photoId?: string; hasLoaded: boolean }>({ hasLoaded: false });

  // Selects the newest photo on this device at first, and later each one that the grower adds.
  if (photos !== knownPhotos) {
    const knownIds = new Set(knownPhotos.map(({ id }) => id));
    const addedPhoto = photos.find(({ id, localUri }) => localUri !== null && !knownIds.has(id));
    if (addedPhoto) setSelection({ photoId: addedPhoto.id, hasLoaded: false });
    setKnownPhotos(photos);
  }
  const photo = photos.find(({ id }) => id === selection.photoId) ?? null;

  function selectPhoto(nextPhoto: Photo | null): void {
    if (nextPhoto === photo) return;
    playSelectionHaptic();
    setSelection({ photoId: nextPhoto?.id, hasLoaded: false });
  }

  const shareAction = useAsyncAction(async () => {
    if (!pictureRef.current) return;
    const uri = await viewCapture.captureJpeg(pictureRef.current);
    await sharing.shareImage({ uri, fileName: `${text.name}.jpg`, mimeType: 'image/jpeg' });
  }, 'Could not make the picture. Check that your phone has free space, then try again.');

  const maxWidth = windowSize.height * MAX_WINDOW_HEIGHT_FRACTION * PICTURE_ASPECT_RATIO;
  const description = joinDetails([text.name, text.day, `${text.weight} ${text.weightCaption}`, ...text.facts]);
  return (
    <ScrollBody
      contentStyle={styles.content}
      footer={
        <Button
          label="Share picture"
          icon={Share}
          disabled={photo !== null && !selection.hasLoaded}
          isPending={shareAction.isPending}
          onPress={shareAction.runAction}
        />
      }
    >
      <View accessible role="img" aria-label={description} style={styles.preview}>
        <Picture
          ref={pictureRef}
          width={Math.floor(Math.min(windowSize.width - 2 * PAGE_MARGIN, maxWidth))}
          text={text}
          photo={photo}
          onPhotoLoad={() => setSelection((current) => ({ ...current, hasLoaded: true }))}
        />
      </View>
      <BackgroundPicker photos={photos} selectedPhoto={photo} onSelect={selectPhoto} addAction={addAction} />
    </ScrollBody>
  );
}

function NoWeightState({ pumpkin }: { pumpkin: Pumpkin }): ReactElement {
  return (
    <ScrollBody>
      <EmptyState
        artwork={<IconArtwork icon={Share} />}
        title="No weight to show off yet"
        message={`Tape ${pumpkin.label} once, and its picture is ready to share.`}
      >
        <Button label="Add measurement" icon={Plus} onPress={() => router.replace(`/pumpkins/${pumpkin.id}/measure`)} />
      </EmptyState>
    </ScrollBody>
  );
}

function SharePicture(history: PumpkinHistory): ReactElement {
  const { pumpkin } = history;
  const text = buildPictureText(history, useFormatter());
  const photosQuery = useLocalQuery(['sharePicturePhotos', pumpkin.id], (database) =>
    listGalleryPhotos(database, { scopeType: 'pumpkin', scopeId: pumpkin.id }),
  );
  return (
    <RecordLoader query={photosQuery} {...LOADER_PROPS}>
      {(photos) => (
        <Screen>
          <ScreenHeader title={LOADER_PROPS.title} exitButton={LOADER_PROPS.exitButton} />
          {text ? <PictureEditor pumpkin={pumpkin} text={text} photos={photos} /> : <NoWeightState pumpkin={pumpkin} />}
        </Screen>
      )}
    </RecordLoader>
  );
}

export function SharePictureScreen(): ReactElement {
  return <PumpkinLoader {...LOADER_PROPS} component={SharePicture} />;
}

const styles = StyleSheet.create({
  content: { justifyContent: 'space-evenly' },
  // Only the preview is rounded: a JPEG has no transparent corners.
  preview: { alignSelf: 'center', overflow: 'hidden', borderRadius: RADII.card },
});
