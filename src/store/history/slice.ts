import { createSlice } from '@reduxjs/toolkit';
import orderBy from 'lodash/orderBy';
import unionBy from 'lodash/unionBy';

import { api, type HistoryEntry } from '@/api/generated';
import { MAX_CACHED_HISTORY_ENTRY_COUNT } from '@/constants/limits';

import { expireFilmData } from '../films/slice';
import { clearUserData, startAccountSession } from '../session/actions';

interface HistoryState {
  entries: HistoryEntry[];
  /** When the first of `entries` was downloaded. */
  downloadedAt: string | null;
}

const initialState: HistoryState = { entries: [], downloadedAt: null };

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
      .addCase(expireFilmData, (state, { payload }) =>
        state.downloadedAt !== null && state.downloadedAt < payload.fetchedBefore
          ? initialState
          : state,
      )
      .addMatcher(api.endpoints.listNightlySets.matchFulfilled, (state, { payload, meta }) => {
        state.downloadedAt ??= new Date(meta.fulfilledTimeStamp).toISOString();
        const entries = mergeHistoryEntries(payload.entries, state.entries);
        state.entries = entries.slice(0, MAX_CACHED_HISTORY_ENTRY_COUNT);
      }),
  selectors: {
    selectDownloadedEntries: state => state.entries,
  },
});

export const { selectDownloadedEntries } = historySlice.selectors;
