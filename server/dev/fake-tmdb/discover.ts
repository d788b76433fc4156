import { memoize, orderBy } from 'lodash-es';
import { z } from 'zod';

import type { CatalogFilm } from '../catalog/catalog.js';

/** Ids separated by commas (AND) or by pipes (OR). */
const idFilterSchema = z
  .string()
  .regex(/^\d+([,|]\d+)*$/)
  .transform(text => ({ ids: text.split(/[,|]/).map(Number), requiresAll: !text.includes('|') }));

// Like TMDB, the schema ignores a parameter that it does not know.
export const discoverQuerySchema = z.object({
  with_genres: idFilterSchema.optional(),
  without_genres: idFilterSchema.optional(),
  with_keywords: idFilterSchema.optional(),
  without_keywords: idFilterSchema.optional(),
  with_original_language: z.string().optional(),
  'primary_release_date.gte': z.iso.date().optional(),
  'primary_release_date.lte': z.iso.date().optional(),
  'vote_count.gte': z.coerce.number().optional(),
  'vote_count.lte': z.coerce.number().optional(),
  'vote_average.gte': z.coerce.number().optional(),
  'vote_average.lte': z.coerce.number().optional(),
  'with_runtime.gte': z.coerce.number().optional(),
  'with_runtime.lte': z.coerce.number().optional(),
  include_adult: z.stringbool().default(false),
  sort_by: z
    .string()
    .default('popularity.desc')
    .transform(text => text.split('.'))
    .pipe(
      z.tuple([
        z.enum(['popularity', 'vote_average', 'vote_count', 'primary_release_date']),
        z.enum(['asc', 'desc']),
      ]),
    ),
});

type DiscoverQuery = z.infer<typeof discoverQuerySchema>;
type IdFilter = z.infer<typeof idFilterSchema>;

const SORT_FIELDS = {
  popularity: 'popularity',
  vote_average: 'voteAverage',
  vote_count: 'voteCount',
  primary_release_date: 'releaseDate',
} satisfies Record<string, keyof CatalogFilm>;

/** Returns a function that lists every film matching a discover query, in the query's order. */
export function createFilmFinder(films: CatalogFilm[]): (query: DiscoverQuery) => CatalogFilm[] {
  // Sorting costs far more than filtering, and there are only eight orders.
  const sortFilms = memoize(
    ([field, direction]: DiscoverQuery['sort_by']) => orderBy(films, SORT_FIELDS[field], direction),
    sortBy => sortBy.join('.'),
  );
  return query => sortFilms(query.sort_by).filter(film => matchesQuery(film, query));
}

function matchesQuery(film: CatalogFilm, query: DiscoverQuery): boolean {
  const language = query.with_original_language;
  return (
    isInRange(film.voteCount, query['vote_count.gte'], query['vote_count.lte']) &&
    isInRange(film.voteAverage, query['vote_average.gte'], query['vote_average.lte']) &&
    isInRange(film.runtime, query['with_runtime.gte'], query['with_runtime.lte']) &&
    matchesReleaseDate(film.releaseDate, query) &&
    (query.include_adult || !film.adult) &&
    (language === undefined || language === film.originalLanguage) &&
    matchesIdFilters(query.with_genres, query.without_genres, id => film.genreIds.includes(id)) &&
    matchesIdFilters(query.with_keywords, query.without_keywords, id =>
      film.keywords.some(keyword => keyword.id === id),
    )
  );
}

function isInRange<Value extends number | string>(value: Value, min?: Value, max?: Value): boolean {
  return (min === undefined || value >= min) && (max === undefined || value <= max);
}

function matchesReleaseDate(releaseDate: string, query: DiscoverQuery): boolean {
  const minDate = query['primary_release_date.gte'];
  const maxDate = query['primary_release_date.lte'];
  return releaseDate === '' ? !minDate && !maxDate : isInRange(releaseDate, minDate, maxDate);
}

function matchesIdFilters(
  required: IdFilter | undefined,
  excluded: IdFilter | undefined,
  hasId: (id: number) => boolean,
): boolean {
  if (excluded?.ids.some(hasId)) return false;
  if (!required) return true;
  return required.requiresAll ? required.ids.every(hasId) : required.ids.some(hasId);
}
