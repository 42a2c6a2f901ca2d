import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PumpkinArtwork } from '@/components/illustrations/PumpkinArtwork';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Quantity } from '@/components/ui/Quantity';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import type { Pumpkin } from '@/lib/domain/records';
import { getResultType } from '@/lib/domain/weighOff';
import { RESULT_TYPE_LABELS } from '@/lib/format/pumpkinLabels';
import { joinDetails } from '@/lib/format/text';

const PRIVACY_MESSAGE =
  'Other growers will see this result, your display name, the event and when you published. ' +
  'Your e-mail, measurements and photos stay private. You can withdraw it at any time.';

export interface PublicDetails {
  pumpkin: Pumpkin;
  weightLb: number;
  seasonYear: number;
}

export function PublicDetailsCard({ pumpkin, weightLb, seasonYear }: PublicDetails): ReactElement {
  const { formatScaleWeight, weightUnit } = useFormatter();
  const resultType = getResultType(pumpkin);
  return (
    <Card style={styles.card}>
      <View style={styles.result}>
        <View style={styles.figures}>
          <Text variant="section">{pumpkin.label}</Text>
          <Quantity variant="headline" value={formatScaleWeight(weightLb)} unit={weightUnit} />
          <Text variant="caption" color="secondaryText">
            {joinDetails([
              RESULT_TYPE_LABELS[resultType],
              resultType !== 'official' && 'not ranked',
              String(seasonYear),
            ])}
          </Text>
        </View>
        <PumpkinArtwork width={104} />
      </View>
      <Divider />
      <Notice message={PRIVACY_MESSAGE} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  result: { flexDirection: 'row', alignItems: 'center' },
  figures: { flex: 1, gap: 2 },
});
