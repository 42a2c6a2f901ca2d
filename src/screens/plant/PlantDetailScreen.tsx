import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import { DeferredContent } from '@/components/layout/DeferredContent';
import { RecordLoader } from '@/components/layout/RecordLoader';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { LeaderHero } from '@/components/LeaderHero';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import type { PlantSummary } from '@/lib/domain/pumpkinSummary';
import { joinDetails } from '@/lib/format/text';
import { getPlantSummary } from '@/lib/repositories/plantRepository';
import { ScreenHeader } from '@/navigation/ScreenHeader';
import { UpcomingTasksSection } from '@/screens/calendar/UpcomingTasksSection';
import { RecentEntriesSection } from '@/screens/journal/RecentEntriesSection';
import { MilestonesSection } from '@/screens/milestones/MilestonesSection';
import { PhotosSection } from '@/screens/photos/PhotosSection';
import { PlantDoctorCard } from '@/screens/plantDoctor/PlantDoctorCard';
import { useSettingsStore } from '@/stores/settingsStore';

import { PumpkinsSection } from './PumpkinsSection';

function PlantDetail({ plant, pumpkins }: PlantSummary): ReactElement {
  return (
    <Screen>
      <ScreenHeader
        title={plant.name}
        subtitle={joinDetails([plant.seedLabel, `${plant.seasonYear} season`])}
        exitButton="back"
      >
        <IconButton icon={Pencil} label="Edit plant" onPress={() => router.navigate(`/plants/${plant.id}/edit`)} />
      </ScreenHeader>
      <ScrollBody>
        <LeaderHero pumpkins={pumpkins} groupName="this vine" />
        <PumpkinsSection plant={plant} pumpkins={pumpkins} />
        <PlantDoctorCard plantId={plant.id} />
        <UpcomingTasksSection plantId={plant.id} />
        <DeferredContent>
          <PhotosSection plantId={plant.id} />
          <RecentEntriesSection plantId={plant.id} />
          <MilestonesSection plantId={plant.id} />
          {plant.notes !== '' && (
            <Section title="Notes">
              <Text selectable>{plant.notes}</Text>
            </Section>
          )}
        </DeferredContent>
      </ScrollBody>
    </Screen>
  );
}

export function PlantDetailScreen(): ReactElement {
  const { plantId } = useLocalSearchParams<{ plantId: string }>();
  const formulaId = useSettingsStore((settings) => settings.formulaId);
  const query = useLocalQuery(['plantSummary', plantId, formulaId], (database) =>
    getPlantSummary(database, plantId, formulaId),
  );
  return (
    <RecordLoader query={query} title="Plant" exitButton="back" skeleton="detail">
      {(summary) => <PlantDetail {...summary} />}
    </RecordLoader>
  );
}
