import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';

import { useSeasonOptions, useSelectedSeason } from '@/hooks/useSeason';
import { selectSeason } from '@/stores/seasonStore';

import { requestChoice } from './sheets/requestChoice';
import { Chip } from './ui/Chip';

/** The header control that changes the season which useSelectedSeason returns. */
export function SeasonSelector(): ReactElement {
  const seasonYear = useSelectedSeason();
  const options = useSeasonOptions();

  async function chooseSeason(): Promise<void> {
    const chosenYear = await requestChoice({ title: 'Season', options, selectedValue: seasonYear });
    if (chosenYear !== undefined) selectSeason(chosenYear);
  }

  return (
    <Chip
      label={String(seasonYear)}
      aria-label={`Season: ${seasonYear}`}
      trailingIcon={ChevronDown}
      onPress={chooseSeason}
    />
  );
}
