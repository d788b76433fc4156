import chunk from 'lodash/chunk';

import { MAX_CHANGES_PER_SYNC_REQUEST } from '@/constants/limits';

import { setServerOffset } from '../session/slice';
import type { AsyncAppThunk, RootState } from '../types';
import type { FilmListRecord, FilmListState } from './filmList';
import { getDirtyRecords } from './selectors';

export interface SyncedFilmList<ListRecord extends FilmListRecord> {
  selectList: (state: RootState) => FilmListState<ListRecord>;
  /** Sends one sync request. The list's slice applies the response. */
  exchangeChanges: (
    cursor: number,
    records: ListRecord[],
  ) => AsyncAppThunk<{ hasMore: boolean; serverTime: string }>;
}

/** Sends `records`, then downloads pages until the cursor is current. */
const syncBatch =
  <ListRecord extends FilmListRecord>(
    list: SyncedFilmList<ListRecord>,
    records: ListRecord[],
  ): AsyncAppThunk =>
  async (dispatch, getState) => {
    const { cursor } = list.selectList(getState());
    const { hasMore, serverTime } = await dispatch(list.exchangeChanges(cursor, records));
    dispatch(setServerOffset(Date.parse(serverTime) - Date.now()));
    if (hasMore) {
      await dispatch(syncBatch(list, []));
    }
  };

export const pushFilmList =
  <ListRecord extends FilmListRecord>(list: SyncedFilmList<ListRecord>): AsyncAppThunk =>
  async (dispatch, getState) => {
    const dirtyRecords = getDirtyRecords(list.selectList(getState()).byFilmId);
    for (const batch of chunk(dirtyRecords, MAX_CHANGES_PER_SYNC_REQUEST)) {
      await dispatch(syncBatch(list, batch));
    }
  };

export const pullFilmList = <ListRecord extends FilmListRecord>(list: SyncedFilmList<ListRecord>) =>
  syncBatch(list, []);
