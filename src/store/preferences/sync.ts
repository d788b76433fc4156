import isEmpty from 'lodash/isEmpty';

import { UNOBSERVED_MUTATION, UNOBSERVED_QUERY } from '@/api/baseApi';
import { rethrowUnlessPermanent } from '@/api/errors';
import { api } from '@/api/generated';

import { showSnackbar } from '../snackbar/slice';
import type { AsyncAppThunk } from '../types';
import { discardPreferenceChanges, selectDirtyPreferences } from './slice';

export const pushPreferences = (): AsyncAppThunk => async (dispatch, getState) => {
  const body = selectDirtyPreferences(getState());
  if (isEmpty(body)) {
    return;
  }
  try {
    await dispatch(api.endpoints.updateUser.initiate({ body }, UNOBSERVED_MUTATION)).unwrap();
  } catch (error) {
    rethrowUnlessPermanent(error);
    dispatch(discardPreferenceChanges(body));
    dispatch(showSnackbar("Couldn't save your settings. Please choose them again."));
  }
};

export const pullPreferences = (): AsyncAppThunk => async dispatch => {
  await dispatch(api.endpoints.getUser.initiate(undefined, UNOBSERVED_QUERY)).unwrap();
};
