import { DateTime } from 'luxon';

import { formatDateKey, formatDay, formatRetryDelay } from '../dateText';

it('formats a dateKey with its weekday', () => {
  expect(formatDateKey('2027-01-01')).toBe('Friday 1 January');
});

it.each([
  ['2027-01-09T04:59:00Z', 'today'],
  ['2027-01-09T05:00:00Z', 'tomorrow'],
  ['2027-01-08T04:59:00Z', 'yesterday'],
  ['2027-01-03T12:00:00Z', '3 January'],
  ['2027-01-01T04:00:00Z', '31 December 2026'],
])('on 8 January in New York, names %s "%s"', (timestamp, expectedText) => {
  const localTime = DateTime.fromISO('2027-01-08T18:00', { zone: 'America/New_York' });

  expect(formatDay(timestamp, localTime)).toBe(expectedText);
});

it.each([
  [undefined, 'later'],
  [60, 'in a minute'],
  [61, 'in 2 minutes'],
  [3_600, 'in 60 minutes'],
  [3_601, 'in 2 hours'],
])('formats a Retry-After of %s as "%s"', (retryAfterSeconds, expectedText) => {
  expect(formatRetryDelay(retryAfterSeconds)).toBe(expectedText);
});
