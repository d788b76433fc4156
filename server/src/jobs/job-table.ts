import { refreshCatalog } from './catalog.js';
import { eraseExpiredFilmData } from './film-retention.js';
import type { Job } from './scheduler.js';
import { refreshThemeCandidates } from './theme-candidates.js';
import { deleteExpiredUserData } from './user-retention.js';

export const jobs: readonly Job[] = [
  { name: 'theme-candidates', cron: '0 4 * * *', handler: refreshThemeCandidates },
  { name: 'catalog', cron: '0 5 * * *', handler: refreshCatalog },
  { name: 'film-retention', cron: '0 6 * * *', handler: eraseExpiredFilmData },
  { name: 'user-retention', cron: '30 6 * * *', handler: deleteExpiredUserData },
];
