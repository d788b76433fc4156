import type { ErrorCode } from './generated';

export type ApiErrorCode =
  | ErrorCode
  /** The request timed out, could not be sent, or was answered by something other than the API. */
  | 'offline'
  /** The session changed while the request was in flight, so its response was discarded. */
  | 'session_ended';

export interface ApiError {
  code: ApiErrorCode;
  /** The HTTP status, or null when the API did not answer. */
  status: number | null;
  retryAfterSeconds?: number;
}

function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'code' in error && 'status' in error;
}

/** Narrows a caught value. A failure that is not a response counts as `internal_error`. */
export function toApiError(error: unknown): ApiError {
  return isApiError(error) ? error : { code: 'internal_error', status: null };
}

/** Rethrows `error` for a retry, unless the server refused the request's content. */
export function rethrowUnlessPermanent(error: unknown): void {
  const { status } = toApiError(error);
  if (status !== 400 && status !== 409 && status !== 413) {
    throw error;
  }
}
