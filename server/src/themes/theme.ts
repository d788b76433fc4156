import { z } from 'zod';

const idListSchema = z.array(z.int());

export const discoverParamsSchema = z.object({
  genreIds: idListSchema.optional().describe('A film has all of these TMDB genres.'),
  excludedGenreIds: idListSchema.optional().describe('A film has none of these TMDB genres.'),
  keywordIds: idListSchema.optional().describe('A film has at least one of these TMDB keywords.'),
  excludedKeywordIds: idListSchema.optional().describe('A film has none of these TMDB keywords.'),
  fromYear: z.int().optional().describe('First release year, inclusive.'),
  toYear: z.int().optional().describe('Last release year, inclusive.'),
  originalLanguage: z.string().optional().describe('ISO 639-1 code.'),
  minVoteCount: z.int(),
  minVoteAverage: z.number().optional(),
  sortBy: z.enum(['popularity.desc', 'vote_average.desc', 'vote_count.desc']),
});

export const themeSchema = z
  .object({
    id: z.string(),
    title: z.string(),
    blurb: z.string(),
    discoverParams: discoverParamsSchema,
  })
  .meta({ id: 'Theme' });

export type DiscoverParams = z.infer<typeof discoverParamsSchema>;
export type Theme = z.infer<typeof themeSchema>;
