import { difference, intersection, partition, sortBy } from 'lodash-es';
import seedrandom from 'seedrandom';

import { MAX_ALTERNATE_COUNT, SET_FILM_COUNT } from './constants.js';

const WINNER_GENRE_WEIGHT = 1.5;

export interface Candidate {
  filmId: number;
  genreIds: number[];
  runtime: number | null;
  certification: string | null;
  /** The services that stream the film in the user's country. */
  streamProviderIds: number[];
}

export interface SelectionOptions {
  seed: string;
  subscribedProviderIds: number[];
  /** Saved and seen films, which are never offered. */
  excludedFilmIds: number[];
  /** The films of the user's other sets within the repeat window, oldest first. */
  recentFilmIds: number[];
  winnerGenreIds: number[];
}

export interface FilmSelection {
  /** Fewer than four if the candidates do not suffice. */
  filmIds: number[];
  alternateFilmIds: number[];
}

/** Whether exclusions leave too few of a theme's `candidates` for a set without repeats. */
export function needsFallbackFilms(candidates: Candidate[], options: SelectionOptions): boolean {
  return listFreshIds(candidates, options).length < SET_FILM_COUNT;
}

/**
 * Takes the theme's shuffled `candidates`, then `fallbackFilms` in their given order, each with the
 * films on the user's services first. Recently shown films only complete the four, starting with
 * those shown longest ago.
 */
export function selectNightlyFilms(
  candidates: Candidate[],
  fallbackFilms: Candidate[],
  options: SelectionOptions,
): FilmSelection {
  const rankedFilms = [
    ...prioritizeUserServices(shuffleByWeight(candidates, options), options),
    ...prioritizeUserServices(fallbackFilms, options),
  ];
  const freshIds = listFreshIds(rankedFilms, options);
  const repeatIds = freshIds.length < SET_FILM_COUNT ? listRepeatIds(rankedFilms, options) : [];
  return {
    filmIds: [...freshIds, ...repeatIds].slice(0, SET_FILM_COUNT),
    alternateFilmIds: freshIds.slice(SET_FILM_COUNT, SET_FILM_COUNT + MAX_ALTERNATE_COUNT),
  };
}

function listFreshIds(films: Candidate[], options: SelectionOptions): number[] {
  const unavailableIds = new Set([...options.excludedFilmIds, ...options.recentFilmIds]);
  return films.map(film => film.filmId).filter(filmId => !unavailableIds.has(filmId));
}

/** Returns the recently shown films that are not excluded, least recently shown first. */
function listRepeatIds(
  films: Candidate[],
  { recentFilmIds, excludedFilmIds }: SelectionOptions,
): number[] {
  const recentIds = intersection(
    films.map(film => film.filmId),
    recentFilmIds,
  );
  return sortBy(difference(recentIds, excludedFilmIds), filmId =>
    recentFilmIds.lastIndexOf(filmId),
  );
}

function prioritizeUserServices(
  films: Candidate[],
  { subscribedProviderIds }: SelectionOptions,
): Candidate[] {
  const [availableFilms, otherFilms] = partition(films, film =>
    subscribedProviderIds.some(providerId => film.streamProviderIds.includes(providerId)),
  );
  return [...availableFilms, ...otherFilms];
}

/** A weighted sample without replacement (Efraimidis and Spirakis), reproducible from `seed`. */
function shuffleByWeight(
  candidates: Candidate[],
  { seed, winnerGenreIds }: SelectionOptions,
): Candidate[] {
  const getRandomNumber = seedrandom.alea(seed);
  return candidates
    .toSorted((left, right) => left.filmId - right.filmId)
    .map(candidate => {
      const hasWinnerGenre = candidate.genreIds.some(genreId => winnerGenreIds.includes(genreId));
      const weight = hasWinnerGenre ? WINNER_GENRE_WEIGHT : 1;
      return { candidate, sortKey: Math.log(getRandomNumber()) / weight };
    })
    .sort((left, right) => right.sortKey - left.sortKey)
    .map(({ candidate }) => candidate);
}
