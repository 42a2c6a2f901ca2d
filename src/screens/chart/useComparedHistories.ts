import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/hooks/useLocalQuery';
import { getPumpkinHistory, type PumpkinHistory } from '@/lib/repositories/pumpkinRepository';
import { useSettingsStore } from '@/stores/settingsStore';

import { hasEnoughMeasurements } from './chartContent';

/** Leaves out a pumpkin that was deleted, or lost its measurements, after it was chosen. */
export function useComparedHistories(pumpkinIds: string[]): UseQueryResult<PumpkinHistory[]> {
  const formulaId = useSettingsStore((settings) => settings.formulaId);
  return useLocalQuery(
    ['comparedHistories', pumpkinIds, formulaId],
    async (database) => {
      const histories = await Promise.all(pumpkinIds.map((id) => getPumpkinHistory(database, id, formulaId)));
      return histories.filter((history) => history !== null).filter(hasEnoughMeasurements);
    },
    { keepsPreviousData: true },
  );
}
