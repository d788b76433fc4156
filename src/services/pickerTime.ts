import { DateTime } from 'luxon';

// The pickers edit a time of day, not an instant. A fixed zone keeps the value independent of DST
// and of Hermes, whose Date retains the previous zone after the device's zone changes.
export const PICKER_TIME_ZONE = 'UTC';

export function parsePickerTime(time: string): Date {
  return new Date(`2000-01-01T${time}:00Z`);
}

export function formatPickerTime(date: Date): string {
  // Some locales default to non-Latin digits, which the API rejects.
  return DateTime.fromJSDate(date, { zone: PICKER_TIME_ZONE }).toFormat('HH:mm', {
    locale: 'en-US',
  });
}
