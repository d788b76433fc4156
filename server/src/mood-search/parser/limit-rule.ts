import type { FilmFilter } from '../film-filter.js';

/** One way to state a hard limit. */
export interface LimitRule {
  /** A regular expression over whole words of normalized text. */
  pattern: string;
  /** Receives the pattern's named groups. Returning undefined leaves the words in the query. */
  getFilter: (
    groups: Partial<Record<string, string>>,
    currentYear: number,
  ) => FilmFilter | undefined;
}

/** A pattern for "not ", "nothing too " and the like, in the group `negation`. */
export const NEGATION = '(?:(?<negation>no|not|nothing|isnt) (?:too |very |that )?)';
