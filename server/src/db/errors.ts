import pg from 'pg';

import { ApiError } from '../http/errors.js';

// SQLSTATE classes: connection exception, insufficient resources and operator intervention.
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57)/;
const FOREIGN_KEY_VIOLATION = '23503';

/** Rethrows an error of the pg driver, as an ApiError unless it indicates a defect. */
export function rethrowDatabaseError(error: unknown): never {
  // Only errors that PostgreSQL sent are DatabaseErrors; the rest are socket failures and timeouts.
  if (!(error instanceof pg.DatabaseError) || UNAVAILABLE_SQLSTATE_PATTERN.test(error.code ?? '')) {
    throw new ApiError('database_unavailable', 'the database is unavailable', { cause: error });
  }
  if (error.code === FOREIGN_KEY_VIOLATION && error.constraint?.endsWith('_user_id_fkey')) {
    throw new ApiError('unauthorized', 'the user was deleted or merged during the request');
  }
  throw error;
}
