import type { DiscoverParams } from '../themes/theme.js';

/** A theme's parameters, or the catalog job's, which needs an order that does not drift. */
export interface DiscoverQuery extends Omit<DiscoverParams, 'sortBy'> {
  sortBy: DiscoverParams['sortBy'] | 'primary_release_date.asc';
}

export interface DiscoverPage {
  filmIds: number[];
  pageCount: number;
}

export interface FilmDetails {
  tmdbId: number;
  title: string;
  originalTitle: string;
  year: number | null;
  overview: string;
  tagline: string;
  posterPath: string | null;
  runtime: number | null;
  genreIds: number[];
  keywords: string[];
  directors: string[];
  /** In billing order. */
  leadActors: string[];
  voteAverage: number;
  voteCount: number;
  originalLanguage: string;
  /** The US age rating, such as "PG-13". */
  certification: string | null;
  trailerUrl: string | null;
  /** False for adult and softcore films. */
  isOfferable: boolean;
}

/** Where one film can be watched in one country. */
export interface CountryOffers {
  country: string;
  stream: string[];
  streamProviderIds: number[];
  rent: string[];
  buy: string[];
  link: string;
}

export interface CountryProvider {
  country: string;
  id: number;
  name: string;
  /** Lower is more popular in `country`. */
  displayPriority: number;
}
