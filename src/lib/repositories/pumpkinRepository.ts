import type { FormulaId } from '@common/weightFormula';
import { and, desc, eq, max, ne, type SQL } from 'drizzle-orm';

import type { Database } from '@/lib/db/database';
import { plants, pumpkins } from '@/lib/db/recordTables';
import { addEstimate, type EstimatedMeasurement } from '@/lib/domain/estimate';
import { getResultSeasonYear } from '@/lib/domain/leaderboard';
import { summarizePumpkin, type PumpkinSummary } from '@/lib/domain/pumpkinSummary';
import type { Plant, Pumpkin, Timestamp } from '@/lib/domain/records';

import { listMeasurements, listRecentMeasurements } from './measurementRepository';
import { getRecord, listIds, listRecords } from './recordStorage';

export interface PumpkinHistory {
  pumpkin: Pumpkin;
  plant: Plant;
  /** In date order. */
  measurements: EstimatedMeasurement[];
}

export function listPlantPumpkins(database: Database, plantId: string): Promise<Pumpkin[]> {
  return listRecords(database, 'pumpkin', eq(pumpkins.plantId, plantId));
}

export async function listPumpkinSummaries(
  database: Database,
  condition: SQL | undefined,
  formulaId: FormulaId,
): Promise<PumpkinSummary[]> {
  const matchingPumpkins = await listRecords(database, 'pumpkin', condition);
  const recentMeasurements = await listRecentMeasurements(database, listIds(matchingPumpkins));
  return matchingPumpkins.map((pumpkin) => {
    const estimates = recentMeasurements
      .filter(({ pumpkinId }) => pumpkinId === pumpkin.id)
      .map((measurement) => addEstimate(measurement, formulaId));
    return summarizePumpkin(pumpkin, estimates);
  });
}

export async function getPumpkinHistory(
  database: Database,
  pumpkinId: string,
  formulaId: FormulaId,
): Promise<PumpkinHistory | null> {
  const pumpkin = await getRecord(database, 'pumpkin', pumpkinId);
  const plant = pumpkin && (await getRecord(database, 'plant', pumpkin.plantId));
  if (!pumpkin || !plant) return null;
  const measurements = await listMeasurements(database, pumpkinId);
  return { pumpkin, plant, measurements: measurements.map((measurement) => addEstimate(measurement, formulaId)) };
}

/** Returns the highest scale weight among the grower's other pumpkins, or null if none is weighed. */
export async function getBestOtherScaleWeightLb({ orm }: Database, pumpkinId: string): Promise<number | null> {
  const [row] = await orm
    .select({ weightLb: max(pumpkins.actualWeightLb) })
    .from(pumpkins)
    .where(and(eq(pumpkins.status, 'weighed'), ne(pumpkins.id, pumpkinId)));
  return row?.weightLb ?? null;
}

/** Returns the leaderboard season and the version of each weighed pumpkin, the most recently changed first. */
export async function listWeighedPumpkinVersions({
  orm,
}: Database): Promise<{ seasonYear: number; updatedAt: Timestamp }[]> {
  const rows = await orm
    .select({ weighOffDate: pumpkins.weighOffDate, updatedAt: pumpkins.updatedAt, seasonYear: plants.seasonYear })
    .from(pumpkins)
    .innerJoin(plants, eq(plants.id, pumpkins.plantId))
    .where(eq(pumpkins.status, 'weighed'))
    .orderBy(desc(pumpkins.updatedAt));
  return rows.map(({ weighOffDate, updatedAt, seasonYear }) => ({
    seasonYear: getResultSeasonYear({ weighOffDate }, { seasonYear }),
    updatedAt,
  }));
}
