import type { IndexedFilm } from './indexing/indexed-film.js';

/** Conditions on a film's facts. Bounds are inclusive, and an unknown value fails its bound. */
export interface FilmFilter {
  minRuntime?: number;
  maxRuntime?: number;
  fromYear?: number;
  toYear?: number;
  excludedYears?: number[];
  minVoteAverage?: number;
  minVoteCount?: number;
  maxVoteCount?: number;
  originalLanguages?: string[];
  excludedCertifications?: string[];
  excludedGenres?: string[];
}

function isInRange(value: number | null, min?: number, max?: number): boolean {
  if (value === null) {
    return min === undefined && max === undefined;
  }
  return value >= (min ?? -Infinity) && value <= (max ?? Infinity);
}

export function matchesFilter(film: IndexedFilm, filter: FilmFilter): boolean {
  return (
    isInRange(film.runtime, filter.minRuntime, filter.maxRuntime) &&
    isInRange(film.year, filter.fromYear, filter.toYear) &&
    isInRange(film.voteAverage, filter.minVoteAverage) &&
    isInRange(film.voteCount, filter.minVoteCount, filter.maxVoteCount) &&
    (filter.originalLanguages?.includes(film.originalLanguage) ?? true) &&
    !filter.excludedYears?.some(year => year === film.year) &&
    !filter.excludedCertifications?.some(certification => certification === film.certification) &&
    !film.genres.some(genre => filter.excludedGenres?.includes(genre))
  );
}
