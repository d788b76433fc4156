import { z } from 'zod';

import { definePublicRoute } from '../http/route.js';
import { getHealth } from './service.js';

export const healthRoutes = [
  definePublicRoute({
    operationId: 'getHealth',
    summary: 'Check that the server reaches its database',
    method: 'get',
    path: '/health',
    request: {},
    response: z.object({ status: z.enum(['ok']) }),
    handler: (_input, dependencies) => getHealth(dependencies),
  }),
];
