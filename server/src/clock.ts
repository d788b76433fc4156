/** The only source of the current time, so that tests can set it. SQL never calls now(). */
export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** Caps a device's timestamp at `now`. Otherwise a clock that is ahead wins over later edits. */
export function clampTimestamp(timestamp: string, now: Date): string {
  return new Date(Math.min(Date.parse(timestamp), now.getTime())).toISOString();
}
