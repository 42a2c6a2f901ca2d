import { router } from 'expo-router';
import Medal from 'lucide-react-native/icons/medal';
import Plus from 'lucide-react-native/icons/plus';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';

import { IconArtwork } from '@/components/illustrations/IconArtwork';
import { ListBody } from '@/components/layout/ListBody';
import { QueryFallback } from '@/components/layout/QueryFallback';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { List } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { useToday } from '@/hooks/useToday';
import type { Competition } from '@/lib/domain/records';
import { ScreenHeader } from '@/navigation/ScreenHeader';

import { CompetitionRow } from './CompetitionRow';
import { CountdownHero } from './CountdownHero';
import { useCompetitions } from './useCompetitions';

function openCompetitionForm(): void {
  router.navigate('/competitions/new');
}

function UpcomingCompetitions({ competitions }: { competitions: Competition[] }): ReactElement {
  const [nextCompetition] = competitions;
  if (!nextCompetition) {
    return (
      <EmptyState
        artwork={<IconArtwork icon={Trophy} />}
        title="No weigh-off planned"
        message="Add the day you will haul your giant to the scale, and the Garden counts down to it."
      >
        <Button label="Add competition" icon={Plus} onPress={openCompetitionForm} />
      </EmptyState>
    );
  }
  return (
    <>
      <CountdownHero competition={nextCompetition} eventText={nextCompetition.name} />
      <Section title="Coming up">
        <List>
          {competitions.map((competition) => (
            <CompetitionRow key={competition.id} competition={competition} />
          ))}
        </List>
      </Section>
    </>
  );
}

function CompetitionList({ competitions }: { competitions: Competition[] }): ReactElement {
  const today = useToday();
  const upcoming = <UpcomingCompetitions competitions={competitions.filter(({ date }) => date >= today)} />;
  const pastCompetitions = competitions.filter(({ date }) => date < today).reverse();
  if (pastCompetitions.length === 0) return <ScrollBody>{upcoming}</ScrollBody>;
  return (
    <ListBody
      data={pastCompetitions}
      renderItem={({ item }) => <CompetitionRow competition={item} />}
      ListHeaderComponent={
        <>
          {upcoming}
          <Section title="Past" />
        </>
      }
    />
  );
}

export function CompetitionsScreen(): ReactElement {
  const query = useCompetitions();
  return (
    <Screen>
      <ScreenHeader title="Competitions" exitButton="back">
        <IconButton icon={Medal} label="Leaderboard" onPress={() => router.navigate('/leaderboard')} />
        <IconButton icon={Plus} label="New competition" onPress={openCompetitionForm} />
      </ScreenHeader>
      {query.data ? (
        <CompetitionList competitions={query.data} />
      ) : (
        <ScrollBody>
          <QueryFallback query={query} skeleton="detail" />
        </ScrollBody>
      )}
    </Screen>
  );
}
