// Stores a signed-out account's unsynced changes until that same account signs in again.
import AsyncStorage from '@react-native-async-storage/async-storage';

import type { UnsyncedChanges } from './actions';

/** Each field of each account has its own key, because Android cannot read a value above 2 MB. */
function getKeyPrefix(userId: string): string {
  return `duskpick.retainedChanges.v1.${userId}.`;
}

async function listKeys(userId: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(getKeyPrefix(userId)));
}

export function writeRetainedChanges(userId: string, changes: UnsyncedChanges): Promise<void> {
  return AsyncStorage.multiSet(
    Object.entries(changes).map(([field, value]) => [
      getKeyPrefix(userId) + field,
      JSON.stringify(value),
    ]),
  );
}

/** Returns an empty object if the account left no changes. */
export async function readRetainedChanges(userId: string): Promise<Partial<UnsyncedChanges>> {
  const entries = await AsyncStorage.multiGet(await listKeys(userId));
  return Object.fromEntries(
    entries.map(([key, json]) => [
      key.slice(getKeyPrefix(userId).length),
      json && JSON.parse(json),
    ]),
  );
}

export async function removeRetainedChanges(userId: string): Promise<void> {
  await Promise.all((await listKeys(userId)).map(key => AsyncStorage.removeItem(key)));
}
