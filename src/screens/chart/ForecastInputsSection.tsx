import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useFormatter } from '@/hooks/useFormatter';
import type { Pumpkin } from '@/lib/domain/records';
import { DEFAULT_TARGET_DAY, type WeighOffOutlook } from '@/lib/domain/weighOffOutlook';

const NOT_SET = 'Not set';

interface ForecastInputsSectionProps {
  pumpkin: Pumpkin;
  outlook: WeighOffOutlook;
}

/** What the forecast and the needed gain depend on, each with the way to change it. */
export function ForecastInputsSection({ pumpkin, outlook }: ForecastInputsSectionProps): ReactElement {
  const { formatDate, formatScaleWeight, weightUnit } = useFormatter();
  const { pollinationDate, goalWeightLb } = pumpkin;
  const { competition } = outlook;

  function openPumpkinForm(): void {
    router.navigate(`/pumpkins/${pumpkin.id}/edit`);
  }

  return (
    <Section title="Behind the forecast">
      <List>
        <Row
          title="Weigh-off"
          subtitle={competition?.name ?? 'Not entered in one yet'}
          value={competition ? formatDate(competition.date) : `Day ${DEFAULT_TARGET_DAY}`}
          onPress={() => router.navigate(competition ? `/competitions/${competition.id}/edit` : '/competitions')}
        />
        <Row
          title="Goal weight"
          value={goalWeightLb === null ? NOT_SET : `${formatScaleWeight(goalWeightLb)} ${weightUnit}`}
          onPress={openPumpkinForm}
        />
        <Row
          title="Pollination date"
          value={pollinationDate === null ? NOT_SET : formatDate(pollinationDate)}
          onPress={openPumpkinForm}
        />
      </List>
      <Notice message="The forecast follows this pumpkin's recent gain, with the usual slowdown. It is a tape weight, so the scale can still go heavy or light." />
    </Section>
  );
}
