import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PumpkinArtwork } from '@/components/illustrations/PumpkinArtwork';
import { Hero } from '@/components/ui/Hero';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';
import { calculateLikelyRange, isOutsideFormulaRange } from '@/lib/domain/estimate';
import { calculateAgeDays, summarizePumpkin, type PumpkinSummary } from '@/lib/domain/pumpkinSummary';
import type { Formatter } from '@/lib/format/formatter';
import { FORMULA_RANGE_WARNING, getWeightFormat } from '@/lib/format/pumpkinLabels';
import type { PumpkinHistory } from '@/lib/repositories/pumpkinRepository';

function describeWeight({ isScaleWeight, latestMeasurement }: PumpkinSummary, formatter: Formatter): string {
  if (isScaleWeight || !latestMeasurement) return 'on the scale';
  if (latestMeasurement.source === 'photo') return 'photo-estimated';
  if (isOutsideFormulaRange(latestMeasurement.ottIn)) return 'estimated';
  return `likely ${formatter.formatWeightRange(calculateLikelyRange(latestMeasurement.ottIn))}`;
}

export function PumpkinHero({ pumpkin, measurements }: Pick<PumpkinHistory, 'pumpkin' | 'measurements'>): ReactElement {
  const formatter = useFormatter();
  const summary = summarizePumpkin(pumpkin, measurements);
  const ageDays = calculateAgeDays(summary, useToday());
  const ottIn = summary.latestMeasurement?.ottIn;

  if (summary.weightLb === null) {
    return (
      <View style={styles.unmeasured}>
        <PumpkinArtwork width={200} activeTape="ccIn" />
        <Text role="heading" variant="headline">
          Not taped yet
        </Text>
        <Text color="secondaryText">
          {ageDays !== null && `It is day ${ageDays}. `}Three lengths with a soft tape give its weight.
        </Text>
      </View>
    );
  }
  return (
    <>
      <Hero
        value={summary.weightLb}
        formatValue={getWeightFormat(summary, formatter)}
        unit={formatter.weightUnit}
        caption={describeWeight(summary, formatter)}
        facts={[
          ottIn !== undefined && { label: 'OTT', value: `${formatter.formatLength(ottIn)} ${formatter.lengthUnit}` },
          ageDays !== null && { label: 'Since pollination', value: formatter.formatCount(ageDays, 'day') },
        ]}
      />
      {!summary.isScaleWeight && ottIn !== undefined && isOutsideFormulaRange(ottIn) && (
        <Notice tone="warning" message={FORMULA_RANGE_WARNING} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  unmeasured: { gap: 8, paddingVertical: 12 },
});
