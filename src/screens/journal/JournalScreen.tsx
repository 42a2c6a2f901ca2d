import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';

import { Screen } from '@/components/layout/Screen';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { IconButton } from '@/components/ui/IconButton';
import { usePlants } from '@/hooks/usePlants';
import { useToday } from '@/hooks/useToday';
import { getYear } from '@/lib/domain/dates';
import { ScreenHeader } from '@/navigation/ScreenHeader';

import { EntryList } from './EntryList';
import { openEntryForm } from './journalRoutes';

export function JournalScreen(): ReactElement {
  const plants = usePlants();
  const currentYear = getYear(useToday());
  const [chosenPlantId, setChosenPlantId] = useState<string | null>(null);
  // The filter ends when its plant is deleted.
  const plantId = plants.find(({ id }) => id === chosenPlantId)?.id ?? null;
  const plantOptions = plants.map(({ id, name, seasonYear }) => ({
    value: id,
    label: seasonYear === currentYear ? name : `${name}, ${seasonYear}`,
  }));

  return (
    <Screen>
      <ScreenHeader title="Journal">
        <IconButton icon={Plus} label="New entry" onPress={() => openEntryForm(plantId)} />
      </ScreenHeader>
      <EntryList
        plantId={plantId}
        plantFilter={
          plants.length > 0 && (
            <ChipGroup
              label="Plant"
              options={[{ value: null, label: 'All plants' }, ...plantOptions]}
              value={plantId}
              onChange={setChosenPlantId}
              isScrollable
            />
          )
        }
      />
    </Screen>
  );
}
