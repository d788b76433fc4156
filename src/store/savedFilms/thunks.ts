import type { FilmSummary } from '@/api/generated';
import { MAX_SAVED_FILM_COUNT } from '@/constants/limits';

import { showSnackbar } from '../snackbar/slice';
import { createUpdatedAt } from '../sync/updatedAt';
import type { AppThunk } from '../types';
import {
  type SavedFilmRecord,
  type SaveSource,
  selectIsFilmSaved,
  selectSavedFilmRecord,
  selectSavedFilms,
  storeSavedFilmChange,
} from './slice';

export const SAVED_LIST_FULL_MESSAGE = 'Your list is full. Remove a film to save another.';

export const saveFilm =
  (film: FilmSummary, source: SaveSource): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    const { tmdbId, title, year, runtime, voteAverage, posterPath } = film;
    if (selectIsFilmSaved(state, tmdbId)) {
      return;
    }
    if (selectSavedFilms(state).length >= MAX_SAVED_FILM_COUNT) {
      dispatch(showSnackbar(SAVED_LIST_FULL_MESSAGE));
      return;
    }
    const updatedAt = createUpdatedAt(state, selectSavedFilmRecord(state, tmdbId)?.updatedAt);
    dispatch(
      storeSavedFilmChange({
        filmId: tmdbId,
        // Callers often pass a whole Film, whose overview would not fit 5,000 times in one key.
        film: { tmdbId, title, year, runtime, voteAverage, posterPath },
        source,
        savedAt: updatedAt,
        watched: false,
        updatedAt,
        deletedAt: null,
      }),
    );
  };

const updateSavedFilm =
  (filmId: number, getChanges: (updatedAt: string) => Partial<SavedFilmRecord>): AppThunk =>
  (dispatch, getState) => {
    const record = selectSavedFilmRecord(getState(), filmId);
    if (record?.deletedAt === null) {
      const updatedAt = createUpdatedAt(getState(), record.updatedAt);
      dispatch(storeSavedFilmChange({ ...record, ...getChanges(updatedAt), updatedAt }));
    }
  };

export const setFilmWatched = (filmId: number, watched: boolean) =>
  updateSavedFilm(filmId, () => ({ watched }));

export const unsaveFilm = (filmId: number) =>
  updateSavedFilm(filmId, updatedAt => ({ deletedAt: updatedAt }));

/** Undoes `unsaveFilm`. Takes the whole record, which a sync may have removed by then. */
export const restoreSavedFilm =
  (record: SavedFilmRecord): AppThunk =>
  (dispatch, getState) => {
    const latestRecord = selectSavedFilmRecord(getState(), record.filmId) ?? record;
    const updatedAt = createUpdatedAt(getState(), latestRecord.updatedAt);
    dispatch(storeSavedFilmChange({ ...record, updatedAt }));
  };
