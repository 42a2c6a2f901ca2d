import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import { memo, type ReactElement } from 'react';

import { DeferredContent } from '@/components/layout/DeferredContent';
import { PumpkinLoader } from '@/components/layout/PumpkinLoader';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { IconButton } from '@/components/ui/IconButton';
import { formatCross } from '@/lib/domain/cross';
import type { PumpkinHistory } from '@/lib/repositories/pumpkinRepository';
import { ScreenHeader } from '@/navigation/ScreenHeader';
import { MilestonesSection } from '@/screens/milestones/MilestonesSection';
import { PhotosSection } from '@/screens/photos/PhotosSection';

import { GainTiles } from './GainTiles';
import { NextPumpkinCard } from './NextPumpkinCard';
import { PumpkinActions } from './PumpkinActions';
import { PumpkinFactsSection } from './PumpkinFactsSection';
import { PumpkinHero } from './PumpkinHero';
import { RecentMeasurementsSection } from './RecentMeasurementsSection';

// Saving a measurement changes the route's parameters and then the data, so both components are memoized.

const LowerSections = memo(function LowerSections({
  pumpkin,
  plant,
}: Omit<PumpkinHistory, 'measurements'>): ReactElement {
  return (
    <DeferredContent>
      <MilestonesSection plantId={plant.id} pumpkinId={pumpkin.id} />
      <PhotosSection plantId={plant.id} pumpkinId={pumpkin.id} />
      <PumpkinFactsSection pumpkin={pumpkin} plant={plant} />
    </DeferredContent>
  );
});

const PumpkinDetail = memo(function PumpkinDetail({ pumpkin, plant, measurements }: PumpkinHistory): ReactElement {
  return (
    <Screen>
      <ScreenHeader
        title={pumpkin.label}
        subtitle={formatCross(plant.seedLabel, pumpkin.pollinatorLabel) ?? plant.name}
        exitButton="back"
      >
        <IconButton
          icon={Share}
          label="Share a picture"
          onPress={() => router.navigate(`/pumpkins/${pumpkin.id}/share`)}
        />
        <IconButton
          icon={Pencil}
          label="Edit pumpkin"
          onPress={() => router.navigate(`/pumpkins/${pumpkin.id}/edit`)}
        />
      </ScreenHeader>
      <ScrollBody>
        <PumpkinHero pumpkin={pumpkin} measurements={measurements} />
        {measurements.length > 0 && <GainTiles measurements={measurements} />}
        <NextPumpkinCard currentPumpkinId={pumpkin.id} seasonYear={plant.seasonYear} />
        <PumpkinActions pumpkin={pumpkin} />
        {measurements.length > 0 && <RecentMeasurementsSection pumpkinId={pumpkin.id} measurements={measurements} />}
        <LowerSections pumpkin={pumpkin} plant={plant} />
      </ScrollBody>
    </Screen>
  );
});

export function PumpkinDetailScreen(): ReactElement {
  return <PumpkinLoader title="Pumpkin" exitButton="back" skeleton="detail" component={PumpkinDetail} />;
}
