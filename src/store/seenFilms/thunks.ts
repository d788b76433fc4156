import without from 'lodash/without';

import type { NightlySetView } from '../nightlySets/selectors';
import { getPlayableSet, updateSet } from '../nightlySets/thunks';
import { selectIsFilmSaved } from '../savedFilms/slice';
import { createUpdatedAt } from '../sync/updatedAt';
import type { AppThunk } from '../types';
import { selectIsFilmSeen } from './selectors';
import { selectSeenFilmRecord, storeSeenFilmChange } from './slice';

interface SeenFilmReplacement {
  dateKey: string;
  seenFilmId: number;
  /** Undefined if the film stayed in the set: picks had started, or no alternate was left. */
  alternateFilmId: number | undefined;
}

export const setFilmSeen =
  (filmId: number, isSeen: boolean): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    const updatedAt = createUpdatedAt(state, selectSeenFilmRecord(state, filmId)?.updatedAt);
    dispatch(storeSeenFilmChange({ filmId, updatedAt, deletedAt: isSeen ? null : updatedAt }));
  };

function replaceFilmId(filmIds: number[], oldFilmId: number, newFilmId: number): number[] {
  return filmIds.map(filmId => (filmId === oldFilmId ? newFilmId : filmId));
}

/** Returns the set of `dateKey` if it has no picks and still offers `filmId`. */
const getPendingSetWithFilm =
  (dateKey: string, filmId: number): AppThunk<NightlySetView | undefined> =>
  dispatch => {
    const nightlySet = dispatch(getPlayableSet(dateKey));
    const hasFilm = nightlySet?.films.some(film => film.tmdbId === filmId);
    return nightlySet?.state === 'pending' && hasFilm ? nightlySet : undefined;
  };

/** Records the film as seen and, before the first pick, replaces it with the next alternate. */
export const replaceSeenFilm =
  (dateKey: string, seenFilmId: number): AppThunk<SeenFilmReplacement> =>
  (dispatch, getState) => {
    dispatch(setFilmSeen(seenFilmId, true));

    const nightlySet = dispatch(getPendingSetWithFilm(dateKey, seenFilmId));
    const state = getState();
    const alternateFilmId = nightlySet?.alternateFilms
      .map(film => film.tmdbId)
      .find(filmId => !selectIsFilmSeen(state, filmId) && !selectIsFilmSaved(state, filmId));
    if (alternateFilmId !== undefined) {
      dispatch(
        updateSet(dateKey, record => ({
          filmIds: replaceFilmId(record.filmIds, seenFilmId, alternateFilmId),
          alternateFilmIds: without(record.alternateFilmIds, alternateFilmId),
        })),
      );
    }
    return { dateKey, seenFilmId, alternateFilmId };
  };

export const undoSeenFilmReplacement =
  ({ dateKey, seenFilmId, alternateFilmId }: SeenFilmReplacement): AppThunk =>
  dispatch => {
    dispatch(setFilmSeen(seenFilmId, false));

    if (
      alternateFilmId !== undefined &&
      dispatch(getPendingSetWithFilm(dateKey, alternateFilmId))
    ) {
      dispatch(
        updateSet(dateKey, record => ({
          filmIds: replaceFilmId(record.filmIds, alternateFilmId, seenFilmId),
          alternateFilmIds: [alternateFilmId, ...record.alternateFilmIds],
        })),
      );
    }
  };
