import { isAnyOf, type ListenerEffectAPI } from '@reduxjs/toolkit';
import { backOff, type BackoffOptions } from 'exponential-backoff';

import { rethrowUnlessPermanent } from '@/api/errors';
import { api } from '@/api/generated';

import { selectDateKey } from '../clock/slice';
import { receiveStoreEntitlement } from '../entitlement/slice';
import { activateApp } from '../lifecycle';
import { storeSetChange } from '../nightlySets/slice';
import { changePreferences } from '../preferences/slice';
import { storeSavedFilmChange } from '../savedFilms/slice';
import { storeSeenFilmChange } from '../seenFilms/slice';
import { resetGuestSession, startAccountSession } from '../session/actions';
import { completeOnboarding, selectIsOnboarded } from '../session/slice';
import type {
  AppDispatch,
  AsyncAppThunk,
  RootState,
  StartListening,
  ThunkDependencies,
} from '../types';
import { requestRefresh } from './slice';
import { refreshFromServer, syncPendingChanges } from './thunks';

const BACKOFF_OPTIONS: BackoffOptions = {
  startingDelay: 2_000,
  maxDelay: 60_000,
  numOfAttempts: Infinity,
  // Every phone in a time zone syncs at 17:00, so their retries must not align.
  jitter: 'full',
};

/** Below the default of 0, so that a sign-in takes `syncMutex` first. */
const SYNC_PRIORITY = -1;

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
  // A changed preference can rebuild tonight's set.
  changePreferences,
);

type ListenerApi = ListenerEffectAPI<RootState, AppDispatch, ThunkDependencies>;

/** Repeats `syncThunk` until it succeeds, is refused, or a newer trigger takes over. */
async function syncWithBackoff(
  syncThunk: AsyncAppThunk,
  { cancelActiveListeners, dispatch, getState, extra, signal }: ListenerApi,
): Promise<void> {
  cancelActiveListeners();
  async function runAttempt(): Promise<void> {
    // Checked while holding the mutex: on a slow network, several runs wait for it.
    if (!signal.aborted && selectIsOnboarded(getState())) {
      await dispatch(syncThunk).catch(rethrowUnlessPermanent);
    }
  }
  await backOff(() => extra.syncMutex.runExclusive(runAttempt, SYNC_PRIORITY), BACKOFF_OPTIONS);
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

  startListening({
    actionCreator: resetGuestSession,
    effect: async (_action, listenerApi) => {
      // If the new guest's token is rejected too, restarting would create guests without a delay.
      listenerApi.unsubscribe();
      await syncWithBackoff(refreshFromServer(), listenerApi);
      listenerApi.subscribe();
    },
  });
}
