import { z } from 'zod';

import { countrySchema } from '../http/field-schemas.js';
import { definePublicRoute, defineRoute } from '../http/route.js';
import { sendSignInCode } from './code-service.js';
import { emailSchema, sessionSchema, signInRequestSchema } from './schemas.js';
import { revokeSession } from './session-service.js';
import { createAccountSession, createGuestSession } from './sign-in-service.js';

export const authRoutes = [
  definePublicRoute({
    operationId: 'createGuestSession',
    summary: 'Create a guest and its session',
    method: 'post',
    path: '/v1/guest-sessions',
    request: { body: z.object({ country: countrySchema }) },
    response: sessionSchema,
    errorCodes: ['rate_limited'],
    handler: ({ body, ipAddress }, dependencies) =>
      createGuestSession(dependencies, body.country, ipAddress),
  }),
  definePublicRoute({
    operationId: 'requestSignInCode',
    summary: 'Send a one-time code to an email address',
    method: 'post',
    path: '/v1/sign-in-codes',
    request: { body: z.object({ email: emailSchema }) },
    errorCodes: ['rate_limited', 'mail_unavailable'],
    handler: ({ body, ipAddress }, dependencies) =>
      sendSignInCode(dependencies, body.email, ipAddress),
  }),
  definePublicRoute({
    operationId: 'createSession',
    summary: "Sign in with a code; a guest's bearer token merges that guest into the account",
    method: 'post',
    path: '/v1/sessions',
    request: { body: signInRequestSchema },
    response: sessionSchema,
    errorCodes: ['invalid_code', 'expired_code', 'too_many_attempts'],
    handler: ({ body, token }, dependencies) => createAccountSession(dependencies, body, token),
  }),
  defineRoute({
    operationId: 'deleteSession',
    summary: 'Sign out on this device',
    method: 'delete',
    path: '/v1/sessions/current',
    request: {},
    handler: ({ token }, dependencies) => revokeSession(dependencies, token),
  }),
];
