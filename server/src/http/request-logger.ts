import { randomUUID } from 'node:crypto';

import type { Request, RequestHandler, Response } from 'express';
import { pinoHttp } from 'pino-http';

import { serializeError, type Logger } from '../logger.js';

/** Logs one line per request, without its headers, query string, body or IP address. */
export function createRequestLogger(logger: Logger): RequestHandler {
  const addResponseLocals = (response: Response, logFields: object) => ({
    ...logFields,
    ...response.locals,
  });
  return pinoHttp<Request, Response>({
    logger,
    genReqId(_request, response) {
      const requestId = randomUUID();
      response.setHeader('X-Request-Id', requestId);
      return requestId;
    },
    customLogLevel: (_request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
    customSuccessObject: (_request, response, logFields: object) =>
      addResponseLocals(response, logFields),
    customErrorObject: (_request, response, _error, logFields: object) =>
      addResponseLocals(response, logFields),
    wrapSerializers: false,
    serializers: {
      req: ({ id, method, path }: Request) => ({ id, method, path }),
      res: ({ statusCode }: Response) => ({ statusCode }),
      err: serializeError,
    },
  });
}
