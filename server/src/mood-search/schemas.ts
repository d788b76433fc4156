import { Info } from 'luxon';
import validator from 'validator';
import { z } from 'zod';

import { filmSummarySchema } from '../films/schemas.js';
import { timestampSchema, tmdbIdSchema } from '../http/field-schemas.js';

const QUERY_LENGTH = { min: 10, max: 200 };

/** Bounds the text before trimming, in UTF-16 code units, of which an emoji has several. */
const MAX_RAW_QUERY_LENGTH = 2_000;
const MAX_TIME_ZONE_LENGTH = 64;

const querySchema = z
  .string()
  .max(MAX_RAW_QUERY_LENGTH, { abort: true })
  .overwrite(query => validator.trim(query.normalize('NFC')))
  .refine(
    query => validator.isLength(query, QUERY_LENGTH),
    `expected ${QUERY_LENGTH.min} to ${QUERY_LENGTH.max} characters after trimming`,
  )
  // PostgreSQL's text type cannot store NUL.
  .overwrite(query => query.replaceAll('\0', ' '))
  .describe(`${QUERY_LENGTH.min} to ${QUERY_LENGTH.max} characters after trimming.`);

const timeZoneSchema = z
  .string()
  .max(MAX_TIME_ZONE_LENGTH, { abort: true })
  .refine(zone => Info.normalizeZone(zone).isValid, 'expected an IANA time zone or a UTC offset')
  .describe('An IANA name, or a fixed offset such as UTC+5:30.');

export const moodSearchRequestSchema = z.object({
  id: z.uuid().describe('Chosen by the client. Repeating it returns the stored search.'),
  query: querySchema,
  timeZone: timeZoneSchema,
});

export const moodSearchSchema = z
  .object({
    id: z.uuid(),
    userId: z.uuid(),
    query: z.string(),
    resultFilmIds: z.array(tmdbIdSchema).describe('Best first. Empty if nothing matches.'),
    reasons: z.array(z.string()).describe('In the order of `resultFilmIds`.'),
    createdAt: timestampSchema,
    films: z.array(filmSummarySchema).describe('In the order of `resultFilmIds`.'),
  })
  .meta({ id: 'MoodSearch' });

export const searchQuotaSchema = z
  .object({
    remainingSearchCount: z.int().nullable().describe('Null if unlimited.'),
    resetsAt: timestampSchema.nullable().describe('Null unless the free search is used.'),
  })
  .meta({ id: 'SearchQuota' });

export type MoodSearchRequest = z.infer<typeof moodSearchRequestSchema>;
export type MoodSearch = z.infer<typeof moodSearchSchema>;
export type SearchQuota = z.infer<typeof searchQuotaSchema>;
