import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { api } from '@/api/generated';
import { refreshClock } from '@/store/clock/slice';
import { refreshClockIfDue } from '@/store/clock/thunks';
import { activateApp } from '@/store/lifecycle';

import { useAppDispatch } from './useAppStore';

const CLOCK_CHECK_INTERVAL_MS = 1_000;

/** Tells the store about launch, resume, reconnection and the passing of time. */
export function useAppLifecycle(): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    dispatch(activateApp());
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        dispatch(refreshClock());
        dispatch(activateApp());
      }
    });
    return () => subscription.remove();
  }, [dispatch]);

  useEffect(() => {
    let wasOffline = false;
    return NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected && wasOffline) {
        dispatch(api.internalActions.onOnline());
      }
      wasOffline = isConnected === false;
    });
  }, [dispatch]);

  useEffect(() => {
    const interval = setInterval(() => dispatch(refreshClockIfDue()), CLOCK_CHECK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [dispatch]);
}
