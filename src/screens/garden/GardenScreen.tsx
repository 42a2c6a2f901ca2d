import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SeedlingArtwork } from '@/components/illustrations/SeedlingArtwork';
import { ListBody } from '@/components/layout/ListBody';
import { QueryFallback } from '@/components/layout/QueryFallback';
import { Screen } from '@/components/layout/Screen';
import { LeaderHero } from '@/components/LeaderHero';
import { SeasonSelector } from '@/components/SeasonSelector';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { useSeasonPlants } from '@/hooks/usePlants';
import { useSelectedSeason } from '@/hooks/useSeason';
import { useSyncRefreshControl } from '@/hooks/useSyncRefreshControl';
import type { PlantSummary } from '@/lib/domain/pumpkinSummary';
import { ScreenHeader } from '@/navigation/ScreenHeader';
import { NextTaskCard } from '@/screens/calendar/NextTaskCard';
import { NextWeighOffCard, useWeighOffFact } from '@/screens/competitions/NextWeighOff';

import { PlantCard } from './PlantCard';

function openPlantForm(): void {
  router.navigate('/plants/new');
}

function EmptyGarden(): ReactElement {
  return (
    <EmptyState
      artwork={<SeedlingArtwork width={190} />}
      title="No plants yet"
      message="Add the seed you are growing this season. Its pumpkins, photos and notes will gather here."
    >
      <Button label="Add plant" icon={Plus} onPress={openPlantForm} />
      <Button label="Import a spreadsheet" variant="secondary" onPress={() => router.navigate('/import')} />
    </EmptyState>
  );
}

function GardenOverview({ plants }: { plants: PlantSummary[] }): ReactElement {
  return (
    <View style={styles.spaced}>
      <LeaderHero
        pumpkins={plants.flatMap(({ pumpkins }) => pumpkins)}
        groupName="the patch"
        secondFact={useWeighOffFact()}
        fallback={<NextWeighOffCard />}
      />
      <NextTaskCard />
    </View>
  );
}

export function GardenScreen(): ReactElement {
  const query = useSeasonPlants(useSelectedSeason());
  const refreshControl = useSyncRefreshControl();
  const plants = query.data ?? [];
  return (
    <Screen>
      <ScreenHeader title="Garden">
        <SeasonSelector />
        <IconButton icon={Plus} label="New plant" onPress={openPlantForm} />
      </ScreenHeader>
      <ListBody
        data={plants}
        keyExtractor={({ plant }) => plant.id}
        renderItem={({ item }) => <PlantCard summary={item} />}
        initialNumToRender={4}
        refreshControl={refreshControl}
        ItemSeparatorComponent={null}
        ListHeaderComponent={plants.length > 0 ? <GardenOverview plants={plants} /> : null}
        ListEmptyComponent={query.data ? <EmptyGarden /> : <QueryFallback query={query} skeleton="cards" />}
        contentContainerStyle={styles.spaced}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  spaced: { gap: 12 },
});
