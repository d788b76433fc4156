import { range, times } from 'lodash-es';
import { describe, expect, it } from 'vitest';

import type { CatalogFilm } from '../../dev/catalog/catalog.js';
import { discoverResponseSchema } from '../../src/tmdb/discover.js';
import { buildCatalog, connectToFakeTmdb } from '../support/catalog.js';

async function requestDiscover(films: Partial<CatalogFilm>[], query: string) {
  const client = await connectToFakeTmdb(buildCatalog(films));
  return client.get(`/discover/movie?${query}`);
}

async function discoverFilmIds(films: Partial<CatalogFilm>[], query: string) {
  const response = await requestDiscover(films, query);
  return discoverResponseSchema.parse(response.body).filmIds;
}

describe('GET /discover/movie on the fake TMDB server', () => {
  it.each([
    ['with_genres=18,35', [3]],
    ['with_genres=18|35', [1, 2, 3]],
    ['without_genres=18,35', [4]],
  ])('filters by %s', async (query, expectedFilmIds) => {
    const films = [[18], [35], [18, 35], [27]].map(genreIds => ({ genreIds }));

    expect(await discoverFilmIds(films, query)).toEqual(expectedFilmIds);
  });

  it.each([
    ['with_keywords=10,20', [3]],
    ['with_keywords=10|20', [1, 2, 3]],
    ['without_keywords=10,20', [4]],
  ])('filters by %s', async (query, expectedFilmIds) => {
    const heist = { id: 10, name: 'heist' };
    const snow = { id: 20, name: 'snow' };
    const films = [[heist], [snow], [heist, snow], []].map(keywords => ({ keywords }));

    expect(await discoverFilmIds(films, query)).toEqual(expectedFilmIds);
  });

  it.each([
    ['vote_count.gte=200', { voteCount: 200 }, { voteCount: 199 }],
    ['vote_average.gte=6.5', { voteAverage: 6.5 }, { voteAverage: 6.4 }],
    ['with_runtime.lte=90', { runtime: 90 }, { runtime: 91 }],
    ['with_original_language=fr', { originalLanguage: 'fr' }, { originalLanguage: 'en' }],
  ])('filters by %s', async (query, matchingFilm, otherFilm) => {
    expect(await discoverFilmIds([matchingFilm, otherFilm], query)).toEqual([1]);
  });

  it('includes both ends of a release date range', async () => {
    const releaseDates = ['1979-12-31', '1980-01-01', '1989-12-31', '1990-01-01'];

    const filmIds = await discoverFilmIds(
      releaseDates.map(releaseDate => ({ releaseDate })),
      'primary_release_date.gte=1980-01-01&primary_release_date.lte=1989-12-31',
    );

    expect(filmIds).toEqual([2, 3]);
  });

  it('omits a film without a release date from a date range', async () => {
    const films = [{ releaseDate: '' }];

    expect(await discoverFilmIds(films, 'primary_release_date.lte=1989-12-31')).toEqual([]);
  });

  it('omits adult films by default', async () => {
    expect(await discoverFilmIds([{ adult: true }, { adult: false }], '')).toEqual([2]);
  });

  it('ignores an unknown parameter', async () => {
    expect(await discoverFilmIds([{ genreIds: [18] }], 'with_genre=35')).toEqual([1]);
  });

  it('sorts by descending popularity by default', async () => {
    expect(await discoverFilmIds([{ popularity: 1 }, { popularity: 2 }], '')).toEqual([2, 1]);
  });

  it.each([
    ['vote_count.desc', [{ voteCount: 300 }, { voteCount: 400 }]],
    ['vote_average.desc', [{ voteAverage: 6 }, { voteAverage: 8 }]],
    ['primary_release_date.asc', [{ releaseDate: '2001-01-01' }, { releaseDate: '1999-01-01' }]],
  ])('sorts by %s', async (sortBy, films) => {
    expect(await discoverFilmIds(films, `sort_by=${sortBy}`)).toEqual([2, 1]);
  });

  it('serves 20 films a page', async () => {
    const films = times(45, () => ({}));

    expect(await discoverFilmIds(films, 'page=2')).toEqual(range(21, 41));
  });

  it('reports the page count and the result count', async () => {
    const films = times(45, () => ({}));

    const response = await requestDiscover(films, '');

    expect(response.body).toMatchObject({ page: 1, total_pages: 3, total_results: 45 });
  });

  it.each(['0', '501', 'two'])("answers page=%s with TMDB's error 22", async page => {
    const response = await requestDiscover([], `page=${page}`);

    expect(response).toMatchObject({ status: 400, body: { success: false, status_code: 22 } });
  });

  it("answers a malformed filter with TMDB's error 5", async () => {
    const response = await requestDiscover([], 'with_genres=drama');

    expect(response).toMatchObject({ status: 422, body: { success: false, status_code: 5 } });
  });
});
