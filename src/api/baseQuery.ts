import { createAction } from '@reduxjs/toolkit';
import {
  type BaseQueryFn,
  type FetchArgs,
  fetchBaseQuery,
  type FetchBaseQueryError,
} from '@reduxjs/toolkit/query/react';

import { REQUEST_TIMEOUT_MS } from '@/constants/limits';
import type { AppConfig, Services } from '@/services/types';

import type { ApiError } from './errors';
import type { ErrorResponse } from './generated';

/** What the base query requires of the store's thunk `extra` argument. */
export interface ApiDependencies {
  config: AppConfig;
  services: Services;
}

/** Dispatched for every 401 of the current session. */
export const reportRejectedToken = createAction<{ isAccountDeleted: boolean }>(
  'api/reportRejectedToken',
);

function isErrorResponse(body: unknown): body is ErrorResponse {
  return typeof (body as Partial<ErrorResponse> | undefined)?.error?.code === 'string';
}

function mapFetchError(error: FetchBaseQueryError, response: Response | undefined): ApiError {
  if (!response || !isErrorResponse(error.data)) {
    return { code: 'offline', status: null };
  }
  const retryAfter = response.headers.get('Retry-After');
  return {
    code: error.data.error.code,
    status: response.status,
    retryAfterSeconds: retryAfter === null ? undefined : Number(retryAfter),
  };
}

export const sendRequest: BaseQueryFn<FetchArgs, unknown, ApiError> = async (request, api) => {
  // RTK Query types `extra` as unknown; `createAppStore` supplies it.
  const { config, services } = api.extra as ApiDependencies;
  // An unreadable token is omitted, so the server's 401 takes the usual recovery path.
  const readToken = () => services.tokenStorage.getToken().catch(() => null);

  const token = await readToken();
  const { data, error, meta } = await fetchBaseQuery({
    baseUrl: config.apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token === null ? {} : { Authorization: `Bearer ${token}` },
  })(request, api, {});

  if (token !== (await readToken())) {
    return { error: { code: 'session_ended', status: null } };
  }
  if (!error) {
    return { data };
  }
  const apiError = mapFetchError(error, meta?.response);
  if (apiError.status === 401) {
    api.dispatch(reportRejectedToken({ isAccountDeleted: apiError.code === 'account_deleted' }));
  }
  return { error: apiError };
};
