import { range } from 'lodash-es';

// Zones span UTC-12 to UTC+14, and a dateKey lasts until 17:00 on the next local day.
const MAX_DAYS_BEFORE_UTC_DATE = 2;
const MAX_DAYS_AFTER_UTC_DATE = 1;

// A device can stay offline for as long as its session lasts.
const MAX_UPLOAD_AGE_DAYS = 180;

// Exact here, because Date.parse reads a dateKey as UTC, which has no DST.
const DAY_MS = 24 * 60 * 60 * 1_000;

function getUtcDateKey(now: Date, dayOffset: number): string {
  return new Date(now.getTime() + dayOffset * DAY_MS).toISOString().slice(0, 'YYYY-MM-DD'.length);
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
  return Date.parse(dateKey) / DAY_MS;
}
