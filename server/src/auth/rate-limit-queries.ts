import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { rethrowDatabaseError } from '../db/errors.js';
import { executeStatement, type Database } from '../db/query.js';
import { ApiError } from '../http/errors.js';
import type { RateLimit } from './rate-limits.js';

/** Atomically counts one use by `key`, and throws a 429 when that exceeds the limit. */
export async function consumeRateLimit(db: Database, limit: RateLimit, key: string): Promise<void> {
  try {
    await createLimiter(db, limit).consume(key);
  } catch (error) {
    if (error instanceof RateLimiterRes) {
      throw new ApiError(
        limit.errorCode,
        `${limit.name} allows ${limit.maxCount} in ${limit.windowSeconds} s`,
        {
          retryAfterSeconds: error.msBeforeNext / 1000,
        },
      );
    }
    rethrowDatabaseError(error);
  }
}

export async function refundRateLimit(db: Database, limit: RateLimit, key: string): Promise<void> {
  await createLimiter(db, limit).reward(key).catch(rethrowDatabaseError);
}

export async function resetRateLimit(db: Database, limit: RateLimit, key: string): Promise<void> {
  await createLimiter(db, limit).delete(key).catch(rethrowDatabaseError);
}

/** rate-limiter-flexible reads the system time, so its rows expire by that and not by a Clock. */
export function deleteExpiredRateLimits(db: Database): Promise<number> {
  return executeStatement(db, 'DELETE FROM rate_limits WHERE expire <= $1', [Date.now()]);
}

function createLimiter(db: Database, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: db,
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowSeconds,
  });
}
