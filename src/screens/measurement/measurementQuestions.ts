import { estimateWeightLb, type FormulaId } from '@common/weightFormula';

import { requestChoice } from '@/components/sheets/requestChoice';
import { requestConfirmation } from '@/components/sheets/requestConfirmation';
import { calculateOttIn, type EstimatedMeasurement, type TapeDimension } from '@/lib/domain/estimate';
import { convertFromInches, type LengthUnit } from '@/lib/domain/length';
import { listImplausibleDimensions, type DatedLengths, type UnitCorrection } from '@/lib/domain/plausibility';
import type { Formatter } from '@/lib/format/formatter';
import { DIMENSION_LABELS, LENGTH_UNIT_NAMES } from '@/lib/format/pumpkinLabels';
import { capitalizeText, joinWithAnd } from '@/lib/format/text';

// Each confirm function resolves with true, without asking, when its question does not apply.

/** Resolves with the interpretation that the grower chose, or with undefined when they dismiss the question. */
export function requestIntendedUnit(
  entered: UnitCorrection,
  suggested: UnitCorrection,
  formulaId: FormulaId,
  { formatNumber, formatWeight, weightUnit }: Formatter,
): Promise<UnitCorrection | undefined> {
  function describeResult(ottIn: number, unit: LengthUnit): string {
    const weight = formatWeight(estimateWeightLb(ottIn, formulaId));
    return `OTT ${formatNumber(convertFromInches(ottIn, unit))} ${unit}, ${weight} ${weightUnit}`;
  }

  return requestChoice({
    title: `Did you mean ${LENGTH_UNIT_NAMES[suggested.unit]}?`,
    message: `These numbers make more sense in ${LENGTH_UNIT_NAMES[suggested.unit]}.`,
    options: [
      {
        value: suggested,
        label: `Yes, ${LENGTH_UNIT_NAMES[suggested.unit]}`,
        description: describeResult(calculateOttIn(suggested.lengths), entered.unit),
      },
      {
        value: entered,
        label: `Keep ${LENGTH_UNIT_NAMES[entered.unit]}`,
        description: describeResult(calculateOttIn(entered.lengths), entered.unit),
      },
    ],
  });
}

export async function confirmUntouchedRows(dimensions: TapeDimension[]): Promise<boolean> {
  if (dimensions.length === 0) return true;
  const names = joinWithAnd(dimensions.map((dimension) => DIMENSION_LABELS[dimension].name.toLowerCase()));
  return requestConfirmation({
    title: 'Same as last time?',
    message: `${capitalizeText(names)} still ${dimensions.length === 1 ? 'shows' : 'show'} the last reading.`,
    confirmLabel: 'Save as is',
    cancelLabel: 'Keep measuring',
  });
}

export async function confirmImplausibleChange(
  reading: DatedLengths,
  reference: DatedLengths | null,
  { formatLength, formatRelativeDate, lengthUnit }: Formatter,
): Promise<boolean> {
  if (!reference) return true;
  const sentences = listImplausibleDimensions(reading, reference).map((dimension) => {
    const referenceText = `${formatLength(reference[dimension])} ${lengthUnit} (${formatRelativeDate(reference.date)})`;
    return `${DIMENSION_LABELS[dimension].name} is ${formatLength(reading[dimension])} ${lengthUnit}, against ${referenceText}.`;
  });
  if (sentences.length === 0) return true;
  return requestConfirmation({
    title: 'That is a big change',
    message: sentences.join(' '),
    confirmLabel: 'Save anyway',
    cancelLabel: 'Check it again',
  });
}

export async function confirmReplacement(
  existing: EstimatedMeasurement | undefined,
  formatter: Formatter,
): Promise<boolean> {
  if (!existing) return true;
  const { formatRelativeDate, formatLength, formatWeight, lengthUnit, weightUnit } = formatter;
  const result = `OTT ${formatLength(existing.ottIn)} ${lengthUnit}, ${formatWeight(existing.estWeightLb)} ${weightUnit}`;
  return requestConfirmation({
    title: 'Replace the measurement?',
    message: `${capitalizeText(formatRelativeDate(existing.date))} already has one: ${result}. A pumpkin keeps one a day.`,
    confirmLabel: 'Replace it',
  });
}
