import { filmRoutes } from './films/routes.js';
import { healthRoutes } from './health/routes.js';
import type { Route } from './http/route.js';
import { nightlySetRoutes } from './nightly-sets/routes.js';

export const routes: readonly Route[] = [...healthRoutes, ...nightlySetRoutes, ...filmRoutes];
