import { noop } from 'lodash-es';
import { describe, expect, it } from 'vitest';

import {
  buildMovieResponse,
  respondWithJson,
  respondWithStatus,
  setUpTmdbStub,
} from '../support/tmdb-stub.js';

const tmdb = await setUpTmdbStub();
const client = tmdb.createClient();
const respondWithMovie = respondWithJson(buildMovieResponse());
const respondWithEmptyPage = respondWithJson({ results: [], total_pages: 0 });

describe('requests', () => {
  it('sends the API token as a bearer token', async () => {
    tmdb.setHandlers(respondWithMovie);

    await client.getFilmDetails(7);

    expect(tmdb.requests[0]?.headers.authorization).toBe('Bearer test-token');
  });

  it("translates every discover parameter to TMDB's name and syntax", async () => {
    tmdb.setHandlers(respondWithEmptyPage);

    await client.discoverFilms(
      {
        genreIds: [18, 35],
        excludedGenreIds: [27, 99],
        keywordIds: [1, 2],
        excludedKeywordIds: [3, 4],
        fromYear: 1980,
        toYear: 1989,
        originalLanguage: 'fr',
        minVoteCount: 200,
        minVoteAverage: 6.5,
        sortBy: 'vote_count.desc',
      },
      3,
    );

    expect(tmdb.requests[0]?.query).toEqual({
      with_genres: '18,35',
      without_genres: '27,99',
      with_keywords: '1|2',
      without_keywords: '3,4',
      'primary_release_date.gte': '1980-01-01',
      'primary_release_date.lte': '1989-12-31',
      with_original_language: 'fr',
      'vote_count.gte': '200',
      'vote_average.gte': '6.5',
      sort_by: 'vote_count.desc',
      page: '3',
    });
  });

  it('omits the discover parameters that are not set', async () => {
    tmdb.setHandlers(respondWithEmptyPage);

    await client.discoverFilms({ minVoteCount: 200, sortBy: 'popularity.desc' }, 1);

    expect(tmdb.requests[0]?.query).toEqual({
      'vote_count.gte': '200',
      sort_by: 'popularity.desc',
      page: '1',
    });
  });
});

describe('failures', () => {
  it.each(['getFilmDetails', 'getFilmOffers'] as const)(
    '%s resolves to null for a deleted film',
    async method => {
      tmdb.setHandlers(respondWithStatus(404));

      expect(await client[method](7)).toBeNull();
    },
  );

  it.each([429, 500, 502, 503])('retries after status %i', async status => {
    tmdb.setHandlers(respondWithStatus(status), respondWithMovie);

    expect(await client.getFilmDetails(7)).toMatchObject({ tmdbId: 7 });
  });

  it('retries after a dropped connection', async () => {
    tmdb.setHandlers(request => request.socket.destroy(), respondWithMovie);

    expect(await client.getFilmDetails(7)).toMatchObject({ tmdbId: 7 });
  });

  it('rejects after four attempts', async () => {
    tmdb.setHandlers(respondWithStatus(503));

    await expect(client.getFilmDetails(7)).rejects.toThrow('503');
    expect(tmdb.requests).toHaveLength(4);
  });

  it('does not retry a refused token', async () => {
    tmdb.setHandlers(respondWithStatus(401));

    await expect(client.getFilmDetails(7)).rejects.toThrow('401');
    expect(tmdb.requests).toHaveLength(1);
  });

  it('rejects a body that is not JSON', async () => {
    tmdb.setHandlers((_request, response) => response.send('<html>Maintenance</html>'));

    await expect(client.getFilmDetails(7)).rejects.toThrow(SyntaxError);
  });

  it('rejects a body of the wrong shape and names the field', async () => {
    tmdb.setHandlers(respondWithJson(buildMovieResponse({ vote_count: 'many' })));

    await expect(client.getFilmDetails(7)).rejects.toThrow('vote_count');
  });
});

describe('timeout', () => {
  it('times out when no response arrives', async () => {
    tmdb.setHandlers(noop);

    await expect(tmdb.createClient({ timeoutMs: 50 }).getFilmDetails(7)).rejects.toThrow(
      'timed out',
    );
  });

  it('times out when the body stalls after the headers', async () => {
    tmdb.setHandlers((_request, response) => response.write('{"id":'));

    await expect(tmdb.createClient({ timeoutMs: 50 }).getFilmDetails(7)).rejects.toThrow(
      'timed out',
    );
  });
});
