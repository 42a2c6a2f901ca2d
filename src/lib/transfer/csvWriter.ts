import Papa from 'papaparse';

import { escapeSpreadsheetText } from '@/lib/domain/csv/cellText';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

export type DecimalSeparator = '.' | ',';

export interface ExportColumn<Item> {
  header: string;
  getValue: (item: Item) => string | number | null | undefined;
}

/** A column of values that the app produces: numbers, dates, ids and enum values. */
export function defineColumn<Item>(header: string, getValue: ExportColumn<Item>['getValue']): ExportColumn<Item> {
  return { header, getValue };
}

/** A column of growers' text, which a spreadsheet must not evaluate. */
export function defineTextColumn<Item>(
  header: string,
  getText: (item: Item) => string | null | undefined,
): ExportColumn<Item> {
  return { header, getValue: (item) => escapeSpreadsheetText(getText(item) ?? '') };
}

/** Where the decimal separator is a comma, Excel expects semicolons between fields. */
export function writeCsv<Item>(
  items: Item[],
  columns: ExportColumn<Item>[],
  decimalSeparator: DecimalSeparator,
): string {
  const rows = items.map((item) =>
    columns.map(({ getValue }) => {
      const value = getValue(item);
      return typeof value === 'number' ? String(value).replace('.', decimalSeparator) : value;
    }),
  );
  const headers = columns.map(({ header }) => header);
  return BYTE_ORDER_MARK + Papa.unparse([headers, ...rows], { delimiter: decimalSeparator === ',' ? ';' : ',' });
}
