import AsyncStorage from '@react-native-async-storage/async-storage';

import type { PhotoOwner } from '@/lib/domain/photos';

const STORAGE_KEY = 'overtop.pickContext';

/** What the open picker is for. It is on disk because Android may end the process while the camera is in front. */
export interface PickContext extends PhotoOwner {
  /** The form's unsaved text. */
  text: string;
}

export async function savePickContext(context: Partial<PickContext>): Promise<void> {
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(context));
}

export async function loadPickContext(): Promise<PickContext> {
  const storedContext: Partial<PickContext> = JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '{}');
  return { plantId: null, pumpkinId: null, text: '', ...storedContext };
}

export async function clearPickContext(): Promise<void> {
  await AsyncStorage.removeItem(STORAGE_KEY);
}
