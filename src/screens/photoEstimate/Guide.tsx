import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import type { LengthUnit } from '@/lib/domain/length';
import type { PhotoSource } from '@/lib/platform/photoPicker';

import { ClearBaseArtwork, CrouchArtwork, DistanceArtwork, YardstickArtwork } from './GuideArtwork';

const ROW_ARTWORK_WIDTH = 88;
const MAIN_ARTWORK_WINDOW_FRACTION = 0.66;
const DISTANCE_LABELS: Record<LengthUnit, string> = { in: '10 to 13 ft', cm: '3 to 4 m' };

interface GuideProps {
  isPicking: boolean;
  onPick: (source: PhotoSource) => void;
}

export function Guide({ isPicking, onPick }: GuideProps): ReactElement {
  const { lengthUnit } = useFormatter();
  const windowWidth = useWindowDimensions().width;
  return (
    <ScrollBody
      footer={
        <>
          <Button label="Take a photo" icon={Camera} isPending={isPicking} onPress={() => onPick('camera')} />
          <Button
            label="Choose from gallery"
            icon={Images}
            variant="secondary"
            disabled={isPicking}
            onPress={() => onPick('gallery')}
          />
        </>
      }
    >
      <Card style={styles.card}>
        <View style={styles.artwork}>
          <YardstickArtwork width={windowWidth * MAIN_ARTWORK_WINDOW_FRACTION} />
        </View>
        <Text role="heading" variant="section">
          Stand a yardstick beside it
        </Text>
        <Text color="secondaryText">
          Upright on the ground, beside the pumpkin’s middle and never in front. Any stick of known length works.
        </Text>
      </Card>
      <List>
        <Row
          leading={<CrouchArtwork width={ROW_ARTWORK_WIDTH} />}
          title="Crouch to its height"
          subtitle="Face its side, with the stem to your left or right."
        />
        <Row
          leading={<DistanceArtwork width={ROW_ARTWORK_WIDTH} />}
          title={`Stay ${DISTANCE_LABELS[lengthUnit]} away`}
          subtitle="Don’t zoom or crop the photo."
        />
        <Row
          leading={<ClearBaseArtwork width={ROW_ARTWORK_WIDTH} />}
          title="Keep the base clear"
          subtitle="Move leaves aside, so that its whole outline shows."
        />
      </List>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, marginTop: 8 },
  artwork: { alignItems: 'center', marginTop: 4, marginBottom: 12 },
});
