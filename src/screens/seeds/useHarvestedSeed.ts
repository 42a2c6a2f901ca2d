import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/hooks/useLocalQuery';
import type { Draft, Plant, Pumpkin, Seed } from '@/lib/domain/records';
import { describeHarvestedSeed } from '@/lib/domain/seeds';
import { getRecord } from '@/lib/repositories/recordStorage';
import { getHarvestedSeedId } from '@/lib/repositories/seedRepository';
import { useSettingsStore } from '@/stores/settingsStore';

interface HarvestedSeed {
  seed: Draft<Seed>;
  isNew: boolean;
}

/** The inventory record of a pumpkin's own seeds, or a draft of it if they have not been saved. */
export function useHarvestedSeed(pumpkin: Pumpkin, plant: Plant): UseQueryResult<HarvestedSeed> {
  const displayName = useSettingsStore((settings) => settings.displayName);
  const id = getHarvestedSeedId(pumpkin.id);
  const draft = { ...describeHarvestedSeed(pumpkin, plant, displayName), id, quantity: 1 };
  return useLocalQuery(
    ['harvestedSeed', draft],
    async (database) => {
      const storedSeed = await getRecord(database, 'seed', id);
      return { seed: storedSeed ?? draft, isNew: storedSeed === null };
    },
    { keepsPreviousData: true },
  );
}
