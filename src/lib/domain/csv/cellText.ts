import { removeUnstorableCharacters } from '@/lib/domain/storableText';

/** No header, date or length is longer. The bound also keeps pattern matching quick on a huge cell. */
export const MAX_VALUE_LENGTH = 60;

const MAX_QUOTED_LENGTH = 32;
const FORMULA_PATTERN = /^['\s]*[=+\-@＝＋－＠]/;
/** Text such as "1-2", "007" or "2E5", which a spreadsheet rewrites as a date or a number. A plain integer survives. */
const NUMBER_LIKE_PATTERN = /^'*(?![1-9]\d{0,10}$)\d[\d.,:/%eE-]+$/;

function needsEscape(text: string): boolean {
  return FORMULA_PATTERN.test(text) || NUMBER_LIKE_PATTERN.test(text);
}

/** Puts an apostrophe before text that a spreadsheet would otherwise evaluate. readName reverses it. */
export function escapeSpreadsheetText(text: string): string {
  return needsEscape(text) ? `'${text}` : text;
}

/** Returns a cell as a one-line name. */
export function readName(cell: string): string {
  const name = removeUnstorableCharacters(cell).normalize('NFC').replace(/\s+/g, ' ').trim();
  return name.startsWith("'") && needsEscape(name) ? name.slice(1) : name;
}

/** Names that differ only in letter case, character width or a final period have the same key. */
export function getNameKey(name: string): string {
  return name.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').replace(/\.$/, '');
}

/** Quotes a cell for a message, shortening a long one. */
export function quoteCell(cell: string): string {
  if (cell.length <= MAX_QUOTED_LENGTH) return `“${cell}”`;
  return `“${removeUnstorableCharacters(cell.slice(0, MAX_QUOTED_LENGTH))}…”`;
}
