import { useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { RecordLoader } from '@/components/layout/RecordLoader';
import { Screen } from '@/components/layout/Screen';
import { IconButton } from '@/components/ui/IconButton';
import { useRecord } from '@/hooks/useRecord';
import { ScreenHeader } from '@/navigation/ScreenHeader';

import { EntryList } from './EntryList';
import { openEntryForm } from './journalRoutes';

export function PlantJournalScreen(): ReactElement {
  const { plantId } = useLocalSearchParams<{ plantId: string }>();
  return (
    <RecordLoader query={useRecord('plant', plantId)} title="Journal" exitButton="back">
      {(plant) => (
        <Screen>
          <ScreenHeader title="Journal" subtitle={plant.name} exitButton="back">
            <IconButton icon={Plus} label="New entry" onPress={() => openEntryForm(plantId)} />
          </ScreenHeader>
          <EntryList plantId={plantId} />
        </Screen>
      )}
    </RecordLoader>
  );
}
