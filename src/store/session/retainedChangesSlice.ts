import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { startAccountSession, type UnsyncedChanges } from './actions';

interface RetainedChangesState {
  byUserId: Record<string, UnsyncedChanges>;
}

const initialState: RetainedChangesState = { byUserId: {} };

/** Holds a signed-out account's unsynced changes until that same account signs in again. */
export const retainedChangesSlice = createSlice({
  name: 'retainedChanges',
  initialState,
  reducers: {
    retainChanges(state, action: PayloadAction<{ userId: string; changes: UnsyncedChanges }>) {
      state.byUserId[action.payload.userId] = action.payload.changes;
    },
  },
  extraReducers: builder =>
    builder.addCase(startAccountSession, (state, { payload }) => {
      delete state.byUserId[payload.user.id];
    }),
  selectors: {
    selectRetainedChanges: (state, userId: string) => state.byUserId[userId],
  },
});

export const { retainChanges } = retainedChangesSlice.actions;
export const { selectRetainedChanges } = retainedChangesSlice.selectors;
