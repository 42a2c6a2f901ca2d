import type { Database } from '@/lib/db/database';
import { getNameKey } from '@/lib/domain/csv/cellText';
import { countDaysBetween } from '@/lib/domain/dates';
import type { Draft, LocalDate, Measurement, Plant, Pumpkin } from '@/lib/domain/records';
import { getMeasurementId } from '@/lib/repositories/measurementRepository';
import { saveRecords } from '@/lib/repositories/recordWrites';

import { isSeriesResolved, planCsvImport, type CsvImportRequest, type SeriesPlan } from './csvImportPlan';
import { loadGardenIndex } from './gardenIndex';

/** A new pumpkin whose last row is older is stored as picked, so that its age does not keep counting. */
const MAX_GROWING_GAP_DAY_COUNT = 60;

interface CsvImportOptions extends CsvImportRequest {
  replacesConflicts: boolean;
  createId: () => string;
}

function buildPlantDraft(id: string, name: string, seasonYear: number): Draft<Plant> {
  return { id, name, seasonYear, seedLabel: null, seedId: null, sowDate: null, transplantDate: null, notes: '' };
}

function buildPumpkinDraft(id: string, plantId: string, plan: SeriesPlan, today: LocalDate): Draft<Pumpkin> {
  const lastDate = plan.series.rows.at(-1)?.date ?? today;
  return {
    id,
    plantId,
    label: plan.label,
    pollinationDate: plan.series.pollinationDate,
    status: countDaysBetween(lastDate, today) > MAX_GROWING_GAP_DAY_COUNT ? 'picked' : 'growing',
    vinePosition: null,
    pollinatorLabel: null,
    actualWeightLb: null,
    goalWeightLb: null,
    weighOffDate: null,
    resultType: null,
  };
}

/** Plans again inside the transaction, since a sync may have run after the preview. Returns the measurement count. */
export function importMeasurements(database: Database, options: CsvImportOptions): Promise<number> {
  const { replacesConflicts, createId, today } = options;
  return database.runTransaction(async (transaction) => {
    const garden = await loadGardenIndex(transaction);
    const plantsByKey = new Map<string, Draft<Plant>>();
    const pumpkins: Draft<Pumpkin>[] = [];
    const measurements: Draft<Measurement>[] = [];

    function addPlant({ series, label }: SeriesPlan): string {
      const name = series.plantName ?? label;
      const plantKey = `${series.seasonYear} ${getNameKey(name)}`;
      const plant = plantsByKey.get(plantKey) ?? buildPlantDraft(createId(), name, series.seasonYear);
      plantsByKey.set(plantKey, plant);
      return plant.id;
    }

    function addPumpkin(plan: SeriesPlan): string {
      const plantId = garden.plantsById.get(plan.destination ?? '')?.id ?? addPlant(plan);
      const pumpkin = buildPumpkinDraft(createId(), plantId, plan, today);
      pumpkins.push(pumpkin);
      return pumpkin.id;
    }

    for (const plan of planCsvImport(options, garden)) {
      if (!isSeriesResolved(plan))
        throw new Error(`series ${JSON.stringify(plan.series.key)} lacks a destination or label`);
      const pumpkinId = plan.storedPumpkin?.id ?? addPumpkin(plan);
      const rows = replacesConflicts ? [...plan.added, ...plan.conflicting] : plan.added;
      for (const { date, ccIn, ssIn, stIn, source, confidence } of rows) {
        const id = getMeasurementId(pumpkinId, date);
        const photoIds = garden.findMeasurement(pumpkinId, date)?.photoIds ?? [];
        measurements.push({ id, pumpkinId, date, ccIn, ssIn, stIn, source, confidence, photoIds });
      }
    }

    await saveRecords(transaction, 'plant', [...plantsByKey.values()]);
    await saveRecords(transaction, 'pumpkin', pumpkins);
    await saveRecords(transaction, 'measurement', measurements);
    return measurements.length;
  });
}
