import { TAPE_DIMENSIONS } from '@/lib/domain/estimate';

import { parseDateCell } from './dateCells';
import { getCell, type Layout } from './layout';
import { isHeaderRow, type Table, type TableRow } from './table';
import type { MeasurementRow, RowError } from './types';

const NO_VALUE_PATTERN = /^[-–—]*$/;
/** Tab-joined cells: a length of 40 or more, a single digit, and another number. No pumpkin has those proportions. */
const SPLIT_DECIMAL_PATTERN = /(^|\t)([4-9]\d|\d{3})\t\d\t\d/;

interface RowSelection<Row> {
  rows: Row[];
  errors: RowError[];
}

/** A note, or a day of a prepared sheet on which nobody measured. */
function isUnmeasured(row: TableRow, layout: Layout): boolean {
  if (!TAPE_DIMENSIONS.every((dimension) => NO_VALUE_PATTERN.test(getCell(row, layout, dimension)))) return false;
  const dateText = getCell(row, layout, 'date');
  return dateText === '' || parseDateCell(dateText) !== null;
}

/** An unquoted "381,5" moves each later value one column on, which an empty last column hides from the cell count. */
function hasSplitDecimal(row: TableRow, layout: Layout): boolean {
  const indexes = TAPE_DIMENSIONS.flatMap((dimension) => layout.columnIndexes[dimension] ?? []);
  const lengthsAndNextCell = row.cells.slice(Math.min(...indexes), Math.max(...indexes) + 2);
  const areLengthsAdjacent = Math.max(...indexes) - Math.min(...indexes) < TAPE_DIMENSIONS.length;
  return areLengthsAdjacent && SPLIT_DECIMAL_PATTERN.test(lengthsAndNextCell.join('\t'));
}

function getMedianCellCount(rows: TableRow[]): number {
  const cellCounts = rows.map(({ cells }) => cells.length).sort((first, second) => first - second);
  return cellCounts[Math.floor((cellCounts.length - 1) / 2)] ?? 0;
}

/** Returns the rows that should hold a measurement, and an error for each whose cells may be in the wrong columns. */
export function selectDataRows(table: Table, layout: Layout): RowSelection<TableRow> {
  const { headerCells, delimiter } = table;
  const maxCellCount = Math.max(headerCells.length, getMedianCellCount(table.rows));
  const hasNames = layout.columnIndexes.pumpkinLabel !== undefined;
  const rows: TableRow[] = [];
  const errors: RowError[] = [];

  for (const row of table.rows) {
    const { rowNumber, cells } = row;
    const isAnotherHeader = !/\d/.test(getCell(row, layout, 'date')) && isHeaderRow(row);
    const hasExtraCells = cells.length > maxCellCount || cells.slice(headerCells.length).some(Boolean);
    if (isAnotherHeader) {
      if (hasNames && cells.join() === headerCells.join()) continue;
      errors.push({ rowNumber, message: 'A second table starts here. Save it as a file of its own to import it.' });
      break;
    } else if (row.hasQuoteError) {
      errors.push({ rowNumber, message: 'A quotation mark (") is not closed, which may also hide the rows below.' });
    } else if (hasExtraCells && delimiter === ',') {
      errors.push({ rowNumber, message: 'The row has more columns than the header. A comma may have split a value.' });
    } else if (delimiter === ',' && hasSplitDecimal(row, layout)) {
      errors.push({ rowNumber, message: 'A decimal comma seems to have split a length in two. Write it like 93.5.' });
    } else if (!isUnmeasured(row, layout)) {
      rows.push(row);
    }
  }
  return { rows, errors };
}

/** As in the app, a second measurement of a day replaces the first. A replaced row is reported unless they agree. */
export function selectLastRowPerDay(rows: MeasurementRow[]): RowSelection<MeasurementRow> {
  const rowsByDay = new Map<string, MeasurementRow>();
  const errors: RowError[] = [];
  for (const row of rows) {
    const dayKey = row.pumpkinKey + row.date;
    const earlierRow = rowsByDay.get(dayKey);
    if (earlierRow && TAPE_DIMENSIONS.some((dimension) => earlierRow[dimension] !== row[dimension])) {
      const message = `Row ${row.rowNumber} has the same pumpkin and date with other lengths, and replaces this one.`;
      errors.push({ rowNumber: earlierRow.rowNumber, message });
    }
    rowsByDay.set(dayKey, row);
  }
  return { rows: [...rowsByDay.values()], errors };
}

export function sortByRowNumber(errors: RowError[]): RowError[] {
  return [...errors].sort((first, second) => first.rowNumber - second.rowNumber);
}
