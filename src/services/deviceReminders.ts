import { Mutex } from 'async-mutex';
import * as Notifications from 'expo-notifications';
import type { DateTime } from 'luxon';
import { Platform } from 'react-native';

import { getReminderTimes, REMINDER_CONTENT } from './reminderSchedule';
import type { ReminderPermission, Reminders } from './types';

const CHANNEL_ID = 'nightly-reminder';

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Nightly reminder',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** Android lets the user block one channel while the app's permission stays granted. */
async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function getPermission(): Promise<ReminderPermission> {
  if (await isChannelBlocked()) return 'denied';
  const { status } = await Notifications.getPermissionsAsync();
  return status;
}

async function requestPermission(): Promise<ReminderPermission> {
  // Android 13 shows no permission prompt until a channel exists.
  await createChannel();
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return getPermission();
}

// A daily trigger cannot skip a decided night, so each day gets its own dated trigger.
async function replaceSchedule(firstOccurrence: DateTime): Promise<void> {
  await createChannel();
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const date of getReminderTimes(firstOccurrence)) {
    await Notifications.scheduleNotificationAsync({
      content: { ...REMINDER_CONTENT, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: CHANNEL_ID,
      },
    });
  }
}

// A tap that launches the app needs no listener call, because Tonight is the initial screen.
function addTapListener(listener: () => void): () => void {
  const subscription = Notifications.addNotificationResponseReceivedListener(listener);
  return () => subscription.remove();
}

export function createDeviceReminders(): Reminders {
  // Without a handler, a notification that arrives in the foreground is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  // Interleaved calls would leave duplicate or cancelled reminders scheduled.
  const mutex = new Mutex();

  return {
    getPermission,
    requestPermission,
    schedule: firstOccurrence => mutex.runExclusive(() => replaceSchedule(firstOccurrence)),
    cancel: () => mutex.runExclusive(Notifications.cancelAllScheduledNotificationsAsync),
    addTapListener,
  };
}
