import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { useDatabase } from '@/hooks/useDatabase';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { retryFailedDownloads } from '@/hooks/usePhotoFile';
import { useServices } from '@/hooks/useServices';
import { SyncSchedulerContext } from '@/hooks/useSyncScheduler';
import { subscribeToForeground } from '@/lib/platform/foreground';
import { getSyncState } from '@/lib/repositories/syncRepository';
import { createSyncScheduler } from '@/lib/sync/syncScheduler';
import { useSessionStore, type SessionState } from '@/stores/sessionStore';
import { settingsReplica, useSettingsStore } from '@/stores/settingsStore';
import { useSyncStatusStore } from '@/stores/syncStatusStore';

/** Syncs at launch and sign-in, on foreground, on reconnect and after a write. */
export function SyncProvider({ children }: { children: ReactNode }): ReactElement {
  const database = useDatabase();
  const { api, network, photoStorage } = useServices();
  const [scheduler] = useState(() =>
    createSyncScheduler({ api, database, photoStorage, settings: settingsReplica }, useSyncStatusStore.setState),
  );
  const queryClient = useQueryClient();
  const { clockOffsetMs = 0, lastSyncedAt } = useLocalQuery(['syncState'], getSyncState).data ?? {};

  useEffect(() => useSyncStatusStore.setState({ clockOffsetMs }), [clockOffsetMs]);
  useEffect(() => void retryFailedDownloads(queryClient), [queryClient, lastSyncedAt]);

  useEffect(() => {
    function updateOwner({ account }: SessionState): void {
      scheduler.setOwner(account?.userId ?? null);
    }

    updateOwner(useSessionStore.getState());
    const unsubscribeFunctions = [
      // The store calls this before any render, so one account's sync never continues with the next one's token.
      useSessionStore.subscribe(updateOwner),
      useSettingsStore.subscribe(scheduler.scheduleSyncAfterWrite),
      database.subscribeToCommits(scheduler.scheduleSyncAfterWrite),
      subscribeToForeground(scheduler.syncInBackground),
      network.subscribeToChanges((isOnline) => {
        if (isOnline) scheduler.syncInBackground();
      }),
    ];
    return () => {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      scheduler.setOwner(null);
    };
  }, [database, network, scheduler]);

  return <SyncSchedulerContext value={scheduler}>{children}</SyncSchedulerContext>;
}
