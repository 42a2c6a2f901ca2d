import { router, useLocalSearchParams } from 'expo-router';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useFormatter } from '@/hooks/useFormatter';
import { useSeasonPlants } from '@/hooks/usePlants';
import { useToday } from '@/hooks/useToday';
import { findNextUnmeasuredPumpkin } from '@/lib/domain/pumpkinSummary';
import { describeWeightSource } from '@/lib/format/pumpkinLabels';

interface NextPumpkinCardProps {
  currentPumpkinId: string;
  seasonYear: number;
}

function NextPumpkinLink({ currentPumpkinId, seasonYear }: NextPumpkinCardProps): ReactElement | null {
  const formatter = useFormatter();
  const { data: plants = [] } = useSeasonPlants(seasonYear);
  const summaries = plants.flatMap(({ pumpkins }) => pumpkins);
  const nextSummary = findNextUnmeasuredPumpkin(summaries, currentPumpkinId, useToday());
  if (!nextSummary) return null;

  return (
    <Card style={styles.card}>
      <Row
        icon={Ruler}
        title={`Measure ${nextSummary.pumpkin.label} next`}
        subtitle={describeWeightSource(nextSummary, formatter)}
        onPress={() => router.navigate(`/pumpkins/${nextSummary.pumpkin.id}/measure`)}
      />
    </Card>
  );
}

/** After a save, links to the next growing pumpkin that has no measurement today. */
export function NextPumpkinCard(props: NextPumpkinCardProps): ReactElement | null {
  const { isJustMeasured } = useLocalSearchParams<{ isJustMeasured?: string }>();
  return isJustMeasured === 'true' ? <NextPumpkinLink {...props} /> : null;
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, paddingLeft: 12 },
});
