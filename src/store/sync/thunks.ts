import { rethrowUnlessPermanent, toApiError } from '@/api/errors';
import { awaitAll } from '@/utils/awaitAll';

import { pullEntitlement, pushReceipt } from '../entitlement/sync';
import { pullCurrentSet, pushSets } from '../nightlySets/sync';
import { pullPreferences, pushPreferences } from '../preferences/sync';
import { savedFilmList } from '../savedFilms/sync';
import { seenFilmList } from '../seenFilms/sync';
import { ensureSession } from '../session/thunks';
import type { AsyncAppThunk } from '../types';
import { finishRefresh, setRefreshErrorCode } from './slice';
import { pullFilmList, pushFilmList } from './syncFilmList';

/** Runs a step that tonight's set waits for, and tells Tonight as soon as it fails. */
const runRefreshStep =
  (step: AsyncAppThunk): AsyncAppThunk =>
  async dispatch => {
    try {
      await dispatch(step);
    } catch (error) {
      dispatch(setRefreshErrorCode(toApiError(error).code));
      throw error;
    }
  };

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
    // A refused set must not end the retries of the other requests.
    dispatch(runRefreshStep(pullCurrentSet())).catch(rethrowUnlessPermanent),
    dispatch(pullPreferences()),
    dispatch(pullFilmList(savedFilmList)),
    dispatch(pullFilmList(seenFilmList)),
    dispatch(pullEntitlement()),
  ]);

export const syncPendingChanges = (): AsyncAppThunk => async dispatch => {
  await dispatch(ensureSession());
  await dispatch(pushDirtyRecords());
};

/** Pushes first, so that a new set reflects offline changes. A failed push does not block the pull. */
export const refreshFromServer = (): AsyncAppThunk => async dispatch => {
  try {
    await dispatch(runRefreshStep(ensureSession()));
    await dispatch(runRefreshStep(pushDirtyRecords())).finally(() => dispatch(pullServerState()));
  } finally {
    dispatch(finishRefresh());
  }
};
