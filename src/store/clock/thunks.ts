import type { AppThunk } from '../types';
import { refreshClock, selectNextHourMs } from './slice';

export const refreshClockIfDue = (): AppThunk => (dispatch, getState) => {
  if (Date.now() >= selectNextHourMs(getState())) {
    dispatch(refreshClock());
  }
};
