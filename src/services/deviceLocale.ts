import { getCalendars, getLocales } from 'expo-localization';
import { FixedOffsetZone, IANAZone } from 'luxon';

import { findCountry } from '@/utils/countries';

/** Reads the zone from the system, because Hermes's `Date` keeps the zone that it started with. */
export function getDeviceTimeZone(): string {
  const { timeZone } = getCalendars()[0];
  if (timeZone !== null && IANAZone.isValidZone(timeZone)) {
    return timeZone;
  }
  return FixedOffsetZone.instance(-new Date().getTimezoneOffset()).name;
}

/** Returns null when the device's region is unset or is not a country, such as "419". */
export function getDeviceCountry(): string | null {
  return findCountry(getLocales()[0].regionCode)?.code ?? null;
}
