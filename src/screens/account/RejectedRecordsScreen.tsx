import { router } from 'expo-router';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactElement } from 'react';

import { IconArtwork } from '@/components/illustrations/IconArtwork';
import { QueryFallback } from '@/components/layout/QueryFallback';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDatabase } from '@/hooks/useDatabase';
import { useFormatter } from '@/hooks/useFormatter';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { SYNC_FAILURE_MESSAGE } from '@/hooks/useSyncRefreshControl';
import { useSyncScheduler } from '@/hooks/useSyncScheduler';
import type { Database } from '@/lib/db/database';
import type { Formatter } from '@/lib/format/formatter';
import { listRejectedRecords, requeueRejectedChanges } from '@/lib/repositories/syncRepository';
import { goBack } from '@/navigation/goBack';
import { ScreenHeader } from '@/navigation/ScreenHeader';
import { useSettingsStore } from '@/stores/settingsStore';

import { describeRecord, type RecordDescription } from './describeRecord';
import { describeRejection } from './describeRejection';

/** Records beyond this limit are listed once earlier ones are fixed. */
const MAX_LISTED_RECORD_COUNT = 50;

interface Rejection extends RecordDescription {
  id: string;
  message: string;
}

const SETTINGS_REJECTION: Rejection = {
  id: 'settings',
  title: 'Your settings',
  message: 'Check your display name and default season.',
  href: '/display-name',
};

async function listRejections(database: Database, formatter: Formatter): Promise<Rejection[]> {
  const rejections: Rejection[] = [];
  for (const { change, message } of await listRejectedRecords(database, MAX_LISTED_RECORD_COUNT)) {
    const description = await describeRecord(database, change, formatter);
    rejections.push({ ...description, id: change.id, message: describeRejection(message) });
  }
  return rejections;
}

function RejectionList({ rejections }: { rejections: Rejection[] }): ReactElement {
  const database = useDatabase();
  const scheduler = useSyncScheduler();
  const retryAction = useAsyncAction(async () => {
    await requeueRejectedChanges(database);
    await scheduler.syncRecords();
  }, SYNC_FAILURE_MESSAGE);

  if (rejections.length === 0) {
    return (
      <EmptyState
        artwork={<IconArtwork icon={CloudCheck} />}
        title="Nothing to fix"
        message="No record is being held back from your backup."
      >
        <Button label="Done" onPress={goBack} />
      </EmptyState>
    );
  }
  return (
    <>
      <Text color="secondaryText">
        Your backup would not take these. They are safe on this phone, and hold nothing else up. Open one and correct it
        to send it again.
      </Text>
      <List>
        {rejections.map(({ id, title, message, href }) => (
          <Row key={id} title={title} subtitle={message} onPress={href ? () => router.navigate(href) : undefined} />
        ))}
      </List>
      <Button label="Try again" variant="secondary" isPending={retryAction.isPending} onPress={retryAction.runAction} />
    </>
  );
}

export function RejectedRecordsScreen(): ReactElement {
  const formatter = useFormatter();
  const areSettingsRejected = useSettingsStore((settings) => settings.syncVersion?.status === 'rejected');
  const query = useLocalQuery(['rejections', formatter.locale], (database) => listRejections(database, formatter));
  return (
    <Screen>
      <ScreenHeader title="Not backed up" exitButton="back" />
      <ScrollBody>
        {query.data ? (
          <RejectionList rejections={areSettingsRejected ? [SETTINGS_REJECTION, ...query.data] : query.data} />
        ) : (
          <QueryFallback query={query} skeleton="rows" />
        )}
      </ScrollBody>
    </Screen>
  );
}
