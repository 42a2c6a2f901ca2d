import { DEFAULT_FORMULA_ID, type FormulaId } from '@common/weightFormula';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { shallow } from 'zustand/shallow';

import type { LengthUnit } from '@/lib/domain/length';
import { calculateNextUpdatedAt } from '@/lib/domain/recordVersion';
import type { UnitSystem } from '@/lib/domain/weight';
import { pickSyncedSettings, type SettingsReplica, type SettingsVersion } from '@/lib/sync/settingsRecord';

import { createPersistOptions } from './persistOptions';
import { useSyncStatusStore } from './syncStatusStore';

export type ThemePreference = 'system' | 'light' | 'dark';

export interface Settings {
  units: UnitSystem;
  /** Separate from units, because some growers tape in inches and weigh in kg. */
  lengthUnit: LengthUnit;
  /** Null means the current year. */
  defaultSeason: number | null;
  formulaId: FormulaId;
  displayName: string;
  notificationsOn: boolean;
  theme: ThemePreference;
}

interface SettingsState extends Settings {
  syncVersion: SettingsVersion | null;
}

/** Regions whose weigh-offs report pounds. */
const IMPERIAL_REGION_CODES = ['US', 'CA', 'GB'];

function getDefaultSettings(): SettingsState {
  const isImperial = IMPERIAL_REGION_CODES.includes(getLocales()[0].regionCode ?? 'US');
  return {
    units: isImperial ? 'imperial' : 'metric',
    lengthUnit: isImperial ? 'in' : 'cm',
    defaultSeason: null,
    formulaId: DEFAULT_FORMULA_ID,
    displayName: '',
    notificationsOn: true,
    theme: 'system',
    syncVersion: null,
  };
}

export const useSettingsStore = create<SettingsState>()(
  persist(getDefaultSettings, createPersistOptions('overtop.settings')),
);

function createPendingVersion(previous: SettingsVersion | null): SettingsVersion {
  const nowMs = Date.now() + useSyncStatusStore.getState().clockOffsetMs;
  return { updatedAt: calculateNextUpdatedAt(nowMs, previous?.updatedAt), status: 'pending' };
}

/** Queues the settings record for sync when one of its fields changes. */
export function updateSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState((state) => {
    const isRecordUnchanged = shallow(pickSyncedSettings(state), pickSyncedSettings({ ...state, ...changes }));
    return isRecordUnchanged ? changes : { ...changes, syncVersion: createPendingVersion(state.syncVersion) };
  });
}

export function resetSettings(): void {
  useSettingsStore.setState(getDefaultSettings());
}

export const settingsReplica: SettingsReplica = {
  getFields: () => pickSyncedSettings(useSettingsStore.getState()),
  getVersion: () => useSettingsStore.getState().syncVersion,
  async saveVersion(syncVersion, fields) {
    // With the persist middleware, setState returns the promise of the AsyncStorage write.
    await useSettingsStore.setState({ ...fields, syncVersion });
  },
};
