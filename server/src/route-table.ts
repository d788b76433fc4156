import { authRoutes } from './auth/routes.js';
import { entitlementRoutes } from './entitlements/routes.js';
import { filmRoutes } from './films/routes.js';
import { healthRoutes } from './health/routes.js';
import type { Route } from './http/route.js';
import { moodSearchRoutes } from './mood-search/routes.js';
import { nightlySetRoutes } from './nightly-sets/routes.js';
import { savedFilmRoutes } from './saved-films/routes.js';
import { seenFilmRoutes } from './seen-films/routes.js';
import { userRoutes } from './users/routes.js';

export const routes: readonly Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...userRoutes,
  ...nightlySetRoutes,
  ...filmRoutes,
  ...savedFilmRoutes,
  ...seenFilmRoutes,
  ...moodSearchRoutes,
  ...entitlementRoutes,
];
