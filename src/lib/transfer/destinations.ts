import { getNameKey } from '@/lib/domain/csv/cellText';
import type { Plant, Pumpkin } from '@/lib/domain/records';

import { hasSameLengths, type GardenIndex } from './gardenIndex';
import type { PumpkinSeries } from './pumpkinSeries';

export const NEW_PLANT_DESTINATION = 'newPlant';

/** The id of a stored pumpkin, the id of the stored plant that gets a new pumpkin, or NEW_PLANT_DESTINATION. */
export type Destination = string;

/** A pumpkin first taped before May grows in the southern hemisphere, where the season began the year before. */
function isInSeason(plant: Plant, { seasonYear, firstDate }: PumpkinSeries): boolean {
  return plant.seasonYear === seasonYear || (plant.seasonYear === seasonYear - 1 && firstDate < `${seasonYear}-05-01`);
}

function isPossiblePlant(plant: Plant | undefined, series: PumpkinSeries): boolean {
  if (!plant || !isInSeason(plant, series)) return false;
  return series.plantName === null || getNameKey(plant.name) === getNameKey(series.plantName);
}

function containsAnyRow(pumpkin: Pumpkin, { rows }: PumpkinSeries, garden: GardenIndex): boolean {
  return rows.some((row) => hasSameLengths(row, garden.findMeasurement(pumpkin.id, row.date)));
}

function getOnlyId(records: { id: string }[]): string | null {
  return records.length === 1 ? (records[0]?.id ?? null) : null;
}

/**
 * Returns where the file and the garden say that a series belongs, or null if the grower must choose. `label` is empty
 * for a pumpkin without a name. reservedIds are the pumpkins that the file identifies by id, which no name can match.
 */
export function findDestination(
  series: PumpkinSeries,
  label: string,
  garden: GardenIndex,
  reservedIds: Set<string | null>,
): Destination | null {
  if (series.pumpkinId !== null && garden.pumpkinsById.has(series.pumpkinId)) return series.pumpkinId;

  const sameNamePumpkins = (garden.pumpkinsByNameKey.get(getNameKey(label)) ?? []).filter(
    ({ id }) => !reservedIds.has(id),
  );
  const candidates = label === '' ? [...garden.pumpkinsById.values()] : sameNamePumpkins;
  const importedPumpkins = candidates.filter((pumpkin) => containsAnyRow(pumpkin, series, garden));
  const matchingPumpkins = sameNamePumpkins.filter(({ plantId }) =>
    isPossiblePlant(garden.plantsById.get(plantId), series),
  );
  const importedMatches = matchingPumpkins.filter((pumpkin) => importedPumpkins.includes(pumpkin));
  const bestPumpkins = [importedMatches, matchingPumpkins, importedPumpkins].find((pumpkins) => pumpkins.length > 0);
  if (bestPumpkins) return getOnlyId(bestPumpkins);

  const plants = [...garden.plantsById.values()].filter((plant) => isPossiblePlant(plant, series));
  if (plants.length === 0) return NEW_PLANT_DESTINATION;
  return series.plantName === null ? null : getOnlyId(plants);
}

/** Returns the plants that the grower may choose for a series: its season's, those a year away, and matchedPlantId. */
export function listNearbyPlants({ seasonYear }: PumpkinSeries, garden: GardenIndex, matchedPlantId?: string): Plant[] {
  const getYearDistance = (plant: Plant): number => Math.abs(plant.seasonYear - seasonYear);
  return [...garden.plantsById.values()]
    .filter((plant) => getYearDistance(plant) <= 1 || plant.id === matchedPlantId)
    .sort((first, second) => getYearDistance(first) - getYearDistance(second));
}
