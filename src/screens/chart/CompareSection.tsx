import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useFormatter } from '@/hooks/useFormatter';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { playSelectionHaptic } from '@/lib/platform/haptics';
import { listComparablePumpkins, type ComparablePumpkin } from '@/lib/repositories/comparablePumpkins';
import type { PumpkinHistory } from '@/lib/repositories/pumpkinRepository';
import { useSeriesColor } from '@/theme/seriesColors';

import { formatSeriesName } from './chartContent';
import { requestComparedPumpkin } from './requestComparedPumpkin';

/** With the main pumpkin. */
const MAX_PUMPKIN_COUNT = 5;
const SUGGESTION_COUNT = 4;

interface CompareSectionProps {
  history: PumpkinHistory;
  comparedIds: string[];
  onChange: (comparedIds: string[]) => void;
}

export function CompareSection({
  history: { pumpkin, plant },
  comparedIds,
  onChange,
}: CompareSectionProps): ReactElement {
  const formatter = useFormatter();
  const getSeriesColor = useSeriesColor();
  const query = useLocalQuery(['comparablePumpkins', pumpkin.id], (database) =>
    listComparablePumpkins(database, pumpkin.id),
  );
  const candidates = query.data ?? [];
  const visibleCandidates = candidates.filter(({ id }, index) => index < SUGGESTION_COUNT || comparedIds.includes(id));
  const pumpkinCount = comparedIds.length + 1;
  const isFull = pumpkinCount >= MAX_PUMPKIN_COUNT;

  function togglePumpkin(pumpkinId: string): void {
    playSelectionHaptic();
    const otherIds = comparedIds.filter((id) => id !== pumpkinId);
    onChange(comparedIds.includes(pumpkinId) ? otherIds : [...otherIds, pumpkinId]);
  }

  async function searchPumpkins(): Promise<void> {
    const otherCandidates = candidates.filter(({ id }) => !comparedIds.includes(id));
    const pumpkinId = await requestComparedPumpkin(otherCandidates, formatter);
    if (pumpkinId !== undefined) togglePumpkin(pumpkinId);
  }

  function renderCandidate({ id, label, seasonYear }: ComparablePumpkin): ReactElement {
    const isCompared = comparedIds.includes(id);
    return (
      <Chip
        key={id}
        role="checkbox"
        aria-checked={isCompared}
        label={formatSeriesName(label, seasonYear, plant.seasonYear)}
        dotColor={isCompared ? getSeriesColor(comparedIds.indexOf(id) + 1) : undefined}
        isSelected={isCompared}
        disabled={isFull && !isCompared}
        onPress={() => togglePumpkin(id)}
      />
    );
  }

  if (query.isSuccess && candidates.length === 0) {
    return (
      <Section title="Compare">
        <Notice message="Measure another pumpkin twice, or import a past season, to compare them day for day." />
      </Section>
    );
  }
  return (
    <Section title="Compare" summary={`${pumpkinCount} of ${MAX_PUMPKIN_COUNT}`}>
      <View style={styles.chips}>
        <Chip
          label={formatSeriesName(pumpkin.label, plant.seasonYear, plant.seasonYear)}
          aria-label={`Show only ${pumpkin.label}`}
          dotColor={getSeriesColor(0)}
          isSelected
          onPress={() => onChange([])}
        />
        {visibleCandidates.map(renderCandidate)}
        {candidates.length > visibleCandidates.length && (
          <Chip label="Find another" icon={Search} disabled={isFull} onPress={searchPumpkins} />
        )}
      </View>
      {query.isError && <Notice tone="error" message="Your other pumpkins did not load. Nothing was lost." />}
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
