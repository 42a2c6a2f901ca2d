import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListBody } from '@/components/layout/ListBody';
import { PinnedFooter } from '@/components/layout/PinnedFooter';
import { Screen } from '@/components/layout/Screen';
import { SeasonSelector } from '@/components/SeasonSelector';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useRequireAccount } from '@/hooks/useRequireAccount';
import { useSelectedSeason } from '@/hooks/useSeason';
import { ScreenHeader } from '@/navigation/ScreenHeader';
import { RADII } from '@/theme/tokens';
import { createStylesHook } from '@/theme/useTheme';

import { EntryRow } from './EntryRow';
import { EventFilter } from './EventFilter';
import { CacheNotice, EmptyLeaderboard, NextPageFooter } from './LeaderboardStates';
import { RankHero } from './RankHero';
import { useLeaderboard } from './useLeaderboard';

function SeasonLeaderboard({ season }: { season: number }): ReactElement {
  const styles = useStyles();
  const requireAccount = useRequireAccount();
  const [event, setEvent] = useState<string>();
  const leaderboard = useLeaderboard({ season, event });
  const refreshAction = useAsyncAction(async () => (await requireAccount()) && leaderboard.refetchPages());

  const { firstPage, entries, error, nextPageState } = leaderboard;
  const showsEvent = event === undefined;
  const unloadedOwnEntry = firstPage?.ownEntries.find((ownEntry) => !entries.some(({ id }) => id === ownEntry.id));
  return (
    <>
      <ListBody
        data={entries}
        renderItem={({ item }) => <EntryRow entry={item} showsEvent={showsEvent} />}
        refreshing={refreshAction.isPending}
        onRefresh={() => refreshAction.runAction()}
        onEndReached={nextPageState === 'available' ? leaderboard.loadNextPage : undefined}
        ListHeaderComponent={
          <View style={styles.header}>
            {firstPage && <RankHero page={firstPage} />}
            {!firstPage && !error && <View style={styles.heroSkeleton} />}
            <EventFilter season={season} event={event} onChange={setEvent} />
            <CacheNotice leaderboard={leaderboard} onRetry={refreshAction.runAction} />
          </View>
        }
        ListEmptyComponent={<EmptyLeaderboard leaderboard={leaderboard} onRetry={refreshAction.runAction} />}
        ListFooterComponent={<NextPageFooter {...leaderboard} />}
      />
      {unloadedOwnEntry && (
        <PinnedFooter>
          <EntryRow entry={unloadedOwnEntry} showsEvent={showsEvent} />
        </PinnedFooter>
      )}
    </>
  );
}

export function LeaderboardScreen(): ReactElement {
  const season = useSelectedSeason();
  return (
    <Screen>
      <ScreenHeader title="Leaderboard" exitButton="back">
        <SeasonSelector />
      </ScreenHeader>
      <SeasonLeaderboard key={season} season={season} />
    </Screen>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    header: { gap: 12, marginBottom: 8 },
    heroSkeleton: {
      width: '55%',
      height: 134,
      borderRadius: RADII.tile,
      backgroundColor: colors.pageControl,
      opacity: 0.6,
    },
  }),
);
