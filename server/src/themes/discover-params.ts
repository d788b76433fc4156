import { MIN_VOTE_COUNT } from '../films/constants.js';
import { GENRE } from '../tmdb/genres.js';
import { getKeywordIds } from './keywords.js';
import type { DiscoverParams } from './theme.js';

// A rating limit does not remove shorts, concerts, TV specials or explicit films: their fans rate
// them highly.
const ALWAYS_EXCLUDED_GENRE_IDS = [GENRE.documentary, GENRE.tvMovie];
const ALWAYS_EXCLUDED_KEYWORD_IDS = getKeywordIds('short film', 'softcore', 'stand-up comedy');

/** Adds the limits that apply to every theme to one theme's `params`. */
export function createDiscoverParams(params: Partial<DiscoverParams>): DiscoverParams {
  return {
    minVoteCount: MIN_VOTE_COUNT,
    // Unlike popularity, the vote count keeps the candidates stable from day to day.
    sortBy: 'vote_count.desc',
    ...params,
    excludedGenreIds: [...(params.excludedGenreIds ?? []), ...ALWAYS_EXCLUDED_GENRE_IDS],
    excludedKeywordIds: [...(params.excludedKeywordIds ?? []), ...ALWAYS_EXCLUDED_KEYWORD_IDS],
  };
}
