import { DateTime } from 'luxon';

import { getNextReminderTime } from '../reminderTime';

it.each([
  ['2027-01-08T18:00', '19:00', 'pending', '2027-01-08T19:00-05:00'],
  ['2027-01-08T20:00', '19:00', 'pending', '2027-01-09T19:00-05:00'],
  ['2027-01-08T18:00', '19:00', 'decided', '2027-01-09T19:00-05:00'],
  ['2027-01-09T10:00', '19:00', 'decided', '2027-01-09T19:00-05:00'],
  ['2027-01-08T18:00', '17:00', 'decided', '2027-01-09T17:00-05:00'],
  ['2027-01-08T18:00', '09:00', 'pending', '2027-01-09T09:00-05:00'],
  ['2027-01-08T18:00', '09:00', 'decided', '2027-01-10T09:00-05:00'],
  ['2027-03-13T20:00', '19:00', 'pending', '2027-03-14T19:00-04:00'],
  // 02:30 does not exist on 14 March.
  ['2027-03-14T20:00', '02:30', 'pending', '2027-03-15T02:30-04:00'],
])('at %s, schedules %s with a %s set for %s', (time, reminderTime, setState, expectedTime) => {
  const localTime = DateTime.fromISO(time, { zone: 'America/New_York' });

  const nextTime = getNextReminderTime(localTime, reminderTime, setState === 'pending');

  expect(nextTime.toISO({ suppressSeconds: true })).toBe(expectedTime);
});
