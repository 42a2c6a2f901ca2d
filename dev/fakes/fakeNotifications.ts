import type { NotificationPermission, Notifications } from '@/lib/platform/notifications';

export interface FakeNotifications extends Notifications {
  permission: NotificationPermission;
}

/** Reports `permission`, and delivers nothing. */
export function createFakeNotifications(): FakeNotifications {
  const fake: FakeNotifications = {
    permission: 'granted',
    getPermission: async () => fake.permission,
    requestPermission: async () => fake.permission,
    reconcileSchedule: async () => undefined,
    dismissDelivered: async () => undefined,
    subscribeToTaps: () => () => undefined,
    openSystemSettings: async () => undefined,
    openExactAlarmSettings: null,
  };
  return fake;
}
