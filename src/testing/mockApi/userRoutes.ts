import type { Session } from '@/api/generated';

import { createUserData, database, findUserData, type UserData } from './database';
import { createErrorResponse, definePublicRoute, defineRoute, findSessionUser } from './route';

export const SIGN_IN_CODE = '008003';

function createSession({ user }: UserData): Session {
  const token = crypto.randomUUID();
  database.userIdsByToken.set(token, user.id);
  return { token, user };
}

export const userRoutes = [
  definePublicRoute('createGuestSession', 'post', '/v1/guest-sessions', ({ body }) =>
    createSession(createUserData(body.country)),
  ),

  definePublicRoute('requestSignInCode', 'post', '/v1/sign-in-codes', () => undefined),

  // The guest's rows are not merged, because the app must send its records again in any case.
  definePublicRoute('createSession', 'post', '/v1/sessions', ({ body, token }) => {
    if (body.code !== SIGN_IN_CODE) {
      return createErrorResponse('invalid_code');
    }
    const account =
      findUserData(body.email) ?? findSessionUser(token) ?? createUserData(body.country);
    account.user.email = body.email;
    database.userIdsByToken.delete(token);
    return createSession(account);
  }),

  defineRoute('deleteSession', 'delete', '/v1/sessions/current', (_userData, { token }) => {
    database.userIdsByToken.delete(token);
  }),

  defineRoute('getUser', 'get', '/v1/me', ({ user }) => user),

  defineRoute('updateUser', 'patch', '/v1/me', ({ user }, { body }) => Object.assign(user, body)),

  defineRoute('deleteUser', 'delete', '/v1/me', ({ user }) => {
    database.users.delete(user.id);
  }),
];
