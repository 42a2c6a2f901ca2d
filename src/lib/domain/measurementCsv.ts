import { joinWithAnd } from '@/lib/format/text';

import { parseDateCell, type DateCell } from './csv/dateCells';
import { inferDateOrder } from './csv/dateOrder';
import { createDateReader } from './csv/dateReader';
import { REQUIRED_ROLES } from './csv/headers';
import { inferLengthUnit } from './csv/inferLengthUnit';
import { getCell, resolveLayout, type CsvColumn, type Layout } from './csv/layout';
import { readMeasurementRow } from './csv/measurementRow';
import { ROLE_NAMES } from './csv/messages';
import { selectDataRows, selectLastRowPerDay, sortByRowNumber } from './csv/rowSelection';
import { findTable, MAX_ROW_COUNT, type Table, type TableRow } from './csv/table';
import type { CsvAnswers, CsvMeasurement, CsvQuestion, MeasurementRow, RowError } from './csv/types';
import { toLocalDate } from './dates';
import type { LocalDate } from './records';

export interface MeasurementCsvOptions extends CsvAnswers {
  /** Later dates are rejected. Defaults to the device's date. */
  today?: LocalDate;
}

export interface MeasurementCsv {
  /** In the order of the file. */
  measurements: CsvMeasurement[];
  errors: RowError[];
  /** `measurements`, each with its row number and optional columns. */
  rows: MeasurementRow[];
  /** What the file does not state, including what the options or inferredAnswers have answered. */
  questions: CsvQuestion[];
  /** What the file's values make evident. The options take precedence. */
  inferredAnswers: CsvAnswers;
  /** The choices for a question about a column. */
  unnamedColumns: CsvColumn[];
  /** No answer can make the file readable. Its one error says why. */
  isFileRejected: boolean;
}

function rejectFile(rowNumber: number, message: string): MeasurementCsv {
  const errors = [{ rowNumber, message }];
  return {
    measurements: [],
    errors,
    rows: [],
    questions: [],
    inferredAnswers: {},
    unnamedColumns: [],
    isFileRejected: true,
  };
}

function listDateCells(rows: TableRow[], layout: Layout): DateCell[] {
  const texts = rows.flatMap((row) => [getCell(row, layout, 'date'), getCell(row, layout, 'pollinationDate')]);
  return [...new Set(texts)].flatMap((text) => parseDateCell(text) ?? []);
}

function readRows(
  table: Table,
  layout: Layout,
  { today = toLocalDate(new Date()), ...givenAnswers }: MeasurementCsvOptions,
): Pick<MeasurementCsv, 'rows' | 'errors' | 'questions' | 'inferredAnswers'> {
  const rows: MeasurementRow[] = [];
  const errors: RowError[] = [];
  const questions: CsvQuestion[] = [];

  function addQuestion(question: CsvQuestion): void {
    if (!questions.some(({ topic }) => topic === question.topic)) questions.push(question);
  }

  const dateCells = listDateCells(table.rows, layout);
  const inferredAnswers = {
    dateOrder: inferDateOrder(dateCells, table.delimiter),
    lengthUnit: inferLengthUnit(table.rows, layout, table.titleText),
  };
  const answers = {
    ...givenAnswers,
    dateOrder: givenAnswers.dateOrder ?? inferredAnswers.dateOrder,
    lengthUnit: givenAnswers.lengthUnit ?? inferredAnswers.lengthUnit,
  };

  const readDate = createDateReader({
    cells: dateCells,
    statedOrder: layout.statedDateOrder,
    answers,
    onQuestion: addQuestion,
  });
  const context = { layout, answers, today, readDate, onQuestion: addQuestion };
  for (const tableRow of table.rows) {
    const result = readMeasurementRow(tableRow, context);
    if ('errorMessage' in result) errors.push({ rowNumber: tableRow.rowNumber, message: result.errorMessage });
    else rows.push(result.value);
  }
  return { rows, errors, questions, inferredAnswers };
}

/**
 * Reads measurements from a spreadsheet saved as CSV. It does not guess: a row that depends on a question which
 * neither the file's values nor `options` answer yields an error and no measurement.
 */
export function parseMeasurementCsv(text: string, options: MeasurementCsvOptions = {}): MeasurementCsv {
  if (text.trim() === '') return rejectFile(1, 'The file is empty.');
  const table = findTable(text);
  if (table === 'tooLong') {
    return rejectFile(MAX_ROW_COUNT + 1, `The file has more than ${MAX_ROW_COUNT} rows. Split it into smaller files.`);
  }
  if (table === 'notFound') {
    return rejectFile(1, 'The file needs columns for the date, circumference, side to side and stem to blossom.');
  }
  const { startRowNumber } = table;
  if (table.rows.length === 0) return rejectFile(startRowNumber, 'The file has no rows below its header.');

  const layout = resolveLayout(table, options);
  const { unnamedColumns } = layout;
  const columnQuestions = layout.unresolvedRoles.map((role): CsvQuestion => ({ topic: 'column', role }));
  const missingRoles = REQUIRED_ROLES.filter((role) => layout.columnIndexes[role] === undefined);
  if (missingRoles.length > 0) {
    const roleNames = joinWithAnd(missingRoles.map((role) => `one ${ROLE_NAMES[role]} column`));
    const rejection = rejectFile(startRowNumber, `The header must name exactly ${roleNames}.`);
    if (unnamedColumns.length < missingRoles.length) return rejection;
    return { ...rejection, questions: columnQuestions, unnamedColumns, isFileRejected: false };
  }

  const dataRows = selectDataRows(table, layout);
  const parsedRows = readRows({ ...table, rows: dataRows.rows }, layout, options);
  const { rows, errors: duplicateErrors } = selectLastRowPerDay(parsedRows.rows);
  const errors = sortByRowNumber([...dataRows.errors, ...parsedRows.errors, ...duplicateErrors]);
  if (rows.length === 0 && errors.length === 0) {
    return rejectFile(startRowNumber, 'No row below the header has any lengths.');
  }
  return {
    measurements: rows.map(({ pumpkinLabel, date, ccIn, ssIn, stIn }) => ({ pumpkinLabel, date, ccIn, ssIn, stIn })),
    errors,
    rows,
    questions: [...columnQuestions, ...parsedRows.questions],
    inferredAnswers: parsedRows.inferredAnswers,
    unnamedColumns,
    isFileRejected: false,
  };
}

export function isQuestionAnswered(question: CsvQuestion, answers: CsvAnswers): boolean {
  const answer = question.topic === 'column' ? answers.columnIndexes?.[question.role] : answers[question.topic];
  return answer !== undefined;
}
