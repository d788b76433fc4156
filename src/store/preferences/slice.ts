import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';

import { api, type User } from '@/api/generated';

import {
  clearUserData,
  resetGuestSession,
  startAccountSession,
  startGuestSession,
} from '../session/actions';

const PREFERENCE_FIELDS = [
  'country',
  'reminderOn',
  'reminderTime',
  'subscribedProviderIds',
  'maxRuntimeMinutes',
  'maxCertification',
] as const;

export type Preferences = Pick<User, (typeof PREFERENCE_FIELDS)[number]>;

interface PreferencesState {
  /** The server's values. Empty until a session exists. */
  synced: Partial<Preferences>;
  /** Local changes that the server has not acknowledged. They override `synced`. */
  dirty: Partial<Preferences>;
}

const DEFAULT_PREFERENCES: Omit<Preferences, 'country'> = {
  reminderOn: false,
  reminderTime: '19:00',
  subscribedProviderIds: [],
  maxRuntimeMinutes: null,
  maxCertification: null,
};

const initialState: PreferencesState = { synced: {}, dirty: {} };

function storeServerValues(state: PreferencesState, user: User): void {
  const serverValues = pick(user, PREFERENCE_FIELDS);
  if (!isEqual(state.synced, serverValues)) {
    state.synced = serverValues;
  }
}

/** A field that changed again while `sentValues` was in flight stays dirty. */
function acknowledgeValues(state: PreferencesState, sentValues: Partial<Preferences>): void {
  for (const field of PREFERENCE_FIELDS) {
    if (isEqual(state.dirty[field], sentValues[field])) {
      delete state.dirty[field];
    }
  }
}

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    changePreferences(state, action: PayloadAction<Partial<Preferences>>) {
      Object.assign(state.dirty, action.payload);
    },
    discardPreferenceChanges(state, action: PayloadAction<Partial<Preferences>>) {
      acknowledgeValues(state, action.payload);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(clearUserData, () => initialState)
      .addCase(resetGuestSession, ({ synced, dirty }) => ({
        synced: {},
        dirty: { ...synced, ...dirty },
      }))
      .addCase(startGuestSession, (state, { payload }) => {
        storeServerValues(state, payload.user);
        acknowledgeValues(state, payload.user);
      })
      .addCase(startAccountSession, (state, { payload }) => {
        storeServerValues(state, payload.user);
        // An existing account's preferences win over the guest's.
        if (!payload.isGuestUpgrade) {
          state.dirty = payload.retainedChanges.preferences ?? {};
        }
      })
      .addMatcher(api.endpoints.getUser.matchFulfilled, (state, { payload }) => {
        storeServerValues(state, payload);
      })
      .addMatcher(api.endpoints.updateUser.matchFulfilled, (state, { payload, meta }) => {
        storeServerValues(state, payload);
        acknowledgeValues(state, meta.arg.originalArgs.body);
      }),
  selectors: {
    selectDirtyPreferences: state => state.dirty,
    selectCountry: state => state.dirty.country ?? state.synced.country ?? null,
  },
});

export const { changePreferences, discardPreferenceChanges } = preferencesSlice.actions;
export const { selectDirtyPreferences, selectCountry } = preferencesSlice.selectors;

export const selectPreferences = createSelector(
  [preferencesSlice.selectSlice],
  ({ synced, dirty }) => ({ ...DEFAULT_PREFERENCES, ...synced, ...dirty }),
);
