import { createAction } from '@reduxjs/toolkit';

import type { User } from '@/api/generated';

import type { NightlySetRecord } from '../nightlySets/record';
import type { Preferences } from '../preferences/slice';
import type { SavedFilmRecord } from '../savedFilms/slice';
import type { SeenFilmRecord } from '../seenFilms/slice';

/** Everything on the phone that the server has not acknowledged. */
export interface UnsyncedChanges {
  nightlySets: NightlySetRecord[];
  savedFilms: SavedFilmRecord[];
  seenFilms: SeenFilmRecord[];
  preferences: Partial<Preferences>;
  isReceiptPending: boolean;
}

export const startGuestSession = createAction<{ user: User }>('session/startGuestSession');

export const startAccountSession = createAction<{
  user: User;
  /** True if the address was new, so that the server attached it to the guest's own row. */
  isGuestUpgrade: boolean;
  retainedChanges: Partial<UnsyncedChanges>;
}>('session/startAccountSession');

/** The server no longer knows the guest: every record is kept, and sent to a new guest. */
export const resetGuestSession = createAction('session/resetGuestSession');

/** Removes everything about the current user from the phone, and returns to Welcome. */
export const clearUserData = createAction('session/clearUserData');
