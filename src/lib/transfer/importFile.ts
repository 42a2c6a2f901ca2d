import { parseBackup, type Backup } from './backupFile';

export const MAX_IMPORT_SIZE_MB = 20;
export const MAX_IMPORT_BYTE_COUNT = MAX_IMPORT_SIZE_MB * 1024 * 1024;

export const UNREADABLE_FILE_MESSAGE =
  'Overtop cannot read this file as text. In your spreadsheet app, save it as “CSV UTF-8”.';

/** Also how .xlsx, .numbers and .ods files begin. */
const ZIP_SIGNATURE = 'PK\u0003\u0004';
const BINARY_START_PATTERN = /^(\ufffd|%PDF)/;
const JSON_START_PATTERN = /^\s*(\{|\[\s*[{\]])/;

export type ImportContent = { csvText: string } | { backup: Backup } | { problem: string };

/** The content decides the format, because mail and messaging apps change file names. */
export function readImportContent(text: string): ImportContent {
  if (text.startsWith(ZIP_SIGNATURE)) {
    return { problem: 'This is a workbook or a ZIP file. Save the sheet as CSV, or unpack the ZIP, and choose that.' };
  }
  if (BINARY_START_PATTERN.test(text)) return { problem: UNREADABLE_FILE_MESSAGE };
  return JSON_START_PATTERN.test(text) ? parseBackup(text) : { csvText: text };
}
