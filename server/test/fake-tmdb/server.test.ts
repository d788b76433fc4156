import { describe, expect, it } from 'vitest';

import { GENRE } from '../../src/tmdb/genres.js';
import { buildCatalog, connectToFakeTmdb } from '../support/catalog.js';

const NETFLIX = { provider_id: 8, provider_name: 'Netflix', logo_path: '/netflix.png' };
const HULU = { provider_id: 15, provider_name: 'Hulu', logo_path: '/hulu.png' };
const OFFERS = {
  US: {
    link: 'https://example.com/us',
    flatrate: [
      { ...NETFLIX, display_priority: 1 },
      { ...HULU, display_priority: 2 },
    ],
  },
  GB: { link: 'https://example.com/gb', flatrate: [{ ...NETFLIX, display_priority: 3 }] },
};

/** Film 1 has every kind of data. Film 2 has no offers. */
const CATALOG = {
  ...buildCatalog([
    {
      genreIds: [GENRE.scienceFiction],
      keywords: [{ id: 10, name: 'heist' }],
      trailerKey: 'abc',
      certification: 'R',
    },
    {},
  ]),
  offersByFilmId: new Map([[1, OFFERS]]),
};

async function requestResource(path: string) {
  const client = await connectToFakeTmdb(CATALOG);
  return client.get(path);
}

describe('the fake TMDB server', () => {
  it("answers a wrong bearer token with TMDB's error 7", async () => {
    const client = await connectToFakeTmdb(CATALOG);

    const response = await client.get('/movie/1').auth('wrong-token', { type: 'bearer' });

    expect(response).toMatchObject({ status: 401, body: { success: false, status_code: 7 } });
  });

  it.each(['/movie/3', '/movie/3/watch/providers', '/tv/1'])(
    "answers the unknown resource %s with TMDB's error 34",
    async path => {
      const response = await requestResource(path);

      expect(response).toMatchObject({ status: 404, body: { success: false, status_code: 34 } });
    },
  );

  it("names the genres in a film's details", async () => {
    const response = await requestResource('/movie/1');

    expect(response.body).toHaveProperty('genres', [{ id: 878, name: 'Science Fiction' }]);
  });

  it.each([
    ['keywords', { keywords: [{ id: 10, name: 'heist' }] }],
    ['videos', { results: [{ key: 'abc', site: 'YouTube', type: 'Trailer' }] }],
    ['release_dates', { results: [{ iso_3166_1: 'US', release_dates: [{ certification: 'R' }] }] }],
    ['watch/providers', { results: OFFERS }],
  ])('appends %s to the details on request', async (resourceName, expectedResource) => {
    const response = await requestResource(`/movie/1?append_to_response=${resourceName}`);

    expect(response.body).toMatchObject({ [resourceName]: expectedResource });
  });

  it('appends only the requested resources', async () => {
    const response = await requestResource('/movie/1?append_to_response=keywords,release_dates');

    expect(response.body).not.toHaveProperty('videos');
  });

  it("serves a film's offers in every country", async () => {
    const response = await requestResource('/movie/1/watch/providers');

    expect(response.body).toEqual({ id: 1, results: OFFERS });
  });

  it('serves empty results for a film without offers', async () => {
    const response = await requestResource('/movie/2/watch/providers');

    expect(response.body).toEqual({ id: 2, results: {} });
  });

  it('lists each provider once, with its priority in each country', async () => {
    const response = await requestResource('/watch/providers/movie');

    expect(response.body).toMatchObject({
      results: [
        { ...NETFLIX, display_priorities: { US: 1, GB: 3 } },
        { ...HULU, display_priorities: { US: 2 } },
      ],
    });
  });

  it('limits the providers to watch_region', async () => {
    const response = await requestResource('/watch/providers/movie?watch_region=GB');

    expect(response.body).toMatchObject({ results: [NETFLIX] });
  });
});
