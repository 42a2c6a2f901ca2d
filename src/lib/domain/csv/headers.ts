import { foldText } from '@/lib/domain/textSearch';

import { MAX_VALUE_LENGTH } from './cellText';
import { DATE_ORDERS, type DateOrder } from './dateCells';
import { parseUnit, type FileUnit } from './lengthCells';

/** Matched against a header's letters and digits, without its unit. A role's earlier pattern beats its later one. */
const HEADER_PATTERNS = {
  date: [
    /^(date(time|measured|ofmeasurement)?|datum|fecha|measure(ment|d)?date|measuredon)$/,
    /^(measured|timestamp|when)$/,
  ],
  ccIn: [/^(cc|cir|circ|circum|circumf|circumfe?r[ea]nce|girth|umfang|circonference|omtrek)+$/, /^c$/],
  ssIn: [/^(ss|s2s|sts|stos|side(to|2)?side)+$/],
  stIn: [/^(st|sb|stb|stem(to|2)?blossom(end)?|blossomtostem|ee|e2e|ete|etoe|end(to|2)?end|fb|ftb|front(to|2)?back)+$/],
  // PumpkinPal's pumpkinId holds the name.
  pumpkinLabel: [/^((pumpkin|fruit)(name|label)?|kurbis|citrouille|pompoen)$/, /^(name|label)$/, /^pumpkinid$/],
  pumpkinId: [/^pumpkinid$/],
  plantName: [/^plant(name)?$/],
  seasonYear: [/^(season|year|seasonyear)$/],
  pollinationDate: [/^(pollinat(ed|ion)(date|on)?|datepollinated)$/],
  daysAfterPollination: [/^(dap|days(after|since)pollination)$/],
  weight: [/^((est|estimated|ott)?(weight|wt)|estimate|gewicht)(lbs?|kgs?)?$/, /^(est)?(lbs?|kgs?|pounds)$/],
  notes: [/^(notes?|comments?|remarks?)$/],
  unit: [/^(measurement|length)?units?$/],
  source: [/^source$/],
  confidence: [/^confidence$/],
} satisfies Record<string, RegExp[]>;

export type ColumnRole = keyof typeof HEADER_PATTERNS;

export const COLUMN_ROLES = Object.keys(HEADER_PATTERNS) as ColumnRole[];
export const REQUIRED_ROLES = ['date', 'ccIn', 'ssIn', 'stIn'] as const;

const BRACKETED_PATTERN = /[([（].*[)\]）]/;
const DATE_FORMAT_PATTERN = /\b[dmy]{1,4}([-/.][dmy]{1,4}){1,2}\b/i;
const DATE_FORMAT_INITIALS: Record<DateOrder, string> = { monthFirst: 'm', dayFirst: 'd', yearFirst: 'y' };

export interface Header {
  name: string;
  unit: FileUnit | null;
  /** From a format such as "DD/MM/YYYY". */
  dateOrder: DateOrder | null;
}

function splitWords(text: string): string[] {
  const spacedText = text.replace(/([a-z])([A-Z])/g, '$1 $2').replace(/^([^"]*)["”″](\)?)$/, '$1 in$2');
  return foldText(spacedText).match(/[a-z0-9]+/g) ?? [];
}

export function parseHeader(cell: string): Header {
  if (cell === '' || cell.length > MAX_VALUE_LENGTH) return { name: '', unit: null, dateOrder: null };
  const nameWords = splitWords(cell.replace(BRACKETED_PATTERN, '').replace(DATE_FORMAT_PATTERN, ''));
  const dateFormat = DATE_FORMAT_PATTERN.exec(cell)?.[0].toLowerCase();
  return {
    name: nameWords.filter((word) => parseUnit(word) === null).join(''),
    // Only the last word can be the unit: the "in" of "Circumference in cm" is not one.
    unit: parseUnit(splitWords(cell).at(-1) ?? ''),
    dateOrder: DATE_ORDERS.find((order) => dateFormat?.startsWith(DATE_FORMAT_INITIALS[order])) ?? null,
  };
}

/** Returns the indexes of the headers that name `role` best. More than one means that the file is ambiguous. */
export function findRoleIndexes(headers: Header[], role: ColumnRole): number[] {
  for (const pattern of HEADER_PATTERNS[role]) {
    const indexes = headers.flatMap(({ name }, index) => (pattern.test(name) ? [index] : []));
    if (indexes.length > 0) return indexes;
  }
  return [];
}

export function countRequiredRoles(cells: string[]): number {
  const headers = cells.map(parseHeader);
  return REQUIRED_ROLES.filter((role) => findRoleIndexes(headers, role).length > 0).length;
}
