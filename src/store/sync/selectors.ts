import isEmpty from 'lodash/isEmpty';

import { selectIsReceiptPending } from '../entitlement/slice';
import { selectSetRecords } from '../nightlySets/slice';
import { selectDirtyPreferences } from '../preferences/slice';
import type { UnsyncedChanges } from '../session/actions';
import type { RootState } from '../types';

export function getDirtyRecords<SyncedRecord extends { isDirty: boolean }>(
  recordsByKey: Record<string, SyncedRecord>,
): SyncedRecord[] {
  return Object.values(recordsByKey).filter(record => record.isDirty);
}

export function selectUnsyncedChanges(state: RootState): UnsyncedChanges {
  return {
    nightlySets: getDirtyRecords(selectSetRecords(state)),
    savedFilms: getDirtyRecords(state.savedFilms.byFilmId),
    seenFilms: getDirtyRecords(state.seenFilms.byFilmId),
    preferences: selectDirtyPreferences(state),
    isReceiptPending: selectIsReceiptPending(state),
  };
}

export function selectHasUnsyncedChanges(state: RootState): boolean {
  const { isReceiptPending, ...collections } = selectUnsyncedChanges(state);
  return isReceiptPending || !Object.values(collections).every(isEmpty);
}
