import { http, HttpResponse } from 'msw';

import type { api, ErrorCode, ErrorResponse } from '@/api/generated';

import { database, type UserData } from './database';
import { network, type OperationId } from './network';

const ERROR_STATUSES: Record<ErrorCode, number> = {
  invalid_request: 400,
  invalid_code: 400,
  expired_code: 400,
  date_key_out_of_range: 400,
  invalid_progress: 400,
  invalid_receipt: 400,
  unauthorized: 401,
  account_deleted: 401,
  search_quota_exhausted: 402,
  account_required: 403,
  not_found: 404,
  film_not_found: 404,
  no_matching_films: 409,
  payload_too_large: 413,
  rate_limited: 429,
  too_many_attempts: 429,
  internal_error: 500,
  database_unavailable: 503,
  mail_unavailable: 503,
  film_data_unavailable: 503,
};

export const API_URL = 'https://api.test';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type Types<Id extends OperationId> = (typeof api.endpoints)[Id]['Types'];

interface MockRequest<Id extends OperationId> {
  token: string;
  /** Path and query parameters. */
  params: Record<string, unknown>;
  body: Types<Id>['QueryArg'] extends { body: infer Body } ? Body : undefined;
}

type MockResult<Id extends OperationId> = Types<Id>['ResultType'] | Response;

export function createErrorResponse(code: ErrorCode, retryAfterSeconds?: number): Response {
  return HttpResponse.json<ErrorResponse>(
    { error: { code, message: code } },
    {
      status: ERROR_STATUSES[code],
      headers: retryAfterSeconds === undefined ? {} : { 'Retry-After': String(retryAfterSeconds) },
    },
  );
}

function createResponse(result: unknown): Response {
  if (result instanceof Response) {
    return result;
  }
  return result ? HttpResponse.json(result) : new HttpResponse(null, { status: 204 });
}

export function findSessionUser(token: string): UserData | undefined {
  return database.users.get(database.userIdsByToken.get(token) ?? '');
}

/** Returns an msw handler that is subject to the faults in `network`. */
export function definePublicRoute<Id extends OperationId>(
  operationId: Id,
  method: Method,
  path: string,
  handleRequest: (request: MockRequest<Id>) => MockResult<Id>,
) {
  return http[method](`${API_URL}${path}`, async ({ request, params }) => {
    if (!network.isOnline) {
      return HttpResponse.error();
    }
    network.requestLog.push(operationId);
    const failure = network.failures.get(operationId);
    const response = createResponse(
      failure
        ? createErrorResponse(failure.code, failure.retryAfterSeconds)
        : handleRequest({
            token: request.headers.get('Authorization')?.replace('Bearer ', '') ?? '',
            params: { ...params, ...Object.fromEntries(new URL(request.url).searchParams) },
            body: request.body ? JSON.parse(await request.text()) : undefined,
          }),
    );
    await network.heldResponses.get(operationId);
    return network.droppedResponses.has(operationId) ? HttpResponse.error() : response;
  });
}

export function defineRoute<Id extends OperationId>(
  operationId: Id,
  method: Method,
  path: string,
  handleRequest: (userData: UserData, request: MockRequest<Id>) => MockResult<Id>,
) {
  return definePublicRoute(operationId, method, path, request => {
    const userData = findSessionUser(request.token);
    if (userData) {
      return handleRequest(userData, request);
    }
    const isUserDeleted = database.userIdsByToken.has(request.token);
    return createErrorResponse(isUserDeleted ? 'account_deleted' : 'unauthorized');
  });
}
