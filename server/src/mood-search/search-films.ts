import type { MoodIndex } from './indexing/mood-index.js';
import { isBlockedQuery } from './parser/blocked-query.js';
import { parseQuery } from './parser/parse-query.js';
import { rankFilms } from './ranking/rank-films.js';
import { writeReasons } from './reasons/write-reasons.js';
import { normalizeText } from './text/words.js';

const MAX_RESULT_COUNT = 10;

interface SearchResults {
  resultFilmIds: number[];
  /** One line per film, in the order of `resultFilmIds`. */
  reasons: string[];
}

/** Returns empty lists for gibberish, a blocked query and a query without a good match. */
export function searchFilms(index: MoodIndex, query: string, now: Date): SearchResults {
  if (isBlockedQuery(normalizeText(query))) {
    return { resultFilmIds: [], reasons: [] };
  }
  const parsedQuery = parseQuery(query, index, now.getUTCFullYear());
  const films = rankFilms(parsedQuery, index, MAX_RESULT_COUNT);
  return {
    resultFilmIds: films.map(film => film.tmdbId),
    reasons: writeReasons(films, parsedQuery, index),
  };
}
