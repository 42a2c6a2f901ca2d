import type { ReactElement } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';
import { calculateAgeDays, rankPumpkins, type PumpkinSummary } from '@/lib/domain/pumpkinSummary';
import { getWeightFormat } from '@/lib/format/pumpkinLabels';

import { Hero, type HeroFact } from './ui/Hero';

interface LeaderHeroProps {
  pumpkins: PumpkinSummary[];
  /** What the pumpkin leads: "the patch" or "this vine". */
  groupName: string;
  /** Replaces the leader's age. */
  secondFact?: HeroFact | null;
  /** Shown until a pumpkin has a weight. */
  fallback?: ReactElement | null;
}

/** The weight of the heaviest pumpkin that is not lost. */
export function LeaderHero({ pumpkins, groupName, secondFact, fallback = null }: LeaderHeroProps): ReactElement | null {
  const formatter = useFormatter();
  const today = useToday();
  const [leader] = rankPumpkins(pumpkins);
  if (!leader || leader.weightLb === null || leader.pumpkin.status === 'lost') return fallback;

  const { pumpkin, weightLb, dailyGainLb } = leader;
  const ageDays = calculateAgeDays(leader, today);
  const hasGain = pumpkin.status === 'growing' && dailyGainLb !== null;
  return (
    <Hero
      value={weightLb}
      formatValue={getWeightFormat(leader, formatter)}
      unit={formatter.weightUnit}
      caption={`${pumpkin.label} leads ${groupName}`}
      facts={[
        hasGain && {
          label: 'Daily gain',
          value: `${formatter.formatGain(dailyGainLb)} ${formatter.weightUnit}`,
          isAccented: true,
        },
        secondFact ??
          (ageDays !== null && { label: 'Since pollination', value: formatter.formatCount(ageDays, 'day') }),
      ]}
    />
  );
}
