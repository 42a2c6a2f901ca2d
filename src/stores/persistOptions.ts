import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, type PersistOptions } from 'zustand/middleware';

/** The store does not load itself: StorageProvider rehydrates it before the first screen renders. */
export function createPersistOptions<State>(storageKey: string): PersistOptions<State> {
  return { name: storageKey, version: 1, storage: createJSONStorage(() => AsyncStorage), skipHydration: true };
}
