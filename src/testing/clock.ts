import { act } from '@testing-library/react-native';
import * as Localization from 'expo-localization';
import { DateTime } from 'luxon';

/** Every test starts at 18:00 on this date, in New York. */
export const DATE_KEY = '2027-01-08';
export const TIME_ZONE = 'America/New_York';
const FRAME_DURATION_MS = 17;

let deviceClockSkewMs = 0;

export function parseLocalTime(localTime: string): DateTime {
  return DateTime.fromISO(localTime, { zone: TIME_ZONE });
}

export function resetClock(): void {
  deviceClockSkewMs = 0;
  jest.useFakeTimers({
    now: parseLocalTime(`${DATE_KEY}T18:00`).toMillis(),
    doNotFake: ['nextTick', 'queueMicrotask'],
  });
}

/** Sets the time of the device and the server, given in New York time. No timer fires. */
export function setLocalTime(localTime: string): void {
  jest.setSystemTime(parseLocalTime(localTime).toMillis() + deviceClockSkewMs);
}

/** Sets the device's clock `skewMs` ahead of the server's, which does not change. */
export function setDeviceClockSkew(skewMs: number): void {
  jest.setSystemTime(Date.now() - deviceClockSkewMs + skewMs);
  deviceClockSkewMs = skewMs;
}

export function getServerTime(): string {
  return new Date(Date.now() - deviceClockSkewMs).toISOString();
}

export function setDeviceTimeZone(timeZone: string | null): void {
  const [calendar] = Localization.getCalendars();
  jest.spyOn(Localization, 'getCalendars').mockReturnValue([{ ...calendar, timeZone }]);
}

/** Fires the timers that fall due, and completes the requests, writes and renders that follow. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export const flushPendingWork = () => advanceTime(0);

export const advanceFrame = () => advanceTime(FRAME_DURATION_MS);
