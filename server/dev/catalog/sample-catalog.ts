import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';

import { KEYWORD_IDS } from '../../src/themes/keywords.js';
import { getPosterDesign } from '../posters/poster-design.js';
import { UNKNOWN_KEYWORD_ID, type Catalog, type CatalogFilm } from './catalog.js';
import { getGenreId } from './genres.js';
import { createSampleOffers } from './sample-offers.js';

const FILMS_DIRECTORY = path.join(import.meta.dirname, 'sample-films');
const KEYWORD_IDS_BY_NAME = new Map<string, number>(Object.entries(KEYWORD_IDS));

// The Blender Foundation's open film Big Buck Bunny stands in for every trailer. Older films
// have none, so that both states can be seen.
const SAMPLE_TRAILER_KEY = 'aqz-KE-bpKQ';
const FIRST_YEAR_WITH_TRAILER = 1950;

const listSchema = z.string().transform(text => text.split(', '));

const sampleFilmSchema = z.strictObject({
  id: z.int(),
  title: z.string(),
  year: z.int(),
  runtime: z.int(),
  genres: z.array(z.string()),
  voteAverage: z.number(),
  voteCount: z.int(),
  language: z.string().length(2),
  certification: z.enum(['G', 'PG', 'PG-13', 'R', 'NR']),
  overview: z.string(),
  keywords: listSchema,
  directors: listSchema,
  cast: listSchema,
  poster: z.strictObject({ palette: z.string(), icon: z.string() }),
});

type SampleFilm = z.infer<typeof sampleFilmSchema>;

/**
 * Loads the real films in `sample-films/`. Their overviews, keywords and credits are
 * model-written, and their ratings and vote counts are approximate.
 */
export async function loadSampleCatalog(): Promise<Catalog> {
  const fileNames = await readdir(FILMS_DIRECTORY);
  const jsonFileNames = fileNames.filter(fileName => fileName.endsWith('.json')).sort();
  const sampleFilms = await Promise.all(jsonFileNames.map(readSampleFilms));
  const films = sampleFilms.flat().map(toCatalogFilm);
  return {
    films,
    offersByFilmId: new Map(films.map(film => [film.id, createSampleOffers(film.id)])),
  };
}

async function readSampleFilms(fileName: string): Promise<SampleFilm[]> {
  const text = await readFile(path.join(FILMS_DIRECTORY, fileName), 'utf8');
  return z.array(sampleFilmSchema).parse(JSON.parse(text));
}

function toCatalogFilm(film: SampleFilm): CatalogFilm {
  return {
    id: film.id,
    title: film.title,
    originalTitle: film.title,
    originalLanguage: film.language,
    releaseDate: `${film.year}-01-01`,
    overview: film.overview,
    tagline: '',
    runtime: film.runtime,
    genreIds: film.genres.map(getGenreId),
    keywords: film.keywords.map(name => ({
      id: KEYWORD_IDS_BY_NAME.get(name) ?? UNKNOWN_KEYWORD_ID,
      name,
    })),
    directors: film.directors,
    cast: film.cast,
    voteAverage: film.voteAverage,
    voteCount: film.voteCount,
    popularity: film.voteCount / 1000,
    adult: false,
    certification: film.certification,
    trailerKey: film.year >= FIRST_YEAR_WITH_TRAILER ? SAMPLE_TRAILER_KEY : null,
    posterPath: `/${film.id}.png`,
    posterFile: null,
    posterDesign: getPosterDesign(film.poster.palette, film.poster.icon),
  };
}
