import type { ErrorRequestHandler, RequestHandler } from 'express';

import { ApiError } from './errors.js';

export const MAX_BODY_SIZE = '100kb';

export const handleUnknownRoute: RequestHandler = request => {
  throw new ApiError('not_found', `no route matches ${request.method} ${request.path}`);
};

export const handleError: ErrorRequestHandler = (error: unknown, _request, response, next) => {
  if (response.headersSent) {
    next(error);
    return;
  }
  const apiError = toApiError(error);
  const { status, code, message, retryAfterSeconds } = apiError;
  response.locals.errorCode = code;
  if (status >= 500) {
    response.locals.err = apiError;
  }
  if (status === 401) {
    response.set('WWW-Authenticate', 'Bearer');
  }
  if (retryAfterSeconds !== undefined) {
    response.set('Retry-After', String(Math.max(1, Math.ceil(retryAfterSeconds))));
  }
  response.status(status).json({ error: { code, message } });
};

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (!isExpressClientError(error)) {
    return new ApiError('internal_error', 'unexpected server error', { cause: error });
  }
  if (error.status === 413) {
    return new ApiError('payload_too_large', `body: larger than ${MAX_BODY_SIZE}`);
  }
  const location = error instanceof URIError ? 'params' : 'body';
  return new ApiError('invalid_request', `${location}: ${error.message}`);
}

/** Express reports an undecodable path or body as an error with a 4xx `status`. */
function isExpressClientError(error: unknown): error is Error & { status: number } {
  return (
    error instanceof Error &&
    (error instanceof URIError || 'expose' in error) &&
    'status' in error &&
    typeof error.status === 'number' &&
    error.status < 500
  );
}
