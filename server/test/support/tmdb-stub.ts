import { createServer } from 'node:http';

import express, { type Request, type RequestHandler } from 'express';
import { afterAll, beforeEach } from 'vitest';

import { EPHEMERAL_LOOPBACK_ADDRESS } from '../../dev/loopback-server.js';
import { listenOnPort } from '../../src/http/http-server.js';
import { createTmdbClient, type TmdbClientOptions } from '../../src/tmdb/client.js';

export function respondWithJson(body: unknown): RequestHandler {
  return (_request, response) => response.json(body);
}

export function respondWithStatus(status: number): RequestHandler {
  return (_request, response) => response.sendStatus(status);
}

/** Starts a server whose responses each test sets. Call it at the top level of a test file. */
export async function setUpTmdbStub() {
  const requests: Request[] = [];
  let handlers: RequestHandler[] = [];
  const app = express().use((request, response, next) => {
    requests.push(request);
    const handler = handlers.length > 1 ? handlers.shift() : handlers[0];
    return (handler ?? respondWithStatus(503))(request, response, next);
  });
  const server = createServer(app);
  const port = await listenOnPort(server, EPHEMERAL_LOOPBACK_ADDRESS);

  beforeEach(() => {
    handlers = [];
    requests.length = 0;
  });
  afterAll(() => {
    server.close().closeAllConnections();
  });

  return {
    requests,
    /** Each handler answers one request, in order; the last also answers all later ones. */
    setHandlers(...newHandlers: RequestHandler[]) {
      handlers = newHandlers;
    },
    createClient: (options: Partial<TmdbClientOptions> = {}) =>
      createTmdbClient({
        apiToken: 'test-token',
        baseUrl: `http://127.0.0.1:${port}`,
        requestsPerSecond: 10_000,
        retryDelayMs: 1,
        ...options,
      }),
  };
}

export function buildMovieResponse(overrides: object = {}) {
  return {
    id: 7,
    title: 'The Long Dusk',
    original_title: 'Le Long Crépuscule',
    original_language: 'fr',
    release_date: '1999-10-15',
    overview: 'Two lighthouse keepers wait for nightfall.',
    tagline: 'Stay up.',
    poster_path: '/dusk.jpg',
    runtime: 104,
    genres: [{ id: 18, name: 'Drama' }],
    vote_average: 7.4,
    vote_count: 900,
    adult: false,
    ...overrides,
  };
}

export function buildOffer(providerId: number, providerName: string, displayPriority = 1) {
  return {
    provider_id: providerId,
    provider_name: providerName,
    display_priority: displayPriority,
  };
}

/** Builds a watch-providers response with one country. */
export function buildOffersResponse(country: string, offersByType: object) {
  const link = `https://www.themoviedb.org/movie/7-the-long-dusk/watch?locale=${country}`;
  return { id: 7, results: { [country]: { link, ...offersByType } } };
}
