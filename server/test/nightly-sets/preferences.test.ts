import { beforeEach, describe, expect, it } from 'vitest';

import { replaceOffers } from '../../src/films/provider-queries.js';
import type { CountryOffers } from '../../src/tmdb/types.js';
import type { UserUpdate } from '../../src/users/schemas.js';
import { buildTestOffers, deleteFilmData, insertTestFilms } from '../support/films.js';
import {
  buildLeftPicks,
  buildProgress,
  buildSetProgress,
  buildSpotlightGame,
  getScheduledTheme,
  getSet,
  insertCandidates,
  NEXT_NIGHT,
  sendProgress,
  TONIGHT,
} from '../support/nightly-sets.js';
import { setUpTestServer } from '../support/server.js';
import { createTestGuest, type TestUser } from '../support/users.js';

const NETFLIX_ID = 8;
const PRIME_VIDEO_ID = 9;
const HBO_MAX_AMAZON_CHANNEL_ID = 1825;

const server = await setUpTestServer();

beforeEach(async () => {
  await deleteFilmData(server.pool);
  await insertCandidates(server.pool, TONIGHT, 20, { runtime: 151, certification: 'R' });
});

async function insertStreamingCandidates(filmCount: number, offers: Partial<CountryOffers> = {}) {
  const filmIds = await insertCandidates(server.pool, TONIGHT, filmCount);
  for (const filmId of filmIds) {
    await replaceOffers(server.pool, filmId, [buildTestOffers(offers)], server.clock.now());
  }
  return filmIds;
}

async function getFilmIds(user: TestUser): Promise<Set<number>> {
  return new Set((await getSet(user)).filmIds);
}

async function updateUser(user: TestUser, update: UserUpdate): Promise<void> {
  await user.api.patch('/v1/me').send(update).expect(200);
}

describe('services', () => {
  it("offers the films on the user's services", async () => {
    const expectedIds = await insertStreamingCandidates(4);
    const user = await createTestGuest(server, { subscribedProviderIds: [NETFLIX_ID] });

    expect(await getFilmIds(user)).toEqual(new Set(expectedIds));
  });

  it('completes the set with other films when too few are on them', async () => {
    const streamingIds = await insertStreamingCandidates(2);
    const user = await createTestGuest(server, { subscribedProviderIds: [NETFLIX_ID] });

    expect((await getSet(user)).filmIds).toEqual(expect.arrayContaining(streamingIds));
  });

  it("ignores the service's offers in other countries", async () => {
    await insertStreamingCandidates(10, { country: 'GB' });
    const expectedIds = await insertStreamingCandidates(4);
    const user = await createTestGuest(server, { subscribedProviderIds: [NETFLIX_ID] });

    expect(await getFilmIds(user)).toEqual(new Set(expectedIds));
  });

  it('does not count an Amazon channel as Prime Video', async () => {
    await insertStreamingCandidates(10, { streamProviderIds: [HBO_MAX_AMAZON_CHANNEL_ID] });
    const expectedIds = await insertStreamingCandidates(4, { streamProviderIds: [PRIME_VIDEO_ID] });
    const user = await createTestGuest(server, { subscribedProviderIds: [PRIME_VIDEO_ID] });

    expect(await getFilmIds(user)).toEqual(new Set(expectedIds));
  });
});

describe('filters', () => {
  it('offers only films with a known runtime up to maxRuntimeMinutes', async () => {
    await insertCandidates(server.pool, TONIGHT, 1, { runtime: null });
    await insertCandidates(server.pool, TONIGHT, 1, { runtime: 91 });
    await insertCandidates(server.pool, TONIGHT, 4, { runtime: 90 });

    const { films } = await getSet(await createTestGuest(server, { maxRuntimeMinutes: 90 }));

    expect(films.map(film => film.runtime)).toEqual([90, 90, 90, 90]);
  });

  it('offers only G and PG films for maxCertification PG', async () => {
    for (const certification of ['G', 'PG', 'PG-13', 'NR', null]) {
      await insertCandidates(server.pool, TONIGHT, 2, { certification });
    }

    const { films } = await getSet(await createTestGuest(server, { maxCertification: 'PG' }));

    expect(films.map(film => film.certification).sort()).toEqual(['G', 'G', 'PG', 'PG']);
  });

  it('takes the next theme when the scheduled one has too few matching films', async () => {
    await insertCandidates(server.pool, TONIGHT, 3, { runtime: 90 });
    await insertCandidates(server.pool, NEXT_NIGHT, 4, { runtime: 90 });

    const set = await getSet(await createTestGuest(server, { maxRuntimeMinutes: 90 }));

    expect(set.themeId).toBe(getScheduledTheme(NEXT_NIGHT).id);
  });

  it('takes the next theme when the matching films were shown recently', async () => {
    const filmIds = await insertCandidates(server.pool, TONIGHT, 4, { runtime: 90 });
    const expectedIds = await insertCandidates(server.pool, NEXT_NIGHT, 4, { runtime: 90 });
    const user = await createTestGuest(server, { maxRuntimeMinutes: 90 });
    await sendProgress(user, buildProgress({ filmIds }), '2027-01-01');

    expect(await getFilmIds(user)).toEqual(new Set(expectedIds));
  });

  it('repeats matching films rather than relaxing a filter', async () => {
    const { genreIds = [] } = getScheduledTheme(TONIGHT).discoverParams;
    await insertTestFilms(server.pool, 4, { genreIds, runtime: 91 });
    const filmIds = await insertCandidates(server.pool, TONIGHT, 4, { runtime: 90 });
    const user = await createTestGuest(server, { maxRuntimeMinutes: 90 });
    await sendProgress(user, buildProgress({ filmIds }), '2027-01-01');

    expect(await getFilmIds(user)).toEqual(new Set(filmIds));
  });

  it('skips the scheduled theme when the user had it last night', async () => {
    await insertCandidates(server.pool, NEXT_NIGHT, 8, { runtime: 90 });
    await insertCandidates(server.pool, '2027-01-12', 4, { runtime: 90 });
    const user = await createTestGuest(server, { maxRuntimeMinutes: 90 });
    await getSet(user, TONIGHT);

    const set = await getSet(user, NEXT_NIGHT);

    expect(set.themeId).toBe(getScheduledTheme('2027-01-12').id);
  });

  it('answers no_matching_films when no theme has enough', async () => {
    const user = await createTestGuest(server, { maxCertification: 'PG' });

    const response = await user.api.put(`/v1/nightly-sets/${TONIGHT}`).expect(409);

    expect(response.body.error.code).toBe('no_matching_films');
  });
});

describe('a changed preference', () => {
  let user: TestUser;
  /** The only films that are on Netflix in the US, and the only ones up to 120 minutes. */
  let preferredIds: Set<number>;

  beforeEach(async () => {
    preferredIds = new Set(await insertStreamingCandidates(4));
    user = await createTestGuest(server);
  });

  it.each<UserUpdate>([{ subscribedProviderIds: [NETFLIX_ID] }, { maxRuntimeMinutes: 120 }])(
    'rebuilds a set without picks: %j',
    async update => {
      await getSet(user);

      await updateUser(user, update);

      expect(await getFilmIds(user)).toEqual(preferredIds);
    },
  );

  it('rebuilds the set for a new country if the user has services', async () => {
    await updateUser(user, { country: 'GB', subscribedProviderIds: [NETFLIX_ID] });
    await getSet(user);

    await updateUser(user, { country: 'US' });

    expect(await getFilmIds(user)).toEqual(preferredIds);
  });

  it('keeps the set for a new country if the user has no services', async () => {
    const set = await sendProgress(user, buildSetProgress(await getSet(user)));

    await updateUser(user, { country: 'GB' });

    expect(await getSet(user)).toEqual(set);
  });

  it('keeps a set that has a pick', async () => {
    const set = await getSet(user);
    await sendProgress(user, buildSetProgress(set, { picks: buildLeftPicks(set.filmIds, 1) }));

    await updateUser(user, { maxRuntimeMinutes: 120 });

    expect((await getSet(user)).films).toEqual(set.films);
  });

  it('keeps the set of a past night', async () => {
    const set = await getSet(user);
    server.clock.advanceTime({ days: 5 });

    await updateUser(user, { maxRuntimeMinutes: 120 });

    expect(await getSet(user)).toEqual(set);
  });

  it('keeps the replay count and the best game in the rebuilt set', async () => {
    const replay = { replayCount: 1, spotlightRounds: buildSpotlightGame(3) };
    await sendProgress(user, buildSetProgress(await getSet(user), replay));

    await updateUser(user, { maxRuntimeMinutes: 120 });

    expect(await getSet(user)).toMatchObject({ ...replay, updatedAt: null });
  });

  it('still rebuilds the set after progress without picks', async () => {
    const set = await getSet(user);
    await updateUser(user, { subscribedProviderIds: [NETFLIX_ID] });

    await sendProgress(user, buildSetProgress(set));

    expect(await getFilmIds(user)).toEqual(preferredIds);
  });

  it('rebuilds the set again after a device uploads the earlier films without picks', async () => {
    const earlierFilmIds = await insertCandidates(server.pool, NEXT_NIGHT, 4);
    await updateUser(user, { subscribedProviderIds: [NETFLIX_ID] });
    const set = await getSet(user);

    await sendProgress(user, buildSetProgress(set, { filmIds: earlierFilmIds }));

    expect(await getFilmIds(user)).toEqual(preferredIds);
  });

  it('rebuilds a changed set after a device uploads films that violate the filters', async () => {
    const longFilmIds = await insertCandidates(server.pool, TONIGHT, 4, { runtime: 180 });
    await updateUser(user, { maxRuntimeMinutes: 120 });
    const set = await sendProgress(user, buildSetProgress(await getSet(user)));

    await sendProgress(user, buildSetProgress(set, { filmIds: longFilmIds }));

    expect(await getFilmIds(user)).toEqual(preferredIds);
  });

  it('yields to picks that a device made on the earlier films', async () => {
    const set = await getSet(user);
    await updateUser(user, { maxRuntimeMinutes: 120 });
    await getSet(user);

    await sendProgress(user, buildSetProgress(set, { picks: buildLeftPicks(set.filmIds, 1) }));

    expect((await getSet(user)).films).toEqual(set.films);
  });
});
