import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DateTime } from 'luxon';

import { getDeviceTimeZone } from '@/services/deviceLocale';
import { getDateKey, getNextSetTime, isDaytime } from '@/utils/dateKey';

interface ClockState {
  timeMs: number;
  timeZone: string;
}

function readDeviceClock(): ClockState {
  return { timeMs: Date.now(), timeZone: getDeviceTimeZone() };
}

/**
 * The time that selectors see. It advances on resume and on each local hour, which covers every
 * boundary in the app: midnight, 05:00 and 17:00. Countdowns keep their own ticking time.
 */
export const clockSlice = createSlice({
  name: 'clock',
  initialState: readDeviceClock,
  reducers: {
    refreshClock: {
      prepare: () => ({ payload: readDeviceClock() }),
      reducer: (_state, action: PayloadAction<ClockState>) => action.payload,
    },
  },
  selectors: {
    selectTimeZone: state => state.timeZone,
  },
});

export const { refreshClock } = clockSlice.actions;
export const { selectTimeZone } = clockSlice.selectors;

export const selectLocalTime = createSelector([clockSlice.selectSlice], ({ timeMs, timeZone }) =>
  DateTime.fromMillis(timeMs, { zone: timeZone }),
);
export const selectDateKey = createSelector([selectLocalTime], getDateKey);
export const selectIsDaytime = createSelector([selectLocalTime], isDaytime);
export const selectNextSetTimeMs = createSelector([selectLocalTime], localTime =>
  getNextSetTime(localTime).toMillis(),
);
export const selectNextHourMs = createSelector([selectLocalTime], localTime =>
  localTime.startOf('hour').plus({ hours: 1 }).toMillis(),
);
