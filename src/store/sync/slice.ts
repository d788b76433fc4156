import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiErrorCode } from '@/api/errors';

import { clearUserData } from '../session/actions';

interface SyncState {
  /** True from `requestRefresh` until its first attempt ends. Background retries leave it false. */
  isRefreshing: boolean;
  /** Why the last attempt failed, or null if it succeeded. */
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
    finishRefresh: (_state, action: PayloadAction<ApiErrorCode | null>) => ({
      isRefreshing: false,
      refreshErrorCode: action.payload,
    }),
  },
  extraReducers: builder => builder.addCase(clearUserData, () => initialState),
  selectors: {
    selectIsRefreshing: state => state.isRefreshing,
    selectRefreshErrorCode: state => state.refreshErrorCode,
  },
});

export const { requestRefresh, finishRefresh } = syncSlice.actions;
export const { selectIsRefreshing, selectRefreshErrorCode } = syncSlice.selectors;
