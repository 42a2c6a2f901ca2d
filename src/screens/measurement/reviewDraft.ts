import type { FormulaId } from '@common/weightFormula';

import { TAPE_DIMENSIONS, type EstimatedMeasurement } from '@/lib/domain/estimate';
import { isLengthInRange } from '@/lib/domain/length';
import { suggestUnitCorrection } from '@/lib/domain/plausibility';
import type { TapeLengths } from '@/lib/domain/records';
import type { Formatter } from '@/lib/format/formatter';

import { confirmImplausibleChange, confirmUntouchedRows, requestIntendedUnit } from './measurementQuestions';
import { getCompleteLengths, listUntouchedDimensions } from './tapeEntries';
import type { MeasurementDraft } from './useMeasurementDraft';

interface ReviewOptions {
  editedMeasurement: EstimatedMeasurement | undefined;
  formulaId: FormulaId;
  formatter: Formatter;
}

async function resolveUnit(
  draft: MeasurementDraft,
  lengths: TapeLengths,
  { formulaId, formatter }: ReviewOptions,
): Promise<TapeLengths | null> {
  const unit = formatter.lengthUnit;
  const suggestion = suggestUnitCorrection({ ...lengths, date: draft.date }, unit, draft.reference);
  if (!suggestion) return lengths;

  const answer = await requestIntendedUnit({ unit, lengths }, suggestion, formulaId, formatter);
  if (answer === suggestion) draft.setUnit(answer.unit, answer.lengths);
  return answer?.lengths ?? null;
}

/** Confirms each suspect value in `draft`. Resolves with the lengths to save, or with null to keep the form open. */
export async function reviewDraft(draft: MeasurementDraft, options: ReviewOptions): Promise<TapeLengths | null> {
  const enteredLengths = getCompleteLengths(draft.entries);
  if (!enteredLengths) return null;
  if (options.editedMeasurement && !draft.hasChanges) return enteredLengths;

  // The unit comes first, because a length in the wrong unit is often out of range.
  const lengths = await resolveUnit(draft, enteredLengths, options);
  if (!lengths || !TAPE_DIMENSIONS.every((dimension) => isLengthInRange(lengths[dimension]))) return null;

  const isConfirmed =
    (await confirmUntouchedRows(listUntouchedDimensions(draft.entries))) &&
    (await confirmImplausibleChange({ ...lengths, date: draft.date }, draft.reference, options.formatter));
  return isConfirmed ? lengths : null;
}
