import { TAPE_DIMENSIONS, type TapeDimension } from '@/lib/domain/estimate';

import { parseDateCell, type DateOrder } from './dateCells';
import { COLUMN_ROLES, findRoleIndexes, parseHeader, REQUIRED_ROLES, type ColumnRole, type Header } from './headers';
import { parseLengthCell, type FileUnit } from './lengthCells';
import type { Table, TableRow } from './table';
import type { CsvAnswers, SelectableRole } from './types';

const PUMPKINPAL_HEADER_NAMES = ['estimatedweight', 'circumference', 'endtoend', 'sidetoside', 'measurementunit'];

type ColumnIndexes = Partial<Record<ColumnRole, number>>;

export interface CsvColumn {
  index: number;
  header: string;
  /** The column's first value. */
  example: string;
}

export interface Layout {
  columnIndexes: ColumnIndexes;
  /** The roles that the headers do not determine, whether or not the grower has answered. */
  unresolvedRoles: SelectableRole[];
  /** The columns with values that the headers give no role. */
  unnamedColumns: CsvColumn[];
  headerUnits: Record<TapeDimension, FileUnit | null>;
  statedDateOrder: DateOrder | null;
}

export function getCell({ cells }: TableRow, { columnIndexes }: Layout, role: ColumnRole): string {
  const index = columnIndexes[role];
  return index === undefined ? '' : (cells[index] ?? '');
}

function listFilledColumns({ headerCells, rows }: Table): CsvColumn[] {
  return headerCells.flatMap((header, index) => {
    const example = rows.find(({ cells }) => cells[index])?.cells[index];
    return example ? { index, header, example } : [];
  });
}

function matchHeaders(headers: Header[], filledColumns: CsvColumn[]): ColumnIndexes {
  const columnIndexes: ColumnIndexes = {};
  for (const role of COLUMN_ROLES) {
    const indexes = findRoleIndexes(headers, role);
    if (indexes.length === 1) columnIndexes[role] = indexes[0];
  }
  if (!filledColumns.some(({ index }) => index === columnIndexes.pumpkinLabel)) delete columnIndexes.pumpkinLabel;
  return columnIndexes;
}

/** A length column without a unit takes the one that the other length columns agree on. */
function getHeaderUnits(headers: Header[], columnIndexes: ColumnIndexes): Layout['headerUnits'] {
  const getUnit = (role: ColumnRole): FileUnit | null => headers[columnIndexes[role] ?? -1]?.unit ?? null;
  const statedUnits = TAPE_DIMENSIONS.flatMap((dimension) => getUnit(dimension) ?? []);
  const sharedUnit = new Set(statedUnits).size === 1 ? (statedUnits[0] ?? null) : null;
  return {
    ccIn: getUnit('ccIn') ?? sharedUnit,
    ssIn: getUnit('ssIn') ?? sharedUnit,
    stIn: getUnit('stIn') ?? sharedUnit,
  };
}

function isTextColumn({ example }: CsvColumn): boolean {
  return parseLengthCell(example.replace(/^[-+]/, '')) === null && parseDateCell(example) === null;
}

export function resolveLayout(table: Table, answers: CsvAnswers): Layout {
  const headers = table.headerCells.map(parseHeader);
  const filledColumns = listFilledColumns(table);
  const columnIndexes = matchHeaders(headers, filledColumns);
  const unnamedColumns = filledColumns.filter(({ index }) => !Object.values(columnIndexes).includes(index));
  const isPumpkinPal = PUMPKINPAL_HEADER_NAMES.every((name) => headers.some((header) => header.name === name));

  const unresolvedRoles: SelectableRole[] = REQUIRED_ROLES.filter((role) => columnIndexes[role] === undefined);
  const hasNameCandidate = !isPumpkinPal && unnamedColumns.some(isTextColumn);
  if (columnIndexes.pumpkinLabel === undefined && hasNameCandidate) unresolvedRoles.push('pumpkinLabel');
  for (const role of unresolvedRoles) {
    columnIndexes[role] = answers.columnIndexes?.[role] ?? undefined;
  }

  return {
    columnIndexes,
    unresolvedRoles,
    unnamedColumns,
    headerUnits: getHeaderUnits(headers, columnIndexes),
    statedDateOrder: isPumpkinPal ? 'monthFirst' : (headers[columnIndexes.date ?? -1]?.dateOrder ?? null),
  };
}
