import { expect, onTestFinished, vi } from 'vitest';

import type { Pool } from '../../src/db/pool.js';

/** Takes a lock in an open transaction, which pauses any request that needs the same lock. */
export async function holdLock(pool: Pool, lockSql: string) {
  const client = await pool.connect();
  onTestFinished(() => {
    client.release(true);
  });
  await client.query(`BEGIN; ${lockSql}`);
  return {
    waitUntilBlocking: (expectedCount: number) =>
      vi.waitFor(
        async () => {
          const { rowCount } = await pool.query(
            `SELECT FROM pg_stat_activity
             WHERE datname = current_database() AND wait_event_type = 'Lock'`,
          );
          expect(rowCount).toBe(expectedCount);
        },
        { timeout: 6_000 },
      ),
    commitTransaction: () => client.query('COMMIT'),
  };
}
