import { router } from 'expo-router';
import Bean from 'lucide-react-native/icons/bean';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '@/components/forms/SearchField';
import { IconArtwork } from '@/components/illustrations/IconArtwork';
import { ListBody } from '@/components/layout/ListBody';
import { QueryFallback } from '@/components/layout/QueryFallback';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Hero } from '@/components/ui/Hero';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { useFormatter } from '@/hooks/useFormatter';
import type { Seed } from '@/lib/domain/records';
import { searchSeeds, sumSeedQuantities } from '@/lib/domain/seeds';
import { pluralizeNoun } from '@/lib/format/text';
import { ScreenHeader } from '@/navigation/ScreenHeader';

import { SeedRow } from './SeedRow';
import { useSeeds } from './useSeeds';

function openSeedForm(): void {
  router.navigate('/seeds/new');
}

function InventoryHero({ seeds }: { seeds: Seed[] }): ReactElement {
  const { formatNumber } = useFormatter();
  const totalQuantity = sumSeedQuantities(seeds);
  const depletedCount = seeds.filter(({ quantity }) => quantity === 0).length;
  return (
    <Hero
      value={totalQuantity}
      formatValue={formatNumber}
      unit={pluralizeNoun(totalQuantity, 'seed')}
      caption="on hand"
      facts={[
        { label: 'Packets', value: formatNumber(seeds.length) },
        depletedCount > 0 && { label: 'Run out', value: formatNumber(depletedCount), isAccented: true },
      ]}
    />
  );
}

export function SeedsScreen(): ReactElement {
  const query = useSeeds();
  const seeds = query.data ?? [];
  const [searchText, setSearchText] = useState('');

  function renderEmptyList(): ReactElement {
    if (!query.data) return <QueryFallback query={query} skeleton="detail" />;
    if (seeds.length > 0) {
      return <Row icon={SearchX} title="No seed matches" subtitle="Try a weight, a grower, a source or a year." />;
    }
    return (
      <EmptyState
        artwork={<IconArtwork icon={Bean} />}
        title="No seeds yet"
        message="List what is in your seed box. Each plant you start from it takes one off the count."
      >
        <Button label="Add seed" icon={Plus} onPress={openSeedForm} />
      </EmptyState>
    );
  }

  const header = (
    <View style={styles.header}>
      <InventoryHero seeds={seeds} />
      <SearchField label="Search seeds" value={searchText} onChange={setSearchText} />
    </View>
  );
  return (
    <Screen>
      <ScreenHeader title="Seeds" exitButton="back">
        <IconButton icon={Plus} label="New seed" onPress={openSeedForm} />
      </ScreenHeader>
      <ListBody
        data={searchSeeds(seeds, searchText)}
        renderItem={({ item }) => <SeedRow seed={item} />}
        ListHeaderComponent={seeds.length > 0 ? header : null}
        ListEmptyComponent={renderEmptyList()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, marginBottom: 4 },
});
