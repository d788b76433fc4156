import { getReminderTimes, REMINDER_CONTENT } from '@/services/reminderSchedule';
import type { ReminderPermission, Reminders } from '@/services/types';

import type { SystemUi } from '../overlay/systemUi';
import { STORAGE_KEYS } from './storageKeys';

function readPermission(): ReminderPermission {
  const permission = localStorage.getItem(STORAGE_KEYS.reminderPermission);
  return permission === 'granted' || permission === 'denied' ? permission : 'undetermined';
}

export function createFakeReminders(systemUi: SystemUi): Reminders {
  const tapListeners = new Set<() => void>();
  let timerIds: number[] = [];

  function deliverReminder(): void {
    if (readPermission() !== 'granted') return;
    systemUi.showBanner({
      ...REMINDER_CONTENT,
      onPress: () => tapListeners.forEach(listener => listener()),
    });
  }

  function replaceSchedule(times: Date[]): void {
    timerIds.forEach(timerId => window.clearTimeout(timerId));
    timerIds = times.map(time => window.setTimeout(deliverReminder, time.getTime() - Date.now()));
    localStorage.setItem(STORAGE_KEYS.reminderTimes, JSON.stringify(times));
  }

  // The preview has no system settings, so a request after a denial prompts again.
  async function requestPermission(): Promise<ReminderPermission> {
    if (readPermission() === 'granted') return 'granted';
    const permission = await systemUi.showPrompt({
      title: 'Allow notifications?',
      message: 'The browser preview shows reminders as a banner in this page.',
      options: [
        { label: 'Allow', value: 'granted' },
        { label: "Don't allow", value: 'denied' },
      ],
      dismissValue: 'denied',
    });
    localStorage.setItem(STORAGE_KEYS.reminderPermission, permission);
    return permission;
  }

  return {
    getPermission: async () => readPermission(),
    requestPermission,
    schedule: async firstOccurrence => replaceSchedule(getReminderTimes(firstOccurrence)),
    cancel: async () => replaceSchedule([]),
    addTapListener(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
