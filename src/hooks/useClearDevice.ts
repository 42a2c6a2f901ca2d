import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQueryClient } from '@tanstack/react-query';

import type { Session } from '@/lib/api/sessionStorage';
import { deleteAllRows } from '@/lib/repositories/syncRepository';
import { clearEntitlement } from '@/stores/entitlementStore';
import { clearLeaderboardCache } from '@/stores/leaderboardStore';
import { selectSeason } from '@/stores/seasonStore';
import { useSessionStore } from '@/stores/sessionStore';
import { resetSettings } from '@/stores/settingsStore';

import { useDatabase } from './useDatabase';
import { useServices } from './useServices';
import { useSyncScheduler } from './useSyncScheduler';

const STORAGE_KEY_PREFIX = 'overtop.';

async function clearStores(): Promise<void> {
  clearEntitlement();
  clearLeaderboardCache();
  resetSettings();
  selectSeason(null);
  useSessionStore.setState({ hasSkippedSignIn: false });
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(STORAGE_KEY_PREFIX)));
}

/** Returns the function that removes all of the grower's data from this device, and then starts `nextSession`. */
export function useClearDevice(): (nextSession?: Session) => Promise<void> {
  const database = useDatabase();
  const { api, notifications, photoStorage, sharing } = useServices();
  const queryClient = useQueryClient();
  const scheduler = useSyncScheduler();

  return (nextSession) =>
    scheduler.runWhilePaused(async () => {
      await deleteAllRows(database);
      await photoStorage.deleteAllFiles();
      await sharing.deleteSharedFiles();
      await notifications.reconcileSchedule([]);
      await notifications.dismissDelivered();
      await clearStores();
      // The session is replaced last, so that an interrupted run leaves none of this account's data to the next one.
      await api.sessionStorage.saveSession(nextSession ?? null);
      // Until then, a response for this account could still write to a store.
      await clearStores();
      queryClient.getMutationCache().clear();
      // The database connection is a query result too, and stays open.
      void queryClient.resetQueries({ predicate: (query) => query.state.data !== database });
    });
}
