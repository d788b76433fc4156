import { useState } from 'react';

import { selectReminderPermission } from '@/store/device/slice';
import { changePreferences, selectPreferences } from '@/store/preferences/slice';
import { selectIsReminderActive } from '@/store/reminders/selectors';
import { enableReminder } from '@/store/reminders/thunks';

import { useAppDispatch, useAppSelector } from './useAppStore';

export function useReminder() {
  const dispatch = useAppDispatch();
  const { reminderOn, reminderTime } = useAppSelector(selectPreferences);
  const permission = useAppSelector(selectReminderPermission);
  const isActive = useAppSelector(selectIsReminderActive);
  const [wasRequested, setWasRequested] = useState(false);

  function setReminderOn(isOn: boolean): void {
    if (isOn) {
      // Set afterwards, because Android 13 reports 'denied' until its first prompt is answered.
      void dispatch(enableReminder()).then(() => setWasRequested(true));
    } else {
      dispatch(changePreferences({ reminderOn: false }));
    }
  }

  return {
    isActive,
    /** The user wants the reminder, and the system does not allow it. */
    isBlocked: permission === 'denied' && (reminderOn || wasRequested),
    reminderTime,
    setReminderOn,
    setReminderTime: (time: string) => dispatch(changePreferences({ reminderTime: time })),
  };
}
