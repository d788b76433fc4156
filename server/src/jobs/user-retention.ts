import { deleteExpiredCodes } from '../auth/code-queries.js';
import { deleteExpiredRateLimits } from '../auth/rate-limit-queries.js';
import { deleteExpiredSessions } from '../auth/session-queries.js';
import type { Dependencies } from '../dependencies.js';
import { deleteGuestsWithoutSession } from '../users/queries.js';
import { runInBatches } from './batches.js';

// Deleting a guest cascades to all of its nights, so an unbounded statement could time out.
const GUEST_BATCH_SIZE = 100;

export async function deleteExpiredUserData({ pool, clock, logger }: Dependencies): Promise<void> {
  const now = clock.now();
  const codeCount = await deleteExpiredCodes(pool, now);
  const rateLimitCount = await deleteExpiredRateLimits(pool);
  const sessionCount = await deleteExpiredSessions(pool, now);
  const guestCount = await runInBatches(() => deleteGuestsWithoutSession(pool, GUEST_BATCH_SIZE));
  logger.info({ codeCount, rateLimitCount, sessionCount, guestCount }, 'deleted expired user data');
}
