import { times } from 'lodash-es';
import { beforeEach, describe, expect, it } from 'vitest';

import { deleteFilmData } from '../support/films.js';
import {
  getScheduledTheme,
  getSet,
  insertCandidates,
  NEXT_NIGHT,
  TONIGHT,
} from '../support/nightly-sets.js';
import { setUpTestServer } from '../support/server.js';
import { setUpTmdbStub } from '../support/tmdb-stub.js';
import { createTestGuest, type TestUser } from '../support/users.js';

const tmdb = await setUpTmdbStub();
const server = await setUpTestServer({ tmdbClient: tmdb.createClient() });

let user: TestUser;

beforeEach(async () => {
  await deleteFilmData(server.pool);
  await insertCandidates(server.pool, TONIGHT, 20);
  user = await createTestGuest(server);
});

describe('a new set', () => {
  it('is pending, with the scheduled theme', async () => {
    expect(await getSet(user)).toMatchObject({
      userId: user.id,
      theme: getScheduledTheme(TONIGHT),
      state: 'pending',
      replayCount: 0,
      updatedAt: null,
    });
  });

  it('has four films and eight alternates, all distinct', async () => {
    const { filmIds, alternateFilmIds } = await getSet(user);

    expect(new Set([...filmIds, ...alternateFilmIds]).size).toBe(12);
  });

  it('includes the details of its films and alternates, in order', async () => {
    const { films, filmIds, alternateFilmIds } = await getSet(user);

    expect(films.map(film => film.tmdbId)).toEqual([...filmIds, ...alternateFilmIds]);
  });

  it('pairs film 1 with film 2, and film 3 with film 4', async () => {
    const { matchups, filmIds } = await getSet(user);

    expect(matchups).toMatchObject([
      { round: 1, leftFilmId: filmIds[0], rightFilmId: filmIds[1], chosenFilmId: null },
      { round: 2, leftFilmId: filmIds[2], rightFilmId: filmIds[3], chosenFilmId: null },
    ]);
  });

  it('differs between users', async () => {
    const otherUser = await createTestGuest(server);

    expect((await getSet(otherUser)).films).not.toEqual((await getSet(user)).films);
  });

  it('is reproducible from the user and the dateKey', async () => {
    const { filmIds } = await getSet(user);
    await server.pool.query('DELETE FROM nightly_sets');

    expect((await getSet(user)).filmIds).toEqual(filmIds);
  });

  it.each([
    ['without preferences', {}],
    ['with services and filters', { subscribedProviderIds: [8], maxRuntimeMinutes: 120 as const }],
  ])('makes no TMDB call %s', async (_name, preferences) => {
    await getSet(await createTestGuest(server, preferences));

    expect(tmdb.requests).toHaveLength(0);
  });

  it('is created once by concurrent requests', async () => {
    const sets = await Promise.all(times(20, () => getSet(user)));

    expect(new Set(sets.map(set => set.id)).size).toBe(1);
  });

  it('has another theme on the next night', async () => {
    await insertCandidates(server.pool, NEXT_NIGHT, 4);
    const { themeId } = await getSet(user);

    expect((await getSet(user, NEXT_NIGHT)).themeId).not.toBe(themeId);
  });

  it('is refused with film_data_unavailable while no films are stored', async () => {
    await deleteFilmData(server.pool);

    const response = await user.api.put(`/v1/nightly-sets/${TONIGHT}`).expect(503);

    expect(response.body.error.code).toBe('film_data_unavailable');
  });
});

describe('a stored set', () => {
  it("stays the same when the theme's candidates change", async () => {
    const set = await getSet(user);
    await server.pool.query('DELETE FROM theme_candidates');
    await insertCandidates(server.pool, TONIGHT, 4);

    expect(await getSet(user)).toEqual(set);
  });

  it('is returned after its dateKey has passed', async () => {
    const set = await getSet(user);
    server.clock.advanceTime({ days: 30 });

    expect(await getSet(user)).toEqual(set);
  });
});

describe('on the UTC date 2027-01-08, in a server zone east of UTC', () => {
  it.each(['2027-01-06', '2027-01-08', '2027-01-09'])(
    'stores and returns dateKey %s',
    async dateKey => {
      expect((await getSet(user, dateKey)).dateKey).toBe(dateKey);
    },
  );

  it.each(['2027-01-05', '2027-01-10'])('refuses a new set for %s', async dateKey => {
    const response = await user.api.put(`/v1/nightly-sets/${dateKey}`).expect(400);

    expect(response.body.error.code).toBe('date_key_out_of_range');
  });
});
