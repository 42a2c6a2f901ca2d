import type { TapeDimension } from '@/lib/domain/estimate';
import type { LengthUnit } from '@/lib/domain/length';
import type { DatedLengths } from '@/lib/domain/plausibility';
import type { LocalDate, MeasurementSource } from '@/lib/domain/records';

import type { DateCell, DateOrder } from './dateCells';

/** The columns that the grower can select when no header names them. */
export type SelectableRole = 'date' | TapeDimension | 'pumpkinLabel';

/** An ambiguity in the file. */
export type CsvQuestion =
  | { topic: 'dateOrder'; example: DateCell }
  | { topic: 'year' }
  | { topic: 'lengthUnit' }
  | { topic: 'column'; role: SelectableRole };

/** An answer applies only where the file is ambiguous. */
export interface CsvAnswers {
  dateOrder?: DateOrder;
  lengthUnit?: LengthUnit;
  /** The year in which the season began, for dates without one. */
  year?: number;
  /** Zero-based. Null says that the file has no such column. */
  columnIndexes?: Partial<Record<SelectableRole, number | null>>;
}

export interface CsvMeasurement extends DatedLengths {
  /** Null when the file has no column of names. */
  pumpkinLabel: string | null;
}

/** A measurement with the optional columns of its row. */
export interface MeasurementRow extends CsvMeasurement {
  rowNumber: number;
  /** The same for all rows that name the same pumpkin. */
  pumpkinKey: string;
  pumpkinId: string | null;
  plantName: string | null;
  seasonYear: number | null;
  pollinationDate: LocalDate | null;
  source: MeasurementSource;
  confidence: number | null;
}

export interface RowError {
  /** As a spreadsheet numbers it: from 1, counting titles, the header and blank rows. */
  rowNumber: number;
  message: string;
}

/** errorMessage is a sentence for the grower. */
export type CellResult<Value> = { value: Value } | { errorMessage: string };
