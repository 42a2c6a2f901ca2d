import * as z from 'zod';

import * as schemas from '@/lib/api/generated/zod.gen';
import { toPhotoWithoutFile } from '@/lib/domain/photos';
import type { EntityType, RecordByEntityType } from '@/lib/domain/records';
import { removeUnstorableCharacters } from '@/lib/domain/storableText';
import { getMeasurementId } from '@/lib/repositories/measurementRepository';
import { syncedSettingsSchema } from '@/lib/sync/settingsRecord';

const SYNC_ONLY_FIELDS = { entityType: true, ownerId: true, deleted: true } as const;
const timestampSchema = z.iso.datetime().max(35);
/** The generated schemas also accept local times and offsets, which the server rejects in these fields. */
const TIMESTAMP_FIELDS = { createdAt: timestampSchema, updatedAt: timestampSchema };

const ID_FIELD_PATTERN = /^id$|Ids?$/;
const DATE_FIELD_PATTERN = /^date$|Date$|At$/;

const RECORD_SCHEMAS: { [Type in EntityType]: z.ZodType<RecordByEntityType[Type]> } = {
  plant: schemas.zPlantRecord.omit(SYNC_ONLY_FIELDS).extend(TIMESTAMP_FIELDS),
  pumpkin: schemas.zPumpkinRecord.omit(SYNC_ONLY_FIELDS).extend(TIMESTAMP_FIELDS),
  measurement: schemas.zMeasurementRecord
    .omit(SYNC_ONLY_FIELDS)
    .extend(TIMESTAMP_FIELDS)
    // An edited date must not leave a pumpkin with two measurements for one day.
    .transform((measurement) => ({ ...measurement, id: getMeasurementId(measurement.pumpkinId, measurement.date) })),
  careTask: schemas.zCareTaskRecord.omit(SYNC_ONLY_FIELDS).extend({
    ...TIMESTAMP_FIELDS,
    dueAt: schemas.zCareTaskRecord.shape.dueAt.pipe(z.iso.datetime({ local: true, precision: z.TimePrecision.Minute })),
    doneAt: timestampSchema.nullable(),
  }),
  journalEntry: schemas.zJournalEntryRecord.omit(SYNC_ONLY_FIELDS).extend(TIMESTAMP_FIELDS),
  milestone: schemas.zMilestoneRecord.omit(SYNC_ONLY_FIELDS).extend(TIMESTAMP_FIELDS),
  photo: schemas.zPhotoRecord
    .omit(SYNC_ONLY_FIELDS)
    .extend({
      ...TIMESTAMP_FIELDS,
      takenAt: schemas.zPhotoRecord.shape.takenAt.pipe(z.iso.datetime({ local: true, offset: true })),
    })
    .transform(toPhotoWithoutFile),
  expense: schemas.zExpenseRecord.omit(SYNC_ONLY_FIELDS).extend(TIMESTAMP_FIELDS),
  seed: schemas.zSeedRecord.omit(SYNC_ONLY_FIELDS).extend(TIMESTAMP_FIELDS),
  competition: schemas.zCompetitionRecord.omit(SYNC_ONLY_FIELDS).extend(TIMESTAMP_FIELDS),
};

export const backupSettingsSchema = syncedSettingsSchema.refine((settings) =>
  isSyncableValue('displayName', settings.displayName),
);

/** The server's rules for strings that OpenAPI cannot express, and that the generated schemas therefore lack. */
function isSyncableValue(fieldName: string, value: unknown): boolean {
  if (Array.isArray(value)) return value.every((item) => isSyncableValue(fieldName, item));
  if (typeof value !== 'string') return true;
  if (ID_FIELD_PATTERN.test(fieldName)) return value === value.toLowerCase();
  if (DATE_FIELD_PATTERN.test(fieldName)) return !value.startsWith('0000');
  return value === removeUnstorableCharacters(value);
}

/** Returns a record that the server will accept, or the first field that it would reject. */
export function parseBackupRecord<Type extends EntityType>(
  entityType: Type,
  value: unknown,
): { record: RecordByEntityType[Type] } | { invalidField: string } {
  const result = RECORD_SCHEMAS[entityType].safeParse(value);
  if (!result.success) return { invalidField: String(result.error.issues[0]?.path[0] ?? 'id') };
  const invalidEntry = Object.entries(result.data).find(([name, fieldValue]) => !isSyncableValue(name, fieldValue));
  return invalidEntry ? { invalidField: invalidEntry[0] } : { record: result.data };
}
