import compact from 'lodash/compact';

import { GENRE_NAMES } from '@/constants/genres';

import { formatMinutes } from './durationText';

interface FilmFacts {
  tmdbId: number;
  title: string;
  year: number | null;
  runtime: number | null;
  voteAverage: number;
}

/** Joins the known parts of a line of facts. */
export function joinFacts(facts: readonly (string | number | null | undefined)[]): string {
  return compact(facts).join(' · ');
}

export function formatRating(voteAverage: number): string {
  return voteAverage.toFixed(1);
}

export function formatYearAndRuntime({ year, runtime }: FilmFacts): string {
  return joinFacts([year, runtime && formatMinutes(runtime)]);
}

/** Returns what a screen reader says for a film's card. */
export function formatFilmLabel({ title, year, runtime, voteAverage }: FilmFacts): string {
  const spokenRuntime = runtime && `${runtime} minutes`;
  return compact([title, year, spokenRuntime, `rated ${formatRating(voteAverage)}`]).join(', ');
}

export function formatShareMessage({ tmdbId, title, year }: FilmFacts): string {
  const heading = year === null ? title : `${title} (${year})`;
  return `${heading}\nhttps://www.themoviedb.org/movie/${tmdbId}`;
}

export function getGenreNames(genreIds: readonly number[]): string[] {
  return compact(genreIds.map(genreId => GENRE_NAMES[genreId]));
}
