import { createSelector } from '@reduxjs/toolkit';

import { getNextReminderTime } from '@/utils/reminderTime';

import { selectLocalTime } from '../clock/slice';
import { selectReminderPermission } from '../device/slice';
import { selectIsCurrentSetPending } from '../nightlySets/selectors';
import { selectPreferences } from '../preferences/slice';
import type { RootState } from '../types';

/** `reminderOn` is the account's choice; a missing permission turns it off on this phone only. */
export const selectIsReminderActive = (state: RootState) =>
  selectPreferences(state).reminderOn && selectReminderPermission(state) === 'granted';

const selectReminderTime = (state: RootState) => selectPreferences(state).reminderTime;

export const selectNextReminderTime = createSelector(
  [selectIsReminderActive, selectLocalTime, selectReminderTime, selectIsCurrentSetPending],
  (isActive, localTime, reminderTime, isCurrentSetPending) =>
    isActive ? getNextReminderTime(localTime, reminderTime, isCurrentSetPending) : null,
);
