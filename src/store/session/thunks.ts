import { UNOBSERVED_MUTATION } from '@/api/baseApi';
import { api } from '@/api/generated';

import { selectCountry } from '../preferences/slice';
import { showSnackbar } from '../snackbar/slice';
import { selectHasUnsyncedChanges, selectUnsyncedChanges } from '../sync/selectors';
import type { AsyncAppThunk, RootState } from '../types';
import { clearUserData, startAccountSession, startGuestSession } from './actions';
import {
  readRetainedChanges,
  removeRetainedChanges,
  writeRetainedChanges,
} from './retainedChanges';
import { selectUserId } from './slice';

const { createGuestSession, createSession, deleteSession, deleteUser } = api.endpoints;

function requireCountry(state: RootState): string {
  const country = selectCountry(state);
  if (country === null) {
    throw new Error('preferences.country is null; Welcome must set it before a session starts');
  }
  return country;
}

/** Creates a guest if the phone has no user. The caller holds `syncMutex`. */
export const ensureSession =
  (): AsyncAppThunk =>
  async (dispatch, getState, { services }) => {
    if (selectUserId(getState()) !== null) {
      return;
    }
    // The iOS keychain outlives a reinstall, and screens must not send that token in the meantime.
    await services.tokenStorage.clearToken();
    const body = { country: requireCountry(getState()) };
    const { token, user } = await dispatch(
      createGuestSession.initiate({ body }, UNOBSERVED_MUTATION),
    ).unwrap();
    await services.tokenStorage.setToken(token);
    dispatch(startGuestSession({ user }));
  };

export const signInWithCode =
  (email: string, code: string): AsyncAppThunk =>
  (dispatch, getState, { services, syncMutex, flushStorage }) =>
    syncMutex.runExclusive(async () => {
      const guestId = selectUserId(getState());
      if (guestId === null) {
        // The iOS keychain outlives a reinstall. Sending that token would merge another guest.
        await services.tokenStorage.clearToken();
      }
      const body = { email, code, country: requireCountry(getState()) };
      const { token, user } = await dispatch(
        createSession.initiate({ body }, UNOBSERVED_MUTATION),
      ).unwrap();
      const retainedChanges = await readRetainedChanges(user.id);
      await services.tokenStorage.setToken(token);
      dispatch(startAccountSession({ user, isGuestUpgrade: user.id === guestId, retainedChanges }));
      // The slices are written first, so that the changes survive if the app is killed here.
      await flushStorage();
      await removeRetainedChanges(user.id);
    });

export const wipeLocalData =
  (): AsyncAppThunk =>
  async (dispatch, _getState, { services }) => {
    // The token goes first, so that responses still in flight are discarded.
    await services.tokenStorage.clearToken();
    dispatch(clearUserData());
  };

/** Signs out on the phone only, keeping unsynced changes for the account's next sign-in. */
export const endLocalSession =
  (successMessage?: string): AsyncAppThunk =>
  async (dispatch, getState) => {
    const userId = selectUserId(getState());
    let message = successMessage;
    if (userId !== null && selectHasUnsyncedChanges(getState())) {
      try {
        await writeRetainedChanges(userId, selectUnsyncedChanges(getState()));
      } catch {
        // Not rethrown: a full disk must not keep the account signed in.
        message = "You're signed out. This phone had no room to keep your latest changes.";
      }
    }
    await dispatch(wipeLocalData());
    if (message !== undefined) {
      dispatch(showSnackbar(message));
    }
  };

export const signOutAccount = (): AsyncAppThunk => async (dispatch, getState) => {
  const userId = selectUserId(getState());
  // Not unwrapped: signing out also works offline, and the abandoned token then expires.
  await dispatch(deleteSession.initiate(undefined, UNOBSERVED_MUTATION));
  // During a slow request, a 401 can end this session and another can start.
  if (selectUserId(getState()) === userId) {
    await dispatch(endLocalSession());
  }
};

const deleteUserData = (): AsyncAppThunk => async (dispatch, getState) => {
  if (selectUserId(getState()) !== null) {
    await dispatch(deleteUser.initiate(undefined, UNOBSERVED_MUTATION)).unwrap();
  }
  await dispatch(wipeLocalData());
};

/** Rejects, having wiped nothing, unless the server confirms the deletion. */
export const deleteAccount =
  (): AsyncAppThunk =>
  (dispatch, getState, { syncMutex }) =>
    // Without a user, a running sync may be creating a guest that must be deleted too.
    selectUserId(getState()) === null
      ? syncMutex.runExclusive(() => dispatch(deleteUserData()))
      : dispatch(deleteUserData());
