import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { api, type SeenFilm } from '@/api/generated';

import { clearUserData, resetGuestSession, startAccountSession } from '../session/actions';
import { applySyncExchange, type FilmListState, restartListSync } from '../sync/filmList';

export type SeenFilmRecord = SeenFilm & { isDirty: boolean };

const initialState: FilmListState<SeenFilmRecord> = { byFilmId: {}, cursor: 0 };

export const seenFilmsSlice = createSlice({
  name: 'seenFilms',
  initialState,
  reducers: {
    storeSeenFilmChange(state, { payload }: PayloadAction<SeenFilm>) {
      state.byFilmId[payload.filmId] = { ...payload, isDirty: true };
    },
  },
  extraReducers: builder =>
    builder
      .addCase(clearUserData, () => initialState)
      .addCase(resetGuestSession, state => {
        restartListSync(state);
      })
      .addCase(startAccountSession, (state, { payload }) => {
        restartListSync(state, payload.retainedChanges.seenFilms);
      })
      .addMatcher(api.endpoints.syncSeenFilms.matchFulfilled, (state, { payload, meta }) => {
        applySyncExchange<SeenFilmRecord>(state, {
          sentChanges: meta.arg.originalArgs.body.changes,
          rejections: payload.rejections,
          serverRecords: payload.changes.map(seenFilm => ({ ...seenFilm, isDirty: false })),
          cursor: payload.cursor,
        });
      }),
  selectors: {
    selectSeenFilmRecord: (state, filmId: number) => state.byFilmId[filmId],
  },
});

export const { storeSeenFilmChange } = seenFilmsSlice.actions;
export const { selectSeenFilmRecord } = seenFilmsSlice.selectors;
