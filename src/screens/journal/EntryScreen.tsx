import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RecordLoader } from '@/components/layout/RecordLoader';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { PhotoImage } from '@/components/photos/PhotoImage';
import { requestDeletion } from '@/components/sheets/requestDeletion';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { DELETE_FAILURE_MESSAGE, useAsyncAction } from '@/hooks/useAsyncAction';
import { useDatabase } from '@/hooks/useDatabase';
import { useFormatter } from '@/hooks/useFormatter';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { usePlants } from '@/hooks/usePlants';
import type { JournalEntry } from '@/lib/domain/records';
import type { Formatter } from '@/lib/format/formatter';
import { capitalizeText } from '@/lib/format/text';
import { deleteJournalEntry, getJournalEntry } from '@/lib/repositories/journalRepository';
import type { WithPhotos } from '@/lib/repositories/photoRepository';
import { goBack } from '@/navigation/goBack';
import { ScreenHeader } from '@/navigation/ScreenHeader';
import { openPhotoViewer } from '@/screens/photos/photoRoutes';
import { RADII } from '@/theme/tokens';
import { createStylesHook } from '@/theme/useTheme';

import { EntryText } from './EntryText';

function describeDeletion({ photos, plantId }: WithPhotos<JournalEntry>, { formatCount }: Formatter): string {
  const warning = 'You cannot undo this.';
  if (photos.length === 0) return warning;
  const photoCountText = formatCount(photos.length, 'photo');
  return plantId === null
    ? `This also deletes ${photoCountText}. ${warning}`
    : `The plant’s gallery keeps its ${photoCountText}. ${warning}`;
}

function EntryDetail({ entry }: { entry: WithPhotos<JournalEntry> }): ReactElement {
  const styles = useStyles();
  const database = useDatabase();
  const formatter = useFormatter();
  const plant = usePlants().find(({ id }) => id === entry.plantId);

  const deleteAction = useAsyncAction(async () => {
    const isConfirmed = await requestDeletion('entry', describeDeletion(entry, formatter));
    if (!isConfirmed) return;
    await deleteJournalEntry(database, entry);
    goBack();
  }, DELETE_FAILURE_MESSAGE);

  return (
    <Screen>
      <ScreenHeader title="Journal" subtitle={entry.plantId === null ? 'Whole patch' : plant?.name} exitButton="back">
        <IconButton icon={Trash2} label="Delete entry" onPress={deleteAction.runAction} />
        <IconButton icon={Pencil} label="Edit entry" onPress={() => router.navigate(`/journal/${entry.id}/edit`)} />
      </ScreenHeader>
      <ScrollBody contentStyle={styles.content}>
        <View accessible>
          <Text variant="statement">{capitalizeText(formatter.formatRelativeDate(entry.date))}</Text>
          <Text color="secondaryText">{formatter.formatFullDate(entry.date)}</Text>
        </View>
        <EntryText entry={entry} selectable />
        <View style={styles.photos}>
          {entry.photos.map((photo, index) => (
            <Touchable
              key={photo.id}
              aria-label={`Open photo ${index + 1}`}
              onPress={() => openPhotoViewer({ scopeType: 'journalEntry', scopeId: entry.id }, photo.id)}
              style={[styles.photo, index === 0 && entry.photos.length % 2 === 1 && styles.fullWidthPhoto]}
            >
              <PhotoImage photo={photo} />
            </Touchable>
          ))}
        </View>
      </ScrollBody>
    </Screen>
  );
}

export function EntryScreen(): ReactElement {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const query = useLocalQuery(['journalEntry', entryId], (database) => getJournalEntry(database, entryId));
  return (
    <RecordLoader query={query} title="Journal" exitButton="back">
      {(entry) => <EntryDetail entry={entry} />}
    </RecordLoader>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    content: { gap: 16, paddingTop: 8 },
    photos: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 8 },
    photo: {
      width: '49%',
      aspectRatio: 1,
      overflow: 'hidden',
      borderRadius: RADII.tile,
      backgroundColor: colors.pageControl,
    },
    fullWidthPhoto: { width: '100%', aspectRatio: 4 / 3 },
  }),
);
