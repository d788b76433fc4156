import { combineReducers } from '@reduxjs/toolkit';

import { api } from '@/api/generated';

import { clockSlice } from './clock/slice';
import { deviceSlice } from './device/slice';
import { entitlementSlice } from './entitlement/slice';
import { filmsSlice } from './films/slice';
import { historySlice } from './history/slice';
import { moodSearchesSlice } from './moodSearches/slice';
import { nightlySetsSlice } from './nightlySets/slice';
import { type PersistenceOptions, persistSlice } from './persistence';
import { preferencesSlice } from './preferences/slice';
import { providersSlice } from './providers/slice';
import { savedFilmsSlice } from './savedFilms/slice';
import { seenFilmsSlice } from './seenFilms/slice';
import { sessionSlice } from './session/slice';
import { snackbarSlice } from './snackbar/slice';
import { syncSlice } from './sync/slice';

export function createRootReducer(persistence: PersistenceOptions) {
  return combineReducers({
    device: persistSlice(deviceSlice, persistence),
    entitlement: persistSlice(entitlementSlice, persistence),
    films: persistSlice(filmsSlice, persistence),
    history: persistSlice(historySlice, persistence),
    moodSearches: persistSlice(moodSearchesSlice, persistence),
    nightlySets: persistSlice(nightlySetsSlice, persistence),
    preferences: persistSlice(preferencesSlice, persistence),
    providers: persistSlice(providersSlice, persistence),
    savedFilms: persistSlice(savedFilmsSlice, persistence),
    seenFilms: persistSlice(seenFilmsSlice, persistence),
    session: persistSlice(sessionSlice, persistence),

    api: api.reducer,
    clock: clockSlice.reducer,
    snackbar: snackbarSlice.reducer,
    sync: syncSlice.reducer,
  });
}
