import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';

import { requestChoiceIfSeveral } from '@/components/sheets/requestChoice';
import { Button } from '@/components/ui/Button';
import { useFormatter } from '@/hooks/useFormatter';
import type { PlantSummary } from '@/lib/domain/pumpkinSummary';
import { describeWeightSource } from '@/lib/format/pumpkinLabels';

/** The plant's next step: measuring a growing pumpkin, or adding its first. */
export function PlantCardButton({ summary: { plant, pumpkins } }: { summary: PlantSummary }): ReactElement | null {
  const formatter = useFormatter();
  const options = pumpkins
    .filter(({ pumpkin }) => pumpkin.status === 'growing')
    .map((summary) => ({
      value: summary.pumpkin.id,
      label: summary.pumpkin.label,
      description: describeWeightSource(summary, formatter),
    }));

  async function openMeasurementForm(): Promise<void> {
    const pumpkinId = await requestChoiceIfSeveral('Which pumpkin?', options);
    if (pumpkinId) router.navigate(`/pumpkins/${pumpkinId}/measure`);
  }

  if (pumpkins.length === 0) {
    return (
      <Button
        label="Pumpkin"
        aria-label={`Add pumpkin to ${plant.name}`}
        icon={Plus}
        variant="secondary"
        isCompact
        onPress={() => router.navigate(`/plants/${plant.id}/new-pumpkin`)}
      />
    );
  }
  if (options.length === 0) return null;
  return (
    <Button label="Measure" aria-label={`Measure ${plant.name}`} icon={Ruler} isCompact onPress={openMeasurementForm} />
  );
}
