import { setReminderPermission } from '../device/slice';
import { changePreferences } from '../preferences/slice';
import type { AsyncAppThunk } from '../types';

export const enableReminder =
  (): AsyncAppThunk =>
  async (dispatch, _getState, { services }) => {
    const permission = await services.reminders.requestPermission();
    dispatch(setReminderPermission(permission));
    if (permission === 'granted') {
      dispatch(changePreferences({ reminderOn: true }));
    }
  };
