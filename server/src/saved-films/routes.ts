import { defineRoute } from '../http/route.js';
import { createSyncRequestSchema, createSyncResponseSchema } from '../sync/schemas.js';
import { syncCollection } from '../sync/service.js';
import { savedFilmCollection } from './collection.js';
import { savedFilmChangeSchema, savedFilmSchema } from './schemas.js';

export const savedFilmRoutes = [
  defineRoute({
    operationId: 'syncSavedFilms',
    summary: 'Exchange changes to the saved films; the newer updatedAt wins',
    method: 'post',
    path: '/v1/saved-films/sync',
    request: { body: createSyncRequestSchema(savedFilmChangeSchema) },
    response: createSyncResponseSchema(savedFilmSchema),
    handler: ({ user, body }, dependencies) =>
      syncCollection(dependencies, savedFilmCollection, user.id, body),
  }),
];
