import type { RateLimit } from '../../src/auth/rate-limits.js';
import type { Pool } from '../../src/db/pool.js';

/** Sets the existing counters of `limit`, in place of sending that many requests. */
export async function setUsedCount(pool: Pool, limit: RateLimit, usedCount = limit.maxCount) {
  await pool.query('UPDATE rate_limits SET points = $2 WHERE starts_with(key, $1)', [
    limit.name,
    usedCount,
  ]);
}
