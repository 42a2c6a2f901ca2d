import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Quantity } from '@/components/ui/Quantity';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import type { LeaderboardEntry } from '@/lib/api/generated/types.gen';
import { formatRank } from '@/lib/format/competitionLabels';
import { RESULT_TYPE_LABELS } from '@/lib/format/pumpkinLabels';
import { joinDetails, NO_VALUE } from '@/lib/format/text';
import { RADII } from '@/theme/tokens';
import { createStylesHook } from '@/theme/useTheme';

const MAX_ACCENTED_RANK = 3;
const MAX_LARGE_RANK = 99;

interface EntryRowProps {
  entry: LeaderboardEntry;
  showsEvent: boolean;
}

export const EntryRow = memo(function EntryRow({ entry, showsEvent }: EntryRowProps): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const { rank, isOwn, growerDisplayName, resultType } = entry;
  const details = joinDetails([entry.pumpkinLabel, showsEvent && entry.competitionName]);
  const weight = formatter.formatScaleWeight(entry.weightLb);
  const accessibilityLabel = joinDetails([
    rank === null ? `${RESULT_TYPE_LABELS[resultType]}, not ranked` : formatRank(rank, formatter),
    isOwn && 'you',
    growerDisplayName,
    details,
    `${weight} ${formatter.weightUnit}`,
  ]);
  return (
    <View accessible role="group" aria-label={accessibilityLabel} style={[styles.row, isOwn && styles.ownRow]}>
      <Text
        variant={rank !== null && rank > MAX_LARGE_RANK ? 'value' : 'headline'}
        color={rank !== null && rank <= MAX_ACCENTED_RANK ? 'accentText' : 'secondaryText'}
        style={styles.rank}
      >
        {rank ?? NO_VALUE}
      </Text>
      <View style={styles.titles}>
        <View style={styles.nameLine}>
          <Text fontSize={16} style={styles.name}>
            {growerDisplayName}
          </Text>
          {isOwn && <Badge label="You" tone="accent" />}
          {rank === null && <Badge label={RESULT_TYPE_LABELS[resultType]} />}
        </View>
        <Text variant="caption" color="secondaryText" numberOfLines={2}>
          {details}
        </Text>
      </View>
      <Quantity value={weight} unit={formatter.weightUnit} />
    </View>
  );
});

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 8, marginHorizontal: -12, padding: 12 },
    ownRow: { borderRadius: RADII.input, backgroundColor: colors.accentTint },
    rank: { minWidth: 38 },
    titles: { flex: 1 },
    nameLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
    name: { flexShrink: 1 },
  }),
);
