import { useQuery } from '@tanstack/react-query';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import type { NotificationPermission } from '@/lib/platform/notifications';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';

/** `switchedOff` is the switch in the app's Settings, and `unknown` lasts until the permission has been read. */
export type ReminderStatus = NotificationPermission | 'switchedOff' | 'unknown';

interface ReminderAccess {
  status: ReminderStatus;
  isDisabled: boolean;
  /** Switches notifications on and shows the system's prompt, or opens the phone's settings if they are blocked. */
  enableReminders: () => Promise<void>;
  refreshPermission: () => Promise<unknown>;
}

export function useReminderAccess(): ReminderAccess {
  const { notifications } = useServices();
  const notificationsOn = useSettingsStore((settings) => settings.notificationsOn);
  const { data: permission, refetch: refreshPermission } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.getPermission(),
  });
  const status = notificationsOn ? (permission ?? 'unknown') : 'switchedOff';

  const enableAction = useAsyncAction(async () => {
    if (status === 'blocked') {
      await notifications.openSystemSettings();
      return;
    }
    updateSettings({ notificationsOn: true });
    await notifications.requestPermission();
    await refreshPermission();
  }, "Could not turn reminders on. Allow notifications for Overtop in your phone's settings.");

  return {
    status,
    isDisabled: status !== 'granted' && status !== 'unknown',
    enableReminders: enableAction.runAction,
    refreshPermission,
  };
}
