import { Duration, type DurationLike } from 'luxon';

import type { Clock } from '../../src/clock.js';

/** 18:00 in New York, on dateKey 2027-01-08. */
export const TEST_START_TIME = '2027-01-08T23:00:00.000Z';

export interface TestClock extends Clock {
  setTime(isoTime: string): void;
  advanceTime(duration: DurationLike): void;
}

/** Creates a clock that stays at TEST_START_TIME until a test moves it. */
export function createTestClock(): TestClock {
  let timeMs = Date.parse(TEST_START_TIME);
  return {
    now: () => new Date(timeMs),
    setTime(isoTime) {
      timeMs = Date.parse(isoTime);
    },
    advanceTime(duration) {
      timeMs += Duration.fromDurationLike(duration).toMillis();
    },
  };
}
