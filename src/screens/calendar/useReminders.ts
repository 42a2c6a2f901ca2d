import { useEffect } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import { computeReminderWindow } from '@/lib/domain/reminders';
import { toLocalMinute } from '@/lib/domain/wallClock';
import { buildReminderNotifications } from '@/lib/format/reminderNotifications';
import { subscribeToForeground } from '@/lib/platform/foreground';
import { getCarePlan } from '@/lib/repositories/careTaskRepository';
import { showToast } from '@/stores/toastStore';

import { openCalendarDay } from './calendarRoutes';
import { useReminderAccess } from './useReminderAccess';

function reportScheduleFailure(error: unknown): void {
  console.warn(error);
  showToast('Could not set your reminders. Overtop will try again the next time you open it.', 'error');
}

/** Keeps the pending notifications equal to the next reminders, and opens the day of a tapped one. Call it once. */
export function useReminders(): void {
  const { notifications } = useServices();
  const formatter = useFormatter();
  const today = useToday();
  const { status, refreshPermission } = useReminderAccess();
  // The plan keeps its identity across writes that do not change it, so those cause no reconciliation.
  const plan = useLocalQuery(['carePlan', today], (database) => getCarePlan(database, today)).data;

  useEffect(() => notifications.subscribeToTaps(openCalendarDay), [notifications]);

  useEffect(() => subscribeToForeground(() => void refreshPermission()), [refreshPermission]);

  useEffect(() => {
    if (!plan || status === 'unknown') return;
    const { plantNamesById } = plan;
    const records = status === 'granted' ? plan.records : [];

    function reconcileReminders(): void {
      const reminderWindow = computeReminderWindow(records, toLocalMinute(new Date()));
      const schedule = buildReminderNotifications(reminderWindow, plantNamesById, formatter);
      notifications.reconcileSchedule(schedule).catch(reportScheduleFailure);
    }

    reconcileReminders();
    return subscribeToForeground(reconcileReminders);
  }, [notifications, formatter, plan, status]);
}
