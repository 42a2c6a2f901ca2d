import type { Option } from '@/components/ui/option';
import { getYear } from '@/lib/domain/dates';
import { listExpenseSeasonYears } from '@/lib/repositories/expenseRepository';
import { listSeasonYears } from '@/lib/repositories/plantRepository';
import { useSeasonStore } from '@/stores/seasonStore';
import { useSettingsStore } from '@/stores/settingsStore';

import { useLocalQuery } from './useLocalQuery';
import { useToday } from './useToday';

/** Next year, for planning, and enough past years to enter old records. */
const OFFERED_YEAR_OFFSETS = [1, 0, -1, -2, -3];

export function useSelectedSeason(): number {
  const currentYear = getYear(useToday());
  const defaultSeason = useSettingsStore((settings) => settings.defaultSeason);
  const selectedYear = useSeasonStore((state) => state.selectedYear);
  return selectedYear ?? defaultSeason ?? currentYear;
}

/** The years around the current one, every season with records and the year before each, newest first. */
export function useSeasonOptions(): Option<number>[] {
  const currentYear = getYear(useToday());
  const selectedYear = useSelectedSeason();
  const { data: storedYears = [] } = useLocalQuery(['seasonYears'], async (database) => [
    ...(await listSeasonYears(database)),
    ...(await listExpenseSeasonYears(database)),
  ]);
  const years = new Set([
    selectedYear,
    ...OFFERED_YEAR_OFFSETS.map((offset) => currentYear + offset),
    ...storedYears.flatMap((year) => [year, year - 1]),
  ]);
  return [...years].sort((first, second) => second - first).map((year) => ({ value: year, label: String(year) }));
}
