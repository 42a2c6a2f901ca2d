import type { Database } from '@/lib/db/database';
import { getNameKey } from '@/lib/domain/csv/cellText';
import { TAPE_DIMENSIONS } from '@/lib/domain/estimate';
import type { LocalDate, Measurement, Plant, Pumpkin, TapeLengths } from '@/lib/domain/records';
import { listRecords } from '@/lib/repositories/recordStorage';

import { groupByKey, indexById } from './collections';

/** Absorbs the rounding of an exported length, and is far below what a tape shows. */
const LENGTH_TOLERANCE_IN = 0.005;

/** The stored records that a spreadsheet's rows are matched with. */
export interface GardenIndex {
  plantsById: Map<string, Plant>;
  pumpkinsById: Map<string, Pumpkin>;
  pumpkinsByNameKey: Map<string, Pumpkin[]>;
  findMeasurement: (pumpkinId: string, date: LocalDate) => Measurement | undefined;
}

export async function loadGardenIndex(database: Database): Promise<GardenIndex> {
  const plants = await listRecords(database, 'plant');
  const pumpkins = await listRecords(database, 'pumpkin');
  const measurements = await listRecords(database, 'measurement');
  const measurementsByDay = new Map(measurements.map((stored) => [stored.pumpkinId + stored.date, stored]));
  return {
    plantsById: indexById(plants),
    pumpkinsById: indexById(pumpkins),
    pumpkinsByNameKey: groupByKey(pumpkins, ({ label }) => getNameKey(label)),
    findMeasurement: (pumpkinId, date) => measurementsByDay.get(pumpkinId + date),
  };
}

export function hasSameLengths(row: TapeLengths, stored: TapeLengths | undefined): boolean {
  if (!stored) return false;
  return TAPE_DIMENSIONS.every((dimension) => Math.abs(row[dimension] - stored[dimension]) < LENGTH_TOLERANCE_IN);
}
