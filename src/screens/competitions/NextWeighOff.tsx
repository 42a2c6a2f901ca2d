import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import type { HeroFact } from '@/components/ui/Hero';
import { useFormatter } from '@/hooks/useFormatter';
import { useSelectedSeason } from '@/hooks/useSeason';
import { useToday } from '@/hooks/useToday';
import { getYear } from '@/lib/domain/dates';
import { useIsPro } from '@/stores/entitlementStore';
import { RADII } from '@/theme/tokens';

import { CompetitionRow } from './CompetitionRow';
import { useNextWeighOff, type UpcomingWeighOff } from './useCompetitions';

/** The Garden counts down with Pro, and not while it shows a past season. */
function useGardenWeighOff(): UpcomingWeighOff | null {
  const isPro = useIsPro();
  const isPastSeason = useSelectedSeason() < getYear(useToday());
  const nextWeighOff = useNextWeighOff();
  return isPro && !isPastSeason ? nextWeighOff : null;
}

export function useWeighOffFact(): HeroFact | null {
  const { formatCount } = useFormatter();
  const weighOff = useGardenWeighOff();
  if (!weighOff) return null;
  return { label: 'Weigh-off', value: weighOff.dayCount === 0 ? 'Today' : formatCount(weighOff.dayCount, 'day') };
}

/** The countdown for a Garden that has no hero yet. */
export function NextWeighOffCard(): ReactElement | null {
  const weighOff = useGardenWeighOff();
  if (!weighOff) return null;
  return (
    <Card style={styles.card}>
      <CompetitionRow competition={weighOff.competition} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, borderRadius: RADII.tile },
});
