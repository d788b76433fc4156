import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import request from 'supertest';
import { onTestFinished } from 'vitest';

import type { Catalog, CatalogFilm } from '../../dev/catalog/catalog.js';
import { FAKE_TMDB_TOKEN, startFakeTmdbServer } from '../../dev/fake-tmdb/server.js';
import { getPosterDesign } from '../../dev/posters/poster-design.js';

/** A catalog without offers, whose films have the ids 1, 2, 3 and so on. */
export function buildCatalog(filmOverrides: Partial<CatalogFilm>[]): Catalog {
  const films = filmOverrides.map((overrides, index) => ({
    id: index + 1,
    title: 'Test Film',
    originalTitle: 'Test Film',
    originalLanguage: 'en',
    releaseDate: '2000-06-15',
    overview: 'An overview.',
    tagline: '',
    runtime: 100,
    genreIds: [],
    keywords: [],
    directors: [],
    cast: [],
    voteAverage: 7,
    voteCount: 500,
    popularity: 1,
    adult: false,
    certification: 'PG',
    trailerKey: null,
    posterPath: `/${index + 1}.png`,
    posterFile: null,
    posterDesign: getPosterDesign('ocean', 'shark-fin'),
    ...overrides,
  }));
  return { films, offersByFilmId: new Map() };
}

/** Serves `catalog` until the current test ends, and returns an authorized HTTP client. */
export async function connectToFakeTmdb(catalog: Catalog) {
  const server = await startFakeTmdbServer(catalog);
  onTestFinished(server.close);
  return request.agent(server.baseUrl).auth(FAKE_TMDB_TOKEN, { type: 'bearer' });
}

/** Creates a directory that holds the given files until the current test ends. */
export async function createTemporaryDirectory(contentsByPath: Record<string, string>) {
  const directory = await mkdtemp(path.join(tmpdir(), 'duskpick-catalog-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const [relativePath, contents] of Object.entries(contentsByPath)) {
    const file = path.join(directory, relativePath);
    await mkdir(path.dirname(file), { recursive: true });
    await writeFile(file, contents);
  }
  return directory;
}
