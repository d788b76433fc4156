import { UNOBSERVED_MUTATION } from '@/api/baseApi';
import { rethrowUnlessPermanent } from '@/api/errors';
import { api } from '@/api/generated';
import { awaitAll } from '@/utils/awaitAll';

import { selectDateKey } from '../clock/slice';
import { getDirtyRecords } from '../sync/selectors';
import type { AsyncAppThunk } from '../types';
import { createProgressRequest, type NightlySetRecord } from './record';
import { discardSetChange, selectSetRecords } from './slice';

const { getOrCreateNightlySet, storeProgress } = api.endpoints;

const pushSet =
  (record: NightlySetRecord): AsyncAppThunk =>
  async dispatch => {
    try {
      const request = createProgressRequest(record);
      await dispatch(storeProgress.initiate(request, UNOBSERVED_MUTATION)).unwrap();
    } catch (error) {
      rethrowUnlessPermanent(error);
      dispatch(discardSetChange(record));
    }
  };

export const pushSets = (): AsyncAppThunk => (dispatch, getState) =>
  awaitAll(getDirtyRecords(selectSetRecords(getState())).map(record => dispatch(pushSet(record))));

export const pullCurrentSet = (): AsyncAppThunk => async (dispatch, getState) => {
  const dateKey = selectDateKey(getState());
  await dispatch(getOrCreateNightlySet.initiate({ dateKey }, UNOBSERVED_MUTATION)).unwrap();
};
