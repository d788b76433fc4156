import type { Pool } from '../db/pool.js';
import type { Logger } from '../logger.js';
import { findSearchableFilms, getCatalogVersion } from './film-queries.js';
import { buildMoodIndex, type MoodIndex } from './indexing/mood-index.js';

const DEFAULT_POLL_INTERVAL_MS = 10_000;

/**
 * The catalog job changes the table for several minutes. Waiting this many times the duration of
 * the last build keeps rebuilds under a tenth of the process's time.
 */
const BUILD_COOLDOWN_FACTOR = 10;

/** The Mood Search index of one server instance, kept up to date with the `films` table. */
export interface LiveMoodIndex {
  /** Returns the latest complete index. It waits only if none has been built yet. */
  getIndex(): Promise<MoodIndex>;
  /** Rebuilds the index if the table has changed since the last build. */
  refreshIndex(): Promise<MoodIndex>;
  /** Refreshes in the background: immediately, and then periodically. */
  startPolling(): void;
  /** Stops refreshing, and waits until the pool is no longer in use. */
  stopPolling(): Promise<void>;
}

export function createLiveMoodIndex(
  { pool, logger }: { pool: Pool; logger: Logger },
  pollIntervalMs = DEFAULT_POLL_INTERVAL_MS,
): LiveMoodIndex {
  let latestBuild: { index: MoodIndex; version: string } | undefined;
  let lastRefresh: Promise<unknown> = Promise.resolve();
  let pollTimer: NodeJS.Timeout | undefined;
  let isStopped = false;

  async function rebuildIfChanged(): Promise<MoodIndex> {
    // Reading the version first means that a change during the build causes another build.
    const version = await getCatalogVersion(pool);
    if (latestBuild?.version !== version) {
      latestBuild = { index: await buildMoodIndex(await findSearchableFilms(pool)), version };
      logger.info({ filmCount: latestBuild.index.films.length }, 'mood index built');
    }
    return latestBuild.index;
  }

  /** Refreshes run one at a time, so concurrent callers cause one build. */
  function refreshIndex(): Promise<MoodIndex> {
    const result = lastRefresh.then(rebuildIfChanged);
    lastRefresh = Promise.allSettled([result]);
    return result;
  }

  async function pollCatalog(): Promise<void> {
    const startTimeMs = performance.now();
    try {
      await refreshIndex();
    } catch (error) {
      logger.error({ err: error }, 'mood index refresh failed');
    }
    if (!isStopped) {
      const cooldownMs = BUILD_COOLDOWN_FACTOR * (performance.now() - startTimeMs);
      pollTimer = setTimeout(() => void pollCatalog(), Math.max(pollIntervalMs, cooldownMs));
    }
  }

  return {
    getIndex: async () => latestBuild?.index ?? refreshIndex(),
    refreshIndex,
    startPolling: () => void pollCatalog(),
    async stopPolling() {
      isStopped = true;
      clearTimeout(pollTimer);
      await lastRefresh;
    },
  };
}
