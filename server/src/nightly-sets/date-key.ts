import { range } from 'lodash-es';
import { DateTime } from 'luxon';

// Zones span UTC-12 to UTC+14, and a dateKey lasts until 17:00 on the next local day.
const MAX_DAYS_BEFORE_UTC_DATE = 2;
const MAX_DAYS_AFTER_UTC_DATE = 1;

// A device can stay offline for as long as its session lasts.
const MAX_UPLOAD_AGE_DAYS = 180;

const UNIX_EPOCH = DateTime.fromMillis(0, { zone: 'utc' });

function getUtcDateKey(now: Date, dayOffset: number): string {
  return DateTime.fromJSDate(now, { zone: 'utc' }).plus({ days: dayOffset }).toFormat('yyyy-MM-dd');
}

/** Returns the dateKeys that can be current in some time zone at `now`, oldest first. */
export function listCurrentDateKeys(now: Date): string[] {
  const dayOffsets = range(-MAX_DAYS_BEFORE_UTC_DATE, MAX_DAYS_AFTER_UTC_DATE + 1);
  return dayOffsets.map(dayOffset => getUtcDateKey(now, dayOffset));
}

/** Whether a device may upload a set that the server does not have for `dateKey`. */
export function isUploadableDateKey(dateKey: string, now: Date): boolean {
  return (
    dateKey >= getUtcDateKey(now, -MAX_UPLOAD_AGE_DAYS) &&
    dateKey <= getUtcDateKey(now, MAX_DAYS_AFTER_UTC_DATE)
  );
}

export function countDaysSinceEpoch(dateKey: string): number {
  return DateTime.fromISO(dateKey, { zone: 'utc' }).diff(UNIX_EPOCH).as('days');
}
