import { DateTime } from 'luxon';

import { ApiError } from '../http/errors.js';
import type { SearchQuota } from './schemas.js';

export const PRO_SEARCHES_PER_HOUR = 30;

/** The length of the day on which daylight saving time starts. */
const SHORTEST_DAY = { hours: 23 };

export interface SearchUsage {
  /** The reset time of the user's latest free search. */
  freeResetsAt: string | null;
  /** The times of the user's Pro searches, newest first. */
  proSearchTimes: string[];
}

export function getQuota({ freeResetsAt }: SearchUsage, isPro: boolean, now: Date): SearchQuota {
  if (isPro) {
    return { remainingSearchCount: null, resetsAt: null };
  }
  return freeResetsAt !== null && new Date(freeResetsAt) > now
    ? { remainingSearchCount: 0, resetsAt: freeResetsAt }
    : { remainingSearchCount: 1, resetsAt: null };
}

export function assertSearchAllowed(usage: SearchUsage, isPro: boolean, now: Date): void {
  const { resetsAt } = getQuota(usage, isPro, now);
  if (resetsAt !== null) {
    throw new ApiError('search_quota_exhausted', `the free search is used until ${resetsAt}`);
  }
  const oldestCountedTime = usage.proSearchTimes[PRO_SEARCHES_PER_HOUR - 1];
  if (isPro && oldestCountedTime !== undefined) {
    const windowEnd = DateTime.fromISO(oldestCountedTime).plus({ hours: 1 });
    const retryAfterSeconds = Math.ceil(windowEnd.diff(DateTime.fromJSDate(now)).as('seconds'));
    if (retryAfterSeconds > 0) {
      throw new ApiError(
        'rate_limited',
        `the limit is ${PRO_SEARCHES_PER_HOUR} searches per hour`,
        {
          retryAfterSeconds,
        },
      );
    }
  }
}

/**
 * Returns the next midnight in `timeZone`, but at least a day after the previous reset. Otherwise
 * a client could get a search every hour by naming the zone where midnight comes next.
 */
export function getNextResetTime({ freeResetsAt }: SearchUsage, timeZone: string, now: Date): Date {
  const midnight = DateTime.fromJSDate(now, { zone: timeZone }).plus({ days: 1 }).startOf('day');
  const earliestReset =
    freeResetsAt === null ? midnight : DateTime.fromISO(freeResetsAt).plus(SHORTEST_DAY);
  return DateTime.max(midnight, earliestReset).toJSDate();
}
