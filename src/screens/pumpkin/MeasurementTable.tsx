import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Text, type TextProps } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useToday } from '@/hooks/useToday';
import { TAPE_DIMENSIONS, type EstimatedMeasurement } from '@/lib/domain/estimate';
import { DIMENSION_LABELS } from '@/lib/format/pumpkinLabels';
import { joinDetails } from '@/lib/format/text';

function Cell({ variant, style, ...textProps }: TextProps): ReactElement {
  const isNarrow = useIsNarrowWindow();
  return (
    <Text
      variant={isNarrow ? 'caption' : variant}
      align="right"
      color="secondaryText"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.15}
      {...textProps}
      style={[styles.cell, style]}
    />
  );
}

export function MeasurementTableHeader(): ReactElement {
  const { weightUnit } = useFormatter();
  const titles = TAPE_DIMENSIONS.map((dimension) => DIMENSION_LABELS[dimension].abbreviation);
  return (
    <View aria-hidden style={styles.cells}>
      <Cell variant="caption" align="left" style={styles.wideCell}>
        Date
      </Cell>
      {titles.map((title) => (
        <Cell key={title} variant="caption">
          {title}
        </Cell>
      ))}
      <Cell variant="caption" style={styles.wideCell}>
        OTT
      </Cell>
      <Cell variant="caption">{weightUnit}</Cell>
    </View>
  );
}

export const MeasurementRow = memo(function MeasurementRow({
  measurement,
}: {
  measurement: EstimatedMeasurement;
}): ReactElement {
  const { formatMonthAndDay, formatLength, formatWeight, weightUnit } = useFormatter();
  const { id, pumpkinId, date, ottIn, estWeightLb, source } = measurement;
  const dateText = date === useToday() ? 'Today' : formatMonthAndDay(date);
  const accessibilityLabel = joinDetails([
    dateText,
    ...TAPE_DIMENSIONS.map(
      (dimension) => `${DIMENSION_LABELS[dimension].abbreviation} ${formatLength(measurement[dimension])}`,
    ),
    `OTT ${formatLength(ottIn)}`,
    `${formatWeight(estWeightLb)} ${weightUnit}`,
    source === 'photo' && 'photo-estimated',
  ]);

  return (
    <Touchable
      aria-label={accessibilityLabel}
      accessibilityHint="Edits this measurement"
      onPress={() => router.navigate(`/pumpkins/${pumpkinId}/measure?measurementId=${id}`)}
      style={styles.row}
    >
      <View style={styles.cells}>
        <Cell color="text" align="left" style={styles.wideCell}>
          {dateText}
        </Cell>
        {TAPE_DIMENSIONS.map((dimension) => (
          <Cell key={dimension}>{formatLength(measurement[dimension])}</Cell>
        ))}
        <Cell color="text" style={styles.wideCell}>
          {formatLength(ottIn)}
        </Cell>
        <Cell color="text" variant="value">
          {formatWeight(estWeightLb)}
        </Cell>
      </View>
      {source === 'photo' && (
        <View style={styles.cells}>
          <Badge icon={Camera} label="photo-estimated" />
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { justifyContent: 'center', gap: 4, paddingVertical: 11 },
  cells: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1 },
  wideCell: { flex: 1.15 },
});
