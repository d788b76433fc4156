import { clampTimestamp } from '../clock.js';
import type { SyncCollection } from '../sync/collection.js';
import { findSeenFilms, listSeenFilmsAfter, upsertSeenFilms } from './queries.js';
import type { SeenFilm } from './schemas.js';

export const seenFilmCollection: SyncCollection<SeenFilm, SeenFilm> = {
  name: 'seen_films',
  maxActiveCount: 10_000,
  clampTimestamps: (change, now) => ({
    ...change,
    updatedAt: clampTimestamp(change.updatedAt, now),
    deletedAt: change.deletedAt && clampTimestamp(change.deletedAt, now),
  }),
  findRows: findSeenFilms,
  listRowsAfter: listSeenFilmsAfter,
  upsertRows: upsertSeenFilms,
};
