import { z } from 'zod';

import { dateKeySchema } from '../http/field-schemas.js';
import { defineRoute } from '../http/route.js';
import { listNightlySets } from './history-service.js';
import { storeProgress } from './progress-service.js';
import { historyPageSchema, nightlySetSchema, progressSchema } from './schemas.js';
import { getOrCreateNightlySet } from './service.js';

const setParamsSchema = z.object({ dateKey: dateKeySchema });

export const nightlySetRoutes = [
  defineRoute({
    operationId: 'getOrCreateNightlySet',
    summary: "Get or create a night's set; rebuild it if it has no picks and preferences changed",
    method: 'put',
    path: '/v1/nightly-sets/{dateKey}',
    request: { params: setParamsSchema },
    response: nightlySetSchema,
    errorCodes: ['date_key_out_of_range', 'no_matching_films', 'film_data_unavailable'],
    handler: ({ user, params }, dependencies) =>
      getOrCreateNightlySet(dependencies, user, params.dateKey),
  }),
  defineRoute({
    operationId: 'storeProgress',
    summary: "Merge a device's whole progress on a night into the stored set",
    method: 'put',
    path: '/v1/nightly-sets/{dateKey}/progress',
    request: { params: setParamsSchema, body: progressSchema },
    response: nightlySetSchema,
    errorCodes: ['date_key_out_of_range', 'invalid_progress'],
    handler: ({ user, params, body }, dependencies) =>
      storeProgress(dependencies, user, params.dateKey, body),
  }),
  defineRoute({
    operationId: 'listNightlySets',
    summary: "List the user's nights, newest first",
    method: 'get',
    path: '/v1/nightly-sets',
    request: { query: z.object({ cursor: dateKeySchema.optional() }) },
    response: historyPageSchema,
    handler: ({ user, query }, dependencies) =>
      listNightlySets(dependencies, user.id, query.cursor),
  }),
];
