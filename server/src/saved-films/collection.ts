import { clampTimestamp } from '../clock.js';
import type { SyncCollection } from '../sync/collection.js';
import { findSavedFilms, listSavedFilmsAfter, upsertSavedFilms } from './queries.js';
import type { SavedFilm, SavedFilmChange } from './schemas.js';

export const savedFilmCollection: SyncCollection<SavedFilmChange, SavedFilm> = {
  name: 'saved_films',
  maxActiveCount: 5_000,
  clampTimestamps: (change, now) => ({
    ...change,
    savedAt: clampTimestamp(change.savedAt, now),
    updatedAt: clampTimestamp(change.updatedAt, now),
    deletedAt: change.deletedAt && clampTimestamp(change.deletedAt, now),
  }),
  findRows: findSavedFilms,
  listRowsAfter: listSavedFilmsAfter,
  upsertRows: upsertSavedFilms,
};
