import type { Agent } from 'supertest';

import type { Pool } from '../../src/db/pool.js';
import { savedFilmSchema, type SavedFilmChange } from '../../src/saved-films/schemas.js';
import { seenFilmSchema, type SeenFilm } from '../../src/seen-films/schemas.js';
import { createSyncResponseSchema } from '../../src/sync/schemas.js';
import { insertTestFilm } from './films.js';

// All before TEST_START_TIME, so the server does not clamp them.
export const EARLIER_TIME = '2027-01-08T19:00:00.000Z';
export const CHANGE_TIME = '2027-01-08T20:00:00.000Z';
export const LATER_TIME = '2027-01-08T21:00:00.000Z';

type PartialChange<Change> = Partial<Change> & { filmId: number };

export function buildSavedFilmChange(change: PartialChange<SavedFilmChange>): SavedFilmChange {
  return {
    source: 'winner',
    savedAt: CHANGE_TIME,
    watched: false,
    updatedAt: CHANGE_TIME,
    deletedAt: null,
    ...change,
  };
}

export async function syncSavedFilms(
  { api }: { api: Agent },
  changes: PartialChange<SavedFilmChange>[] = [],
  cursor = 0,
) {
  const response = await api
    .post('/v1/saved-films/sync')
    .send({ cursor, changes: changes.map(buildSavedFilmChange) })
    .expect(200);
  return createSyncResponseSchema(savedFilmSchema).parse(response.body);
}

export async function syncSeenFilms(
  { api }: { api: Agent },
  partialChanges: PartialChange<SeenFilm>[] = [],
  cursor = 0,
) {
  const changes = partialChanges.map(change => ({
    updatedAt: CHANGE_TIME,
    deletedAt: null,
    ...change,
  }));
  const response = await api.post('/v1/seen-films/sync').send({ cursor, changes }).expect(200);
  return createSyncResponseSchema(seenFilmSchema).parse(response.body);
}

export function getFilmIds({ changes }: { changes: { filmId: number }[] }): number[] {
  return changes.map(change => change.filmId).toSorted((left, right) => left - right);
}

/** Inserts identical films with the ids 1 to `filmCount`. */
export async function insertFilmRange(pool: Pool, filmCount: number): Promise<void> {
  await insertTestFilm(pool, { tmdbId: 1 });
  await pool.query(
    `INSERT INTO films
     SELECT copy.*
     FROM films, generate_series(2, $1) AS id,
          json_populate_record(films, json_build_object('tmdb_id', id)) AS copy
     WHERE films.tmdb_id = 1`,
    [filmCount],
  );
}
