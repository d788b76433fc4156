import express from 'express';

import { startHttpServer } from '../../src/http/http-server.js';
import type { Catalog } from '../catalog/catalog.js';
import { sendError } from './errors.js';
import { createTmdbRouter } from './routes.js';

/** The only bearer token that the fake accepts. */
export const FAKE_TMDB_TOKEN = 'fake-tmdb-token';

export interface FakeTmdbServer {
  /** Takes the place of `https://api.themoviedb.org/3`. */
  baseUrl: string;
  close: () => Promise<void>;
}

/** Serves `catalog` through the part of TMDB's API that Duskpick calls, on a free loopback port. */
export async function startFakeTmdbServer(catalog: Catalog): Promise<FakeTmdbServer> {
  const app = createFakeTmdbApp(catalog);
  const { port, close } = await startHttpServer(app, { host: '127.0.0.1', port: 0 });
  return { baseUrl: `http://127.0.0.1:${port}/3`, close };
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
