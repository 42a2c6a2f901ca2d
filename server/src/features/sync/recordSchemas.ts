import { z } from '@hono/zod-openapi';
import { FORMULA_IDS } from '../../../../common/weightFormula';
import { textSchema } from '../../http/textSchema';
import {
  dateSchema,
  idSchema,
  timestampSchema,
  wallClockMinuteSchema,
  wallClockTimeSchema,
  yearSchema,
} from './fieldSchemas';
import { MAX_LENGTH_IN, MIN_LENGTH_IN, RESULT_TYPES } from './recordConstants';

const commonFields = {
  id: idSchema,
  ownerId: z.string().openapi({ description: 'Ignored in a request: the server takes it from the access token' }),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deleted: z.literal(false),
};

const photoIdsSchema = z.array(idSchema).max(20);
const tapeLengthInSchema = z.number().min(MIN_LENGTH_IN).max(MAX_LENGTH_IN);
const weightLbSchema = z.number().min(1).max(5000);

const plantSchema = z.object({
  entityType: z.literal('plant'),
  ...commonFields,
  name: textSchema.min(1).max(40),
  seasonYear: yearSchema,
  seedLabel: textSchema.max(80).nullable(),
  seedId: idSchema.nullable(),
  sowDate: dateSchema.nullable(),
  transplantDate: dateSchema.nullable(),
  notes: textSchema.max(5000),
});

const pumpkinSchema = z.object({
  entityType: z.literal('pumpkin'),
  ...commonFields,
  plantId: idSchema,
  label: textSchema.min(1).max(30),
  pollinationDate: dateSchema.nullable(),
  vinePosition: textSchema.max(80).nullable(),
  pollinatorLabel: textSchema.max(80).nullable(),
  status: z.enum(['growing', 'picked', 'weighed', 'lost']),
  actualWeightLb: weightLbSchema.nullable(),
  goalWeightLb: weightLbSchema.nullable(),
  weighOffDate: dateSchema.nullable(),
  resultType: z.enum(RESULT_TYPES).nullable(),
});

const measurementSchema = z.object({
  entityType: z.literal('measurement'),
  ...commonFields,
  pumpkinId: idSchema,
  date: dateSchema,
  ccIn: tapeLengthInSchema,
  ssIn: tapeLengthInSchema,
  stIn: tapeLengthInSchema,
  source: z.enum(['manual', 'photo']),
  confidence: z.number().min(0).max(1).nullable(),
  photoIds: photoIdsSchema,
});

const careTaskSchema = z.object({
  entityType: z.literal('careTask'),
  ...commonFields,
  plantId: idSchema.nullable(),
  type: z.enum(['water', 'fertilize', 'spray', 'prune', 'other']),
  dueAt: wallClockMinuteSchema,
  repeat: z.enum(['none', 'daily', 'everyN', 'weekly']),
  repeatN: z.int().min(1).max(365).nullable(),
  seriesId: idSchema.nullable(),
  reminder: z.boolean(),
  doneAt: timestampSchema.nullable(),
  isSkipped: z.boolean(),
  repeatEndDate: dateSchema.nullable(),
  note: textSchema.max(500),
});

const journalEntrySchema = z.object({
  entityType: z.literal('journalEntry'),
  ...commonFields,
  plantId: idSchema.nullable(),
  date: dateSchema,
  text: textSchema.max(5000),
  photoIds: photoIdsSchema,
  kind: z.enum(['note', 'diagnosis']),
});

const milestoneSchema = z.object({
  entityType: z.literal('milestone'),
  ...commonFields,
  plantId: idSchema,
  pumpkinId: idSchema.nullable(),
  type: z.enum([
    'sown',
    'germinated',
    'transplanted',
    'firstFemaleFlower',
    'pollinated',
    'set',
    'picked',
    'weighed',
    'custom',
  ]),
  date: dateSchema,
  note: textSchema.max(500),
  photoIds: photoIdsSchema,
});

const photoSchema = z.object({
  entityType: z.literal('photo'),
  ...commonFields,
  remoteKey: textSchema.max(200).nullable(),
  takenAt: wallClockTimeSchema,
  plantId: idSchema.nullable(),
  pumpkinId: idSchema.nullable(),
  tags: z.array(textSchema.min(1).max(30)).max(20),
});

const expenseSchema = z.object({
  entityType: z.literal('expense'),
  ...commonFields,
  seasonYear: yearSchema,
  amountMinor: z.int().min(0).max(1e12),
  currency: z.string().regex(/^[A-Z]{3}$/),
  date: dateSchema,
  category: z.enum(['seed', 'fertilizer', 'equipment', 'water', 'entryFee', 'other']),
  plantId: idSchema.nullable(),
  note: textSchema.max(500),
});

const seedSchema = z.object({
  entityType: z.literal('seed'),
  ...commonFields,
  label: textSchema.min(1).max(80),
  source: textSchema.max(80),
  year: yearSchema.nullable(),
  quantity: z.int().min(0).max(99_999),
  notes: textSchema.max(5000),
});

const competitionSchema = z.object({
  entityType: z.literal('competition'),
  ...commonFields,
  name: textSchema.min(1).max(80),
  date: dateSchema,
  place: textSchema.max(80),
  pumpkinIds: z.array(idSchema).max(100),
});

export const SETTINGS_RECORD_ID = '00000000-0000-4000-8000-000000000001';

const settingsSchema = z.object({
  entityType: z.literal('settings'),
  ...commonFields,
  id: idSchema.refine((id): boolean => id === SETTINGS_RECORD_ID, `Must be ${SETTINGS_RECORD_ID}`),
  units: z.enum(['imperial', 'metric']),
  lengthUnit: z.enum(['in', 'cm']),
  defaultSeason: yearSchema.nullable(),
  displayName: textSchema.max(40),
  formulaId: z.enum(FORMULA_IDS),
});

const liveRecordSchema = z.discriminatedUnion('entityType', [
  plantSchema.openapi('PlantRecord'),
  pumpkinSchema.openapi('PumpkinRecord'),
  measurementSchema.openapi('MeasurementRecord'),
  careTaskSchema.openapi('CareTaskRecord'),
  journalEntrySchema.openapi('JournalEntryRecord'),
  milestoneSchema.openapi('MilestoneRecord'),
  photoSchema.openapi('PhotoRecord'),
  expenseSchema.openapi('ExpenseRecord'),
  seedSchema.openapi('SeedRecord'),
  competitionSchema.openapi('CompetitionRecord'),
  settingsSchema.openapi('SettingsRecord'),
]);

const entityTypes = liveRecordSchema.options.map((schema) => schema.shape.entityType.value);

const tombstoneSchema = z.object({
  entityType: z.enum(entityTypes).openapi('EntityType'),
  ...commonFields,
  deleted: z.literal(true),
});

export const syncRecordSchema = z.compile(z.discriminatedUnion('deleted', [liveRecordSchema, tombstoneSchema]));

/** The same union as published. An OpenAPI discriminator must be a string, which `deleted` is not. */
export const syncRecordComponent = z
  .union([...liveRecordSchema.options, tombstoneSchema.openapi('TombstoneRecord')])
  .openapi('SyncRecord');

export type LiveRecord = z.infer<typeof liveRecordSchema>;

export type SyncRecord = z.infer<typeof syncRecordSchema>;
