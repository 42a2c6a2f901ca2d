import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '@/components/forms/SearchField';
import { IconArtwork } from '@/components/illustrations/IconArtwork';
import { ListBody } from '@/components/layout/ListBody';
import { QueryFallback } from '@/components/layout/QueryFallback';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { usePlants } from '@/hooks/usePlants';
import { getYear, getYearMonth } from '@/lib/domain/dates';
import type { LocalDate } from '@/lib/domain/records';
import { capitalizeText } from '@/lib/format/text';

import { EntryRow } from './EntryRow';
import { openEntryForm } from './journalRoutes';
import { useJournalEntries } from './useJournalEntries';

interface EntryListProps {
  plantId: string | null;
  /** Shown under the search field. */
  plantFilter?: ReactNode;
}

function isSameMonth(first: LocalDate, second: LocalDate | undefined): boolean {
  return second !== undefined && getYearMonth(first) === getYearMonth(second);
}

function MonthHeading({ date }: { date: LocalDate }): ReactElement {
  const { formatMonth } = useFormatter();
  return (
    <Text role="heading" variant="headline" style={styles.month}>
      {capitalizeText(formatMonth(date))}
      <Text color="secondaryText" isInline>{` ${getYear(date)}`}</Text>
    </Text>
  );
}

/** The searchable entries of one plant, or with a null plantId of the whole garden. */
export function EntryList({ plantId, plantFilter }: EntryListProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const query = useJournalEntries({ plantId, searchText });
  const entries = query.data ?? [];
  const plantNames = new Map<string | null, string>(usePlants().map(({ id, name }) => [id, name]));
  // Placeholder data belongs to the previous filter. Hiding the search field because of it would close the keyboard.
  const isFiltered = plantId !== null || searchText !== '' || query.isPlaceholderData;

  function renderEmptyState(): ReactElement | null {
    if (!query.data) return <QueryFallback query={query} skeleton="rows" />;
    if (searchText.trim() !== '') {
      return (
        <EmptyState artwork={null} title="Nothing found" message="No entry has all of those words.">
          <Button label="Clear the search" variant="secondary" onPress={() => setSearchText('')} />
        </EmptyState>
      );
    }
    if (query.isPlaceholderData) return null;
    return (
      <EmptyState
        artwork={<IconArtwork icon={NotebookPen} />}
        title={plantId === null ? 'Start your grow journal' : 'No entries for this plant'}
        message="Note what you fed, pruned and noticed. Next season you will know what worked."
      >
        <Button label="Add entry" icon={Plus} onPress={() => openEntryForm(plantId)} />
      </EmptyState>
    );
  }

  return (
    <ListBody
      data={entries}
      renderItem={({ item, index }) => (
        <>
          {!isSameMonth(item.date, entries[index - 1]?.date) && <MonthHeading date={item.date} />}
          <EntryRow entry={item} caption={plantNames.get(item.plantId) ?? 'Whole patch'} />
        </>
      )}
      initialNumToRender={8}
      onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
      ListHeaderComponent={
        entries.length > 0 || isFiltered ? (
          <View style={styles.filters}>
            <SearchField label="Search the journal" value={searchText} onChange={setSearchText} />
            {plantFilter}
          </View>
        ) : null
      }
      ListEmptyComponent={renderEmptyState()}
    />
  );
}

const styles = StyleSheet.create({
  filters: { gap: 8, paddingTop: 4, paddingBottom: 4 },
  month: { marginTop: 16 },
});
