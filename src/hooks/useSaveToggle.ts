import type { FilmSummary } from '@/api/generated';
import { type SaveSource, selectIsFilmSaved } from '@/store/savedFilms/slice';
import { saveFilm, unsaveFilm } from '@/store/savedFilms/thunks';

import { useAppDispatch, useAppSelector } from './useAppStore';

export function useSaveToggle(film: FilmSummary, source: SaveSource) {
  const dispatch = useAppDispatch();
  const isSaved = useAppSelector(state => selectIsFilmSaved(state, film.tmdbId));
  const toggleSaved = () => dispatch(isSaved ? unsaveFilm(film.tmdbId) : saveFilm(film, source));
  return { isSaved, toggleSaved };
}
