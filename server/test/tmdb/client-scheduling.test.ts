import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { createTmdbClient, type TmdbClientOptions } from '../../src/tmdb/client.js';

beforeEach(() => {
  vi.useFakeTimers({ now: 0 });
});

afterEach(() => {
  vi.useRealTimers();
});

/** Answers with `failures` and then with 404, and returns the fake time of each attempt. */
async function recordAttemptTimes(
  options: Partial<TmdbClientOptions>,
  tmdbIds: number[],
  failures: ResponseInit[] = [],
): Promise<number[]> {
  const attemptTimes: number[] = [];
  vi.spyOn(globalThis, 'fetch').mockImplementation(() => {
    const response = new Response('', failures[attemptTimes.length] ?? { status: 404 });
    attemptTimes.push(Date.now());
    return Promise.resolve(response);
  });
  const client = createTmdbClient({
    apiToken: 'test-token',
    baseUrl: 'http://127.0.0.1',
    ...options,
  });
  const calls = tmdbIds.map(tmdbId => client.getFilmDetails(tmdbId));
  await Promise.all([...calls, vi.advanceTimersByTimeAsync(120_000)]);
  return attemptTimes;
}

it('delays the requests above the rate limit until the next second', async () => {
  const attemptTimes = await recordAttemptTimes({ requestsPerSecond: 2 }, [1, 2, 3]);

  expect(attemptTimes).toEqual([0, 0, 1_000]);
});

it('counts retries toward the rate limit', async () => {
  const options = { requestsPerSecond: 1, retryDelayMs: 1 };

  const attemptTimes = await recordAttemptTimes(options, [1], [{ status: 500 }]);

  expect(attemptTimes).toEqual([0, 1_000]);
});

it('doubles the delay with each retry', async () => {
  const failures = [{ status: 429 }, { status: 429 }, { status: 429 }];

  const attemptTimes = await recordAttemptTimes({ retryDelayMs: 500 }, [1], failures);

  expect(attemptTimes).toEqual([0, 500, 1_500, 3_500]);
});

it('waits as long as Retry-After says', async () => {
  const attemptTimes = await recordAttemptTimes(
    {},
    [1],
    [{ status: 429, headers: { 'Retry-After': '7' } }],
  );

  expect(attemptTimes).toEqual([0, 7_000]);
});

it('limits Retry-After to a minute', async () => {
  const attemptTimes = await recordAttemptTimes(
    {},
    [1],
    [{ status: 429, headers: { 'Retry-After': '86400' } }],
  );

  expect(attemptTimes).toEqual([0, 60_000]);
});
