import { beforeEach, describe, expect, it } from 'vitest';

import { deleteFilmData, insertTestFilms } from '../support/films.js';
import {
  buildProgress,
  getScheduledTheme,
  getSet,
  getSetFilmIds,
  insertCandidates,
  insertStreamingCandidates,
  NEXT_NIGHT,
  sendProgress,
  TONIGHT,
} from '../support/nightly-sets.js';
import { setUpTestServer } from '../support/server.js';
import { createTestGuest } from '../support/users.js';

const NETFLIX_ID = 8;
const PRIME_VIDEO_ID = 9;
const HBO_MAX_AMAZON_CHANNEL_ID = 1825;

const server = await setUpTestServer();

beforeEach(async () => {
  await deleteFilmData(server.pool);
  await insertCandidates(server.pool, TONIGHT, 20, { runtime: 151, certification: 'R' });
});

describe('services', () => {
  it("offers the films on the user's services", async () => {
    const expectedIds = await insertStreamingCandidates(server.pool, 4);
    const user = await createTestGuest(server, { subscribedProviderIds: [NETFLIX_ID] });

    expect(await getSetFilmIds(user)).toEqual(new Set(expectedIds));
  });

  it('completes the set with other films when too few are on them', async () => {
    const streamingIds = await insertStreamingCandidates(server.pool, 2);
    const user = await createTestGuest(server, { subscribedProviderIds: [NETFLIX_ID] });

    expect((await getSet(user)).filmIds).toEqual(expect.arrayContaining(streamingIds));
  });

  it("ignores the service's offers in other countries", async () => {
    await insertStreamingCandidates(server.pool, 10, { country: 'GB' });
    const expectedIds = await insertStreamingCandidates(server.pool, 4);
    const user = await createTestGuest(server, { subscribedProviderIds: [NETFLIX_ID] });

    expect(await getSetFilmIds(user)).toEqual(new Set(expectedIds));
  });

  it('does not count an Amazon channel as Prime Video', async () => {
    await insertStreamingCandidates(server.pool, 10, {
      streamProviderIds: [HBO_MAX_AMAZON_CHANNEL_ID],
    });
    const expectedIds = await insertStreamingCandidates(server.pool, 4, {
      streamProviderIds: [PRIME_VIDEO_ID],
    });
    const user = await createTestGuest(server, { subscribedProviderIds: [PRIME_VIDEO_ID] });

    expect(await getSetFilmIds(user)).toEqual(new Set(expectedIds));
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

    expect(await getSetFilmIds(user)).toEqual(new Set(expectedIds));
  });

  it('repeats matching films rather than relaxing a filter', async () => {
    const { genreIds = [] } = getScheduledTheme(TONIGHT).discoverParams;
    await insertTestFilms(server.pool, 4, { genreIds, runtime: 91 });
    const filmIds = await insertCandidates(server.pool, TONIGHT, 4, { runtime: 90 });
    const user = await createTestGuest(server, { maxRuntimeMinutes: 90 });
    await sendProgress(user, buildProgress({ filmIds }), '2027-01-01');

    expect(await getSetFilmIds(user)).toEqual(new Set(filmIds));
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
