import { Duration } from 'luxon';

export function formatDuration(duration: Duration, format: string): string {
  // Unlike `DateTime.toFormat`, this method defaults to the digits of the device's locale.
  return duration.reconfigure({ locale: 'en-US' }).toFormat(format);
}

export function formatMinutes(minutes: number): string {
  return formatDuration(Duration.fromObject({ minutes }), minutes < 60 ? "m'm'" : "h'h' m'm'");
}
