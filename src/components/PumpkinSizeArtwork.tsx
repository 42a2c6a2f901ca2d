import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { clampNumber } from '@/lib/domain/numbers';
import type { PumpkinSummary } from '@/lib/domain/pumpkinSummary';

import { PumpkinArtwork } from './illustrations/PumpkinArtwork';

const FULL_SIZE_OTT_IN = 440;
const MIN_SCALE = 0.36;

interface PumpkinSizeArtworkProps {
  summary: PumpkinSummary;
  maxWidth: number;
}

/** The pumpkin drawing, scaled with the latest OTT. */
export function PumpkinSizeArtwork({ summary, maxWidth }: PumpkinSizeArtworkProps): ReactElement {
  const growthFraction = clampNumber((summary.latestMeasurement?.ottIn ?? 0) / FULL_SIZE_OTT_IN, 0, 1);
  const scale = MIN_SCALE + (1 - MIN_SCALE) * growthFraction;
  return (
    <View style={summary.pumpkin.status === 'lost' && styles.lost}>
      <PumpkinArtwork width={Math.round(maxWidth * scale)} />
    </View>
  );
}

const styles = StyleSheet.create({
  lost: { opacity: 0.35 },
});
