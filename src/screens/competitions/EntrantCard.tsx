import { router } from 'expo-router';
import Medal from 'lucide-react-native/icons/medal';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PumpkinSizeArtwork } from '@/components/PumpkinSizeArtwork';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Quantity } from '@/components/ui/Quantity';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { usePublishedEntries } from '@/hooks/usePublishedEntries';
import { useToday } from '@/hooks/useToday';
import { findPublishedEntry } from '@/lib/domain/leaderboard';
import { getScaleWeightLb, summarizePumpkin } from '@/lib/domain/pumpkinSummary';
import type { Competition, Pumpkin } from '@/lib/domain/records';
import { calculateWeighOffDifferencePercent, findLastEstimate } from '@/lib/domain/weighOff';
import { describeWeightSource, getWeightFormat } from '@/lib/format/pumpkinLabels';
import { joinDetails } from '@/lib/format/text';
import type { PumpkinHistory } from '@/lib/repositories/pumpkinRepository';
import { useWithdrawal } from '@/screens/leaderboard/useWithdrawal';

function EntrantAction({ competition, pumpkin }: { competition: Competition; pumpkin: Pumpkin }): ReactElement {
  const entry = findPublishedEntry(usePublishedEntries(), pumpkin);
  const withdrawAction = useWithdrawal();
  const isUpcoming = competition.date > useToday();

  if (entry) {
    return (
      <View style={styles.publishedLine}>
        <Badge label="On the leaderboard" icon={Medal} tone="accent" />
        <Button
          label="Withdraw"
          aria-label={`Withdraw ${pumpkin.label}`}
          variant="secondary"
          isCompact
          isPending={withdrawAction.isPending}
          onPress={() => withdrawAction.runAction(entry)}
        />
      </View>
    );
  }

  const { label, icon, path } =
    getScaleWeightLb(pumpkin) === null
      ? { label: 'Enter weight', icon: Weight, path: `weigh-off?competitionDate=${competition.date}` }
      : { label: 'Publish to leaderboard', icon: Medal, path: `publish?competitionId=${competition.id}` };
  return (
    <Button
      label={label}
      aria-label={`${label}: ${pumpkin.label}`}
      icon={icon}
      variant={isUpcoming ? 'secondary' : 'primary'}
      isCompact
      onPress={() => router.navigate(`/pumpkins/${pumpkin.id}/${path}`)}
    />
  );
}

interface EntrantCardProps {
  competition: Competition;
  entrant: PumpkinHistory;
}

export function EntrantCard({
  competition,
  entrant: { pumpkin, plant, measurements },
}: EntrantCardProps): ReactElement {
  const formatter = useFormatter();
  const { formatWeight, formatWeighOffDifference, weightUnit } = formatter;
  const summary = summarizePumpkin(pumpkin, measurements);
  const { weightLb, isScaleWeight } = summary;
  const estimateLb = findLastEstimate(measurements, pumpkin.weighOffDate)?.estWeightLb;
  const isComparable = isScaleWeight && weightLb !== null && estimateLb !== undefined;
  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => router.navigate(isScaleWeight ? `/pumpkins/${pumpkin.id}/result` : `/pumpkins/${pumpkin.id}`)}
        style={styles.summary}
      >
        <View style={styles.figures}>
          <Text variant="section">{pumpkin.label}</Text>
          <Text variant="caption" color="secondaryText">
            {joinDetails([plant.name, pumpkin.status === 'lost' && 'lost'])}
          </Text>
          {weightLb !== null && (
            <Quantity variant="headline" value={getWeightFormat(summary, formatter)(weightLb)} unit={weightUnit} />
          )}
          {isComparable && (
            <Text color="accentText" isEmphasized>
              {formatWeighOffDifference(calculateWeighOffDifferencePercent(weightLb, estimateLb))}
            </Text>
          )}
          <Text variant="caption" color="secondaryText">
            {isComparable
              ? `Last estimate ${formatWeight(estimateLb)} ${weightUnit}`
              : describeWeightSource(summary, formatter)}
          </Text>
        </View>
        <PumpkinSizeArtwork summary={summary} maxWidth={useIsNarrowWindow() ? 96 : 144} />
      </Touchable>
      <EntrantAction competition={competition} pumpkin={pumpkin} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, marginBottom: 12 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  figures: { flex: 1, gap: 2 },
  publishedLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
});
