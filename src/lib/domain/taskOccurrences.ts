import { compareIsoTexts, toLocalDate } from './dates';
import type { CareTask, LocalDate, LocalDateTime } from './records';
import { listNextOccurrenceDates, listOccurrenceDates } from './recurrence';
import { getDatePart, getTimePart, joinDateAndTime } from './wallClock';

/** One task on one date. */
export interface TaskOccurrence extends Pick<CareTask, 'type' | 'plantId' | 'dueAt' | 'note' | 'doneAt'> {
  key: string;
  /** The series or single task. For a done date that its series no longer has, the stored occurrence itself. */
  task: CareTask;
  date: LocalDate;
  isDone: boolean;
}

function getOccurrenceKey(taskId: string, date: LocalDate): string {
  return `${taskId}:${date}`;
}

/** A done occurrence keeps the fields that it was done with. Any other follows its task, except for its own note. */
export function resolveOccurrenceFields(task: CareTask, date: LocalDate, stored?: CareTask | null): CareTask {
  if (stored?.doneAt) return stored;
  return { ...task, dueAt: joinDateAndTime(date, getTimePart(task.dueAt)), note: stored?.note ?? task.note };
}

function createOccurrence(task: CareTask, date: LocalDate, stored?: CareTask): TaskOccurrence {
  const { type, plantId, dueAt, note, doneAt } = resolveOccurrenceFields(task, date, stored);
  const key = getOccurrenceKey(task.id, date);
  return { key, task, date, type, plantId, dueAt, note, doneAt, isDone: doneAt !== null };
}

function compareOccurrences(first: TaskOccurrence, second: TaskOccurrence): number {
  return compareIsoTexts(first.dueAt, second.dueAt) || compareIsoTexts(first.task.createdAt, second.task.createdAt);
}

function expandTasks(records: CareTask[], listDates: (task: CareTask) => LocalDate[]): TaskOccurrence[] {
  const unmatchedByKey = new Map<string, CareTask>();
  for (const record of records) {
    if (record.seriesId !== null)
      unmatchedByKey.set(getOccurrenceKey(record.seriesId, getDatePart(record.dueAt)), record);
  }

  const occurrences: TaskOccurrence[] = [];
  for (const task of records.filter(({ seriesId }) => seriesId === null)) {
    for (const date of listDates(task)) {
      const key = getOccurrenceKey(task.id, date);
      const stored = unmatchedByKey.get(key);
      unmatchedByKey.delete(key);
      if (!stored?.isSkipped) occurrences.push(createOccurrence(task, date, stored));
    }
  }

  // These belong to a series that was rescheduled or deleted, and only the done ones outlive that.
  for (const stored of unmatchedByKey.values()) {
    if (stored.doneAt !== null) occurrences.push(...listDates(stored).map((date) => createOccurrence(stored, date)));
  }
  return occurrences.sort(compareOccurrences);
}

/** `records` holds tasks and their stored occurrences. Both bounds are inclusive; the result is in time order. */
export function listOccurrences(records: CareTask[], fromDate: LocalDate, toDate: LocalDate): TaskOccurrence[] {
  return expandTasks(records, (task) => listOccurrenceDates(task, fromDate, toDate));
}

/** Returns occurrences from fromDate on, far enough that each series has openCount that are neither done nor skipped. */
export function listNextOccurrences(records: CareTask[], fromDate: LocalDate, openCount: number): TaskOccurrence[] {
  const laterOccurrences = records.filter(({ seriesId, dueAt }) => seriesId !== null && dueAt >= fromDate);
  const tasks = records.filter(({ seriesId }) => seriesId === null);
  return expandTasks([...tasks, ...laterOccurrences], (task) => {
    const storedCount = laterOccurrences.filter(({ seriesId }) => seriesId === task.id).length;
    return listNextOccurrenceDates(task, fromDate, openCount + storedCount);
  });
}

/** Returns each task's first occurrence from `today` on. A done one counts, so that it stays in view to be undone. */
export function listUpcomingOccurrences(records: CareTask[], today: LocalDate): TaskOccurrence[] {
  const firstByTaskId = new Map<string, TaskOccurrence>();
  for (const occurrence of listNextOccurrences(records, today, 1)) {
    if (!firstByTaskId.has(occurrence.task.id)) firstByTaskId.set(occurrence.task.id, occurrence);
  }
  return [...firstByTaskId.values()];
}

/**
 * Returns what was due from fromDate to yesterday and was still open when `today` began, so that one done today stays
 * in view to be undone. A later date of a series supersedes its missed ones.
 */
export function listMissedOccurrences(records: CareTask[], fromDate: LocalDate, today: LocalDate): TaskOccurrence[] {
  const occurrences = listOccurrences(records, fromDate, today);
  const latestByTaskId = new Map(occurrences.map((occurrence) => [occurrence.task.id, occurrence]));
  return [...latestByTaskId.values()]
    .filter(({ date, doneAt }) => date < today && (doneAt === null || toLocalDate(new Date(doneAt)) === today))
    .sort(compareOccurrences);
}

export function isOverdue({ isDone, dueAt }: TaskOccurrence, now: LocalDateTime): boolean {
  return !isDone && dueAt < now;
}
