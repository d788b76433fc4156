import express from 'express';

import { createTmdbClient, type TmdbClient } from '../../src/tmdb/client.js';
import type { Catalog } from '../catalog/catalog.js';
import { startLoopbackServer } from '../loopback-server.js';
import { sendError } from './errors.js';
import { createTmdbRouter } from './routes.js';

/** The only bearer token that the fake accepts. */
export const FAKE_TMDB_TOKEN = 'fake-tmdb-token';

interface FakeTmdbServer {
  /** Replaces `https://api.themoviedb.org/3`. */
  baseUrl: string;
  close: () => Promise<void>;
}

/** Serves `catalog` through the part of TMDB's API that Duskpick calls, on loopback. */
export async function startFakeTmdbServer(catalog: Catalog): Promise<FakeTmdbServer> {
  const { url, close } = await startLoopbackServer(createFakeTmdbApp(catalog));
  return { baseUrl: `${url}/3`, close };
}

/** The production client without its rate limit, so that a catalog loads in seconds. */
export function createFakeTmdbClient(baseUrl: string): TmdbClient {
  return createTmdbClient({ apiToken: FAKE_TMDB_TOKEN, baseUrl, requestsPerSecond: 100_000 });
}

function createFakeTmdbApp(catalog: Catalog): express.Express {
  const app = express();
  app.use((request, response, next) => {
    if (request.get('Authorization') === `Bearer ${FAKE_TMDB_TOKEN}`) next();
    else sendError(response, 'invalidToken');
  });
  app.use('/3', createTmdbRouter(catalog));
  app.use((_request, response) => {
    sendError(response, 'notFound');
  });
  return app;
}
