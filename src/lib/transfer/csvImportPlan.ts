import { readName } from '@/lib/domain/csv/cellText';
import { describeDateError } from '@/lib/domain/csv/messages';
import type { MeasurementRow, RowError } from '@/lib/domain/csv/types';
import type { LocalDate, Pumpkin } from '@/lib/domain/records';

import { findDestination, type Destination } from './destinations';
import { hasSameLengths, type GardenIndex } from './gardenIndex';
import type { PumpkinSeries } from './pumpkinSeries';

export interface SeriesChoice {
  destination?: Destination;
  /** For a pumpkin that the file does not name. */
  label?: string;
}

export interface CsvImportRequest {
  seriesList: PumpkinSeries[];
  /** By PumpkinSeries.key. */
  choices: Record<string, SeriesChoice>;
  today: LocalDate;
}

/** `conflicting` rows have the date of a stored measurement, and other lengths. */
export type RowOutcome = 'added' | 'conflicting' | 'unchanged';

export interface SeriesPlan extends Record<RowOutcome, MeasurementRow[]> {
  series: PumpkinSeries;
  label: string;
  destination: Destination | null;
  /** Null when the import creates the pumpkin. */
  storedPumpkin: Pumpkin | null;
  errors: RowError[];
}

export function isSeriesResolved({ destination, storedPumpkin, label }: SeriesPlan): boolean {
  return destination !== null && (storedPumpkin !== null || label !== '');
}

export function countRows(plans: SeriesPlan[], outcome: RowOutcome): number {
  return plans.reduce((total, plan) => total + plan[outcome].length, 0);
}

export function countCsvWrites(plans: SeriesPlan[], replacesConflicts: boolean): number {
  return countRows(plans, 'added') + (replacesConflicts ? countRows(plans, 'conflicting') : 0);
}

/** Sorts each pumpkin's rows by what importing would do to them. */
export function planCsvImport({ seriesList, choices, today }: CsvImportRequest, garden: GardenIndex): SeriesPlan[] {
  const reservedIds = new Set(seriesList.map(({ pumpkinId }) => pumpkinId));
  // Two series can have the same stored pumpkin as their destination.
  const rowNumbersByDay = new Map<string, number>();

  function classifyRow(row: MeasurementRow, pumpkin: Pumpkin): RowOutcome | { errorMessage: string } {
    const stored = garden.findMeasurement(pumpkin.id, row.date);
    if (hasSameLengths(row, stored)) return 'unchanged';
    const dateError = describeDateError(row.date, pumpkin.pollinationDate, today);
    if (dateError) return { errorMessage: dateError };
    if (row.source === 'photo' && stored?.source === 'manual') {
      return { errorMessage: 'That day has a tape measurement, and a photo estimate never replaces one.' };
    }
    const otherRowNumber = rowNumbersByDay.get(pumpkin.id + row.date);
    if (otherRowNumber) return { errorMessage: `Row ${otherRowNumber} goes to the same pumpkin and date.` };
    rowNumbersByDay.set(pumpkin.id + row.date, row.rowNumber);
    return stored ? 'conflicting' : 'added';
  }

  return seriesList.map((series) => {
    const choice = choices[series.key] ?? {};
    const label = series.pumpkinLabel ?? readName(choice.label ?? '');
    const destination = choice.destination ?? findDestination(series, label, garden, reservedIds);
    const storedPumpkin = garden.pumpkinsById.get(destination ?? '') ?? null;
    const plan: SeriesPlan = {
      series,
      label,
      destination,
      storedPumpkin,
      added: [],
      conflicting: [],
      unchanged: [],
      errors: [],
    };
    for (const row of series.rows) {
      const outcome = storedPumpkin ? classifyRow(row, storedPumpkin) : 'added';
      if (typeof outcome === 'string') plan[outcome].push(row);
      else plan.errors.push({ rowNumber: row.rowNumber, message: outcome.errorMessage });
    }
    return plan;
  });
}
