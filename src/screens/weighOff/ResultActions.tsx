import { router } from 'expo-router';
import Bean from 'lucide-react-native/icons/bean';
import Medal from 'lucide-react-native/icons/medal';
import Share from 'lucide-react-native/icons/share';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import type { OwnLeaderboardEntry } from '@/lib/api/generated/types.gen';
import type { Plant, Pumpkin } from '@/lib/domain/records';
import { useWithdrawal } from '@/screens/leaderboard/useWithdrawal';
import { useHarvestedSeed } from '@/screens/seeds/useHarvestedSeed';
import { selectSeason } from '@/stores/seasonStore';

interface ResultProps {
  pumpkin: Pumpkin;
  /** Null unless the result is published. */
  entry: OwnLeaderboardEntry | null;
}

export function ResultRows({ pumpkin, plant, entry }: ResultProps & { plant: Plant }): ReactElement {
  const { data: harvestedSeed } = useHarvestedSeed(pumpkin, plant);
  const withdrawAction = useWithdrawal();
  return (
    <List>
      <Row
        leading={<Icon icon={Bean} color="accentText" />}
        title={harvestedSeed?.isNew === false ? 'Seeds saved' : 'Save its seeds'}
        value={harvestedSeed?.seed.label}
        onPress={() => router.navigate(`/pumpkins/${pumpkin.id}/save-seeds`)}
      />
      <Row
        leading={<Icon icon={Share} color="accentText" />}
        title="Share a picture"
        onPress={() => router.navigate(`/pumpkins/${pumpkin.id}/share`)}
      />
      {entry && (
        <Row
          leading={<Icon icon={Undo2} color="accentText" />}
          title="Withdraw from leaderboard"
          aria-busy={withdrawAction.isPending}
          onPress={() => withdrawAction.runAction(entry)}
        />
      )}
    </List>
  );
}

function openLeaderboard(seasonYear: number): void {
  selectSeason(seasonYear);
  router.navigate('/leaderboard');
}

export function LeaderboardButton({ pumpkin, entry }: ResultProps): ReactElement {
  if (entry)
    return <Button label="See it on the leaderboard" icon={Medal} onPress={() => openLeaderboard(entry.seasonYear)} />;
  return <Button label="Publish to leaderboard" onPress={() => router.navigate(`/pumpkins/${pumpkin.id}/publish`)} />;
}
