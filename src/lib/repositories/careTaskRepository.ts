import { and, eq, gte, isNull, lt, ne, or } from 'drizzle-orm';
import { v5 as createUuidV5 } from 'uuid';

import { isInList } from '@/lib/db/batchSql';
import type { Database } from '@/lib/db/database';
import { careTasks, plants } from '@/lib/db/recordTables';
import { addDaysToDate } from '@/lib/domain/dates';
import type { CareTask, LocalDate } from '@/lib/domain/records';
import type { Recurrence } from '@/lib/domain/recurrence';
import { resolveOccurrenceFields } from '@/lib/domain/taskOccurrences';
import { getDatePart } from '@/lib/domain/wallClock';

import { getRecord, getRequiredRecord, listIds, listRecords } from './recordStorage';
import { deleteRecords, saveRecords } from './recordWrites';

export type CareTaskFields = Recurrence & Pick<CareTask, 'type' | 'plantId' | 'reminder' | 'note'>;

export interface CarePlan {
  /** Single tasks, series and stored occurrences. */
  records: CareTask[];
  plantNamesById: Record<string, string>;
}

/** The id follows from the series and the date, so that two devices cannot store one occurrence twice. */
export function getOccurrenceId(seriesId: string, date: LocalDate): string {
  return createUuidV5(date, seriesId);
}

/** Reads what can occur from fromDate to toDate, inclusive. Without toDate the range has no end. */
export async function getCarePlan(database: Database, fromDate: LocalDate, toDate?: LocalDate): Promise<CarePlan> {
  const isDueInRange = and(
    gte(careTasks.dueAt, fromDate),
    toDate === undefined ? undefined : lt(careTasks.dueAt, addDaysToDate(toDate, 1)),
  );
  const isRunningSeries = and(
    isNull(careTasks.seriesId),
    lt(careTasks.dueAt, fromDate),
    ne(careTasks.repeat, 'none'),
    or(isNull(careTasks.repeatEndDate), gte(careTasks.repeatEndDate, fromDate)),
  );
  const records = await listRecords(database, 'careTask', or(isDueInRange, isRunningSeries));

  const plantIds = new Set(records.flatMap(({ plantId }) => plantId ?? []));
  const linkedPlants = await database.orm
    .select({ id: plants.id, name: plants.name })
    .from(plants)
    .where(isInList(plants.id, [...plantIds]));
  return { records, plantNamesById: Object.fromEntries(linkedPlants.map(({ id, name }) => [id, name])) };
}

function getStoredOccurrence(transaction: Database, seriesId: string, date: LocalDate): Promise<CareTask | null> {
  return getRecord(transaction, 'careTask', getOccurrenceId(seriesId, date));
}

function storeOccurrence(transaction: Database, seriesId: string, fields: CareTask): Promise<void> {
  const id = getOccurrenceId(seriesId, getDatePart(fields.dueAt));
  return saveRecords(transaction, 'careTask', [
    { ...fields, id, seriesId, repeat: 'none', repeatN: null, repeatEndDate: null },
  ]);
}

/** A stored occurrence that outlived its series becomes a task of its own when it is changed. */
function saveTask(database: Database, task: CareTask): Promise<void> {
  return saveRecords(database, 'careTask', [{ ...task, seriesId: null }]);
}

async function changeOccurrence(
  database: Database,
  taskId: string,
  date: LocalDate,
  applyChange: (fields: CareTask) => CareTask,
): Promise<void> {
  await database.runTransaction(async (transaction) => {
    const task = await getRequiredRecord(transaction, 'careTask', taskId);
    const stored = await getStoredOccurrence(transaction, taskId, date);
    const fields = applyChange(resolveOccurrenceFields(task, date, stored));
    const differsFromSeries = fields.doneAt !== null || fields.isSkipped || fields.note !== task.note;

    if (task.repeat === 'none' && !stored) await saveTask(transaction, fields);
    else if (differsFromSeries) await storeOccurrence(transaction, taskId, fields);
    else if (stored) await deleteRecords(transaction, 'careTask', [stored.id]);
  });
}

export function toggleOccurrenceDone(database: Database, taskId: string, date: LocalDate): Promise<void> {
  return changeOccurrence(database, taskId, date, (fields) => ({
    ...fields,
    doneAt: fields.doneAt === null ? new Date().toISOString() : null,
  }));
}

export function setOccurrenceNote(database: Database, taskId: string, date: LocalDate, note: string): Promise<void> {
  return changeOccurrence(database, taskId, date, (fields) => ({ ...fields, note }));
}

/** Skips one date of a series, or deletes a single task. */
export async function deleteOccurrence(database: Database, taskId: string, date: LocalDate): Promise<void> {
  await database.runTransaction(async (transaction) => {
    const task = await getRequiredRecord(transaction, 'careTask', taskId);
    if (task.repeat !== 'none') {
      await changeOccurrence(transaction, taskId, date, (fields) => ({ ...fields, isSkipped: true, doneAt: null }));
      return;
    }
    // A single task has a stored occurrence if it was a series when that date was done.
    const stored = await getStoredOccurrence(transaction, taskId, date);
    await deleteRecords(transaction, 'careTask', stored ? [taskId, stored.id] : [taskId]);
  });
}

async function deleteUndoneOccurrences(transaction: Database, seriesId: string): Promise<void> {
  const isUndone = and(eq(careTasks.seriesId, seriesId), isNull(careTasks.doneAt));
  await deleteRecords(transaction, 'careTask', listIds(await listRecords(transaction, 'careTask', isUndone)));
}

/** Keeps the done occurrences. */
export async function deleteSeries(database: Database, seriesId: string): Promise<void> {
  await database.runTransaction(async (transaction) => {
    await deleteUndoneOccurrences(transaction, seriesId);
    await deleteRecords(transaction, 'careTask', [seriesId]);
  });
}

export function createTask(database: Database, id: string, fields: CareTaskFields): Promise<void> {
  return saveRecords(database, 'careTask', [{ ...fields, id, seriesId: null, doneAt: null, isSkipped: false }]);
}

/** Keeps the done occurrences as they were. */
export async function updateTask(database: Database, taskId: string, changes: Partial<CareTaskFields>): Promise<void> {
  if (Object.keys(changes).length === 0) return;
  await database.runTransaction(async (transaction) => {
    const previousTask = await getRequiredRecord(transaction, 'careTask', taskId);
    const task = { ...previousTask, ...changes };
    if (task.repeat === 'none') {
      await deleteUndoneOccurrences(transaction, taskId);
      await saveTask(transaction, task);
      return;
    }
    // A series is never done itself, so a done single task that starts to repeat moves doneAt to an occurrence.
    if (previousTask.doneAt !== null) await storeOccurrence(transaction, taskId, previousTask);
    await saveTask(transaction, { ...task, doneAt: null });
  });
}
