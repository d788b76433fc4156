import express, { type Express } from 'express';
import helmet from 'helmet';

import type { Dependencies } from './dependencies.js';
import { handleError, handleUnknownRoute, MAX_BODY_SIZE } from './http/error-handler.js';
import { createRequestLogger } from './http/request-logger.js';
import { createRouter } from './http/router.js';
import { routes } from './route-table.js';

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.trustedProxyCount);
  app.disable('x-powered-by');
  // The app caches in its own store and sends no conditional requests.
  app.disable('etag');
  app.use(createRequestLogger(dependencies.logger));
  // helmet's other headers concern HTML documents, and this server sends only JSON.
  app.use(helmet.strictTransportSecurity(), helmet.xContentTypeOptions());
  app.use(express.json({ limit: MAX_BODY_SIZE }));
  app.use(createRouter(routes, dependencies));
  app.use(handleUnknownRoute);
  app.use(handleError);
  return app;
}
