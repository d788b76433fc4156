import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { api, type FilmSummary, type SavedFilm, type SavedFilmChange } from '@/api/generated';

import { expireFilmData } from '../films/slice';
import { clearUserData, resetGuestSession, startAccountSession } from '../session/actions';
import { applySyncExchange, type FilmListState, restartListSync } from '../sync/filmList';

export type SaveSource = SavedFilmChange['source'];

/** Carries what its row shows, so that the list does not depend on the bounded film cache. */
export type SavedFilmRecord = SavedFilmChange & { film: FilmSummary; isDirty: boolean };

interface SavedFilmsState extends FilmListState<SavedFilmRecord> {
  /** When the list was last downloaded from cursor 0: the age of its oldest film summary. */
  downloadedAt: string | null;
}

const initialState: SavedFilmsState = { byFilmId: {}, cursor: 0, downloadedAt: null };

export function getSavedFilmChange(savedFilm: SavedFilmChange): SavedFilmChange {
  const { filmId, source, savedAt, watched, updatedAt, deletedAt } = savedFilm;
  return { filmId, source, savedAt, watched, updatedAt, deletedAt };
}

function createCleanRecord(savedFilm: SavedFilm): SavedFilmRecord {
  return { ...getSavedFilmChange(savedFilm), film: savedFilm.film, isDirty: false };
}

export const savedFilmsSlice = createSlice({
  name: 'savedFilms',
  initialState,
  reducers: {
    storeSavedFilmChange(state, { payload }: PayloadAction<Omit<SavedFilmRecord, 'isDirty'>>) {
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
        restartListSync(state, payload.retainedChanges.savedFilms);
      })
      .addCase(expireFilmData, (state, { payload }) => {
        if (state.downloadedAt !== null && state.downloadedAt < payload.fetchedBefore) {
          state.cursor = 0;
        }
      })
      .addMatcher(api.endpoints.syncSavedFilms.matchFulfilled, (state, { payload, meta }) => {
        const request = meta.arg.originalArgs.body;
        applySyncExchange(state, {
          sentChanges: request.changes,
          rejections: payload.rejections,
          serverRecords: payload.changes.map(createCleanRecord),
          cursor: payload.cursor,
        });
        if (request.cursor === 0) {
          state.downloadedAt = payload.serverTime;
        }
      }),
  selectors: {
    selectSavedFilmRecords: state => state.byFilmId,
    selectSavedFilmRecord: (state, filmId: number) => state.byFilmId[filmId],
    selectIsFilmSaved: (state, filmId: number) => state.byFilmId[filmId]?.deletedAt === null,
  },
});

export const { storeSavedFilmChange } = savedFilmsSlice.actions;
export const { selectSavedFilmRecords, selectSavedFilmRecord, selectIsFilmSaved } =
  savedFilmsSlice.selectors;

// Runs on every change to the list. Without a JIT, lodash's `orderBy` takes four times as long.
function compareNewestFirst(first: SavedFilmRecord, second: SavedFilmRecord): number {
  if (first.savedAt === second.savedAt) {
    return 0;
  }
  return first.savedAt > second.savedAt ? -1 : 1;
}

export const selectSavedFilms = createSelector([selectSavedFilmRecords], byFilmId =>
  Object.values(byFilmId)
    .filter(record => record.deletedAt === null)
    .sort(compareNewestFirst),
);
