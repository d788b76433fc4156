import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import difference from 'lodash/difference';

import { api, type Film } from '@/api/generated';
import { MAX_CACHED_FILM_COUNT } from '@/constants/limits';

import { clearUserData } from '../session/actions';

interface FilmsState {
  byId: Record<number, Film>;
  /** Least recently stored first, which is the order of eviction. */
  filmIds: number[];
}

const initialState: FilmsState = { byId: {}, filmIds: [] };

const { getFilm, getOrCreateNightlySet, storeProgress } = api.endpoints;

function storeFilms(state: FilmsState, films: readonly Film[]): void {
  // Every progress response repeats the set's films; skipping them avoids rewriting the cache.
  const newFilms = films.filter(film => state.byId[film.tmdbId]?.fetchedAt !== film.fetchedAt);
  for (const film of newFilms) {
    state.byId[film.tmdbId] = film;
    state.filmIds = [...difference(state.filmIds, [film.tmdbId]), film.tmdbId];
  }
}

function removeFilms(state: FilmsState, filmIds: readonly number[]): void {
  for (const filmId of filmIds) {
    delete state.byId[filmId];
    state.filmIds = difference(state.filmIds, [filmId]);
  }
}

export const filmsSlice = createSlice({
  name: 'films',
  initialState,
  reducers: {
    evictExcessFilms(state, action: PayloadAction<{ protectedFilmIds: number[] }>) {
      const excessCount = Math.max(0, state.filmIds.length - MAX_CACHED_FILM_COUNT);
      const evictableFilmIds = difference(state.filmIds, action.payload.protectedFilmIds);
      removeFilms(state, evictableFilmIds.slice(0, excessCount));
    },
    /** Every slice that holds TMDB data handles this action. */
    expireFilmData(state, action: PayloadAction<{ fetchedBefore: string }>) {
      const expiredFilmIds = Object.values(state.byId)
        .filter(film => film.fetchedAt < action.payload.fetchedBefore)
        .map(film => film.tmdbId);
      removeFilms(state, expiredFilmIds);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(clearUserData, () => initialState)
      .addMatcher(getFilm.matchFulfilled, (state, { payload }) => {
        storeFilms(state, [payload]);
      })
      .addMatcher(
        isAnyOf(getOrCreateNightlySet.matchFulfilled, storeProgress.matchFulfilled),
        (state, { payload }) => {
          storeFilms(state, payload.films);
        },
      ),
  selectors: {
    selectFilmsById: state => state.byId,
    selectFilm: (state, filmId: number) => state.byId[filmId],
    selectCachedFilmCount: state => state.filmIds.length,
  },
});

export const { evictExcessFilms, expireFilmData } = filmsSlice.actions;
export const { selectFilmsById, selectFilm, selectCachedFilmCount } = filmsSlice.selectors;
