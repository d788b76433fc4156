import { defineRoute } from '../http/route.js';
import { createSyncRequestSchema, createSyncResponseSchema } from '../sync/schemas.js';
import { syncCollection } from '../sync/service.js';
import { seenFilmCollection } from './collection.js';
import { seenFilmSchema } from './schemas.js';

export const seenFilmRoutes = [
  defineRoute({
    operationId: 'syncSeenFilms',
    summary: 'Exchange changes to the seen films; the newer updatedAt wins',
    method: 'post',
    path: '/v1/seen-films/sync',
    request: { body: createSyncRequestSchema(seenFilmSchema) },
    response: createSyncResponseSchema(seenFilmSchema),
    handler: ({ user, body }, dependencies) =>
      syncCollection(dependencies, seenFilmCollection, user.id, body),
  }),
];
