import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiErrorCode } from '@/api/errors';
import { api } from '@/api/generated';

import { clearUserData } from '../session/actions';

interface SyncState {
  /** True from `requestRefresh` until its first attempt ends. Background retries leave it false. */
  isRefreshing: boolean;
  /** Why the current set could not be loaded, or null once it has been. */
  refreshErrorCode: ApiErrorCode | null;
}

const initialState: SyncState = { isRefreshing: false, refreshErrorCode: null };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    /** The user pulled to refresh or tapped Retry. */
    requestRefresh(state) {
      state.isRefreshing = true;
    },
    finishRefresh(state) {
      state.isRefreshing = false;
    },
    setRefreshErrorCode(state, action: PayloadAction<ApiErrorCode>) {
      state.refreshErrorCode = action.payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(clearUserData, () => initialState)
      .addMatcher(api.endpoints.getOrCreateNightlySet.matchFulfilled, state => {
        state.refreshErrorCode = null;
      }),
  selectors: {
    selectIsRefreshing: state => state.isRefreshing,
    selectRefreshErrorCode: state => state.refreshErrorCode,
  },
});

export const { requestRefresh, finishRefresh, setRefreshErrorCode } = syncSlice.actions;
export const { selectIsRefreshing, selectRefreshErrorCode } = syncSlice.selectors;
