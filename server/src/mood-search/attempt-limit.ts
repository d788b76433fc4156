import { consumeRateLimit, resetRateLimit } from '../auth/rate-limit-queries.js';
import type { RateLimit } from '../auth/rate-limits.js';
import type { Database } from '../db/query.js';

/** A search without results uses no quota, but costs as much CPU time as any other. */
export const SEARCH_ATTEMPTS_PER_USER: RateLimit = {
  name: 'search-attempts-per-user',
  maxCount: 120,
  windowSeconds: 60 * 60,
  errorCode: 'rate_limited',
};

export function countSearchAttempt(db: Database, userId: string): Promise<void> {
  return consumeRateLimit(db, SEARCH_ATTEMPTS_PER_USER, userId);
}

/** `rate_limits` has no foreign key, so deleting a user does not cascade to it. */
export function deleteSearchAttempts(db: Database, userId: string): Promise<void> {
  return resetRateLimit(db, SEARCH_ATTEMPTS_PER_USER, userId);
}
