import { Redirect, router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import { PumpkinLoader } from '@/components/layout/PumpkinLoader';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { IconButton } from '@/components/ui/IconButton';
import { StatTile, TileRow } from '@/components/ui/Tiles';
import { useFormatter } from '@/hooks/useFormatter';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { usePublishedEntries } from '@/hooks/usePublishedEntries';
import { useToday } from '@/hooks/useToday';
import { findPumpkinCompetition } from '@/lib/domain/competitions';
import { findPublishedEntry } from '@/lib/domain/leaderboard';
import { countDaysAfterPollination, getScaleWeightLb } from '@/lib/domain/pumpkinSummary';
import type { Pumpkin } from '@/lib/domain/records';
import { calculateWeighOffDifferencePercent, findLastEstimate, getResultType } from '@/lib/domain/weighOff';
import { RESULT_TYPE_LABELS } from '@/lib/format/pumpkinLabels';
import { joinDetails, pluralizeNoun } from '@/lib/format/text';
import { getBestOtherScaleWeightLb, type PumpkinHistory } from '@/lib/repositories/pumpkinRepository';
import { ScreenHeader } from '@/navigation/ScreenHeader';
import { useCompetitions } from '@/screens/competitions/useCompetitions';

import { LeaderboardButton, ResultRows } from './ResultActions';
import { ResultCard } from './ResultCard';

function useResultBadge(pumpkin: Pumpkin): string | null {
  const { id, actualWeightLb } = pumpkin;
  const resultType = getResultType(pumpkin);
  const query = useLocalQuery(['bestOtherScaleWeight', id], (database) => getBestOtherScaleWeightLb(database, id));
  if (resultType !== 'official') return RESULT_TYPE_LABELS[resultType];
  return query.isSuccess && (actualWeightLb ?? 0) > (query.data ?? 0) ? 'Personal best' : null;
}

function WeighOffResult({ pumpkin, plant, measurements }: PumpkinHistory): ReactElement {
  const { formatDate, formatLength, formatWeight, lengthUnit, weightUnit } = useFormatter();
  const badge = useResultBadge(pumpkin);
  const today = useToday();
  const { data: competitions = [] } = useCompetitions();
  const entry = findPublishedEntry(usePublishedEntries(), pumpkin);
  const weightLb = getScaleWeightLb(pumpkin);
  if (weightLb === null) return <Redirect href={`/pumpkins/${pumpkin.id}`} />;

  const { weighOffDate } = pumpkin;
  const eventName =
    entry?.competitionName ?? findPumpkinCompetition(competitions, pumpkin.id, weighOffDate ?? today)?.name;
  const lastEstimate = findLastEstimate(measurements, weighOffDate);
  const ageDays = weighOffDate === null ? null : countDaysAfterPollination(pumpkin, weighOffDate);
  return (
    <Screen>
      <ScreenHeader
        title="Weigh-off"
        subtitle={joinDetails([eventName ?? plant.name, weighOffDate && formatDate(weighOffDate)])}
        exitButton="close"
      >
        <IconButton
          icon={Pencil}
          label="Edit weigh-off"
          onPress={() => router.navigate(`/pumpkins/${pumpkin.id}/weigh-off`)}
        />
      </ScreenHeader>
      <ScrollBody footer={<LeaderboardButton pumpkin={pumpkin} entry={entry} />}>
        <ResultCard
          label={pumpkin.label}
          weightLb={weightLb}
          badge={badge}
          differencePercent={lastEstimate && calculateWeighOffDifferencePercent(weightLb, lastEstimate.estWeightLb)}
        />
        <TileRow>
          {lastEstimate && (
            <StatTile label="Last estimate" value={formatWeight(lastEstimate.estWeightLb)} caption={weightUnit} />
          )}
          {lastEstimate && <StatTile label="OTT" value={formatLength(lastEstimate.ottIn)} caption={lengthUnit} />}
          {ageDays !== null && <StatTile label="Age" value={String(ageDays)} caption={pluralizeNoun(ageDays, 'day')} />}
        </TileRow>
        <ResultRows pumpkin={pumpkin} plant={plant} entry={entry} />
      </ScrollBody>
    </Screen>
  );
}

export function WeighOffResultScreen(): ReactElement {
  return <PumpkinLoader title="Weigh-off" exitButton="close" skeleton="cards" component={WeighOffResult} />;
}
