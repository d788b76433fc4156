import type { GENRE } from '../../tmdb/genres.js';
import type { FilmFilter } from '../film-filter.js';

export type GenreName = keyof typeof GENRE;

/** One thing that a person can ask for: a feeling, tone, pace, occasion, subject or setting. */
export interface Concept {
  id: string;
  /** What people type when they mean the whole concept. Inflections and articles are ignored. */
  phrases: string[];
  /** Single words that suggest it by themselves, as "blueprints" suggests a heist. */
  hints?: string[];
  /** Ambiguous words that suggest it only together with others: "crew", "bank", "plan". */
  weakHints?: string[];
  /** TMDB keywords, or words in an overview, which show that a film has the concept. */
  keywords: string[];
  /** Keywords that only make it more likely. */
  relatedKeywords: string[];
  /**
   * From -1 (contradicts the concept) to 1. A genre weighted DEFINING_GENRE_WEIGHT or more is
   * sufficient evidence by itself, and negating the concept excludes that genre.
   */
  genreWeights: Partial<Record<GenreName, number>>;
  /**
   * Positive if the concept is praise that only a well-rated film earns ("witty"), and negative if
   * a low rating makes it more likely ("so bad it's good").
   */
  ratingWeight?: number;
  /** The concept to favor when this one is negated: "nothing sad" asks for `feel-good`. */
  oppositeId?: string;
  /** Facts that are sufficient evidence by themselves, such as the language of a French film. */
  profile?: FilmFilter;
  /** Hard limits that asking for the concept implies. */
  limits?: FilmFilter;
}

export const DEFINING_GENRE_WEIGHT = 0.9;
