import { UNOBSERVED_MUTATION } from '@/api/baseApi';
import { api, type MoodSearch } from '@/api/generated';

import { selectTimeZone } from '../clock/slice';
import { pushReceipt } from '../entitlement/sync';
import type { AsyncAppThunk } from '../types';

/** Repeating an `id` is a retry: the server returns the stored result and uses no quota. */
export const runMoodSearch =
  (id: string, query: string): AsyncAppThunk<MoodSearch> =>
  async (dispatch, getState) => {
    // The server must learn of a new purchase before it applies the quota.
    await dispatch(pushReceipt());
    const body = { id, query, timeZone: selectTimeZone(getState()) };
    const { search } = await dispatch(
      api.endpoints.createMoodSearch.initiate({ body }, UNOBSERVED_MUTATION),
    ).unwrap();
    return search;
  };
