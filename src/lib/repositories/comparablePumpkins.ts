import { and, desc, eq, ne, sql } from 'drizzle-orm';

import type { Database } from '@/lib/db/database';
import { measurements, plants, pumpkins } from '@/lib/db/recordTables';

import { getBestOtherScaleWeightLb } from './pumpkinRepository';

export interface ComparablePumpkin {
  id: string;
  label: string;
  plantName: string;
  seedLabel: string | null;
  seasonYear: number;
  scaleWeightLb: number | null;
}

/** Returns the other pumpkins with two or more measurements: the personal best first, then the newest seasons. */
export async function listComparablePumpkins(database: Database, pumpkinId: string): Promise<ComparablePumpkin[]> {
  const bestWeightLb = await getBestOtherScaleWeightLb(database, pumpkinId);
  const scaleWeightLb = sql<number | null>`iif(${pumpkins.status} = 'weighed', ${pumpkins.actualWeightLb}, null)`;
  const isPersonalBest = sql`coalesce(${scaleWeightLb} = ${bestWeightLb}, false)`;
  const hasSecondMeasurement = sql`(
    select true from ${measurements} where ${measurements.pumpkinId} = ${pumpkins.id} limit 1 offset 1
  )`;
  return database.orm
    .select({
      id: pumpkins.id,
      label: pumpkins.label,
      plantName: plants.name,
      seedLabel: plants.seedLabel,
      seasonYear: plants.seasonYear,
      scaleWeightLb,
    })
    .from(pumpkins)
    .innerJoin(plants, eq(plants.id, pumpkins.plantId))
    .where(and(ne(pumpkins.id, pumpkinId), hasSecondMeasurement))
    .orderBy(desc(isPersonalBest), desc(plants.seasonYear), desc(scaleWeightLb), pumpkins.createdAt)
    .all();
}
