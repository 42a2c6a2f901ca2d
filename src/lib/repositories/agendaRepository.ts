import type { Database } from '@/lib/db/database';
import { addDaysToDate, addMonthsToDate } from '@/lib/domain/dates';
import type { Competition, LocalDate } from '@/lib/domain/records';
import {
  listMissedOccurrences,
  listOccurrences,
  listUpcomingOccurrences,
  type TaskOccurrence,
} from '@/lib/domain/taskOccurrences';

import { getCarePlan } from './careTaskRepository';
import { listWeighOffsBetween } from './competitionRepository';

/** An older missed task shows only on its own day. */
const MAX_MISSED_AGE_DAYS = 14;

export interface Agenda {
  /** What was left open before today. */
  missed: TaskOccurrence[];
  /** Each task's first occurrence from today on, which includes all of today's. */
  upcoming: TaskOccurrence[];
  plantNamesById: Record<string, string>;
}

export interface CalendarMonth {
  occurrences: TaskOccurrence[];
  weighOffs: Competition[];
  plantNamesById: Record<string, string>;
}

export async function getAgenda(database: Database, today: LocalDate): Promise<Agenda> {
  const fromDate = addDaysToDate(today, -MAX_MISSED_AGE_DAYS);
  const { records, plantNamesById } = await getCarePlan(database, fromDate);
  return {
    missed: listMissedOccurrences(records, fromDate, today),
    upcoming: listUpcomingOccurrences(records, today),
    plantNamesById,
  };
}

export async function getCalendarMonth(database: Database, monthStart: LocalDate): Promise<CalendarMonth> {
  const monthEnd = addDaysToDate(addMonthsToDate(monthStart, 1), -1);
  const { records, plantNamesById } = await getCarePlan(database, monthStart, monthEnd);
  return {
    occurrences: listOccurrences(records, monthStart, monthEnd),
    weighOffs: await listWeighOffsBetween(database, monthStart, monthEnd),
    plantNamesById,
  };
}
