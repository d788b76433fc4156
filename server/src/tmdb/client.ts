import ky, { HTTPError } from 'ky';
import pThrottle from 'p-throttle';
import type { z } from 'zod';

import { buildDiscoverSearchParams, discoverResponseSchema } from './discover.js';
import { APPENDED_RESOURCES, movieResponseSchema } from './film-details.js';
import type {
  CountryOffers,
  CountryProvider,
  DiscoverPage,
  DiscoverQuery,
  FilmDetails,
} from './types.js';
import { filmOffersResponseSchema, providersResponseSchema } from './watch-providers.js';

const MAX_RETRY_COUNT = 3;
const MAX_RETRY_AFTER_MS = 60_000;

export interface TmdbClient {
  discoverFilms(query: DiscoverQuery, page: number): Promise<DiscoverPage>;
  /** Resolves to null if TMDB has deleted or merged the film. */
  getFilmDetails(tmdbId: number): Promise<FilmDetails | null>;
  /** Resolves to every country that has offers, or to null if TMDB no longer has the film. */
  getFilmOffers(tmdbId: number): Promise<CountryOffers[] | null>;
  /** Lists the providers of every country, including stores that only rent and sell. */
  listProviders(): Promise<CountryProvider[]>;
}

export interface TmdbClientOptions {
  /** TMDB's API Read Access Token. */
  apiToken: string;
  baseUrl?: string;
  /** TMDB allows about 40. */
  requestsPerSecond?: number;
  /** Applies to each attempt and excludes the wait for the rate limit. */
  timeoutMs?: number;
  /** The delay before the first retry. It doubles with each retry, and Retry-After overrides it. */
  retryDelayMs?: number;
}

/** Reads the body within the attempt: ky's timeout and retries otherwise end at the headers. */
async function fetchBuffered(...args: Parameters<typeof fetch>): Promise<Response> {
  const response = await fetch(...args);
  return new Response(await response.arrayBuffer(), response);
}

function mapNotFoundToNull(error: unknown): null {
  if (error instanceof HTTPError && error.response.status === 404) {
    return null;
  }
  throw error;
}

function createHttpClient({
  apiToken,
  baseUrl = 'https://api.themoviedb.org/3',
  requestsPerSecond = 35,
  timeoutMs = 5_000,
  retryDelayMs = 500,
}: TmdbClientOptions) {
  const throttle = pThrottle({ limit: requestsPerSecond, interval: 1_000, strict: true });
  const waitForRateLimit = throttle(() => Promise.resolve());
  return ky.create({
    prefixUrl: baseUrl,
    headers: { authorization: `Bearer ${apiToken}` },
    fetch: fetchBuffered,
    timeout: timeoutMs,
    retry: {
      limit: MAX_RETRY_COUNT,
      delay: retryCount => retryDelayMs * 2 ** (retryCount - 1),
      maxRetryAfter: MAX_RETRY_AFTER_MS,
      retryOnTimeout: true,
    },
    // ky runs this hook before every attempt, so retries count toward the limit.
    hooks: { beforeRequest: [waitForRateLimit] },
  });
}

export function createTmdbClient(options: TmdbClientOptions): TmdbClient {
  const httpClient = createHttpClient(options);

  async function getResource<Result>(
    path: string,
    schema: z.ZodType<Result>,
    searchParams?: Record<string, string | number | undefined>,
  ): Promise<Result> {
    return schema.parse(await httpClient.get(path, { searchParams }).json());
  }

  return {
    discoverFilms: (query, page) =>
      getResource('discover/movie', discoverResponseSchema, buildDiscoverSearchParams(query, page)),
    getFilmDetails: tmdbId =>
      getResource(`movie/${tmdbId}`, movieResponseSchema, {
        append_to_response: APPENDED_RESOURCES,
      }).catch(mapNotFoundToNull),
    getFilmOffers: tmdbId =>
      getResource(`movie/${tmdbId}/watch/providers`, filmOffersResponseSchema).catch(
        mapNotFoundToNull,
      ),
    listProviders: () => getResource('watch/providers/movie', providersResponseSchema),
  };
}
