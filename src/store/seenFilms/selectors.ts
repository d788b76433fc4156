import { selectSavedFilmRecord } from '../savedFilms/slice';
import type { RootState } from '../types';
import { selectSeenFilmRecord } from './slice';

/** A film that is marked watched in Saved also counts as seen. */
export function selectIsFilmSeen(state: RootState, filmId: number): boolean {
  const savedFilm = selectSavedFilmRecord(state, filmId);
  const isWatched = savedFilm?.deletedAt === null && savedFilm.watched;
  return isWatched || selectSeenFilmRecord(state, filmId)?.deletedAt === null;
}
