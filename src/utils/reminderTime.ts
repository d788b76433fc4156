import { DateTime } from 'luxon';

import { getNextSetTime } from './dateKey';

/**
 * Returns the next occurrence of `reminderTime` ("HH:MM") that falls on a pending set.
 * Future sets do not exist yet, and count as pending.
 */
export function getNextReminderTime(
  localTime: DateTime,
  reminderTime: string,
  isCurrentSetPending: boolean,
): DateTime {
  const { hour, minute } = DateTime.fromISO(reminderTime, { zone: 'utc' });
  const earliestTime = isCurrentSetPending ? localTime : getNextSetTime(localTime);
  const getOccurrence = (day: DateTime) => day.set({ hour, minute }).startOf('minute');
  const sameDayTime = getOccurrence(earliestTime);
  return sameDayTime >= earliestTime ? sameDayTime : getOccurrence(earliestTime.plus({ days: 1 }));
}
