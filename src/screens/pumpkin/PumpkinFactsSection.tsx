import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useFormatter } from '@/hooks/useFormatter';
import { formatCross } from '@/lib/domain/cross';
import { STATUS_LABELS } from '@/lib/format/pumpkinLabels';
import type { PumpkinHistory } from '@/lib/repositories/pumpkinRepository';

export function PumpkinFactsSection({ pumpkin, plant }: Pick<PumpkinHistory, 'pumpkin' | 'plant'>): ReactElement {
  const { formatDate, formatScaleWeight, weightUnit } = useFormatter();
  const { pollinationDate, vinePosition, goalWeightLb } = pumpkin;
  const cross = formatCross(plant.seedLabel, pumpkin.pollinatorLabel);
  return (
    <Section title="Details">
      <List>
        <Row title="Plant" value={plant.name} onPress={() => router.dismissTo(`/plants/${plant.id}`)} />
        <Row title="Status" value={STATUS_LABELS[pumpkin.status]} />
        {cross !== null && <Row title="Cross" value={cross} />}
        {pollinationDate !== null && <Row title="Pollinated" value={formatDate(pollinationDate)} />}
        {vinePosition !== null && <Row title="Position" value={vinePosition} />}
        {goalWeightLb !== null && <Row title="Goal" value={`${formatScaleWeight(goalWeightLb)} ${weightUnit}`} />}
      </List>
    </Section>
  );
}
