import * as z from 'zod';

import { createTextSchema } from '@/components/forms/fieldSchemas';
import { MAX_NOTE_LENGTH, MAX_REPEAT_DAY_COUNT } from '@/lib/domain/limits';
import { parseGroupedNumber } from '@/lib/domain/numbers';
import { REPEAT_RULES, TASK_TYPES, type CareTask, type LocalDate, type LocalDateTime } from '@/lib/domain/records';
import { listNextOccurrenceDates } from '@/lib/domain/recurrence';
import {
  createTime,
  getDatePart,
  getTimePart,
  joinDateAndTime,
  splitTime,
  type LocalTime,
} from '@/lib/domain/wallClock';
import type { CareTaskFields } from '@/lib/repositories/careTaskRepository';

import type { NewTaskParams } from './routeParams';

const DEFAULT_TIME = '07:00';
const LAST_HOUR = 23;
const DEFAULT_REPEAT_DAY_COUNT = 3;

function parseRepeatDayCount(text: string): number | null {
  const dayCount = parseGroupedNumber(text) ?? 0;
  return Number.isInteger(dayCount) && dayCount >= 1 && dayCount <= MAX_REPEAT_DAY_COUNT ? dayCount : null;
}

export const taskNoteFormSchema = z.object({ note: createTextSchema(MAX_NOTE_LENGTH) });

export const taskFormSchema = taskNoteFormSchema
  .extend({
    type: z.enum(TASK_TYPES),
    plantId: z.string().nullable(),
    date: z.string(),
    time: z.string(),
    repeat: z.enum(REPEAT_RULES),
    repeatN: z.string(),
    repeatEndDate: z.string().nullable(),
    reminder: z.boolean(),
  })
  .refine(({ repeat, repeatN }) => repeat !== 'everyN' || parseRepeatDayCount(repeatN) !== null, {
    path: ['repeatN'],
    error: `Enter a whole number of days, from 1 to ${MAX_REPEAT_DAY_COUNT}.`,
  })
  .refine(({ repeat, date, repeatEndDate }) => repeat === 'none' || repeatEndDate === null || repeatEndDate >= date, {
    path: ['repeatEndDate'],
    error: "This is before the task's date.",
  })
  .transform(({ date, time, repeatN, repeatEndDate, ...fields }): CareTaskFields => ({
    ...fields,
    dueAt: joinDateAndTime(date, time),
    repeatN: fields.repeat === 'everyN' ? parseRepeatDayCount(repeatN) : null,
    repeatEndDate: fields.repeat === 'none' ? null : repeatEndDate,
  }));

export type TaskFormValues = z.input<typeof taskFormSchema>;

/** A task for today starts at the next full hour, so that it is not overdue when it is saved. */
function getDefaultTime(date: LocalDate, now: LocalDateTime): LocalTime {
  if (date !== getDatePart(now) || getTimePart(now) < DEFAULT_TIME) return DEFAULT_TIME;
  const { hour } = splitTime(getTimePart(now));
  return hour === LAST_HOUR ? createTime(LAST_HOUR, 59) : createTime(hour + 1, 0);
}

export function getNewTaskValues(params: NewTaskParams, now: LocalDateTime): TaskFormValues {
  const { date = getDatePart(now), plantId = null, type = 'water', note = '' } = params;
  return {
    type,
    plantId,
    date,
    time: getDefaultTime(date, now),
    repeat: 'none',
    repeatN: String(DEFAULT_REPEAT_DAY_COUNT),
    repeatEndDate: null,
    reminder: false,
    note,
  };
}

/** A running series opens at its next date, so that a new rule starts there and adds no missed days to the past. */
export function getStoredTaskValues(task: CareTask, today: LocalDate): TaskFormValues {
  const [date = getDatePart(task.dueAt)] = listNextOccurrenceDates(task, today, 1);
  return { ...task, date, time: getTimePart(task.dueAt), repeatN: String(task.repeatN ?? DEFAULT_REPEAT_DAY_COUNT) };
}

interface TaskEdit {
  task: CareTask;
  /** The date with which the form opened. */
  initialDate: LocalDate;
  fields: CareTaskFields;
  changedFields: Partial<CareTaskFields>;
}

/** A new date or repeat rule restarts the task at the form's date. Any other edit keeps its start date. */
export function getTaskChanges({ task, initialDate, fields, changedFields }: TaskEdit): Partial<CareTaskFields> {
  const isRescheduled =
    getDatePart(fields.dueAt) !== initialDate || 'repeat' in changedFields || 'repeatN' in changedFields;
  if (isRescheduled) return { ...changedFields, dueAt: fields.dueAt };
  if (changedFields.dueAt === undefined) return changedFields;
  return { ...changedFields, dueAt: joinDateAndTime(getDatePart(task.dueAt), getTimePart(fields.dueAt)) };
}
