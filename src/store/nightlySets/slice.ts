import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { api } from '@/api/generated';
import { MAX_CACHED_NIGHTLY_SET_COUNT } from '@/constants/limits';

import { clearUserData, resetGuestSession, startAccountSession } from '../session/actions';
import { createSetRecord, type NightlySetRecord } from './record';

interface NightlySetsState {
  byDateKey: Record<string, NightlySetRecord>;
}

const initialState: NightlySetsState = { byDateKey: {} };

const { getOrCreateNightlySet, storeProgress } = api.endpoints;

function markSetsDirty(state: NightlySetsState): void {
  for (const record of Object.values(state.byDateKey)) {
    record.isDirty = true;
  }
}

function removeSetIfClean(state: NightlySetsState, dateKey: string): void {
  if (!state.byDateKey[dateKey]?.isDirty) {
    delete state.byDateKey[dateKey];
  }
}

function evictOldSets(state: NightlySetsState): void {
  const dateKeys = Object.keys(state.byDateKey).sort().reverse();
  for (const dateKey of dateKeys.slice(MAX_CACHED_NIGHTLY_SET_COUNT)) {
    removeSetIfClean(state, dateKey);
  }
}

export const nightlySetsSlice = createSlice({
  name: 'nightlySets',
  initialState,
  reducers: {
    storeSetChange(state, { payload }: PayloadAction<NightlySetRecord>) {
      state.byDateKey[payload.dateKey] = { ...payload, isDirty: true };
    },
    /** The server refused the set's progress, so the next pull replaces it. */
    discardSetChange(state, { payload: refusedRecord }: PayloadAction<NightlySetRecord>) {
      const record = state.byDateKey[refusedRecord.dateKey];
      if (record?.updatedAt === refusedRecord.updatedAt) {
        record.isDirty = false;
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(clearUserData, () => initialState)
      .addCase(resetGuestSession, markSetsDirty)
      .addCase(startAccountSession, (state, { payload }) => {
        markSetsDirty(state);
        for (const record of payload.retainedChanges.nightlySets ?? []) {
          state.byDateKey[record.dateKey] = record;
        }
      })
      .addMatcher(getOrCreateNightlySet.matchFulfilled, (state, { payload }) => {
        if (!state.byDateKey[payload.dateKey]?.isDirty) {
          state.byDateKey[payload.dateKey] = createSetRecord(payload);
        }
        evictOldSets(state);
      })
      .addMatcher(getOrCreateNightlySet.matchRejected, (state, { payload, meta }) => {
        if (payload?.code === 'no_matching_films') {
          removeSetIfClean(state, meta.arg.originalArgs.dateKey);
        }
      })
      .addMatcher(storeProgress.matchFulfilled, (state, { payload, meta }) => {
        // A set that changed again while the request was in flight stays dirty.
        if (state.byDateKey[payload.dateKey]?.updatedAt === meta.arg.originalArgs.body.updatedAt) {
          state.byDateKey[payload.dateKey] = createSetRecord(payload);
        }
      }),
  selectors: {
    selectSetRecords: state => state.byDateKey,
    selectSetRecord: (state, dateKey: string) => state.byDateKey[dateKey],
  },
});

export const { storeSetChange, discardSetChange } = nightlySetsSlice.actions;
export const { selectSetRecords, selectSetRecord } = nightlySetsSlice.selectors;
