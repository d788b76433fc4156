import type { PosterDesign } from '../posters/poster-design.js';

/** An unknown value is `''`, `0` or `[]`, as in TMDB's API, unless the field is nullable. */
export interface CatalogFilm {
  id: number;
  title: string;
  originalTitle: string;
  originalLanguage: string;
  releaseDate: string;
  overview: string;
  tagline: string;
  runtime: number;
  genreIds: number[];
  keywords: { id: number; name: string }[];
  directors: string[];
  /** In billing order. */
  cast: string[];
  voteAverage: number;
  voteCount: number;
  popularity: number;
  adult: boolean;
  /** The US certification. */
  certification: string;
  /** A YouTube video id. */
  trailerKey: string | null;
  posterPath: string | null;
  /** The absolute path of an image. Without one, the poster is rendered from `posterDesign`. */
  posterFile: string | null;
  posterDesign: PosterDesign;
}

export const OFFER_TYPES = ['flatrate', 'free', 'ads', 'rent', 'buy'] as const;

type OfferType = (typeof OFFER_TYPES)[number];

export interface Offer {
  provider_id: number;
  provider_name: string;
  logo_path: string;
  display_priority: number;
}

export type CountryOffers = { link: string } & Partial<Record<OfferType, Offer[]>>;

/** The `results` of TMDB's watch-providers response, keyed by ISO 3166-1 code. */
export type OffersByCountry = Record<string, CountryOffers>;

export interface Catalog {
  films: CatalogFilm[];
  offersByFilmId: Map<number, OffersByCountry>;
}

/** The id of a keyword whose TMDB id is unknown. No theme selects it. */
export const UNKNOWN_KEYWORD_ID = 0;
