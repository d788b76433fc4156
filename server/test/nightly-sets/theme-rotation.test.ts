import { DateTime } from 'luxon';
import { expect, it } from 'vitest';

import { getStoredTheme } from '../../src/nightly-sets/theme-rotation.js';
import { THEMES } from '../../src/themes/themes.js';
import { getScheduledTheme } from '../support/nightly-sets.js';

it.each([
  ['the start of DST in the US', '2027-03-13', '2027-03-14'],
  ['the start of DST in Europe', '2027-03-28', '2027-03-29'],
  ['the end of DST in the US', '2027-11-06', '2027-11-07'],
  ['a new year', '2027-12-31', '2028-01-01'],
  ['a leap day', '2028-02-29', '2028-03-01'],
])('advances by one theme across %s', (_name, dateKey, nextDateKey) => {
  const expectedIndex = (THEMES.indexOf(getScheduledTheme(dateKey)) + 1) % THEMES.length;

  expect(getScheduledTheme(nextDateKey)).toBe(THEMES[expectedIndex]);
});

it('schedules every theme once per cycle', () => {
  const dateKeys = THEMES.map((_theme, days) =>
    DateTime.utc(2027, 1, 8).plus({ days }).toFormat('yyyy-MM-dd'),
  );

  expect(new Set(dateKeys.map(getScheduledTheme))).toEqual(new Set(THEMES));
});

it('gives a stored set a generic theme if its own is unknown', () => {
  expect(getStoredTheme('unknown')).toMatchObject({ id: 'unknown', title: 'Film night' });
});
