import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Reducer } from '@reduxjs/toolkit';
import { getStoredState, type PersistedState, persistReducer } from 'redux-persist';

/** Changing a stored shape requires a new version and a `migrate` function for that slice. */
const FORMAT_VERSION = 1;
const KEY_PREFIX = 'duskpick.store.';

export type StoredSlices = ReadonlyMap<string, PersistedState>;

function getStorageConfig(sliceName: string) {
  return { key: sliceName, keyPrefix: KEY_PREFIX, storage: AsyncStorage };
}

/**
 * Reads every slice before a store exists, and rejects if any read fails. Left to read for
 * itself, redux-persist answers a failed read by overwriting the data with the initial state.
 */
export async function readStoredSlices(): Promise<StoredSlices> {
  const sliceNames = (await AsyncStorage.getAllKeys())
    .filter(key => key.startsWith(KEY_PREFIX))
    .map(key => key.slice(KEY_PREFIX.length));
  const entries = await Promise.all(
    sliceNames.map(async sliceName => {
      // redux-persist types the result as `object`, although it is what `persistReducer` wrote.
      const state = (await getStoredState(getStorageConfig(sliceName))) as PersistedState;
      return [sliceName, state] as const;
    }),
  );
  return new Map(entries);
}

export interface PersistenceOptions {
  storedSlices: StoredSlices;
  onWriteError: () => void;
}

/** Stores `slice` under its own key, so that no value approaches Android's 2 MB read limit. */
export function persistSlice<State>(
  slice: { name: string; reducer: Reducer<State> },
  { storedSlices, onWriteError }: PersistenceOptions,
) {
  return persistReducer<State>(
    {
      ...getStorageConfig(slice.name),
      version: FORMAT_VERSION,
      timeout: 0,
      getStoredState: () => Promise.resolve(storedSlices.get(slice.name)),
      writeFailHandler: onWriteError,
    },
    slice.reducer,
  );
}
