import AsyncStorage from '@react-native-async-storage/async-storage';
import type { StoreApi } from 'zustand';

import { useEntitlementStore } from '@/stores/entitlementStore';
import { useLeaderboardStore } from '@/stores/leaderboardStore';
import { useSeasonStore } from '@/stores/seasonStore';
import { useSessionStore } from '@/stores/sessionStore';
import { useSettingsStore } from '@/stores/settingsStore';
import { useSheetStore } from '@/stores/sheetStore';
import { useSyncStatusStore } from '@/stores/syncStatusStore';
import { useToastStore } from '@/stores/toastStore';

function resetStore<State>(store: StoreApi<State>): void {
  store.setState(store.getInitialState(), true);
}

/** Stores are module state, which would otherwise pass from one test to the next. */
export async function resetStores(): Promise<void> {
  resetStore(useEntitlementStore);
  resetStore(useLeaderboardStore);
  resetStore(useSeasonStore);
  resetStore(useSessionStore);
  resetStore(useSettingsStore);
  resetStore(useSheetStore);
  resetStore(useSyncStatusStore);
  resetStore(useToastStore);
  await AsyncStorage.clear();
}
