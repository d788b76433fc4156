/** The only source of the current time, so that tests can set it. SQL never calls now(). */
export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };
