import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { act, cleanupAsync } from '@testing-library/react-native';
import * as Localization from 'expo-localization';
import { AppState } from 'react-native';

import { advanceFrame, flushPendingWork } from './clock';
import { network } from './mockApi/network';

async function setConnected(isConnected: boolean): Promise<void> {
  network.isOnline = isConnected;
  const listener = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
  // The app reads no other field of the state.
  act(() => listener?.({ isConnected } as NetInfoState));
  await flushPendingWork();
}

export const goOffline = () => setConnected(false);
export const goOnline = () => setConnected(true);

/** NetInfo reports the current state to a new listener. */
export const reportConnection = () => setConnected(network.isOnline);

export async function resumeApp(): Promise<void> {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  const listener = calls.findLast(([eventType]) => eventType === 'change')?.[1];
  act(() => listener?.('active'));
  await flushPendingWork();
}

/** Ends the process: screens unmount and no retry runs. Storage and services keep their state. */
export async function killApp(): Promise<void> {
  const timeMs = Date.now();
  await advanceFrame();
  await cleanupAsync();
  jest.clearAllTimers();
  // `clearAllTimers` also rewinds the clock.
  jest.setSystemTime(timeMs);
}

/** As on iOS, the token outlives the app's storage. */
export async function reinstallApp(): Promise<void> {
  await killApp();
  await AsyncStorage.clear();
}

export async function readStorage(): Promise<Record<string, string | null>> {
  await flushPendingWork();
  return Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

export function setDeviceRegion(regionCode: string | null): void {
  const [locale] = Localization.getLocales();
  jest.spyOn(Localization, 'getLocales').mockReturnValue([{ ...locale, regionCode }]);
}
