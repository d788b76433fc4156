import type { RequestHandler, Response } from 'express';
import { times } from 'lodash-es';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';

import { replaceOffers } from '../../src/films/provider-queries.js';
import { TEST_START_TIME } from '../support/clock.js';
import { buildTestOffers, deleteFilmData, insertTestFilm } from '../support/films.js';
import { setUpTestServer } from '../support/server.js';
import {
  buildOffer,
  buildOffersResponse,
  respondWithJson,
  respondWithStatus,
  setUpTmdbStub,
} from '../support/tmdb-stub.js';
import { createTestGuest, type TestUser } from '../support/users.js';

const HULU_RESPONSE = buildOffersResponse('US', { flatrate: [buildOffer(15, 'Hulu')] });

const FAILURES: [string, RequestHandler][] = [
  ['is down', respondWithStatus(503)],
  ['limits the rate', respondWithStatus(429)],
  ['refuses the token', respondWithStatus(401)],
  ['sends a malformed body', respondWithJson({ results: 'none' })],
];

const tmdb = await setUpTmdbStub();
const server = await setUpTestServer({ tmdbClient: tmdb.createClient({ timeoutMs: 60_000 }) });

let user: TestUser;
let filmId: number;

beforeEach(async () => {
  await deleteFilmData(server.pool);
  user = await createTestGuest(server);
  filmId = (await insertTestFilm(server.pool)).tmdbId;
});

function requestList(country = 'US') {
  return user.api.get(`/v1/films/${filmId}/providers`).query({ country });
}

/** On a slow machine, the cached list answers until the refresh has finished. */
function pollList(country = 'US') {
  const getList = async (): Promise<unknown> => (await requestList(country)).body;
  return expect.poll(getList, { timeout: 30_000 });
}

describe('without a cached list', () => {
  it('groups the providers into stream, rent and buy', async () => {
    const tmdbResponse = buildOffersResponse('US', {
      flatrate: [buildOffer(337, 'Disney Plus')],
      rent: [buildOffer(2, 'Apple TV Store')],
      buy: [buildOffer(10, 'Amazon Video')],
    });
    tmdb.setHandlers(respondWithJson(tmdbResponse));

    const response = await requestList().expect(200);

    expect(response.body).toEqual({
      filmId,
      country: 'US',
      stream: ['Disney+'],
      streamProviderIds: [337],
      rent: ['Apple TV Store'],
      buy: ['Amazon Video'],
      link: tmdbResponse.results.US?.link,
      fetchedAt: TEST_START_TIME,
    });
  });

  it("lists a country's only free offer under stream", async () => {
    tmdb.setHandlers(
      respondWithJson(buildOffersResponse('GB', { free: [buildOffer(38, 'BBC iPlayer')] })),
    );

    const response = await requestList('GB').expect(200);

    expect(response.body.stream).toEqual(['BBC iPlayer']);
  });

  it('returns empty groups for a country that TMDB does not list', async () => {
    tmdb.setHandlers(respondWithJson(HULU_RESPONSE));

    const response = await requestList('NZ').expect(200);

    expect(response.body).toMatchObject({ country: 'NZ', stream: [], rent: [], buy: [] });
  });

  it('returns empty groups for a film that TMDB deleted', async () => {
    tmdb.setHandlers(respondWithStatus(404));

    const response = await requestList().expect(200);

    expect(response.body).toMatchObject({ stream: [], rent: [], buy: [] });
  });

  it.each(FAILURES)('answers film_data_unavailable when TMDB %s', async (_name, handler) => {
    tmdb.setHandlers(handler);

    const response = await requestList().expect(503);

    expect(response.body.error.code).toBe('film_data_unavailable');
  });

  it('does not ask TMDB about a film that is not stored', async () => {
    await user.api.get('/v1/films/7/providers?country=US').expect(404);

    expect(tmdb.requests).toHaveLength(0);
  });
});

describe('with a cached list', () => {
  beforeEach(async () => {
    const offers = [buildTestOffers(), buildTestOffers({ country: 'GB' })];
    await replaceOffers(server.pool, filmId, offers, server.clock.now());
    tmdb.setHandlers(respondWithJson(HULU_RESPONSE));
  });

  it('makes no TMDB call for 24 hours', async () => {
    server.clock.advanceTime({ hours: 24 });

    await requestList().expect(200);

    expect(tmdb.requests).toHaveLength(0);
  });

  describe('that is older than 24 hours', () => {
    beforeEach(() => {
      server.clock.advanceTime({ hours: 24, seconds: 1 });
    });

    // A refresh can outlast its request, and must not reach the next test's handlers.
    afterEach(() => server.providerRefresher.refreshOffers(filmId));

    it('refetches the list', async () => {
      await pollList().toMatchObject({
        stream: ['Hulu'],
        fetchedAt: server.clock.now().toISOString(),
      });
    });

    it('drops the offers of a country that TMDB no longer lists', async () => {
      await pollList('GB').toMatchObject({ stream: [] });
    });

    it('makes one TMDB call for a burst of requests from several countries', async () => {
      await Promise.all(times(30, index => requestList(index % 2 ? 'US' : 'GB').expect(200)));
      await pollList().toMatchObject({ stream: ['Hulu'] });

      expect(tmdb.requests).toHaveLength(1);
    });

    it.each(FAILURES)('returns the cached list when TMDB %s', async (_name, handler) => {
      tmdb.setHandlers(handler);

      const response = await requestList().expect(200);

      expect(response.body).toMatchObject({ stream: ['Netflix'], fetchedAt: TEST_START_TIME });
    });

    it('returns the cached list until a slow response from TMDB arrives', async () => {
      const tmdbResponse = new Promise<Response>(resolve => {
        tmdb.setHandlers((_request, response) => {
          resolve(response);
        });
      });

      const cachedResponse = await requestList().expect(200);
      (await tmdbResponse).json(HULU_RESPONSE);

      expect(cachedResponse.body.stream).toEqual(['Netflix']);
      await pollList().toMatchObject({ stream: ['Hulu'] });
    });

    it('does not call TMDB again right after a failure', async () => {
      tmdb.setHandlers(respondWithStatus(401));
      await server.providerRefresher.refreshOffers(filmId);

      await requestList().expect(200);

      expect(tmdb.requests).toHaveLength(1);
    });

    it('calls TMDB again 10 seconds after a failure', async () => {
      tmdb.setHandlers(respondWithStatus(401), respondWithJson(HULU_RESPONSE));
      await server.providerRefresher.refreshOffers(filmId);

      server.clock.advanceTime({ seconds: 10 });

      await pollList().toMatchObject({ stream: ['Hulu'] });
    });
  });
});
