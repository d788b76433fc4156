import { z } from 'zod';

import { countrySchema, tmdbIdParameterSchema } from '../http/field-schemas.js';
import { defineRoute } from '../http/route.js';
import { filmSchema, providerListSchema, providerSchema } from './schemas.js';
import { getFilm, getProviderList, listProviders } from './service.js';

const filmParamsSchema = z.object({ tmdbId: tmdbIdParameterSchema });
const countryQuerySchema = z.object({ country: countrySchema });

export const filmRoutes = [
  defineRoute({
    operationId: 'getFilm',
    summary: 'Get a film',
    method: 'get',
    path: '/v1/films/{tmdbId}',
    request: { params: filmParamsSchema },
    response: filmSchema,
    errorCodes: ['film_not_found'],
    handler: ({ params }, dependencies) => getFilm(dependencies, params.tmdbId),
  }),
  defineRoute({
    operationId: 'getProviderList',
    summary: 'Get where to stream, rent or buy a film in a country',
    method: 'get',
    path: '/v1/films/{tmdbId}/providers',
    request: { params: filmParamsSchema, query: countryQuerySchema },
    response: providerListSchema,
    errorCodes: ['film_not_found', 'film_data_unavailable'],
    handler: ({ params, query }, dependencies) =>
      getProviderList(dependencies, params.tmdbId, query.country),
  }),
  defineRoute({
    operationId: 'listProviders',
    summary: "List a country's subscription and free services, most popular first",
    method: 'get',
    path: '/v1/providers',
    request: { query: countryQuerySchema },
    response: z.object({ providers: z.array(providerSchema) }),
    handler: async ({ query }, dependencies) => ({
      providers: await listProviders(dependencies, query.country),
    }),
  }),
];
