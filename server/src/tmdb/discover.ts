import { z } from 'zod';

import type { DiscoverPage, DiscoverQuery } from './types.js';

/** TMDB answers 400 for a later page, whatever `total_pages` says. */
export const MAX_DISCOVER_PAGE = 500;

/** ky omits undefined values. In an id list, a comma means AND and a pipe means OR. */
export function buildDiscoverSearchParams(query: DiscoverQuery, page: number) {
  return {
    with_genres: query.genreIds?.join(','),
    without_genres: query.excludedGenreIds?.join(','),
    with_keywords: query.keywordIds?.join('|'),
    without_keywords: query.excludedKeywordIds?.join(','),
    'primary_release_date.gte': query.fromYear && `${query.fromYear}-01-01`,
    'primary_release_date.lte': query.toYear && `${query.toYear}-12-31`,
    with_original_language: query.originalLanguage,
    'vote_count.gte': query.minVoteCount,
    'vote_average.gte': query.minVoteAverage,
    sort_by: query.sortBy,
    page,
  };
}

export const discoverResponseSchema = z
  .object({ results: z.array(z.object({ id: z.int32() })), total_pages: z.int() })
  .transform((response): DiscoverPage => ({
    filmIds: response.results.map(result => result.id),
    pageCount: response.total_pages,
  }));
