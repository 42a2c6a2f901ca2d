import Papa from 'papaparse';

import { parseDateCell } from './dateCells';
import { countRequiredRoles, REQUIRED_ROLES } from './headers';
import { parseLengthCell, parseUnit } from './lengthCells';

export const MAX_ROW_COUNT = 100_000;

const DELIMITERS = [',', ';', '\t', '|'];
const VALUE_CHARACTER_PATTERN = /[^\s,;|]/;
// The header must be within this many rows and characters of the start.
const HEADER_SEARCH_ROW_COUNT = 50;
const HEADER_SEARCH_LENGTH = 50_000;
const MAX_COLUMN_COUNT = 200;
/** One known name alone, such as "Date", also occurs in title rows. */
const MIN_HEADER_ROLE_COUNT = 2;

export interface TableRow {
  rowNumber: number;
  /** Trimmed. */
  cells: string[];
  hasQuoteError: boolean;
}

export interface Table {
  delimiter: string;
  /** The row of the header, or the first row of a table without one. */
  startRowNumber: number;
  /** The cells above the header, joined by spaces. */
  titleText: string;
  /** Empty strings in a table without a header. */
  headerCells: string[];
  /** The rows below the header that are not blank. */
  rows: TableRow[];
}

function splitRows(text: string, delimiter: string, maxRowCount: number): { rows: TableRow[]; unreadText: string } {
  // Fast mode would split the whole text into lines before it applies `preview`.
  const config = { delimiter, newline: '\n', preview: maxRowCount, fastMode: false } as const;
  const { data, errors, meta } = Papa.parse<string[]>(text, config);
  const errorIndexes = new Set(errors.map(({ row }) => row));
  const rows = data.flatMap((rawCells, index) => {
    const cells = rawCells.slice(0, MAX_COLUMN_COUNT).map((cell) => cell.trim());
    return cells.some(Boolean) ? { rowNumber: index + 1, cells, hasQuoteError: errorIndexes.has(index) } : [];
  });
  return { rows, unreadText: meta.truncated ? text.slice(meta.cursor) : '' };
}

export function isHeaderRow({ cells }: TableRow): boolean {
  return countRequiredRoles(cells) >= MIN_HEADER_ROLE_COUNT;
}

function isMeasurementLike({ cells }: TableRow): boolean {
  const valueCount = cells.filter((cell) => parseLengthCell(cell) ?? parseDateCell(cell)).length;
  return valueCount >= REQUIRED_ROLES.length && cells.some(parseDateCell);
}

function isUnitRow(row: TableRow): boolean {
  return row.cells.some(parseUnit) && !row.cells.some((cell) => parseLengthCell(cell) ?? parseDateCell(cell));
}

/** Joins a header that spans rows: a merged cell keeps its text in the row above, and units may stand below. */
function buildTableAtHeader(rows: TableRow[], header: TableRow, delimiter: string): Table {
  const rowAbove = rows.find(({ rowNumber }) => rowNumber === header.rowNumber - 1);
  const rowsBelow = rows.filter(({ rowNumber }) => rowNumber > header.rowNumber);
  const unitRow = rowsBelow[0] && isUnitRow(rowsBelow[0]) ? rowsBelow[0] : null;
  const headerCells = header.cells.map((cell, index) => {
    const name = cell || (rowAbove?.cells[index] ?? '');
    const unit = parseUnit(unitRow?.cells[index] ?? '');
    return unit ? `${name} (${unit})` : name;
  });
  const titleRows = rows.filter(({ rowNumber }) => rowNumber < header.rowNumber);
  const titleText = titleRows.flatMap(({ cells }) => cells).join(' ');
  return {
    delimiter,
    startRowNumber: header.rowNumber,
    titleText,
    headerCells,
    rows: rowsBelow.slice(unitRow ? 1 : 0),
  };
}

function buildTableAtFirstRow(rows: TableRow[], firstRow: TableRow, delimiter: string): Table {
  const rowsAbove = rows.filter(({ rowNumber }) => rowNumber < firstRow.rowNumber);
  const header = rowsAbove
    .filter((row) => row.cells.filter(Boolean).length >= REQUIRED_ROLES.length)
    .filter((row) => !isUnitRow(row) && !row.cells.some(parseDateCell))
    .at(-1);
  if (header) return buildTableAtHeader(rows, header, delimiter);
  const headerCells = firstRow.cells.map(() => '');
  return { delimiter, startRowNumber: firstRow.rowNumber, titleText: '', headerCells, rows };
}

/**
 * Finds the delimiter and the header together: the pair that names the most required columns, or else the first row
 * with a date and three numbers. Papa Parse's own detection counts fields, which titles and decimal commas mislead.
 */
export function findTable(fileText: string): Table | 'notFound' | 'tooLong' {
  const text = fileText.replace(/\r\n?/g, '\n');
  const leadingText = text.slice(0, HEADER_SEARCH_LENGTH);
  const candidates = DELIMITERS.flatMap((delimiter) =>
    splitRows(leadingText, delimiter, HEADER_SEARCH_ROW_COUNT).rows.map((row) => ({ delimiter, row })),
  );

  const [header] = candidates
    .filter(({ row }) => isHeaderRow(row))
    .sort((first, second) => countRequiredRoles(second.row.cells) - countRequiredRoles(first.row.cells));
  const start = header ?? candidates.find(({ row }) => isMeasurementLike(row));
  if (!start) return 'notFound';

  const { rows, unreadText } = splitRows(text, start.delimiter, MAX_ROW_COUNT);
  if (VALUE_CHARACTER_PATTERN.test(unreadText)) return 'tooLong';
  const buildTable = header ? buildTableAtHeader : buildTableAtFirstRow;
  return buildTable(rows, start.row, start.delimiter);
}
