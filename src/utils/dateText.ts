import { DateTime } from 'luxon';

/** Formats "2027-01-08" as "Friday 8 January". */
export function formatDateKey(dateKey: string): string {
  return DateTime.fromISO(dateKey, { zone: 'utc' }).toFormat('cccc d LLLL');
}

/** Names the local day of `timestamp`: "today", "tomorrow", "3 January" or "3 January 2026". */
export function formatDay(timestamp: string, localTime: DateTime): string {
  const time = DateTime.fromISO(timestamp, { zone: localTime.zone });
  if (time.hasSame(localTime, 'day')) {
    return 'today';
  }
  if (time.hasSame(localTime.minus({ days: 1 }), 'day')) {
    return 'yesterday';
  }
  if (time.hasSame(localTime.plus({ days: 1 }), 'day')) {
    return 'tomorrow';
  }
  return time.toFormat(time.hasSame(localTime, 'year') ? 'd LLLL' : 'd LLLL yyyy');
}

/** Formats a `Retry-After` value as the end of "Try again …". */
export function formatRetryDelay(retryAfterSeconds: number | undefined): string {
  if (retryAfterSeconds === undefined) {
    return 'later';
  }
  const minuteCount = Math.ceil(retryAfterSeconds / 60);
  if (minuteCount <= 1) {
    return 'in a minute';
  }
  return minuteCount <= 60
    ? `in ${minuteCount} minutes`
    : `in ${Math.ceil(minuteCount / 60)} hours`;
}
