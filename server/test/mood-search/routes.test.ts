import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { TEST_START_TIME } from '../support/clock.js';
import { insertTestFilm } from '../support/films.js';
import { setUpTestServer } from '../support/server.js';
import { createTestGuest, createTestProUser, createTestUser } from '../support/users.js';
import { postSearch, postSearches, WINTER_FILM, WINTER_QUERY } from './support.js';

const server = await setUpTestServer();
await insertTestFilm(server.pool, { ...WINTER_FILM, tmdbId: 1, title: 'Good', voteAverage: 7 });
await insertTestFilm(server.pool, { ...WINTER_FILM, tmdbId: 2, title: 'Best', voteAverage: 8 });
await insertTestFilm(server.pool, { ...WINTER_FILM, tmdbId: 3, isOfferable: false });
await insertTestFilm(server.pool, { tmdbId: 4, keywords: ['heist'], genreIds: [] });

describe('POST /v1/mood-searches', () => {
  it('returns the offerable matches, best first, each with a reason', async () => {
    const user = await createTestUser(server);
    const id = randomUUID();

    const { body } = await postSearch(user, { id }).expect(200);

    expect(body.search).toMatchObject({
      id,
      userId: user.id,
      query: WINTER_QUERY,
      resultFilmIds: [2, 1],
      films: [{ title: 'Best' }, { title: 'Good' }],
      reasons: [expect.stringContaining('snow'), expect.stringContaining('snow')],
      createdAt: TEST_START_TIME,
    });
  });

  it('asks a guest to sign in', async () => {
    const { body } = await postSearch(await createTestGuest(server)).expect(403);

    expect(body.error.code).toBe('account_required');
  });

  it('returns the stored search for a repeated id', async () => {
    const user = await createTestUser(server);
    const id = randomUUID();
    const firstResponse = await postSearch(user, { id });

    const retryResponse = await postSearch(user, { id, query: 'a clever heist' }).expect(200);

    expect(retryResponse.body).toEqual(firstResponse.body);
  });

  it("does not return another user's search for the same id", async () => {
    const id = randomUUID();
    await postSearch(await createTestUser(server), { id });

    const { body } = await postSearch(await createTestUser(server), {
      id,
      query: 'a clever heist',
    });

    expect(body.search.resultFilmIds).toEqual([4]);
  });

  it('rejects an unknown timeZone', async () => {
    const { body } = await postSearch(await createTestUser(server), {
      timeZone: 'Mars/Olympus',
    }).expect(400);

    expect(body.error.message).toContain('body.timeZone');
  });
});

describe('query text', () => {
  it.each([
    ['9 characters', 400, 'x'.repeat(9)],
    ['9 characters between spaces', 400, `  ${'x'.repeat(9)}  `],
    ['9 emoji', 400, '🎬'.repeat(9)],
    ['9 letters with combining accents', 400, 'e\u0301'.repeat(9)],
    ['10 characters', 200, 'x'.repeat(10)],
    ['200 emoji', 200, '🎬'.repeat(200)],
    ['201 characters', 400, 'x'.repeat(201)],
  ])('answers %s with status %i', async (_description, expectedStatus, query) => {
    const response = await postSearch(await createTestUser(server), { query });

    expect(response.status).toBe(expectedStatus);
  });

  it.each([
    'SLOW, Melancholic, SNOWY',
    '   slow, melancholic, snowy\n',
    'slow, mélancholic, snowy',
    '“slow”, ‘melancholic’, snowy',
    'slow 🐌, melancholic, snowy ❄️',
  ])('gives %j the results of the plain spelling', async query => {
    const user = await createTestProUser(server);
    const { resultFilmIds, reasons } = (await postSearch(user)).body.search;

    const { body } = await postSearch(user, { query });

    expect(body.search).toMatchObject({ resultFilmIds, reasons });
  });

  it.each(['100% snowy_\\', `snowy "and" 'sad'`, "snowy'; DROP TABLE films; --", 'snowy {$1} (.*'])(
    'stores %j as text',
    async query => {
      const user = await createTestUser(server);

      await postSearch(user, { query }).expect(200);

      const { body } = await user.api.get('/v1/mood-searches');
      expect(body.searches).toMatchObject([{ query }]);
    },
  );

  it('reads a NUL character as a space', async () => {
    const { body } = await postSearch(await createTestUser(server), {
      query: 'melancholic\0snowy',
    });

    expect(body.search).toMatchObject({ query: 'melancholic snowy', resultFilmIds: [2, 1] });
  });
});

describe('GET /v1/mood-searches', () => {
  it('lists past searches with their results, newest first', async () => {
    const user = await createTestProUser(server);
    const olderResponse = await postSearch(user);
    const newerResponse = await postSearch(user, { query: 'a clever heist' });

    const { body } = await user.api.get('/v1/mood-searches');

    expect(body.searches).toEqual([newerResponse.body.search, olderResponse.body.search]);
  });

  it('lists at most 20 searches', async () => {
    const user = await createTestProUser(server);
    await postSearches(user, 21);

    const { body } = await user.api.get('/v1/mood-searches');

    expect(body.searches).toHaveLength(20);
  });

  it("omits other users' searches", async () => {
    await postSearch(await createTestUser(server));
    const user = await createTestUser(server);

    const { body } = await user.api.get('/v1/mood-searches');

    expect(body.searches).toEqual([]);
  });

  it('omits a search that found nothing', async () => {
    const user = await createTestUser(server);
    await postSearch(user, { query: 'asdkjh qwelkj' });

    const { body } = await user.api.get('/v1/mood-searches');

    expect(body.searches).toEqual([]);
  });
});

it('stores only the latest 60 searches of a user', async () => {
  const user = await createTestProUser(server);
  for (const searchCount of [30, 30, 1]) {
    await postSearches(user, searchCount);
    server.clock.advanceTime({ hours: 1 });
  }

  const { rowCount } = await server.pool.query('SELECT FROM mood_searches');

  expect(rowCount).toBe(60);
});
