import type { Dependencies } from '../dependencies.js';
import { getEntitlement } from '../entitlements/service.js';
import type { Database } from '../db/query.js';
import type { User } from '../users/schemas.js';
import { assertAccount, withUserLock } from '../users/service.js';
import { countSearchAttempt } from './attempt-limit.js';
import type { MoodIndex } from './indexing/mood-index.js';
import {
  deleteOldSearches,
  findLatestSearches,
  findSearch,
  getSearchUsage,
  insertSearch,
} from './queries.js';
import { assertSearchAllowed, getNextResetTime, getQuota, PRO_SEARCHES_PER_HOUR } from './quota.js';
import type { MoodSearch, MoodSearchRequest, SearchQuota } from './schemas.js';
import { searchFilms } from './search-films.js';

const LISTED_SEARCH_COUNT = 20;

/** The hourly limit is counted from the stored searches, so at least that many must remain. */
const RETAINED_SEARCH_COUNT = 2 * PRO_SEARCHES_PER_HOUR;

interface SearchContext {
  index: MoodIndex;
  userId: string;
  isPro: boolean;
  now: Date;
}

async function runSearch(
  db: Database,
  { id, query, timeZone }: MoodSearchRequest,
  { index, userId, isPro, now }: SearchContext,
): Promise<MoodSearch> {
  const usage = await getSearchUsage(db, userId);
  assertSearchAllowed(usage, isPro, now);
  await countSearchAttempt(db, userId);

  const search = {
    id,
    userId,
    query,
    ...searchFilms(index, query, now),
    createdAt: now.toISOString(),
  };
  if (search.resultFilmIds.length === 0) {
    return { ...search, films: [] };
  }
  const storedSearch = await insertSearch(
    db,
    search,
    isPro ? null : getNextResetTime(usage, timeZone, now),
  );
  await deleteOldSearches(db, userId, RETAINED_SEARCH_COUNT);
  return storedSearch;
}

export async function createMoodSearch(
  dependencies: Dependencies,
  user: User,
  request: MoodSearchRequest,
): Promise<{ search: MoodSearch; quota: SearchQuota }> {
  assertAccount(user);
  const { pool, clock, moodIndex } = dependencies;
  const index = await moodIndex.getIndex();
  const { isPro } = await getEntitlement(dependencies, user.id);

  // The lock makes the quota check and the insert atomic, across server instances too.
  return withUserLock(pool, user.id, async client => {
    const now = clock.now();
    const search =
      (await findSearch(client, user.id, request.id)) ??
      (await runSearch(client, request, { index, userId: user.id, isPro, now }));
    return { search, quota: getQuota(await getSearchUsage(client, user.id), isPro, now) };
  });
}

export async function listMoodSearches(
  dependencies: Dependencies,
  user: User,
): Promise<{ searches: MoodSearch[]; quota: SearchQuota }> {
  assertAccount(user);
  const { pool, clock } = dependencies;
  const [searches, usage, { isPro }] = await Promise.all([
    findLatestSearches(pool, user.id, LISTED_SEARCH_COUNT),
    getSearchUsage(pool, user.id),
    getEntitlement(dependencies, user.id),
  ]);
  return { searches, quota: getQuota(usage, isPro, clock.now()) };
}
