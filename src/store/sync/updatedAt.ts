import { selectServerOffsetMs } from '../session/slice';
import type { RootState } from '../types';

/**
 * Returns the timestamp for a local change: server time, so that devices with skewed clocks
 * compare fairly, and always later than the version that the change replaces.
 */
export function createUpdatedAt(state: RootState, previousUpdatedAt?: string | null): string {
  const serverTimeMs = Date.now() + selectServerOffsetMs(state);
  const earliestTimeMs = previousUpdatedAt ? Date.parse(previousUpdatedAt) + 1 : 0;
  return new Date(Math.max(serverTimeMs, earliestTimeMs)).toISOString();
}
