import { UNOBSERVED_MUTATION } from '@/api/baseApi';
import { toApiError } from '@/api/errors';
import { api, type MoodSearch } from '@/api/generated';

import { selectTimeZone } from '../clock/slice';
import { selectIsPro } from '../entitlement/slice';
import { pullEntitlement, pushReceipt } from '../entitlement/sync';
import type { AsyncAppThunk } from '../types';

const requestSearch =
  (id: string, query: string): AsyncAppThunk<MoodSearch> =>
  async (dispatch, getState) => {
    const body = { id, query, timeZone: selectTimeZone(getState()) };
    const { search } = await dispatch(
      api.endpoints.createMoodSearch.initiate({ body }, UNOBSERVED_MUTATION),
    ).unwrap();
    // A list request that is still in flight can predate `search`, and would overwrite it.
    dispatch(api.util.getRunningQueryThunk('listMoodSearches', undefined))?.abort();
    return search;
  };

/** Repeating an `id` is a retry: the server returns the stored result and uses no quota. */
export const runMoodSearch =
  (id: string, query: string): AsyncAppThunk<MoodSearch> =>
  async (dispatch, getState) => {
    // The server must learn of a new purchase before it applies the quota.
    await dispatch(pushReceipt());
    try {
      return await dispatch(requestSearch(id, query));
    } catch (error) {
      if (toApiError(error).code !== 'search_quota_exhausted' || !selectIsPro(getState())) {
        throw error;
      }
      // The subscription has renewed or lapsed since the last refresh.
      await dispatch(pullEntitlement());
      return dispatch(requestSearch(id, query));
    }
  };
