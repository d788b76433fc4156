import { deleteExpiredCodes } from '../auth/code-queries.js';
import { deleteExpiredRateLimits } from '../auth/rate-limit-queries.js';
import { deleteExpiredSessions } from '../auth/session-queries.js';
import type { Pool } from '../db/pool.js';
import type { Dependencies } from '../dependencies.js';
import { deleteGuestsWithoutSession } from '../users/queries.js';

// Deleting a guest cascades to all of its nights, so an unbounded statement could time out.
const GUEST_BATCH_SIZE = 100;

export async function deleteExpiredUserData({ pool, clock, logger }: Dependencies): Promise<void> {
  const now = clock.now();
  const codeCount = await deleteExpiredCodes(pool, now);
  const rateLimitCount = await deleteExpiredRateLimits(pool);
  const sessionCount = await deleteExpiredSessions(pool, now);
  const guestCount = await deleteUnreachableGuests(pool);
  logger.info({ codeCount, rateLimitCount, sessionCount, guestCount }, 'deleted expired user data');
}

async function deleteUnreachableGuests(pool: Pool): Promise<number> {
  let totalCount = 0;
  let batchCount;
  do {
    batchCount = await deleteGuestsWithoutSession(pool, GUEST_BATCH_SIZE);
    totalCount += batchCount;
  } while (batchCount === GUEST_BATCH_SIZE);
  return totalCount;
}
