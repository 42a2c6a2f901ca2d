import type { UseQueryResult } from '@tanstack/react-query';

import type { PlantSummary } from '@/lib/domain/pumpkinSummary';
import type { Plant } from '@/lib/domain/records';
import { listPlants, listSeasonPlants } from '@/lib/repositories/plantRepository';
import { useSettingsStore } from '@/stores/settingsStore';

import { useLocalQuery } from './useLocalQuery';

/** The plants of every season, newest season first; empty while they load. */
export function usePlants(): Plant[] {
  return useLocalQuery(['plants'], listPlants).data ?? [];
}

export function useSeasonPlants(seasonYear: number): UseQueryResult<PlantSummary[]> {
  const formulaId = useSettingsStore((settings) => settings.formulaId);
  return useLocalQuery(['seasonPlants', seasonYear, formulaId], (database) =>
    listSeasonPlants(database, seasonYear, formulaId),
  );
}
