import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Row, type RowProps } from '@/components/ui/Row';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { SYNC_FAILURE_MESSAGE } from '@/hooks/useSyncRefreshControl';
import { useSyncScheduler } from '@/hooks/useSyncScheduler';
import { hasErrorCode, hasErrorKind } from '@/lib/api/apiError';
import type { Formatter } from '@/lib/format/formatter';
import { getBackupSummary, type BackupSummary } from '@/lib/sync/backupSummary';
import { useSettingsStore } from '@/stores/settingsStore';
import { useSyncStatusStore } from '@/stores/syncStatusStore';

import { formatPendingCounts } from './pendingCounts';

function describeBackup(summary: BackupSummary | undefined, formatter: Formatter): RowProps {
  if (!summary) return { icon: CloudUpload, title: 'Backup' };
  const { lastSyncedAt, pendingChangeCount, pendingPhotoCount, rejectedChangeCount } = summary;
  const subtitle = lastSyncedAt === null ? 'Not synced yet' : `Last sync ${formatter.formatDateTime(lastSyncedAt)}`;
  const pendingCounts = formatPendingCounts(pendingChangeCount, pendingPhotoCount, formatter);
  if (pendingCounts !== '') return { icon: CloudUpload, title: `${pendingCounts} waiting`, subtitle };
  if (lastSyncedAt === null) return { icon: CloudUpload, title: 'Waiting for your garden', subtitle };
  const title = rejectedChangeCount > 0 ? 'No changes waiting' : 'Your garden is backed up';
  return { icon: CloudCheck, title, subtitle };
}

function SyncNotice({ failedPhotoCount }: { failedPhotoCount: number }): ReactElement | null {
  const { formatCount } = useFormatter();
  const isOnline = useIsOnline();
  const { records, photos } = useSyncStatusStore();
  if (!isOnline || hasErrorKind(records.error, 'offline')) {
    return <Notice tone="offline" message="Offline. Changes are sent when you are connected." />;
  }
  if (records.error) return <Notice tone="warning" message={SYNC_FAILURE_MESSAGE} />;
  if (hasErrorCode(photos.error, 'photo_storage_full')) return <Notice tone="warning" message={photos.error.message} />;
  if (failedPhotoCount === 0) return null;
  const message = `${formatCount(failedPhotoCount, 'photo')} failed to upload. The next sync tries again.`;
  return <Notice tone="warning" message={message} />;
}

export function SyncStatusDetails(): ReactElement {
  const formatter = useFormatter();
  const scheduler = useSyncScheduler();
  const isSyncing = useSyncStatusStore((status) => status.records.isRunning);
  const settingsStatus = useSettingsStore((settings) => settings.syncVersion?.status);
  const { data: summary } = useLocalQuery(
    ['backupSummary', settingsStatus],
    (database) => getBackupSummary(database, settingsStatus),
    { keepsPreviousData: true },
  );
  const { rejectedChangeCount = 0, failedPhotoCount = 0 } = summary ?? {};

  return (
    <>
      <List>
        <Row aria-live="polite" {...describeBackup(summary, formatter)} />
        {rejectedChangeCount > 0 && (
          <Row
            icon={CircleAlert}
            title={`${formatter.formatCount(rejectedChangeCount, 'record')} not backed up`}
            subtitle="Kept on this phone. See why."
            isDestructive
            onPress={() => router.navigate('/rejected-records')}
          />
        )}
      </List>
      <View style={styles.footer}>
        <SyncNotice failedPhotoCount={failedPhotoCount} />
        <Button
          label="Sync now"
          icon={RefreshCw}
          variant="secondary"
          isCompact
          isPending={isSyncing}
          onPress={scheduler.syncInBackground}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 12 },
});
