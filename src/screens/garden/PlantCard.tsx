import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SeedlingArtwork } from '@/components/illustrations/SeedlingArtwork';
import { PumpkinSizeArtwork } from '@/components/PumpkinSizeArtwork';
import { Card } from '@/components/ui/Card';
import { Quantity } from '@/components/ui/Quantity';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';
import { calculateAgeDays, type PlantSummary, type PumpkinSummary } from '@/lib/domain/pumpkinSummary';
import type { LocalDate, Plant } from '@/lib/domain/records';
import type { Formatter } from '@/lib/format/formatter';
import { describeWeightSource, getWeightFormat } from '@/lib/format/pumpkinLabels';
import { joinDetails } from '@/lib/format/text';

import { PlantCardButton } from './PlantCardButton';

/** The page margins, the card's padding and the widest weight. */
const WIDTH_BESIDE_ARTWORK = 240;
const MAX_ARTWORK_WIDTH = 150;

function describePumpkinStage(summary: PumpkinSummary, today: LocalDate): string {
  const { status, label } = summary.pumpkin;
  const ageDays = calculateAgeDays(summary, today);
  return joinDetails([
    ageDays !== null && `Day ${ageDays}`,
    label,
    (status === 'picked' || status === 'lost') && status,
  ]);
}

function describePlantStage({ sowDate, transplantDate }: Plant, { formatRelativeDate }: Formatter): string {
  if (transplantDate) return `Transplanted ${formatRelativeDate(transplantDate)}`;
  return sowDate ? `Sown ${formatRelativeDate(sowDate)}` : 'Add one once it is set';
}

function CurrentWeight({ summary }: { summary: PumpkinSummary }): ReactElement | null {
  const formatter = useFormatter();
  const { pumpkin, weightLb, dailyGainLb } = summary;
  if (weightLb === null) return null;
  return (
    <View style={styles.weight}>
      <Quantity variant="statement" value={getWeightFormat(summary, formatter)(weightLb)} unit={formatter.weightUnit} />
      {pumpkin.status === 'growing' && dailyGainLb !== null && (
        <Text color="accentText">{formatter.formatGain(dailyGainLb)} a day</Text>
      )}
    </View>
  );
}

export const PlantCard = memo(function PlantCard({ summary }: { summary: PlantSummary }): ReactElement {
  const formatter = useFormatter();
  const today = useToday();
  const maxArtworkWidth = Math.min(MAX_ARTWORK_WIDTH, useWindowDimensions().width - WIDTH_BESIDE_ARTWORK);
  const { plant, pumpkins } = summary;
  const [leader] = pumpkins;

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => router.navigate(`/plants/${plant.id}`)} style={styles.link}>
        <View style={styles.artwork}>
          {leader ? <PumpkinSizeArtwork summary={leader} maxWidth={maxArtworkWidth} /> : <SeedlingArtwork width={88} />}
        </View>
        <View style={styles.titles}>
          <Text variant="section" numberOfLines={2}>
            {plant.name}
          </Text>
          {plant.seedLabel !== null && (
            <Text variant="caption" color="secondaryText" numberOfLines={1}>
              {plant.seedLabel}
            </Text>
          )}
          {leader && <CurrentWeight summary={leader} />}
        </View>
      </Touchable>
      <View style={styles.footer}>
        <View accessible style={styles.stage}>
          <Text numberOfLines={2}>{leader ? describePumpkinStage(leader, today) : 'No pumpkin yet'}</Text>
          <Text variant="caption" color="secondaryText">
            {leader ? describeWeightSource(leader, formatter) : describePlantStage(plant, formatter)}
          </Text>
        </View>
        <PlantCardButton summary={summary} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0 },
  link: { flexDirection: 'row-reverse', gap: 4, paddingTop: 16, paddingHorizontal: 18, paddingBottom: 8 },
  titles: { flex: 1 },
  weight: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8, marginTop: 4 },
  artwork: { justifyContent: 'flex-end' },
  footer: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 18, paddingBottom: 16 },
  stage: { flex: 1 },
});
