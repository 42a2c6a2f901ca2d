import type { ReactElement } from 'react';

import { Hero } from '@/components/ui/Hero';
import { useFormatter } from '@/hooks/useFormatter';
import type { LeaderboardPage } from '@/lib/api/generated/types.gen';
import { formatRank } from '@/lib/format/competitionLabels';

/** The grower's best rank, or the leading weight if the grower has no ranked entry. */
export function RankHero({ page }: { page: LeaderboardPage }): ReactElement | null {
  const formatter = useFormatter();
  const { formatNumber, formatScaleWeight, weightUnit } = formatter;
  const ownEntry = page.ownEntries.find(({ rank }) => rank !== null);

  if (ownEntry?.rank) {
    const { rank, weightLb, pumpkinLabel, nextBetterRank } = ownEntry;
    return (
      <Hero
        key="rank"
        value={rank}
        formatValue={(value) => formatRank(value, formatter)}
        unit={`of ${formatNumber(page.rankedEntryCount)}`}
        caption={`with ${pumpkinLabel}`}
        facts={[
          { label: 'Your best', value: `${formatScaleWeight(weightLb)} ${weightUnit}` },
          nextBetterRank && {
            label: `To ${formatRank(nextBetterRank.rank, formatter)} place`,
            value: `${formatScaleWeight(nextBetterRank.weightLb - weightLb)} ${weightUnit}`,
            isAccented: true,
          },
        ]}
      />
    );
  }

  const leader = page.entries.find(({ rank }) => rank === 1);
  if (!leader) return null;
  return (
    <Hero
      key="weight"
      value={leader.weightLb}
      formatValue={formatScaleWeight}
      unit={weightUnit}
      caption={`${leader.pumpkinLabel} is the one to beat`}
      facts={[{ label: 'Results', value: formatNumber(page.entryCount) }]}
    />
  );
}
