import type { TapeDimension } from '@/lib/domain/estimate';
import { isLengthInRange } from '@/lib/domain/length';
import { MAX_LENGTH_IN, MIN_LENGTH_IN } from '@/lib/domain/limits';
import type { TapeLengths } from '@/lib/domain/records';

import { quoteCell } from './cellText';
import { getCell, type Layout } from './layout';
import { convertFileLengthToInches, parseLengthCell, parseUnit } from './lengthCells';
import { ROLE_NAMES } from './messages';
import type { TableRow } from './table';
import type { CellResult, CsvAnswers, CsvQuestion } from './types';

export interface LengthContext {
  layout: Layout;
  answers: CsvAnswers;
  onQuestion: (question: CsvQuestion) => void;
}

function readLengthIn(row: TableRow, dimension: TapeDimension, context: LengthContext): CellResult<number> {
  const { layout, answers, onQuestion } = context;
  const name = ROLE_NAMES[dimension];
  const text = getCell(row, layout, dimension);
  if (text === '') return { errorMessage: `The ${name} is missing.` };
  const cell = parseLengthCell(text);
  if (!cell) return { errorMessage: `The ${name} is ${quoteCell(text)}, which is not a length.` };

  const rowUnit = parseUnit(getCell(row, layout, 'unit'));
  const headerUnit = layout.headerUnits[dimension];
  if (rowUnit && headerUnit && rowUnit !== headerUnit) {
    return { errorMessage: `The unit is “${rowUnit}” in this row, but “${headerUnit}” in the header.` };
  }
  const fileUnit = cell.unit ?? rowUnit ?? headerUnit;
  if (!fileUnit) onQuestion({ topic: 'lengthUnit' });
  const unit = fileUnit ?? answers.lengthUnit;
  if (!unit) return { errorMessage: 'The file does not give the unit: the lengths could be inches or cm.' };

  const lengthIn = convertFileLengthToInches(cell.length, unit);
  if (isLengthInRange(lengthIn)) return { value: lengthIn };
  return {
    errorMessage: `The ${name} of ${cell.length} ${unit} is outside the range of ${MIN_LENGTH_IN} to ${MAX_LENGTH_IN} inches.`,
  };
}

export function readLengths(row: TableRow, context: LengthContext): CellResult<TapeLengths> {
  const ccIn = readLengthIn(row, 'ccIn', context);
  if ('errorMessage' in ccIn) return ccIn;
  const ssIn = readLengthIn(row, 'ssIn', context);
  if ('errorMessage' in ssIn) return ssIn;
  const stIn = readLengthIn(row, 'stIn', context);
  if ('errorMessage' in stIn) return stIn;
  return { value: { ccIn: ccIn.value, ssIn: ssIn.value, stIn: stIn.value } };
}
