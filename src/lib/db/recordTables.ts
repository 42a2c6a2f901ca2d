import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type {
  ExpenseCategory,
  JournalEntryKind,
  MeasurementSource,
  MilestoneType,
  PumpkinStatus,
  RepeatRule,
  ResultType,
  TaskType,
  UploadState,
} from '@/lib/domain/records';

// These tables hold live records only: a deleted record moves to `tombstones`. They have no foreign keys, because sync
// can deliver a child before its parent.

const recordColumns = {
  id: text('id').primaryKey(),
  createdAt: text('created_at').notNull(),
  updatedAt: text('updated_at').notNull(),
};

const photoIdsColumn = text('photo_ids', { mode: 'json' }).$type<string[]>().notNull();

export const plants = sqliteTable(
  'plants',
  {
    ...recordColumns,
    name: text('name').notNull(),
    seasonYear: integer('season_year').notNull(),
    seedLabel: text('seed_label'),
    seedId: text('seed_id'),
    sowDate: text('sow_date'),
    transplantDate: text('transplant_date'),
    notes: text('notes').notNull(),
  },
  (table) => [index('plants_by_season').on(table.seasonYear)],
);

export const pumpkins = sqliteTable(
  'pumpkins',
  {
    ...recordColumns,
    plantId: text('plant_id').notNull(),
    label: text('label').notNull(),
    pollinationDate: text('pollination_date'),
    vinePosition: text('vine_position'),
    pollinatorLabel: text('pollinator_label'),
    status: text('status').$type<PumpkinStatus>().notNull(),
    actualWeightLb: real('actual_weight_lb'),
    goalWeightLb: real('goal_weight_lb'),
    weighOffDate: text('weigh_off_date'),
    resultType: text('result_type').$type<ResultType>(),
  },
  (table) => [index('pumpkins_by_plant').on(table.plantId)],
);

export const measurements = sqliteTable(
  'measurements',
  {
    ...recordColumns,
    pumpkinId: text('pumpkin_id').notNull(),
    date: text('date').notNull(),
    ccIn: real('cc_in').notNull(),
    ssIn: real('ss_in').notNull(),
    stIn: real('st_in').notNull(),
    source: text('source').$type<MeasurementSource>().notNull(),
    confidence: real('confidence'),
    photoIds: photoIdsColumn,
  },
  (table) => [
    index('measurements_by_pumpkin').on(table.pumpkinId, table.source, table.date),
    index('measurements_with_photos')
      .on(table.photoIds)
      .where(sql`photo_ids <> '[]'`),
  ],
);

export const careTasks = sqliteTable(
  'care_tasks',
  {
    ...recordColumns,
    plantId: text('plant_id'),
    type: text('type').$type<TaskType>().notNull(),
    dueAt: text('due_at').notNull(),
    repeat: text('repeat').$type<RepeatRule>().notNull(),
    repeatN: integer('repeat_n'),
    repeatEndDate: text('repeat_end_date'),
    seriesId: text('series_id'),
    reminder: integer('reminder', { mode: 'boolean' }).notNull(),
    doneAt: text('done_at'),
    isSkipped: integer('is_skipped', { mode: 'boolean' }).notNull(),
    note: text('note').notNull(),
  },
  (table) => [
    index('care_tasks_by_due_time').on(table.dueAt),
    index('care_tasks_by_series').on(table.seriesId, table.dueAt),
    index('care_tasks_by_plant').on(table.plantId),
  ],
);

export const journalEntries = sqliteTable(
  'journal_entries',
  {
    ...recordColumns,
    plantId: text('plant_id'),
    date: text('date').notNull(),
    text: text('text').notNull(),
    photoIds: photoIdsColumn,
    kind: text('kind').$type<JournalEntryKind>().notNull(),
  },
  (table) => [
    index('journal_entries_by_date').on(table.date, table.createdAt),
    index('journal_entries_by_plant').on(table.plantId, table.date, table.createdAt),
  ],
);

export const milestones = sqliteTable(
  'milestones',
  {
    ...recordColumns,
    plantId: text('plant_id').notNull(),
    pumpkinId: text('pumpkin_id'),
    type: text('type').$type<MilestoneType>().notNull(),
    date: text('date').notNull(),
    note: text('note').notNull(),
    photoIds: photoIdsColumn,
  },
  (table) => [index('milestones_by_plant').on(table.plantId), index('milestones_by_pumpkin').on(table.pumpkinId)],
);

export const photos = sqliteTable(
  'photos',
  {
    ...recordColumns,
    localUri: text('local_uri'),
    uploadState: text('upload_state').$type<UploadState>().notNull(),
    remoteKey: text('remote_key'),
    takenAt: text('taken_at').notNull(),
    plantId: text('plant_id'),
    pumpkinId: text('pumpkin_id'),
    tags: text('tags', { mode: 'json' }).$type<string[]>().notNull(),
  },
  (table) => [
    index('photos_by_plant').on(table.plantId, table.takenAt),
    index('photos_by_pumpkin').on(table.pumpkinId, table.takenAt),
  ],
);

export const expenses = sqliteTable(
  'expenses',
  {
    ...recordColumns,
    seasonYear: integer('season_year').notNull(),
    amountMinor: integer('amount_minor').notNull(),
    currency: text('currency').notNull(),
    date: text('date').notNull(),
    category: text('category').$type<ExpenseCategory>().notNull(),
    plantId: text('plant_id'),
    note: text('note').notNull(),
  },
  (table) => [index('expenses_by_season').on(table.seasonYear, table.date)],
);

export const seeds = sqliteTable('seeds', {
  ...recordColumns,
  label: text('label').notNull(),
  source: text('source').notNull(),
  year: integer('year'),
  quantity: integer('quantity').notNull(),
  notes: text('notes').notNull(),
});

export const competitions = sqliteTable('competitions', {
  ...recordColumns,
  name: text('name').notNull(),
  date: text('date').notNull(),
  place: text('place').notNull(),
  pumpkinIds: text('pumpkin_ids', { mode: 'json' }).$type<string[]>().notNull(),
});
