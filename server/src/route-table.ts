import { healthRoutes } from './health/routes.js';
import type { Route } from './http/route.js';

export const routes: readonly Route[] = [...healthRoutes];
