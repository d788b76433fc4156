import { createSlice } from '@reduxjs/toolkit';
import orderBy from 'lodash/orderBy';
import unionBy from 'lodash/unionBy';

import { api, type HistoryEntry } from '@/api/generated';
import { MAX_CACHED_HISTORY_ENTRY_COUNT } from '@/constants/limits';

import { clearUserData, startAccountSession } from '../session/actions';

interface HistoryState {
  entries: HistoryEntry[];
}

const initialState: HistoryState = { entries: [] };

/** Returns one entry per night, newest first. `preferredEntries` win over `otherEntries`. */
export function mergeHistoryEntries(
  preferredEntries: readonly HistoryEntry[],
  otherEntries: readonly HistoryEntry[],
): HistoryEntry[] {
  return orderBy(unionBy(preferredEntries, otherEntries, 'dateKey'), 'dateKey', 'desc');
}

export const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(clearUserData, () => initialState)
      .addCase(startAccountSession, () => initialState)
      .addMatcher(api.endpoints.listNightlySets.matchFulfilled, (state, { payload }) => {
        const entries = mergeHistoryEntries(payload.entries, state.entries);
        state.entries = entries.slice(0, MAX_CACHED_HISTORY_ENTRY_COUNT);
      }),
  selectors: {
    selectDownloadedEntries: state => state.entries,
  },
});

export const { selectDownloadedEntries } = historySlice.selectors;
