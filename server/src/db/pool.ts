import { noop } from 'lodash-es';
import pg from 'pg';

import type { Logger } from '../logger.js';

export type { Pool, PoolClient } from 'pg';

// Both are below the app's request timeout of 10 s, so a stalled database produces a 503.
export const CONNECTION_TIMEOUT_MS = 5_000;
const QUERY_TIMEOUT_MS = 8_000;

// pg's default of 10 s would discard a connection's prepared statements after every short pause.
const IDLE_TIMEOUT_MS = 120_000;

// Releases the locks of an instance that lost its network in the middle of a transaction.
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

// Columns are parsed into the API's own representations. pg's default for DATE is a Date at local
// midnight, which shifts the day when it is serialized east of UTC.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.DATE, text => text);
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, text => new Date(text).toISOString());
types.setTypeParser(pg.types.builtins.INT8, Number);

interface PoolOptions {
  databaseUrl: string;
  size: number;
  logger: Logger;
}

export function createPool({ databaseUrl, size, logger }: PoolOptions): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: size,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    types,
  });
  // An 'error' event without a listener ends the process. The pool emits it for an idle
  // connection; a checked-out connection emits it itself, and its next query reports the failure.
  pool.on('error', error => {
    logger.warn({ err: error }, 'idle database connection closed');
  });
  pool.on('connect', client => client.on('error', noop));
  return pool;
}
