import { toApiError } from '@/api/errors';
import { awaitAll } from '@/utils/awaitAll';

import { pullEntitlement, pushReceipt } from '../entitlement/sync';
import { pullCurrentSet, pushSets } from '../nightlySets/sync';
import { pullPreferences, pushPreferences } from '../preferences/sync';
import { savedFilmList } from '../savedFilms/sync';
import { seenFilmList } from '../seenFilms/sync';
import { selectIsOnboarded } from '../session/slice';
import { ensureSession } from '../session/thunks';
import type { AsyncAppThunk } from '../types';
import { finishRefresh } from './slice';
import { pullFilmList, pushFilmList } from './syncFilmList';

const runInSession =
  (task: () => Promise<void>): AsyncAppThunk =>
  (dispatch, getState, { syncMutex }) =>
    syncMutex.runExclusive(async () => {
      if (selectIsOnboarded(getState())) {
        await dispatch(ensureSession());
        await task();
      }
    });

/** Sends no request when nothing is dirty. */
const pushDirtyRecords = (): AsyncAppThunk => dispatch =>
  awaitAll([
    // Preferences precede sets, because the server rebuilds a set that they did not shape.
    dispatch(pushPreferences()).finally(() => dispatch(pushSets())),
    dispatch(pushFilmList(savedFilmList)),
    dispatch(pushFilmList(seenFilmList)),
    dispatch(pushReceipt()),
  ]);

const pullServerState = (): AsyncAppThunk => dispatch =>
  awaitAll([
    // First, so that Tonight is told this request's error rather than another's.
    dispatch(pullCurrentSet()),
    dispatch(pullPreferences()),
    dispatch(pullFilmList(savedFilmList)),
    dispatch(pullFilmList(seenFilmList)),
    dispatch(pullEntitlement()),
  ]);

export const syncPendingChanges = (): AsyncAppThunk => dispatch =>
  dispatch(runInSession(() => dispatch(pushDirtyRecords())));

/** Pushes first, so that a new set reflects offline changes. A failed push does not block the pull. */
export const refreshFromServer = (): AsyncAppThunk => async dispatch => {
  try {
    await dispatch(
      runInSession(() => dispatch(pushDirtyRecords()).finally(() => dispatch(pullServerState()))),
    );
    dispatch(finishRefresh(null));
  } catch (error) {
    dispatch(finishRefresh(toApiError(error).code));
    throw error;
  }
};
