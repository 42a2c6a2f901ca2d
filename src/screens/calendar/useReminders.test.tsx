import { act, screen } from '@testing-library/react-native';
import * as ExpoNotifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';

import { createNotifications } from '@/lib/platform/notifications';
import { buildCareTask } from '@dev/testing/builders';
import { enterText, pressControl, renderApp, settleApp } from '@dev/testing/renderApp';

// These tests run the real adapter, and replace only the functions of the library under it. Its enums come from their
// own files, because its index loads Android native modules that jest-expo does not mock.
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelScheduledNotificationAsync: jest.fn(async (identifier) => mockPendingRequests.delete(identifier)),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(async () => [...mockPendingRequests.values()]),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(async (request) => mockPendingRequests.set(request.identifier, request)),
  setNotificationChannelAsync: jest.fn(async (_channelId, channel) => channel),
  setNotificationHandler: jest.fn(),
}));

const mockPendingRequests = new Map();
const GRANTED = { granted: true, canAskAgain: true };
const NOT_ASKED = { granted: false, canAskAgain: true };
const DENIED = { granted: false, canAskAgain: false };
const TAP_RESPONSE = { notification: { request: { content: { data: { date: '2026-08-14' } } } } };

const series = buildCareTask({ repeat: 'daily', repeatEndDate: '2026-08-13', reminder: true });

function renderWithAdapter(url, careTask = [series], notifications = createNotifications()) {
  return renderApp(url, { records: { careTask }, services: { notifications } });
}

const listPendingDates = () => [...mockPendingRequests.values()].map(({ content }) => content.data.date).sort();

const foregroundListeners = new Set();

async function returnToForeground() {
  await act(async () => [...foregroundListeners].forEach((listener) => listener('active')));
  await settleApp();
}

beforeEach(() => {
  jest.clearAllMocks();
  mockPendingRequests.clear();
  ExpoNotifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  AppState.addEventListener.mockImplementation((_eventType, listener) => {
    foregroundListeners.add(listener);
    return { remove: () => foregroundListeners.delete(listener) };
  });
});

describe('scheduling', () => {
  it('acceptance 7: hands date triggers for days 0, 3 and 6 at the set time to expo-notifications', async () => {
    await renderWithAdapter('/tasks/new', []);

    await pressControl('Custom', 'radio');
    await enterText('Repeat every', '3');
    await pressControl(/^Remind me/, 'switch');
    await pressControl('Save task');

    const triggers = ExpoNotifications.scheduleNotificationAsync.mock.calls.map(([request]) => request.trigger);
    expect(triggers.slice(0, 3)).toEqual([
      { type: 'date', date: Date.parse('2026-08-11T10:00'), channelId: 'care-reminders' },
      { type: 'date', date: Date.parse('2026-08-14T10:00'), channelId: 'care-reminders' },
      { type: 'date', date: Date.parse('2026-08-17T10:00'), channelId: 'care-reminders' },
    ]);
  });

  it('refills the window on foreground, within the limit of 64', async () => {
    const tasks = ['07:00', '12:00', '18:00'].map((time) =>
      buildCareTask({ dueAt: `2026-08-11T${time}`, repeat: 'daily', repeatEndDate: '2026-12-08', reminder: true }),
    );
    await renderWithAdapter('/', tasks);

    jest.setSystemTime(new Date('2026-08-21T09:00'));
    await returnToForeground();

    const dates = listPendingDates();
    expect([dates.length, dates[0], dates.at(-1)]).toEqual([61, '2026-08-21', '2026-09-10']);
  });

  it('touches only the notification of the date that was marked done', async () => {
    await renderWithAdapter('/calendar');
    ExpoNotifications.scheduleNotificationAsync.mockClear();

    await pressControl(/^Water/, 'checkbox');

    expect(ExpoNotifications.cancelScheduledNotificationAsync.mock.calls).toEqual([[`${series.id}:2026-08-11`]]);
    expect(ExpoNotifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  it('cancels every reminder when notifications are switched off in Settings', async () => {
    await renderWithAdapter('/settings');

    await pressControl(/^Notifications/, 'switch');

    expect(ExpoNotifications.cancelScheduledNotificationAsync).toHaveBeenCalledTimes(3);
  });
});

describe('permission', () => {
  it('is requested only when the first reminder is switched on', async () => {
    ExpoNotifications.getPermissionsAsync.mockResolvedValue(NOT_ASKED);
    await renderWithAdapter('/tasks/new', []);
    expect(ExpoNotifications.requestPermissionsAsync).not.toHaveBeenCalled();

    await pressControl(/^Remind me/, 'switch');

    expect(ExpoNotifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  describe('when denied', () => {
    beforeEach(() => void ExpoNotifications.getPermissionsAsync.mockResolvedValue(DENIED));

    it('shows the badge', async () => {
      await renderWithAdapter('/calendar');

      expect(screen.getByText('reminder disabled')).toBeOnTheScreen();
    });

    it("offers the phone's settings", async () => {
      const openSystemSettings = jest.fn();
      await renderWithAdapter('/calendar', [series], { ...createNotifications(), openSystemSettings });

      await pressControl('Open phone settings');

      expect(openSystemSettings).toHaveBeenCalled();
    });

    it('schedules the reminders on return to the app after a grant', async () => {
      await renderWithAdapter('/');
      expect(listPendingDates()).toEqual([]);

      ExpoNotifications.getPermissionsAsync.mockResolvedValue(GRANTED);
      await returnToForeground();

      expect(listPendingDates()).toEqual(['2026-08-11', '2026-08-12', '2026-08-13']);
    });
  });
});

describe('a tapped notification', () => {
  it('opens its day from a cold start', async () => {
    ExpoNotifications.getLastNotificationResponse.mockReturnValueOnce(TAP_RESPONSE);

    await renderWithAdapter('/');

    expect(await screen.findByText('Fri, Aug 14')).toBeOnTheScreen();
  });

  it.each(['/', '/calendar?date=2026-09-01', '/plants/new'])('opens its day from %s', async (url) => {
    await renderWithAdapter(url);
    const [listener] = ExpoNotifications.addNotificationResponseReceivedListener.mock.lastCall;

    act(() => listener(TAP_RESPONSE));
    await settleApp();

    expect(screen.getByText('Fri, Aug 14')).toBeOnTheScreen();
  });
});

describe('the adapter', () => {
  const notification = {
    id: 'first',
    title: 'Water',
    body: '7:00 AM',
    triggerTimeMs: Date.parse('2100-08-11T07:00'),
    date: '2100-08-11',
  };

  it('applies concurrent schedules in call order', async () => {
    const { reconcileSchedule } = createNotifications();

    await Promise.all([reconcileSchedule([notification]), reconcileSchedule([])]);

    expect(listPendingDates()).toEqual([]);
  });

  it.each([{ title: 'Spray' }, { body: '80 gal' }, { triggerTimeMs: Date.parse('2100-08-11T08:00') }])(
    'replaces a notification that changed to %j',
    async (changes) => {
      const { reconcileSchedule } = createNotifications();
      await reconcileSchedule([notification]);

      await reconcileSchedule([{ ...notification, ...changes }]);

      expect(ExpoNotifications.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
    },
  );

  it('sets unchanged alarms again after a launch on Android only', async () => {
    await createNotifications().reconcileSchedule([notification]);

    await createNotifications().reconcileSchedule([notification]);

    expect(ExpoNotifications.scheduleNotificationAsync).toHaveBeenCalledTimes({ android: 2, ios: 1 }[Platform.OS]);
  });

  it('skips a trigger whose time has passed', async () => {
    await createNotifications().reconcileSchedule([{ ...notification, triggerTimeMs: 0 }]);

    expect(listPendingDates()).toEqual([]);
  });
});
