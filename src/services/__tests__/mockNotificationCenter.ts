import * as Notifications from 'expo-notifications';

const { GRANTED, UNDETERMINED } = Notifications.PermissionStatus;

// The code under test reads no field of a notification.
const NOTIFICATION = {} as Notifications.Notification;

/** Gives the automock from `jest.mock('expo-notifications')` the state that the OS keeps. */
export function mockNotificationCenter() {
  const api = jest.mocked(Notifications);
  const tapListeners = new Set<(response: Notifications.NotificationResponse) => void>();
  let scheduledTimes: string[] = [];
  let status = UNDETERMINED;
  let promptResult = GRANTED;

  jest.clearAllMocks();
  api.getNotificationChannelAsync.mockResolvedValue(null);
  api.getPermissionsAsync.mockImplementation(async () => ({
    status,
    granted: status === GRANTED,
    canAskAgain: status === UNDETERMINED,
    expires: 'never',
  }));
  api.requestPermissionsAsync.mockImplementation(() => {
    status = promptResult;
    return api.getPermissionsAsync();
  });
  api.scheduleNotificationAsync.mockImplementation(async ({ trigger }) => {
    if (!trigger || !('date' in trigger)) throw new Error('Expected a dated trigger');
    const time = new Date(trigger.date).toISOString();
    scheduledTimes.push(time);
    return time;
  });
  api.cancelAllScheduledNotificationsAsync.mockImplementation(async () => {
    scheduledTimes = [];
  });
  api.addNotificationResponseReceivedListener.mockImplementation(listener => {
    tapListeners.add(listener);
    return { remove: () => tapListeners.delete(listener) };
  });

  return {
    getScheduledTimes: () => scheduledTimes,
    getForegroundBehavior: () =>
      api.setNotificationHandler.mock.lastCall?.[0]?.handleNotification(NOTIFICATION),
    setPromptResult(result: Notifications.PermissionStatus) {
      promptResult = result;
    },
    tapNotification() {
      tapListeners.forEach(listener =>
        listener({
          notification: NOTIFICATION,
          actionIdentifier: Notifications.DEFAULT_ACTION_IDENTIFIER,
        }),
      );
    },
  };
}
