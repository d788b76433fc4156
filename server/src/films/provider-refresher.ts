import { refreshFilmOffers, type RefreshDependencies } from './refresh.js';

// Covers requests that read the stale list just before a refresh was stored, and keeps a burst of
// requests from reaching TMDB while it fails.
const COOLDOWN_MS = 10_000;

export interface ProviderRefresher {
  /**
   * Refetches a film's provider lists, or joins the refresh that is running or has just ended.
   * Never rejects: a failure is logged and leaves the stored lists as they are.
   */
  refreshOffers(tmdbId: number): Promise<void>;
}

export function createProviderRefresher(dependencies: RefreshDependencies): ProviderRefresher {
  const { clock, logger } = dependencies;
  const runningRefreshes = new Map<number, Promise<void>>();
  // Holds at most one number per stored film, so it needs no eviction.
  const cooldownEndTimes = new Map<number, number>();

  async function runRefresh(tmdbId: number): Promise<void> {
    await refreshFilmOffers(dependencies, tmdbId).catch((error: unknown) => {
      logger.warn({ err: error, tmdbId }, 'provider list refresh failed');
    });
    cooldownEndTimes.set(tmdbId, clock.now().getTime() + COOLDOWN_MS);
    runningRefreshes.delete(tmdbId);
  }

  return {
    async refreshOffers(tmdbId) {
      const isCoolingDown = clock.now().getTime() < (cooldownEndTimes.get(tmdbId) ?? 0);
      if (!isCoolingDown && !runningRefreshes.has(tmdbId)) {
        runningRefreshes.set(tmdbId, runRefresh(tmdbId));
      }
      await runningRefreshes.get(tmdbId);
    },
  };
}
