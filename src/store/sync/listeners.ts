import { isAnyOf, type ListenerEffectAPI } from '@reduxjs/toolkit';
import { backOff, type BackoffOptions } from 'exponential-backoff';

import { isPermanentError } from '@/api/errors';
import { api } from '@/api/generated';

import { selectDateKey } from '../clock/slice';
import { receiveStoreEntitlement } from '../entitlement/slice';
import { activateApp } from '../lifecycle';
import { storeSetChange } from '../nightlySets/slice';
import { changePreferences } from '../preferences/slice';
import { storeSavedFilmChange } from '../savedFilms/slice';
import { storeSeenFilmChange } from '../seenFilms/slice';
import { resetGuestSession, startAccountSession } from '../session/actions';
import { completeOnboarding } from '../session/slice';
import type { AppDispatch, AsyncAppThunk, RootState, StartListening } from '../types';
import { requestRefresh } from './slice';
import { refreshFromServer, syncPendingChanges } from './thunks';

const BACKOFF_OPTIONS: BackoffOptions = {
  startingDelay: 2_000,
  maxDelay: 60_000,
  numOfAttempts: Infinity,
  // Every phone in a time zone syncs at 17:00, so their retries must not align.
  jitter: 'full',
};

const isLocalChange = isAnyOf(
  storeSetChange,
  storeSavedFilmChange,
  storeSeenFilmChange,
  receiveStoreEntitlement,
);

const isRefreshTrigger = isAnyOf(
  activateApp,
  api.internalActions.onOnline,
  requestRefresh,
  completeOnboarding,
  startAccountSession,
  resetGuestSession,
  // A changed preference can rebuild tonight's set.
  changePreferences,
);

/** Repeats `syncThunk` until it succeeds, is refused, or a newer trigger takes over. */
async function syncWithBackoff(
  syncThunk: AsyncAppThunk,
  { cancelActiveListeners, dispatch, signal }: ListenerEffectAPI<RootState, AppDispatch>,
): Promise<void> {
  cancelActiveListeners();
  await backOff(async () => {
    if (signal.aborted) {
      return;
    }
    await dispatch(syncThunk).catch((error: unknown) => {
      if (!signal.aborted && !isPermanentError(error)) {
        throw error;
      }
    });
  }, BACKOFF_OPTIONS);
}

export function addSyncListeners(startListening: StartListening): void {
  startListening({
    matcher: isLocalChange,
    effect: (_action, listenerApi) => syncWithBackoff(syncPendingChanges(), listenerApi),
  });

  startListening({
    predicate: (action, state, previousState) =>
      isRefreshTrigger(action) || selectDateKey(state) !== selectDateKey(previousState),
    effect: (_action, listenerApi) => syncWithBackoff(refreshFromServer(), listenerApi),
  });
}
