import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import {
  clearUserData,
  resetGuestSession,
  startAccountSession,
  startGuestSession,
} from './actions';

interface SessionState {
  isOnboarded: boolean;
  /** Null until the first sync has created a guest. */
  userId: string | null;
  /** Null for a guest. */
  email: string | null;
  /** Server time minus device time, as of the last sync. */
  serverOffsetMs: number;
}

const initialState: SessionState = {
  isOnboarded: false,
  userId: null,
  email: null,
  serverOffsetMs: 0,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    completeOnboarding(state) {
      state.isOnboarded = true;
    },
    setServerOffset(state, action: PayloadAction<number>) {
      state.serverOffsetMs = action.payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(clearUserData, () => initialState)
      .addCase(resetGuestSession, state => {
        state.userId = null;
      })
      .addMatcher(isAnyOf(startGuestSession, startAccountSession), (state, { payload }) => {
        state.isOnboarded = true;
        state.userId = payload.user.id;
        state.email = payload.user.email;
      }),
  selectors: {
    selectIsOnboarded: state => state.isOnboarded,
    selectUserId: state => state.userId,
    selectEmail: state => state.email,
    selectIsSignedIn: state => state.email !== null,
    selectServerOffsetMs: state => state.serverOffsetMs,
  },
});

export const { completeOnboarding, setServerOffset } = sessionSlice.actions;
export const {
  selectIsOnboarded,
  selectUserId,
  selectEmail,
  selectIsSignedIn,
  selectServerOffsetMs,
} = sessionSlice.selectors;
