import { defineRoute } from '../http/route.js';
import { userSchema, userUpdateSchema } from './schemas.js';
import { deleteUser, updateUser } from './service.js';

export const userRoutes = [
  defineRoute({
    operationId: 'getUser',
    summary: 'Get the profile and preferences',
    method: 'get',
    path: '/v1/me',
    request: {},
    response: userSchema,
    handler: ({ user }) => user,
  }),
  defineRoute({
    operationId: 'updateUser',
    summary: 'Change the given preferences and keep the others',
    method: 'patch',
    path: '/v1/me',
    request: { body: userUpdateSchema },
    response: userSchema,
    handler: ({ user, body }, dependencies) => updateUser(dependencies, user.id, body),
  }),
  defineRoute({
    operationId: 'deleteUser',
    summary: 'Delete the account or guest with all of its data',
    method: 'delete',
    path: '/v1/me',
    request: {},
    handler: ({ user }, dependencies) => deleteUser(dependencies, user),
  }),
];
