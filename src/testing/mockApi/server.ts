import { setupServer } from 'msw/native';

import { entitlementRoutes } from './entitlementRoutes';
import { filmRoutes } from './filmRoutes';
import { moodSearchRoutes } from './moodSearchRoutes';
import { nightlySetRoutes } from './nightlySetRoutes';
import { syncRoutes } from './syncRoutes';
import { userRoutes } from './userRoutes';

export const server = setupServer(
  ...entitlementRoutes,
  ...filmRoutes,
  ...moodSearchRoutes,
  ...nightlySetRoutes,
  ...syncRoutes,
  ...userRoutes,
);
