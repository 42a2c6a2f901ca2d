import type { LocalNotification, NotificationPermission, Notifications } from '@/lib/platform/notifications';

export interface FakeNotifications extends Notifications {
  permission: NotificationPermission;
  /** The permission after the system's prompt. */
  promptResult: NotificationPermission;
  schedule: LocalNotification[];
}

/** Records the schedule, and delivers nothing. */
export function createFakeNotifications(): FakeNotifications {
  const fake: FakeNotifications = {
    permission: 'granted',
    promptResult: 'granted',
    schedule: [],
    getPermission: async () => fake.permission,
    async requestPermission() {
      if (fake.permission === 'requestable') fake.permission = fake.promptResult;
      return fake.permission;
    },
    async reconcileSchedule(schedule) {
      fake.schedule = schedule;
    },
    dismissDelivered: async () => undefined,
    subscribeToTaps: () => () => undefined,
    openSystemSettings: async () => undefined,
    openExactAlarmSettings: null,
  };
  return fake;
}
