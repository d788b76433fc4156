import { z } from 'zod';

import { defineRoute } from '../http/route.js';
import { moodSearchRequestSchema, moodSearchSchema, searchQuotaSchema } from './schemas.js';
import { createMoodSearch, listMoodSearches } from './service.js';

export const moodSearchRoutes = [
  defineRoute({
    operationId: 'createMoodSearch',
    summary: 'Find films for a mood. A search without results is not stored and uses no quota',
    method: 'post',
    path: '/v1/mood-searches',
    request: { body: moodSearchRequestSchema },
    response: z.object({ search: moodSearchSchema, quota: searchQuotaSchema }),
    errorCodes: ['search_quota_exhausted', 'account_required', 'rate_limited'],
    handler: ({ user, body }, dependencies) => createMoodSearch(dependencies, user, body),
  }),
  defineRoute({
    operationId: 'listMoodSearches',
    summary: "List the user's latest searches, newest first",
    method: 'get',
    path: '/v1/mood-searches',
    request: {},
    response: z.object({ searches: z.array(moodSearchSchema), quota: searchQuotaSchema }),
    errorCodes: ['account_required'],
    handler: ({ user }, dependencies) => listMoodSearches(dependencies, user),
  }),
];
