import type { FormulaId } from '@common/weightFormula';
import { and, desc, eq, or, sql, type SQL } from 'drizzle-orm';

import { isInList, selectRows } from '@/lib/db/batchSql';
import type { Database } from '@/lib/db/database';
import { plants, pumpkins } from '@/lib/db/recordTables';
import { rankPumpkins, type PlantSummary } from '@/lib/domain/pumpkinSummary';
import type { Draft, Plant } from '@/lib/domain/records';

import { listPumpkinSummaries } from './pumpkinRepository';
import { getRecord, listIds, listRecords } from './recordStorage';
import { saveRecords, updateRecord } from './recordWrites';

/** A southern-hemisphere plant: sown from September on, or with a pumpkin pollinated from November on. */
const growsIntoNextYear = sql`(
  ${plants.sowDate} >= ${plants.seasonYear} || '-09-01'
  or exists (
    select 1 from ${pumpkins}
    where ${pumpkins.plantId} = ${plants.id} and ${pumpkins.pollinationDate} >= ${plants.seasonYear} || '-11-01'
  )
)`;

async function listPlantSummaries(
  database: Database,
  condition: SQL | undefined,
  formulaId: FormulaId,
): Promise<PlantSummary[]> {
  const matchingPlants = await listRecords(database, 'plant', condition);
  const summaries = await listPumpkinSummaries(
    database,
    isInList(pumpkins.plantId, listIds(matchingPlants)),
    formulaId,
  );
  return matchingPlants.map((plant) => ({
    plant,
    pumpkins: rankPumpkins(summaries.filter(({ pumpkin }) => pumpkin.plantId === plant.id)),
  }));
}

export function listSeasonPlants(
  database: Database,
  seasonYear: number,
  formulaId: FormulaId,
): Promise<PlantSummary[]> {
  const isInSeason = or(
    eq(plants.seasonYear, seasonYear),
    and(eq(plants.seasonYear, seasonYear - 1), growsIntoNextYear),
  );
  return listPlantSummaries(database, isInSeason, formulaId);
}

export async function getPlantSummary(
  database: Database,
  plantId: string,
  formulaId: FormulaId,
): Promise<PlantSummary | null> {
  const [summary] = await listPlantSummaries(database, eq(plants.id, plantId), formulaId);
  return summary ?? null;
}

/** Returns the plants of every season, newest season first. */
export function listPlants(database: Database): Promise<Plant[]> {
  return selectRows(database, plants, { orderBy: [desc(plants.seasonYear), plants.createdAt] });
}

export async function listSeasonYears({ orm }: Database): Promise<number[]> {
  const rows = await orm.selectDistinct({ seasonYear: plants.seasonYear }).from(plants);
  return rows.map(({ seasonYear }) => seasonYear);
}

/** Also takes one seed from the linked inventory record, if any is left. */
export async function createPlant(database: Database, draft: Draft<Plant>): Promise<void> {
  await database.runTransaction(async (transaction) => {
    await saveRecords(transaction, 'plant', [draft]);
    const seed = draft.seedId === null ? null : await getRecord(transaction, 'seed', draft.seedId);
    if (seed && seed.quantity > 0) {
      await updateRecord(transaction, 'seed', seed.id, { quantity: seed.quantity - 1 });
    }
  });
}
