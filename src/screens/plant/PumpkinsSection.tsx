import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SeedlingArtwork } from '@/components/illustrations/SeedlingArtwork';
import { PumpkinSizeArtwork } from '@/components/PumpkinSizeArtwork';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { List } from '@/components/ui/List';
import { Quantity } from '@/components/ui/Quantity';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';
import { calculateAgeDays, type PlantSummary, type PumpkinSummary } from '@/lib/domain/pumpkinSummary';
import { getWeightFormat, STATUS_LABELS } from '@/lib/format/pumpkinLabels';
import { joinDetails } from '@/lib/format/text';

const ARTWORK_WIDTH = 64;

function PumpkinRow({ summary }: { summary: PumpkinSummary }): ReactElement {
  const formatter = useFormatter();
  const { pumpkin, weightLb } = summary;
  const ageDays = calculateAgeDays(summary, useToday());
  const formatWeight = getWeightFormat(summary, formatter);
  return (
    <Row
      title={pumpkin.label}
      subtitle={joinDetails([STATUS_LABELS[pumpkin.status], ageDays !== null && `day ${ageDays}`])}
      leading={
        <View style={styles.artwork}>
          <PumpkinSizeArtwork summary={summary} maxWidth={ARTWORK_WIDTH} />
        </View>
      }
      trailing={weightLb === null ? undefined : <Quantity value={formatWeight(weightLb)} unit={formatter.weightUnit} />}
      onPress={() => router.navigate(`/pumpkins/${pumpkin.id}`)}
    />
  );
}

export function PumpkinsSection({ plant, pumpkins }: PlantSummary): ReactElement {
  function openPumpkinForm(): void {
    router.navigate(`/plants/${plant.id}/new-pumpkin`);
  }

  if (pumpkins.length === 0) {
    return (
      <Card style={styles.emptyCard}>
        <View style={styles.emptyContent}>
          <View style={styles.emptyText}>
            <Text role="heading" variant="title">
              No pumpkin yet
            </Text>
            <Text color="secondaryText">Add one on the day you pollinate it, then tape it as it grows.</Text>
          </View>
          <SeedlingArtwork width={96} />
        </View>
        <Button label="Add pumpkin" icon={Plus} onPress={openPumpkinForm} />
      </Card>
    );
  }
  return (
    <Section title="Pumpkins" action={{ label: 'Add', accessibilityLabel: 'Add pumpkin', onPress: openPumpkinForm }}>
      <List>
        {pumpkins.map((summary) => (
          <PumpkinRow key={summary.pumpkin.id} summary={summary} />
        ))}
      </List>
    </Section>
  );
}

const styles = StyleSheet.create({
  artwork: { width: ARTWORK_WIDTH, alignItems: 'center' },
  emptyCard: { gap: 16 },
  emptyContent: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  emptyText: { flex: 1, gap: 4 },
});
