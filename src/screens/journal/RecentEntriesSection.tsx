import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useFormatter } from '@/hooks/useFormatter';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { getYear } from '@/lib/domain/dates';
import { capitalizeText } from '@/lib/format/text';
import { listJournalEntries } from '@/lib/repositories/journalRepository';

import { EntryRow } from './EntryRow';
import { openEntryForm } from './journalRoutes';

const VISIBLE_ENTRY_COUNT = 3;

export function RecentEntriesSection({ plantId }: { plantId: string }): ReactElement {
  const { formatMonth } = useFormatter();
  const query = useLocalQuery(['recentJournalEntries', plantId], (database) =>
    listJournalEntries(database, { plantId, pageSize: VISIBLE_ENTRY_COUNT + 1 }),
  );
  const entries = query.data ?? [];
  return (
    <Section
      title="Journal"
      action={{ label: 'Add', accessibilityLabel: 'Add journal entry', onPress: () => openEntryForm(plantId) }}
    >
      <List>
        {entries.slice(0, VISIBLE_ENTRY_COUNT).map((entry) => (
          <EntryRow
            key={entry.id}
            entry={entry}
            caption={`${capitalizeText(formatMonth(entry.date))} ${getYear(entry.date)}`}
          />
        ))}
      </List>
      {entries.length > VISIBLE_ENTRY_COUNT && (
        <TextButton label="See all entries" onPress={() => router.navigate(`/plants/${plantId}/journal`)} />
      )}
      {query.data?.length === 0 && <Text color="secondaryText">Note what you fed, pruned and noticed.</Text>}
      {query.isError && <Notice tone="error" message="The journal did not load. Nothing was lost." />}
    </Section>
  );
}
