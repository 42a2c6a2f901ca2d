import { Mutex } from 'async-mutex';
import { openSettings, sendIntent } from 'expo-linking';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { LocalDate } from '@/lib/domain/records';

import { subscribeToForeground } from './foreground';

/** `requestable` can still show the system's prompt; `blocked` changes only in the phone's settings. */
export type NotificationPermission = 'granted' | 'requestable' | 'blocked';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  triggerTimeMs: number;
  /** The Calendar day that a tap opens. */
  date: LocalDate;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Makes `schedule` the only pending notifications. Calls take effect in order. */
  reconcileSchedule(schedule: LocalNotification[]): Promise<void>;
  /** Removes this app's delivered notifications from the notification list. */
  dismissDelivered(): Promise<void>;
  /** Also reports the tap that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps(listener: (date: LocalDate) => void): () => void;
  openSystemSettings(): Promise<void>;
  /** Null where exact alarms need no consent from the grower. */
  openExactAlarmSettings: (() => Promise<void>) | null;
}

const CHANNEL_ID = 'care-reminders';
/** From Android 14, a new installation does not hold SCHEDULE_EXACT_ALARM until the grower grants it. */
const EXACT_ALARM_CONSENT_API_LEVEL = 34;

/** Android shows no permission prompt before a channel exists. Creating it again keeps the grower's changes to it. */
async function ensureChannel(): Promise<ExpoNotifications.NotificationChannel | null> {
  if (Platform.OS !== 'android') return null;
  return ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Care reminders',
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

async function getPermission(): Promise<NotificationPermission> {
  const channel = await ensureChannel();
  // `status` is unusable here: Android 13 reports "denied" before the first prompt.
  const { granted, canAskAgain } = await ExpoNotifications.getPermissionsAsync();
  if (!granted) return canAskAgain ? 'requestable' : 'blocked';
  return channel?.importance === ExpoNotifications.AndroidImportance.NONE ? 'blocked' : 'granted';
}

async function requestPermission(): Promise<NotificationPermission> {
  await ensureChannel();
  await ExpoNotifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return getPermission();
}

function matchesRequest(notification: LocalNotification, request: ExpoNotifications.NotificationRequest): boolean {
  const { title, body, data } = request.content;
  return (
    request.identifier === notification.id &&
    title === notification.title &&
    body === notification.body &&
    data?.triggerTimeMs === notification.triggerTimeMs
  );
}

async function scheduleNotification({ id, title, body, triggerTimeMs, date }: LocalNotification): Promise<void> {
  // iOS rejects a trigger whose time passed while this call was queued.
  if (triggerTimeMs <= Date.now()) return;
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: id,
    // `data` repeats triggerTimeMs, because iOS reports a pending date trigger only as a relative interval.
    content: { title, body, sound: true, data: { date, triggerTimeMs } },
    trigger: { type: ExpoNotifications.SchedulableTriggerInputTypes.DATE, date: triggerTimeMs, channelId: CHANNEL_ID },
  });
}

function subscribeToTaps(listener: (date: LocalDate) => void): () => void {
  function handleResponse(response: ExpoNotifications.NotificationResponse | null): void {
    const date = response?.notification.request.content.data?.date;
    if (typeof date !== 'string') return;
    // Otherwise the next subscription would report the same tap again.
    ExpoNotifications.clearLastNotificationResponse();
    listener(date);
  }

  handleResponse(ExpoNotifications.getLastNotificationResponse());
  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createNotifications(): Notifications {
  const mutex = new Mutex();
  // A force stop cancels Android's alarms while the library still lists them, so each launch sets them again.
  let areAlarmsStale = Platform.OS === 'android';

  // Without a handler, a notification that fires while the app is in the foreground is discarded.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  async function applySchedule(schedule: LocalNotification[]): Promise<void> {
    const pendingRequests = await ExpoNotifications.getAllScheduledNotificationsAsync();
    const scheduledIds = new Set(schedule.map(({ id }) => id));
    // Cancelling comes first, so that the pending count never exceeds the iOS limit.
    for (const { identifier } of pendingRequests) {
      if (!scheduledIds.has(identifier)) await ExpoNotifications.cancelScheduledNotificationAsync(identifier);
    }
    for (const notification of schedule) {
      const isPending = pendingRequests.some((request) => matchesRequest(notification, request));
      if (!isPending || areAlarmsStale) await scheduleNotification(notification);
    }
    areAlarmsStale = false;
  }

  async function openExactAlarmSettings(): Promise<void> {
    // An alarm set before the grant stays inexact until it is set again.
    const unsubscribe = subscribeToForeground(() => {
      areAlarmsStale = true;
      unsubscribe();
    });
    await sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
  }

  const needsExactAlarmConsent = Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_CONSENT_API_LEVEL;
  return {
    getPermission,
    requestPermission,
    reconcileSchedule: (schedule) => mutex.runExclusive(() => applySchedule(schedule)),
    dismissDelivered: () => ExpoNotifications.dismissAllNotificationsAsync(),
    subscribeToTaps,
    openSystemSettings: openSettings,
    openExactAlarmSettings: needsExactAlarmConsent ? openExactAlarmSettings : null,
  };
}
