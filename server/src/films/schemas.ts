import { z } from 'zod';

import { countrySchema, timestampSchema, tmdbIdSchema } from '../http/field-schemas.js';

export const filmSummarySchema = z
  .object({
    tmdbId: tmdbIdSchema,
    title: z.string(),
    year: z.int().nullable(),
    runtime: z.int().nullable().describe('In minutes.'),
    voteAverage: z.number().describe('From 0 to 10.'),
    posterPath: z.string().nullable(),
  })
  .meta({ id: 'FilmSummary' });

export const filmSchema = z
  .object({
    ...filmSummarySchema.shape,
    overview: z.string().describe('Empty if unknown.'),
    genreIds: z.array(z.int()),
    certification: z.string().nullable().describe('The US age rating.'),
    originalLanguage: z.string().describe('An ISO 639-1 code; empty if unknown.'),
    trailerUrl: z.string().nullable(),
    fetchedAt: timestampSchema,
  })
  .meta({ id: 'Film' });

export const providerListSchema = z
  .object({
    filmId: tmdbIdSchema,
    country: countrySchema,
    stream: z.array(z.string()).describe('Subscription, free and ad-supported services.'),
    streamProviderIds: z.array(tmdbIdSchema).describe('Provider ids, in the order of `stream`.'),
    rent: z.array(z.string()),
    buy: z.array(z.string()),
    link: z.string().describe("TMDB's watch page."),
    fetchedAt: timestampSchema,
  })
  .meta({ id: 'ProviderList' });

export const providerSchema = z
  .object({
    id: tmdbIdSchema.describe('One id for all plans of a service.'),
    name: z.string(),
  })
  .meta({ id: 'Provider' });

export type Film = z.infer<typeof filmSchema>;
export type ProviderList = z.infer<typeof providerListSchema>;
export type Provider = z.infer<typeof providerSchema>;
