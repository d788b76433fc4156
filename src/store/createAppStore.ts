import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';
import { type Persistor, persistStore } from 'redux-persist';

import type { ApiDependencies } from '@/api/baseQuery';
import { api } from '@/api/generated';

import { addFilmCacheListeners } from './films/listeners';
import { addPrefetchListener } from './nightlySets/listeners';
import { readStoredSlices } from './persistence';
import { addReminderListeners } from './reminders/listeners';
import { createRootReducer } from './rootReducer';
import { addSessionListeners } from './session/listeners';
import { addSnackbarListener } from './snackbar/listeners';
import { showSnackbar } from './snackbar/slice';
import { addSyncListeners } from './sync/listeners';
import type { AppDispatch, RootState, ThunkDependencies } from './types';

/** Resolves with the rehydrated store. Rejects, having written nothing, if storage is unreadable. */
export async function createAppStore({ config, services }: ApiDependencies) {
  const storedSlices = await readStoredSlices();

  let persistor: Persistor;
  const extra: ThunkDependencies = {
    config,
    services,
    syncMutex: new Mutex(),
    purchaseMutex: new Mutex(),
    flushStorage: () => persistor.flush(),
  };
  const reportWriteError = (): void => {
    store.dispatch(showSnackbar("Couldn't save to this phone. Free up some storage."));
  };

  const listeners = createListenerMiddleware<RootState, AppDispatch, ThunkDependencies>({ extra });
  addSessionListeners(listeners.startListening);
  addSyncListeners(listeners.startListening);
  addFilmCacheListeners(listeners.startListening);
  addPrefetchListener(listeners.startListening);
  addReminderListeners(listeners.startListening);
  addSnackbarListener(listeners.startListening);

  const store = configureStore({
    reducer: createRootReducer({ storedSlices, onWriteError: reportWriteError }),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // Both development checks traverse the whole state, which can hold 5,000 saved films.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });
  await new Promise<void>(resolve => {
    persistor = persistStore(store, null, resolve);
  });
  return store;
}

export type AppStore = Awaited<ReturnType<typeof createAppStore>>;
