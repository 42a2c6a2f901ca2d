import { parseISO } from 'date-fns/parseISO';

import type { ReminderWindow } from '@/lib/domain/reminders';
import type { TaskOccurrence } from '@/lib/domain/taskOccurrences';
import type { LocalNotification } from '@/lib/platform/notifications';

import type { DateFormatter } from './dateFormatter';
import { describeOccurrence, getTaskTitle } from './taskLabels';

const LAST_REMINDER_MESSAGE = 'This is your last reminder for now. Open Overtop to keep them coming.';

/** The first reminder outside the window becomes the notification that asks the grower to open the app. */
export function buildReminderNotifications(
  { reminders, firstOmitted }: ReminderWindow,
  plantNamesById: Record<string, string>,
  { formatTime }: Pick<DateFormatter, 'formatTime'>,
): LocalNotification[] {
  function buildNotification(occurrence: TaskOccurrence): LocalNotification {
    return {
      id: occurrence.key,
      title: getTaskTitle(occurrence, plantNamesById),
      body: describeOccurrence(occurrence, formatTime(occurrence.dueAt)),
      triggerTimeMs: parseISO(occurrence.dueAt).getTime(),
      date: occurrence.date,
    };
  }

  const notifications = reminders.map(buildNotification);
  if (firstOmitted) notifications.push({ ...buildNotification(firstOmitted), body: LAST_REMINDER_MESSAGE });
  return notifications;
}
