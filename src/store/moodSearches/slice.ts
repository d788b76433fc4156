import { createSlice } from '@reduxjs/toolkit';
import remove from 'lodash/remove';
import uniqBy from 'lodash/uniqBy';

import { api, type MoodSearch, type SearchQuota } from '@/api/generated';
import { MAX_PAST_SEARCH_COUNT } from '@/constants/limits';

import { expireFilmData } from '../films/slice';
import { clearUserData } from '../session/actions';

interface MoodSearchesState {
  /** Newest first. */
  searches: MoodSearch[];
  quota: SearchQuota | null;
}

const initialState: MoodSearchesState = { searches: [], quota: null };

export const moodSearchesSlice = createSlice({
  name: 'moodSearches',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(clearUserData, () => initialState)
      .addCase(expireFilmData, (state, { payload }) => {
        remove(state.searches, search => search.createdAt < payload.fetchedBefore);
      })
      .addMatcher(api.endpoints.listMoodSearches.matchFulfilled, (_state, { payload }) => payload)
      .addMatcher(api.endpoints.createMoodSearch.matchFulfilled, (state, { payload }) => {
        state.quota = payload.quota;
        if (payload.search.films.length > 0) {
          const searches = uniqBy([payload.search, ...state.searches], 'id');
          state.searches = searches.slice(0, MAX_PAST_SEARCH_COUNT);
        }
      }),
  selectors: {
    selectPastSearches: state => state.searches,
    selectSearchQuota: state => state.quota,
  },
});

export const { selectPastSearches, selectSearchQuota } = moodSearchesSlice.selectors;
