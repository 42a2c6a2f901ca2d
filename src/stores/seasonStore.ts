import { create } from 'zustand';

/** The season that the grower picked since launch, or null for the default season. */
export const useSeasonStore = create<{ selectedYear: number | null }>(() => ({ selectedYear: null }));

export function selectSeason(selectedYear: number | null): void {
  useSeasonStore.setState({ selectedYear });
}
