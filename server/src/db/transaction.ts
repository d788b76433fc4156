import type { Pool, PoolClient } from 'pg';

import { rethrowDatabaseError } from './errors.js';
import { executeStatement } from './query.js';

/**
 * Commits when `callback` resolves and rolls back when it throws. `callback` must query through
 * `client` only: waiting for a second connection deadlocks once the pool is exhausted.
 */
export async function withTransaction<Result>(
  pool: Pool,
  callback: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect().catch(rethrowDatabaseError);
  let isConnectionBroken = false;
  try {
    await executeStatement(client, 'BEGIN');
    const result = await callback(client);
    await executeStatement(client, 'COMMIT');
    return result;
  } catch (error) {
    await executeStatement(client, 'ROLLBACK').catch(() => {
      isConnectionBroken = true;
    });
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}

/** Runs `callback` while no other server instance holds the lock named `lockName`. */
export function withAdvisoryLock(
  pool: Pool,
  lockName: string,
  callback: () => Promise<void>,
): Promise<void> {
  return withTransaction(pool, async client => {
    await executeStatement(client, 'SELECT pg_advisory_xact_lock(hashtext($1))', [lockName]);
    await callback();
  });
}
