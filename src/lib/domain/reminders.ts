import type { CareTask, LocalDateTime } from './records';
import { listNextOccurrences, type TaskOccurrence } from './taskOccurrences';
import { getDatePart } from './wallClock';

/** iOS keeps 64 pending notifications for an app. */
const MAX_REMINDER_COUNT = 60;

export interface ReminderWindow {
  /** At most MAX_REMINDER_COUNT, earliest first. */
  reminders: TaskOccurrence[];
  /** The earliest reminder that did not fit. */
  firstOmitted: TaskOccurrence | null;
}

export function computeReminderWindow(records: CareTask[], now: LocalDateTime): ReminderWindow {
  const relevantRecords = records.filter(({ reminder, seriesId }) => reminder || seriesId !== null);
  const openOccurrences = listNextOccurrences(
    relevantRecords,
    getDatePart(now),
    // One more for firstOmitted, and one because today's time may have passed.
    MAX_REMINDER_COUNT + 2,
  ).filter(({ isDone, dueAt }) => !isDone && dueAt > now);

  return {
    reminders: openOccurrences.slice(0, MAX_REMINDER_COUNT),
    firstOmitted: openOccurrences[MAX_REMINDER_COUNT] ?? null,
  };
}
