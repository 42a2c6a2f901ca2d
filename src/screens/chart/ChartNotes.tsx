import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listSeries } from '@/components/charts/chartData';
import { MarkerSymbol } from '@/components/charts/ChartMarker';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { PumpkinHistory } from '@/lib/repositories/pumpkinRepository';
import { useColors } from '@/theme/useTheme';

import type { ChartContent } from './chartContent';

interface ChartNotesProps {
  content: ChartContent;
  /** Every pumpkin on the chart. */
  histories: PumpkinHistory[];
}

export function ChartNotes({ content, histories }: ChartNotesProps): ReactElement {
  const { accent } = useColors();
  const hasPhotoEstimates = listSeries(content).some(({ photoEstimates }) => photoEstimates.length > 0);
  const undatedPumpkins = histories.map(({ pumpkin }) => pumpkin).filter((pumpkin) => pumpkin.pollinationDate === null);
  return (
    <>
      {hasPhotoEstimates && (
        <View style={styles.legend}>
          <MarkerSymbol shape="diamond" color={accent} />
          <Text variant="caption" color="secondaryText">
            Photo-estimated
          </Text>
        </View>
      )}
      {undatedPumpkins.map(({ id, label }) => (
        <Notice key={id} message={`${label} has no pollination date, so its days count from its first measurement.`} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'center', gap: 9, paddingLeft: 4 },
});
