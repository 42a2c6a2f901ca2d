import type { UseQueryResult } from '@tanstack/react-query';

import { getPumpkinHistory, type PumpkinHistory } from '@/lib/repositories/pumpkinRepository';
import { useSettingsStore } from '@/stores/settingsStore';

import { useLocalQuery } from './useLocalQuery';

export function usePumpkinHistory(pumpkinId: string): UseQueryResult<PumpkinHistory | null> {
  const formulaId = useSettingsStore((settings) => settings.formulaId);
  return useLocalQuery(['pumpkinHistory', pumpkinId, formulaId], (database) =>
    getPumpkinHistory(database, pumpkinId, formulaId),
  );
}
