import { orderBy } from 'lodash-es';
import { z } from 'zod';

import type { FilmDetails } from './types.js';

export const APPENDED_RESOURCES = 'keywords,credits,videos,release_dates';

const THEATRICAL_RELEASE_TYPE = 3;
const LEAD_ACTOR_COUNT = 5;

const optionalTextSchema = z
  .string()
  .nullish()
  .transform(text => text?.trim() ?? '');

const videoSchema = z.object({
  key: z.string(),
  site: z.string(),
  type: z.string(),
  official: z.boolean().default(false),
  published_at: optionalTextSchema,
});

const countryReleasesSchema = z.object({
  iso_3166_1: z.string(),
  release_dates: z.array(z.object({ certification: optionalTextSchema, type: z.int() })),
});

const creditsSchema = z.object({
  cast: z.array(z.object({ name: z.string() })),
  crew: z.array(z.object({ name: z.string(), job: z.string() })),
});

const movieSchema = z.object({
  id: z.int32(),
  title: z.string(),
  original_title: optionalTextSchema,
  original_language: optionalTextSchema,
  release_date: optionalTextSchema.pipe(z.iso.date().or(z.literal(''))),
  overview: optionalTextSchema,
  tagline: optionalTextSchema,
  poster_path: optionalTextSchema,
  runtime: z.int32().nullable(),
  genres: z.array(z.object({ id: z.int32() })),
  vote_average: z.number(),
  vote_count: z.int32(),
  adult: z.boolean(),
  softcore: z.boolean().default(false),
  keywords: z.object({ keywords: z.array(z.object({ name: z.string() })) }).optional(),
  credits: creditsSchema.default({ cast: [], crew: [] }),
  videos: z.object({ results: z.array(videoSchema) }).optional(),
  release_dates: z.object({ results: z.array(countryReleasesSchema) }).optional(),
});

function findTrailerUrl(videos: z.infer<typeof videoSchema>[]): string | null {
  const trailers = videos.filter(video => video.site === 'YouTube' && video.type === 'Trailer');
  const [trailer] = orderBy(trailers, ['official', 'published_at'], ['desc', 'desc']);
  return trailer ? `https://www.youtube.com/watch?v=${encodeURIComponent(trailer.key)}` : null;
}

/** Prefers the theatrical release: a television or home video cut can have another rating. */
function findUsCertification(countries: z.infer<typeof countryReleasesSchema>[]): string | null {
  const releases = countries.find(country => country.iso_3166_1 === 'US')?.release_dates ?? [];
  const ratedReleases = releases.filter(release => release.certification !== '');
  const theatricalRelease = ratedReleases.find(release => release.type === THEATRICAL_RELEASE_TYPE);
  return (theatricalRelease ?? ratedReleases[0])?.certification ?? null;
}

export const movieResponseSchema = movieSchema.transform((movie): FilmDetails => {
  const keywords = movie.keywords?.keywords.map(keyword => keyword.name) ?? [];
  const { cast, crew } = movie.credits;
  return {
    tmdbId: movie.id,
    title: movie.title,
    originalTitle: movie.original_title,
    // Read the year as text: as a Date, January 1 is in the previous year west of UTC.
    year: movie.release_date === '' ? null : Number(movie.release_date.slice(0, 4)),
    overview: movie.overview,
    tagline: movie.tagline,
    posterPath: movie.poster_path === '' ? null : movie.poster_path,
    runtime: movie.runtime === 0 ? null : movie.runtime,
    genreIds: movie.genres.map(genre => genre.id),
    keywords,
    directors: crew.filter(person => person.job === 'Director').map(person => person.name),
    leadActors: cast.slice(0, LEAD_ACTOR_COUNT).map(person => person.name),
    voteAverage: movie.vote_average,
    voteCount: movie.vote_count,
    originalLanguage: movie.original_language,
    certification: findUsCertification(movie.release_dates?.results ?? []),
    trailerUrl: findTrailerUrl(movie.videos?.results ?? []),
    isOfferable: !movie.adult && !movie.softcore && !keywords.includes('softcore'),
  };
});
