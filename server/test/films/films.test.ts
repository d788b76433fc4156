import { beforeEach, describe, expect, it } from 'vitest';

import { replaceOffers, replaceProviders } from '../../src/films/provider-queries.js';
import { TEST_START_TIME } from '../support/clock.js';
import { buildTestOffers, deleteFilmData, insertTestFilm } from '../support/films.js';
import { setUpTestServer } from '../support/server.js';
import { createTestGuest } from '../support/users.js';

const server = await setUpTestServer();

beforeEach(() => deleteFilmData(server.pool));

describe('GET /v1/films/{tmdbId}', () => {
  it('returns the stored film', async () => {
    const user = await createTestGuest(server);
    await insertTestFilm(server.pool, { tmdbId: 7 });

    const response = await user.api.get('/v1/films/7').expect(200);

    expect(response.body).toEqual({
      tmdbId: 7,
      title: 'Film 7',
      year: 2000,
      runtime: 100,
      voteAverage: 7.5,
      posterPath: '/7.jpg',
      overview: 'Something happens to someone.',
      genreIds: [18],
      certification: 'PG-13',
      originalLanguage: 'en',
      trailerUrl: null,
      fetchedAt: TEST_START_TIME,
    });
  });

  it('answers film_not_found for an unknown film', async () => {
    const user = await createTestGuest(server);

    const response = await user.api.get('/v1/films/7').expect(404);

    expect(response.body.error.code).toBe('film_not_found');
  });
});

describe('GET /v1/providers', () => {
  const NETFLIX = { country: 'US', id: 8, name: 'Netflix', displayPriority: 1 };
  const HULU = { country: 'US', id: 15, name: 'Hulu', displayPriority: 2 };
  const APPLE_STORE = { country: 'US', id: 2, name: 'Apple TV Store', displayPriority: 3 };

  async function listProviders(country: string): Promise<unknown> {
    const user = await createTestGuest(server);
    const response = await user.api.get('/v1/providers').query({ country }).expect(200);
    return response.body.providers;
  }

  beforeEach(async () => {
    const film = await insertTestFilm(server.pool);
    const offers = buildTestOffers({
      stream: [HULU.name, NETFLIX.name],
      streamProviderIds: [HULU.id, NETFLIX.id],
      rent: [APPLE_STORE.name],
    });
    await replaceOffers(server.pool, film.tmdbId, [offers], server.clock.now());
  });

  it('lists the most popular service first', async () => {
    await replaceProviders(server.pool, [HULU, NETFLIX], server.clock.now());

    expect(await listProviders('US')).toEqual([
      { id: 8, name: 'Netflix' },
      { id: 15, name: 'Hulu' },
    ]);
  });

  it('omits a store that only rents and sells', async () => {
    await replaceProviders(server.pool, [NETFLIX, APPLE_STORE], server.clock.now());

    expect(await listProviders('US')).toEqual([{ id: 8, name: 'Netflix' }]);
  });

  it('omits a service that TMDB no longer lists', async () => {
    await replaceProviders(server.pool, [NETFLIX, HULU], server.clock.now());
    await replaceProviders(server.pool, [NETFLIX], server.clock.now());

    expect(await listProviders('US')).toEqual([{ id: 8, name: 'Netflix' }]);
  });

  it('is empty for a country without services', async () => {
    await replaceProviders(server.pool, [NETFLIX], server.clock.now());

    expect(await listProviders('NZ')).toEqual([]);
  });
});
