import { z } from 'zod';

const MAX_POSTGRES_INTEGER = 2 ** 31 - 1;

// ISO 8601 allows the year 0000, which PostgreSQL rejects.
const isAfterUnixEpoch = (isoText: string) => isoText >= '1970';
const BEFORE_UNIX_EPOCH_MESSAGE = 'expected 1970-01-01 or later';

export const countrySchema = z
  .string()
  .regex(/^[A-Za-z]{2}$/, 'expected an ISO 3166-1 alpha-2 country code')
  .toUpperCase();

/** A film or provider id. */
export const tmdbIdSchema = z.int().min(1).max(MAX_POSTGRES_INTEGER);

/** `tmdbIdSchema` for path and query parameters, which arrive as text. */
export const tmdbIdParameterSchema = z.coerce.number().int().min(1).max(MAX_POSTGRES_INTEGER);

export const dateKeySchema = z.iso.date().refine(isAfterUnixEpoch, BEFORE_UNIX_EPOCH_MESSAGE);

/** UTC, in the format of `Date.prototype.toISOString`; the fraction is optional. */
export const timestampSchema = z.iso
  .datetime()
  .max('2027-01-08T23:00:00.000Z'.length)
  .refine(isAfterUnixEpoch, BEFORE_UNIX_EPOCH_MESSAGE);
