import { Router } from 'express';

import type { Dependencies } from '../dependencies.js';
import type { Route } from './route.js';

export function createRouter(routes: readonly Route[], dependencies: Dependencies): Router {
  const router = Router();
  for (const route of routes) {
    const expressPath = route.path.replaceAll(/\{(\w+)\}/g, ':$1');
    router[route.method](expressPath, async (request, response) => {
      const result = await route.handleRequest(request, response, dependencies);
      if (route.response) {
        response.json(result);
      } else {
        response.status(204).end();
      }
    });
  }
  return router;
}
