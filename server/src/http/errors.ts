import { z } from 'zod';

export const errorCodeSchema = z
  .enum([
    'invalid_request',
    'invalid_code',
    'expired_code',
    'date_key_out_of_range',
    'invalid_progress',
    'invalid_receipt',
    'unauthorized',
    'account_deleted',
    'search_quota_exhausted',
    'account_required',
    'not_found',
    'film_not_found',
    'no_matching_films',
    'payload_too_large',
    'rate_limited',
    'too_many_attempts',
    'internal_error',
    'database_unavailable',
    'mail_unavailable',
    'film_data_unavailable',
  ])
  .meta({ id: 'ErrorCode' });

export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const errorResponseSchema = z
  .object({ error: z.object({ code: errorCodeSchema, message: z.string() }) })
  .meta({ id: 'ErrorResponse' });

export const STATUS_BY_ERROR_CODE: Record<ErrorCode, number> = {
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

interface ApiErrorOptions extends ErrorOptions {
  /** Sent as the Retry-After header. */
  retryAfterSeconds?: number;
}

/** Throw it from any layer; the error handler sends `code` and `message` to the client. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly status: number;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message, options);
    this.code = code;
    this.status = STATUS_BY_ERROR_CODE[code];
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}
