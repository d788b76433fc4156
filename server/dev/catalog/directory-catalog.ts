import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';

import { getDefaultPosterDesign } from '../posters/poster-design.js';
import { UNKNOWN_KEYWORD_ID, type Catalog, type CatalogFilm } from './catalog.js';

// Larger than any display_priority at TMDB, so a provider without one is listed last.
const UNKNOWN_DISPLAY_PRIORITY = 999;

const filmLineSchema = z.object({
  id: z.int(),
  title: z.string(),
  original_title: z.string().nullish(),
  original_language: z.string().nullish(),
  release_date: z.string().nullish(),
  overview: z.string().nullish(),
  tagline: z.string().nullish(),
  runtime: z.int().nullish(),
  genre_ids: z.array(z.int()).nullish(),
  keywords: z.array(z.object({ id: z.int().nullable(), name: z.string() })).nullish(),
  // Several directors are separated by commas.
  director: z.string().nullish(),
  cast: z.array(z.string()).nullish(),
  vote_average: z.number(),
  vote_count: z.int(),
  popularity: z.number(),
  adult: z.boolean().nullish(),
  poster_path: z.string().nullish(),
});

const offerListSchema = z
  .array(
    z.object({
      provider_id: z.int(),
      provider_name: z.string(),
      logo_path: z.string(),
      display_priority: z
        .int()
        .nullable()
        .transform(priority => priority ?? UNKNOWN_DISPLAY_PRIORITY),
    }),
  )
  .optional();

const offersLineSchema = z.object({
  id: z.int(),
  results: z.record(
    z.string(),
    z.object({
      link: z.string(),
      flatrate: offerListSchema,
      free: offerListSchema,
      ads: offerListSchema,
      rent: offerListSchema,
      buy: offerListSchema,
    }),
  ),
});

/** Reads `films.jsonl`, `watch-providers.jsonl` and any `posters/<id>.jpg` in `directory`. */
export async function loadDirectoryCatalog(directory: string): Promise<Catalog> {
  const films = await readCatalogFilms(path.join(directory, 'films.jsonl'));
  const offersFile = path.join(directory, 'watch-providers.jsonl');
  const offersLines = await readJsonLines(offersFile, offersLineSchema);
  return {
    films,
    offersByFilmId: new Map(offersLines.map(line => [line.id, line.results])),
  };
}

export async function readCatalogFilms(file: string): Promise<CatalogFilm[]> {
  const filmLines = await readJsonLines(file, filmLineSchema);
  return filmLines.map(line => toCatalogFilm(line, path.dirname(file)));
}

export async function readJsonLines<Line>(file: string, schema: z.ZodType<Line>): Promise<Line[]> {
  const lines = (await readFile(file, 'utf8')).split('\n');
  return lines.flatMap((line, index) => {
    try {
      return line.trim() === '' ? [] : [schema.parse(JSON.parse(line))];
    } catch (cause) {
      throw new Error(`Invalid record on line ${index + 1} of ${file}`, { cause });
    }
  });
}

function toCatalogFilm(line: z.infer<typeof filmLineSchema>, directory: string): CatalogFilm {
  const genreIds = line.genre_ids ?? [];
  const posterFile = path.resolve(directory, 'posters', `${line.id}.jpg`);
  return {
    id: line.id,
    title: line.title,
    originalTitle: line.original_title ?? line.title,
    // `xx` is TMDB's code for "no language".
    originalLanguage: line.original_language ?? 'xx',
    releaseDate: line.release_date ?? '',
    overview: line.overview ?? '',
    tagline: line.tagline ?? '',
    runtime: line.runtime ?? 0,
    genreIds,
    keywords: (line.keywords ?? []).map(({ id, name }) => ({ id: id ?? UNKNOWN_KEYWORD_ID, name })),
    directors: line.director?.split(', ') ?? [],
    cast: line.cast ?? [],
    voteAverage: line.vote_average,
    voteCount: line.vote_count,
    popularity: line.popularity,
    adult: line.adult ?? false,
    certification: '',
    trailerKey: null,
    posterPath: line.poster_path ?? null,
    posterFile: existsSync(posterFile) ? posterFile : null,
    posterDesign: getDefaultPosterDesign(line.id, genreIds),
  };
}
