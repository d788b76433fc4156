import { createApi } from '@reduxjs/toolkit/query/react';

import { sendRequest } from './baseQuery';

/** `generated.ts` injects the endpoints. */
export const baseApi = createApi({
  baseQuery: sendRequest,
  // The persisted slices are the cache. A screen mounts a query only when it needs fresh data.
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** Options for a request that a thunk awaits and no component observes. */
export const UNOBSERVED_QUERY = { subscribe: false, forceRefetch: true } as const;
export const UNOBSERVED_MUTATION = { track: false } as const;
