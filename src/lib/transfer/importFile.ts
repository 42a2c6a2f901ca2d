import { strToU8 } from 'fflate';

import { parseBackup, type Backup } from './backupFile';

const BYTES_PER_MB = 1024 * 1024;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;
const MAX_SPREADSHEET_SIZE_MB = 20;
export const MAX_BACKUP_SIZE_MB = 64;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_SIZE_MB * BYTES_PER_MB;

export const TOO_LARGE_MESSAGE = `This file is too large. Overtop imports a spreadsheet of up to ${MAX_SPREADSHEET_SIZE_MB} MB, or a backup of up to ${MAX_BACKUP_SIZE_MB} MB.`;

export const UNREADABLE_FILE_MESSAGE =
  'Overtop cannot read this file as text. In your spreadsheet app, save it as “CSV UTF-8”.';

/** Also how .xlsx, .numbers and .ods files begin. */
const ZIP_SIGNATURE = 'PK\u0003\u0004';
const BINARY_START_PATTERN = /^(\ufffd|%PDF)/;
const JSON_START_PATTERN = /^\s*(\{|\[\s*[{\]])/;

export type ImportContent = { csvText: string } | { backup: Backup } | { errorMessage: string };

/** The content decides the format, because mail and messaging apps change file names. */
export function readImportContent(text: string): ImportContent {
  if (text.startsWith(ZIP_SIGNATURE)) {
    return {
      errorMessage: 'This is a workbook or a ZIP file. Save the sheet as CSV, or unpack the ZIP, and choose that.',
    };
  }
  if (BINARY_START_PATTERN.test(text)) return { errorMessage: UNREADABLE_FILE_MESSAGE };
  if (JSON_START_PATTERN.test(text)) return parseBackup(text);
  return fitsSizeLimit(text, MAX_SPREADSHEET_SIZE_MB) ? { csvText: text } : { errorMessage: TOO_LARGE_MESSAGE };
}

/** Measures `text` as UTF-8. It is encoded only if its length alone does not determine the result. */
export function fitsSizeLimit(text: string, maxSizeMb: number): boolean {
  const maxByteCount = maxSizeMb * BYTES_PER_MB;
  if (text.length > maxByteCount) return false;
  return text.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= maxByteCount || strToU8(text).length <= maxByteCount;
}
