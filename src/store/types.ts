import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { Mutex } from 'async-mutex';

import type { ApiDependencies } from '@/api/baseQuery';

import type { createRootReducer } from './rootReducer';

export interface ThunkDependencies extends ApiDependencies {
  /** Held by each sync run, and by the requests that replace the session's token. */
  syncMutex: Mutex;
  /** Held while the store's payment sheet is open. */
  purchaseMutex: Mutex;
  /** Resolves once every dispatched change is written to the phone's storage. */
  flushStorage: () => Promise<unknown>;
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
export type AsyncAppThunk<Result = void> = AppThunk<Promise<Result>>;
export type StartListening = TypedStartListening<RootState, AppDispatch, ThunkDependencies>;
