import { refreshClock } from '../clock/slice';
import { setReminderPermission } from '../device/slice';
import { activateApp } from '../lifecycle';
import type { StartListening } from '../types';
import { selectNextReminderTime } from './selectors';

export function addReminderListeners(startListening: StartListening): void {
  // The permission can be revoked in system settings while the app is closed.
  startListening({
    actionCreator: activateApp,
    effect: async (_action, { dispatch, extra }) => {
      dispatch(setReminderPermission(await extra.services.reminders.getPermission()));
    },
  });

  startListening({
    predicate: (action, state, previousState) =>
      setReminderPermission.match(action) ||
      // Rescheduling on the hourly tick would cancel a 19:00 reminder just as it falls due.
      (!refreshClock.match(action) &&
        selectNextReminderTime(state) !== selectNextReminderTime(previousState)),
    effect: async (_action, { getState, extra }) => {
      const { reminders } = extra.services;
      const nextReminderTime = selectNextReminderTime(getState());
      await (nextReminderTime ? reminders.schedule(nextReminderTime) : reminders.cancel());
    },
  });
}
