import type { DateTime } from 'luxon';

// iOS keeps at most 64 pending notifications, and every resume rebuilds the schedule.
const REMINDER_DAY_COUNT = 14;

export const REMINDER_CONTENT = {
  title: "Tonight's four are ready",
  body: 'Three taps and your film is decided.',
};

export function getReminderTimes(firstOccurrence: DateTime): Date[] {
  // Adding calendar days, unlike multiples of 24 hours, keeps the local time across a DST change.
  return Array.from({ length: REMINDER_DAY_COUNT }, (_, dayIndex) =>
    firstOccurrence.plus({ days: dayIndex }).toJSDate(),
  ).filter(time => time.getTime() > Date.now());
}
