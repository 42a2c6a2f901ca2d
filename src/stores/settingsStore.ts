import { DEFAULT_FORMULA_ID, type FormulaId } from '@common/weightFormula';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { LengthUnit } from '@/lib/domain/length';
import type { UnitSystem } from '@/lib/domain/weight';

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

/** Regions whose weigh-offs report pounds. */
const IMPERIAL_REGION_CODES = ['US', 'CA', 'GB'];

function getDefaultSettings(): Settings {
  const isImperial = IMPERIAL_REGION_CODES.includes(getLocales()[0].regionCode ?? 'US');
  return {
    units: isImperial ? 'imperial' : 'metric',
    lengthUnit: isImperial ? 'in' : 'cm',
    defaultSeason: null,
    formulaId: DEFAULT_FORMULA_ID,
    displayName: '',
    notificationsOn: true,
    theme: 'system',
  };
}

export const useSettingsStore = create<Settings>()(
  persist(getDefaultSettings, {
    name: 'overtop.settings',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function updateSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState(changes);
}
