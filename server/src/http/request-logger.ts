import { randomUUID } from 'node:crypto';

import type { RequestHandler } from 'express';

import type { Logger } from '../logger.js';

/**
 * Logs one line per request, with the fields that handlers put in `response.locals`. It omits the
 * headers, query string, body and IP address, which hold tokens and personal data.
 */
export function createRequestLogger(logger: Logger): RequestHandler {
  return ({ method, path }, response, next) => {
    const requestId = randomUUID();
    const startTimeMs = performance.now();
    response.setHeader('X-Request-Id', requestId);
    response.on('close', () => {
      const status = response.statusCode;
      const durationMs = Math.round(performance.now() - startTimeMs);
      logger[status >= 500 ? 'error' : 'info'](
        { requestId, method, path, status, durationMs, ...response.locals },
        response.writableEnded ? 'request completed' : 'request aborted',
      );
    });
    next();
  };
}
