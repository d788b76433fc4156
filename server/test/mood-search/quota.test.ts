import { randomUUID } from 'node:crypto';

import { countBy, times } from 'lodash-es';
import { describe, expect, it } from 'vitest';

import { insertTestFilm } from '../support/films.js';
import { setUpTestServer } from '../support/server.js';
import { createTestProUser, createTestUser } from '../support/users.js';
import { postSearch, postSearches, WINTER_FILM } from './support.js';

const NEW_YORK_MIDNIGHT = '2027-01-09T05:00:00.000Z';

const server = await setUpTestServer();
await insertTestFilm(server.pool, WINTER_FILM);

describe('a free user', () => {
  it('starts with one search', async () => {
    const user = await createTestUser(server);

    const { body } = await user.api.get('/v1/mood-searches');

    expect(body.quota).toEqual({ remainingSearchCount: 1, resetsAt: null });
  });

  it.each([
    ['America/New_York', NEW_YORK_MIDNIGHT],
    ['UTC+5:30', '2027-01-09T18:30:00.000Z'],
  ])('has no remaining search until midnight in %s', async (timeZone, resetsAt) => {
    const { body } = await postSearch(await createTestUser(server), { timeZone });

    expect(body.quota).toEqual({ remainingSearchCount: 0, resetsAt });
  });

  it('is refused the same text under a new id', async () => {
    const user = await createTestUser(server);
    await postSearch(user);

    const { body } = await postSearch(user).expect(402);

    expect(body.error.code).toBe('search_quota_exhausted');
  });

  it('can search again at local midnight', async () => {
    const user = await createTestUser(server);
    await postSearch(user);
    server.clock.setTime(NEW_YORK_MIDNIGHT);

    const response = await postSearch(user);

    expect(response.status).toBe(200);
  });

  it('resets at midnight after a day of 23 hours', async () => {
    const user = await createTestUser(server);
    server.clock.setTime('2027-03-13T17:00:00Z');
    await postSearch(user);
    server.clock.setTime('2027-03-14T17:00:00Z');

    const { body } = await postSearch(user);

    expect(body.quota.resetsAt).toBe('2027-03-15T04:00:00.000Z');
  });

  it('gains no search by naming a zone where it is already tomorrow', async () => {
    const user = await createTestUser(server);
    await postSearch(user);

    const response = await postSearch(user, { timeZone: 'Asia/Tokyo' });

    expect(response.status).toBe(402);
  });

  it('gains no search by naming the zone where midnight comes next', async () => {
    const user = await createTestUser(server);
    await postSearch(user);
    server.clock.setTime(NEW_YORK_MIDNIGHT);
    await postSearch(user, { timeZone: 'America/Chicago' });
    server.clock.advanceTime({ hours: 1 });

    const response = await postSearch(user, { timeZone: 'America/Denver' });

    expect(response.status).toBe(402);
  });

  it.each([
    ['gibberish', 'asdkjh qwelkj'],
    ['a query without a good match', 'vampires in space'],
    ['a blocked query', 'snowy hardcore porn'],
  ])('keeps the search after %s', async (_description, query) => {
    const { body } = await postSearch(await createTestUser(server), { query });

    expect(body).toMatchObject({
      search: { resultFilmIds: [], reasons: [], films: [] },
      quota: { remainingSearchCount: 1 },
    });
  });

  it('is admitted exactly one of 20 concurrent searches', async () => {
    const user = await createTestUser(server);

    const responses = await Promise.all(times(20, () => postSearch(user)));

    expect(countBy(responses, 'status')).toEqual({ 200: 1, 402: 19 });
  });

  it('gets the result for each concurrent retry of one search', async () => {
    const user = await createTestUser(server);
    const id = randomUUID();

    const responses = await Promise.all(times(5, () => postSearch(user, { id })));

    expect(countBy(responses, 'status')).toEqual({ 200: 5 });
  });
});

describe('a Pro user', () => {
  it('has no daily limit', async () => {
    const { body } = await postSearch(await createTestProUser(server));

    expect(body.quota).toEqual({ remainingSearchCount: null, resetsAt: null });
  });

  it('is told when to retry after 30 searches in an hour', async () => {
    const user = await createTestProUser(server);
    await postSearch(user);
    server.clock.advanceTime({ minutes: 20 });
    await postSearches(user, 29);

    const response = await postSearch(user).expect(429);

    expect(response.headers['retry-after']).toBe(String(40 * 60));
  });

  it('can search again once the oldest search is an hour old', async () => {
    const user = await createTestProUser(server);
    await postSearches(user, 30);
    server.clock.advanceTime({ hours: 1 });

    const response = await postSearch(user);

    expect(response.status).toBe(200);
  });

  it('still has the free search when the subscription ends', async () => {
    const user = await createTestProUser(server);
    await postSearch(user);
    await server.pool.query('UPDATE entitlements SET expires_at = $1', [server.clock.now()]);

    const { body } = await user.api.get('/v1/mood-searches');

    expect(body.quota.remainingSearchCount).toBe(1);
  });
});
