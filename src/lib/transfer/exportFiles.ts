import { strToU8, zipSync, type Zippable } from 'fflate';

import type { Database } from '@/lib/db/database';
import { toLocalDate } from '@/lib/domain/dates';
import type { EntityType, RecordByEntityType } from '@/lib/domain/records';
import type { SharedContent } from '@/lib/platform/sharing';
import { listAllRecords } from '@/lib/repositories/allRecords';
import { ENTITY_TYPES, listRecords } from '@/lib/repositories/recordStorage';
import type { SyncedSettings } from '@/lib/sync/settingsRecord';

import { serializeBackup } from './backupFile';
import { indexById } from './collections';
import { writeCsv } from './csvWriter';
import type { CsvExportOptions, ExportContext } from './exportContext';
import { listMeasurementColumns, listMeasurementLines } from './measurementColumns';
import { COLUMN_FACTORIES, type PlainEntityType } from './recordColumns';

// Each export reads in one transaction, so that a sync cannot change the records between two tables.

/** Compression runs on the JavaScript thread, and higher levels gain little on these files. */
const ZIP_COMPRESSION_LEVEL = 1;

const CSV_BASE_NAMES: Record<EntityType, string> = {
  plant: 'plants',
  pumpkin: 'pumpkins',
  measurement: 'measurements',
  careTask: 'care-tasks',
  journalEntry: 'journal-entries',
  milestone: 'milestones',
  photo: 'photos',
  expense: 'expenses',
  seed: 'seeds',
  competition: 'competitions',
};

function buildFileName(baseName: string, extension: string): string {
  return `overtop-${baseName}-${toLocalDate(new Date())}.${extension}`;
}

async function loadExportContext(transaction: Database, options: CsvExportOptions): Promise<ExportContext> {
  const plantsById = indexById(await listRecords(transaction, 'plant'));
  const pumpkinsById = indexById(await listRecords(transaction, 'pumpkin'));
  return {
    ...options,
    findPlant: (plantId) => plantsById.get(plantId ?? ''),
    findPumpkin: (pumpkinId) => pumpkinsById.get(pumpkinId ?? ''),
  };
}

function writeRecordCsv<Type extends PlainEntityType>(
  entityType: Type,
  records: RecordByEntityType[Type][],
  context: ExportContext,
): string {
  return writeCsv(records, COLUMN_FACTORIES[entityType](context), context.decimalSeparator);
}

async function buildCsvText(transaction: Database, entityType: EntityType, context: ExportContext): Promise<string> {
  if (entityType !== 'measurement') {
    return writeRecordCsv(entityType, await listRecords(transaction, entityType), context);
  }
  const lines = listMeasurementLines(await listRecords(transaction, 'measurement'), context);
  return writeCsv(lines, listMeasurementColumns(context), context.decimalSeparator);
}

export function exportCsv(
  database: Database,
  entityType: EntityType,
  options: CsvExportOptions,
): Promise<SharedContent> {
  return database.runTransaction(async (transaction) => ({
    fileName: buildFileName(CSV_BASE_NAMES[entityType], 'csv'),
    mimeType: 'text/csv',
    content: await buildCsvText(transaction, entityType, await loadExportContext(transaction, options)),
  }));
}

export function exportCsvArchive(database: Database, options: CsvExportOptions): Promise<SharedContent> {
  return database.runTransaction(async (transaction) => {
    const context = await loadExportContext(transaction, options);
    const files: Zippable = {};
    for (const entityType of ENTITY_TYPES) {
      files[`${CSV_BASE_NAMES[entityType]}.csv`] = strToU8(await buildCsvText(transaction, entityType, context));
    }
    return {
      fileName: buildFileName('spreadsheets', 'zip'),
      mimeType: 'application/zip',
      content: zipSync(files, { level: ZIP_COMPRESSION_LEVEL }),
    };
  });
}

export async function exportBackup(database: Database, settings: SyncedSettings): Promise<SharedContent> {
  const records = await database.runTransaction(listAllRecords);
  return {
    fileName: buildFileName('backup', 'json'),
    mimeType: 'application/json',
    content: serializeBackup(records, settings, new Date().toISOString()),
  };
}
