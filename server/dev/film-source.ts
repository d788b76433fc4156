import { createHash } from 'node:crypto';
import { resolve } from 'node:path';

import { Router } from 'express';

import type { Dependencies } from '../src/dependencies.js';
import { refreshCatalog } from '../src/jobs/catalog.js';
import { refreshThemeCandidates } from '../src/jobs/theme-candidates.js';
import { createTmdbClient, type TmdbClient } from '../src/tmdb/client.js';
import { loadCatalog } from './catalog/load-catalog.js';
import { createFakeTmdbClient, startFakeTmdbServer } from './fake-tmdb/server.js';
import { createPosterRouter } from './posters/router.js';

const TMDB_IMAGE_BASE_URL = 'https://image.tmdb.org/t/p';

interface FilmSource {
  /** Part of the database name, so that films of different sources never mix. */
  name: string;
  tmdbClient: TmdbClient;
  posterRouter: Router;
}

export function createTmdbFilmSource(apiToken: string): FilmSource {
  return {
    name: 'tmdb',
    tmdbClient: createTmdbClient({ apiToken }),
    posterRouter: Router().get('/:size/:fileName', (request, response) => {
      response.redirect(TMDB_IMAGE_BASE_URL + request.path);
    }),
  };
}

/** Starts the fake TMDB server, which runs until the process exits. */
export async function startFakeFilmSource(catalogDirectory?: string): Promise<FilmSource> {
  const catalog = await loadCatalog(catalogDirectory);
  const { baseUrl } = await startFakeTmdbServer(catalog);
  return {
    name: catalogDirectory ? hashDirectoryPath(catalogDirectory) : 'sample',
    tmdbClient: createFakeTmdbClient(baseUrl),
    posterRouter: createPosterRouter(catalog),
  };
}

export async function loadAllFilmData(dependencies: Dependencies): Promise<void> {
  await refreshThemeCandidates(dependencies);
  await refreshCatalog(dependencies);
  await dependencies.moodIndex.refreshIndex();
}

function hashDirectoryPath(directory: string): string {
  return createHash('sha256').update(resolve(directory)).digest('hex').slice(0, 8);
}
