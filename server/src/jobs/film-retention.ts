import { DateTime } from 'luxon';

import type { RefreshDependencies } from '../films/refresh.js';
import {
  deleteExpiredOffers,
  deleteExpiredProviders,
  eraseExpiredFilms,
} from '../films/retention-queries.js';
import { runInBatches } from './batches.js';

// TMDB's terms allow 6 months, the shortest of which is 181 days, and this job runs daily.
const MAX_DATA_AGE = { days: 180 };

// Keeps each statement far below the pool's query timeout.
const BATCH_SIZE = 500;

/** The daily job: removes TMDB data that could not be refreshed within the retention limit. */
export async function eraseExpiredFilmData({
  pool,
  clock,
  logger,
}: RefreshDependencies): Promise<void> {
  const cutoff = DateTime.fromJSDate(clock.now(), { zone: 'utc' }).minus(MAX_DATA_AGE).toJSDate();
  const batch = { cutoff, maxFilmCount: BATCH_SIZE };
  const filmCount = await runInBatches(() => eraseExpiredFilms(pool, batch));
  const offersFilmCount = await runInBatches(() => deleteExpiredOffers(pool, batch));
  await deleteExpiredProviders(pool, cutoff);
  logger.info({ filmCount, offersFilmCount }, 'erased expired film data');
}
