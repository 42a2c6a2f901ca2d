import type { FormulaId } from '@common/weightFormula';

import type { LengthUnit } from '@/lib/domain/length';
import { roundToDigits } from '@/lib/domain/numbers';
import type { Plant, Pumpkin } from '@/lib/domain/records';
import { convertFromPounds, type WeightUnit } from '@/lib/domain/weight';

import { defineColumn, type DecimalSeparator, type ExportColumn } from './csvWriter';

const WEIGHT_FRACTION_DIGITS = 2;

export interface CsvExportOptions {
  lengthUnit: LengthUnit;
  weightUnit: WeightUnit;
  formulaId: FormulaId;
  decimalSeparator: DecimalSeparator;
}

/** What a column needs beyond its own record. */
export interface ExportContext extends CsvExportOptions {
  findPlant: (plantId: string | null | undefined) => Plant | undefined;
  findPumpkin: (pumpkinId: string | null) => Pumpkin | undefined;
}

export function defineWeightColumn<Item>(
  name: string,
  { weightUnit }: ExportContext,
  getWeightLb: (item: Item) => number | null,
): ExportColumn<Item> {
  return defineColumn(`${name} (${weightUnit})`, (item) => {
    const weightLb = getWeightLb(item);
    return weightLb === null ? null : roundToDigits(convertFromPounds(weightLb, weightUnit), WEIGHT_FRACTION_DIGITS);
  });
}
