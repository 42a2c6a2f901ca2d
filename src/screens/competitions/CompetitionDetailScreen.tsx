import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListBody } from '@/components/layout/ListBody';
import { RecordLoader } from '@/components/layout/RecordLoader';
import { Screen } from '@/components/layout/Screen';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { getCompetitionDetails, type CompetitionDetails } from '@/lib/repositories/competitionRepository';
import { ScreenHeader } from '@/navigation/ScreenHeader';
import { useSettingsStore } from '@/stores/settingsStore';

import { CountdownHero } from './CountdownHero';
import { EntrantCard } from './EntrantCard';

function CompetitionDetail({ competition, entrants }: CompetitionDetails): ReactElement {
  function openForm(): void {
    router.navigate(`/competitions/${competition.id}/edit`);
  }

  return (
    <Screen>
      <ScreenHeader title={competition.name} subtitle={competition.place} exitButton="back">
        <IconButton icon={Pencil} label="Edit competition" onPress={openForm} />
      </ScreenHeader>
      <ListBody
        data={entrants}
        keyExtractor={({ pumpkin }) => pumpkin.id}
        renderItem={({ item }) => <EntrantCard competition={competition} entrant={item} />}
        ItemSeparatorComponent={null}
        ListHeaderComponent={
          <View style={styles.header}>
            <CountdownHero competition={competition} eventText="the weigh-off" />
            <Section title="Your pumpkins" />
          </View>
        }
        ListFooterComponent={
          <Row icon={Plus} title="Choose pumpkins" subtitle="The ones you take to this scale" onPress={openForm} />
        }
      />
    </Screen>
  );
}

export function CompetitionDetailScreen(): ReactElement {
  const { competitionId } = useLocalSearchParams<{ competitionId: string }>();
  const formulaId = useSettingsStore((settings) => settings.formulaId);
  const query = useLocalQuery(['competitionDetails', competitionId, formulaId], (database) =>
    getCompetitionDetails(database, competitionId, formulaId),
  );
  return (
    <RecordLoader query={query} title="Competition" exitButton="back" skeleton="cards">
      {(details) => <CompetitionDetail {...details} />}
    </RecordLoader>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12 },
});
