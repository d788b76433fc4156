import type { Request, Response } from 'express';
import { z } from 'zod';

import { authenticateToken } from '../auth/session-service.js';
import type { Dependencies } from '../dependencies.js';
import type { User } from '../users/schemas.js';
import { ApiError, type ErrorCode } from './errors.js';

const MAX_REPORTED_ISSUE_COUNT = 5;

interface RequestSchemas {
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
}

interface RouteContract<Schemas extends RequestSchemas, Result> {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI syntax: `/v1/films/{tmdbId}`. */
  path: string;
  request: Schemas;
  /** The body of the 200 response. Without it, the route responds with 204. */
  response?: z.ZodType<Result>;
  /** The codes particular to this route. Validation, session and database errors are implied. */
  errorCodes?: ErrorCode[];
}

interface RouteDefinition<Schemas extends RequestSchemas, Result, Context> extends RouteContract<
  Schemas,
  Result
> {
  handler: (
    input: ParsedRequest<Schemas> & Context,
    dependencies: Dependencies,
  ) => NoInfer<Result> | Promise<NoInfer<Result>>;
}

/** An entry of the route table, which drives both the Express router and openapi.json. */
export interface Route extends RouteContract<RequestSchemas, unknown> {
  isPublic: boolean;
  handleRequest: (
    request: Request,
    response: Response,
    dependencies: Dependencies,
  ) => Promise<unknown>;
}

type ParsedRequest<Schemas extends RequestSchemas> = z.output<ReturnType<typeof z.object<Schemas>>>;

/** Defines a route that requires the bearer token of a guest or an account. */
export function defineRoute<Schemas extends RequestSchemas, Result = void>({
  handler,
  ...contract
}: RouteDefinition<Schemas, Result, { user: User; token: string }>): Route {
  const requestSchema = z.object(contract.request);
  return {
    ...contract,
    isPublic: false,
    async handleRequest(request, response, dependencies) {
      const token = getBearerToken(request);
      if (token === undefined) {
        throw new ApiError('unauthorized', 'the Authorization header has no bearer token');
      }
      const user = await authenticateToken(dependencies, token);
      response.locals.userId = user.id;
      return handler({ ...parseRequest(requestSchema, request), user, token }, dependencies);
    },
  };
}

/** Defines a route that requires no session. `token` is passed on unverified. */
export function definePublicRoute<Schemas extends RequestSchemas, Result = void>({
  handler,
  ...contract
}: RouteDefinition<Schemas, Result, { ipAddress: string; token?: string }>): Route {
  const requestSchema = z.object(contract.request);
  return {
    ...contract,
    isPublic: true,
    async handleRequest(request, _response, dependencies) {
      const context = { ipAddress: request.ip ?? 'unknown', token: getBearerToken(request) };
      return handler({ ...parseRequest(requestSchema, request), ...context }, dependencies);
    },
  };
}

function getBearerToken(request: Request): string | undefined {
  return request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
}

function parseRequest<Output>(schema: z.ZodType<Output>, request: Request): Output {
  const result = schema.safeParse(request);
  if (!result.success) {
    const message = result.error.issues
      .slice(0, MAX_REPORTED_ISSUE_COUNT)
      .map(issue => `${issue.path.join('.')}: ${issue.message}`)
      .join('; ');
    throw new ApiError('invalid_request', message);
  }
  return result.data;
}
