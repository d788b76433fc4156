import { groupBy, isEmpty, keyBy, mapValues, uniq } from 'lodash-es';
import type { z } from 'zod';
import { createDocument, type ZodOpenApiOperationObject } from 'zod-openapi';

import { errorResponseSchema, STATUS_BY_ERROR_CODE, type ErrorCode } from './errors.js';
import type { Route } from './route.js';

export function createOpenApiDocument(routes: readonly Route[]): ReturnType<typeof createDocument> {
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Duskpick API', version: '1.0.0' },
    components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    paths: mapValues(groupBy(routes, 'path'), pathRoutes =>
      mapValues(keyBy(pathRoutes, 'method'), createOperation),
    ),
  });
}

function createOperation(route: Route): ZodOpenApiOperationObject {
  const { params, query, body } = route.request;
  const successResponse = route.response
    ? { 200: { description: 'OK', content: createJsonContent(route.response) } }
    : { 204: { description: 'No Content' } };
  return {
    operationId: route.operationId,
    summary: route.summary,
    security: route.isPublic ? [] : [{ bearerToken: [] }],
    requestParams: { ...(params && { path: params }), ...(query && { query }) },
    requestBody: body && { required: true, content: createJsonContent(body) },
    responses: Object.assign(createErrorResponses(route), successResponse),
  };
}

function createErrorResponses(route: Route) {
  const errorCodesByStatus = groupBy(listErrorCodes(route), code => STATUS_BY_ERROR_CODE[code]);
  return mapValues(errorCodesByStatus, errorCodes => ({
    description: errorCodes.join(', '),
    content: createJsonContent(errorResponseSchema),
  }));
}

function listErrorCodes(route: Route): ErrorCode[] {
  const errorCodes: ErrorCode[] = ['internal_error', 'database_unavailable'];
  if (!isEmpty(route.request)) {
    errorCodes.push('invalid_request');
  }
  if (route.request.body) {
    errorCodes.push('payload_too_large');
  }
  if (!route.isPublic) {
    errorCodes.push('unauthorized', 'account_deleted');
  }
  return uniq([...errorCodes, ...(route.errorCodes ?? [])]);
}

function createJsonContent(schema: z.ZodType) {
  return { 'application/json': { schema } };
}
