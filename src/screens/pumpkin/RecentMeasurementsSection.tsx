import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { List } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import type { EstimatedMeasurement } from '@/lib/domain/estimate';

import { MeasurementRow, MeasurementTableHeader } from './MeasurementTable';

const VISIBLE_ROW_COUNT = 5;

interface RecentMeasurementsSectionProps {
  pumpkinId: string;
  measurements: EstimatedMeasurement[];
}

export function RecentMeasurementsSection({ pumpkinId, measurements }: RecentMeasurementsSectionProps): ReactElement {
  const recentMeasurements = measurements.slice(-VISIBLE_ROW_COUNT).reverse();
  const seeAllAction = {
    label: 'See all',
    accessibilityLabel: 'See all measurements',
    onPress: () => router.navigate(`/pumpkins/${pumpkinId}/measurements`),
  };
  return (
    <Section title="Measurements" action={measurements.length > VISIBLE_ROW_COUNT ? seeAllAction : undefined}>
      <MeasurementTableHeader />
      <List>
        {recentMeasurements.map((measurement) => (
          <MeasurementRow key={measurement.id} measurement={measurement} />
        ))}
      </List>
    </Section>
  );
}
