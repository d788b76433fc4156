import { DateTime } from 'luxon';

import { getDateKey, getNextSetTime, getPreviousDateKey, isDaytime } from '../dateKey';

const parseLocalTime = (time: string) => DateTime.fromISO(time, { zone: 'America/New_York' });

it.each([
  ['2027-01-08T16:59:59', '2027-01-07'],
  ['2027-01-08T17:00', '2027-01-08'],
  ['2027-01-01T00:00', '2026-12-31'],
  ['2027-03-14T17:01', '2027-03-14'],
  ['2027-11-07T16:30', '2027-11-06'],
])('gives %s in New York the dateKey %s', (time, expectedDateKey) => {
  expect(getDateKey(parseLocalTime(time))).toBe(expectedDateKey);
});

it.each([
  ['2027-01-01', '2026-12-31'],
  ['2028-03-01', '2028-02-29'],
])('gives %s the previous dateKey %s', (dateKey, expectedDateKey) => {
  expect(getPreviousDateKey(dateKey)).toBe(expectedDateKey);
});

it.each([
  ['2027-01-08T16:59', '2027-01-08T17:00-05:00'],
  ['2027-01-08T17:00', '2027-01-09T17:00-05:00'],
  ['2027-03-13T18:30', '2027-03-14T17:00-04:00'],
])('expects the set after %s at %s', (time, expectedTime) => {
  expect(getNextSetTime(parseLocalTime(time)).toISO({ suppressSeconds: true })).toBe(expectedTime);
});

it.each([
  ['04:59', false],
  ['05:00', true],
  ['16:59', true],
  ['17:00', false],
])('reports isDaytime at %s as %s', (time, expectedResult) => {
  expect(isDaytime(parseLocalTime(`2027-01-08T${time}`))).toBe(expectedResult);
});
