import { DateTime } from 'luxon';

import type { RefreshDependencies } from '../films/refresh.js';
import {
  deleteExpiredOffers,
  deleteExpiredProviders,
  eraseExpiredFilms,
} from '../films/retention-queries.js';

// TMDB's terms allow 6 months, the shortest of which is 181 days, and this job runs daily.
const MAX_DATA_AGE = { days: 180 };

// Keeps each statement far below the pool's query timeout.
const BATCH_SIZE = 500;

/** The daily job: removes TMDB data that could not be refreshed within the retention limit. */
export async function eraseExpiredFilmData({ pool, clock }: RefreshDependencies): Promise<void> {
  const now = clock.now();
  const cutoff = DateTime.fromJSDate(now, { zone: 'utc' }).minus(MAX_DATA_AGE).toJSDate();
  const batch = { cutoff, maxFilmCount: BATCH_SIZE };
  while ((await eraseExpiredFilms(pool, batch, now)) > 0);
  while ((await deleteExpiredOffers(pool, batch)) > 0);
  await deleteExpiredProviders(pool, cutoff);
}
