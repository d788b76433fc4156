import { createSlice } from '@reduxjs/toolkit';
import remove from 'lodash/remove';

import { api, type Provider, type ProviderList } from '@/api/generated';
import { MAX_CACHED_PROVIDER_LIST_COUNT } from '@/constants/limits';

import { expireFilmData } from '../films/slice';
import { clearUserData } from '../session/actions';

interface ProvidersState {
  /** Most recently fetched first. */
  lists: ProviderList[];
  /** The streaming services of the country that was last requested. */
  directory: { country: string; providers: Provider[] } | null;
}

const initialState: ProvidersState = { lists: [], directory: null };

export const providersSlice = createSlice({
  name: 'providers',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(clearUserData, () => initialState)
      .addCase(expireFilmData, (state, { payload }) => {
        remove(state.lists, list => list.fetchedAt < payload.fetchedBefore);
      })
      .addMatcher(api.endpoints.getProviderList.matchFulfilled, (state, { payload }) => {
        remove(state.lists, { filmId: payload.filmId, country: payload.country });
        state.lists = [payload, ...state.lists].slice(0, MAX_CACHED_PROVIDER_LIST_COUNT);
      })
      .addMatcher(api.endpoints.listProviders.matchFulfilled, (state, { payload, meta }) => {
        state.directory = { country: meta.arg.originalArgs.country, providers: payload.providers };
      }),
  selectors: {
    selectProviderList: (state, filmId: number, country: string | null) =>
      state.lists.find(list => list.filmId === filmId && list.country === country),
    selectProviders: (state, country: string | null) =>
      state.directory?.country === country ? state.directory.providers : undefined,
  },
});

export const { selectProviderList, selectProviders } = providersSlice.selectors;
