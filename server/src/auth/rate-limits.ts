/** A fixed-window limit. Its counters are in PostgreSQL, so it holds across server instances. */
export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
  errorCode: 'rate_limited' | 'too_many_attempts';
}

const HOUR_SECONDS = 60 * 60;

// The per-IP limits are high because a carrier puts thousands of phones behind one address.

export const GUEST_SESSIONS_PER_IP: RateLimit = {
  name: 'guest-sessions-per-ip',
  maxCount: 1_000,
  windowSeconds: HOUR_SECONDS,
  errorCode: 'rate_limited',
};

export const CODES_PER_IP: RateLimit = {
  name: 'codes-per-ip',
  maxCount: 300,
  windowSeconds: HOUR_SECONDS,
  errorCode: 'rate_limited',
};

export const CODES_PER_EMAIL: RateLimit = {
  name: 'codes-per-email',
  maxCount: 5,
  windowSeconds: HOUR_SECONDS,
  errorCode: 'rate_limited',
};

export const FAILURES_PER_EMAIL: RateLimit = {
  name: 'failures-per-email',
  maxCount: 20,
  windowSeconds: 24 * HOUR_SECONDS,
  errorCode: 'too_many_attempts',
};
