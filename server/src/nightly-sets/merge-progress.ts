import { getSetState } from './bracket.js';
import type { Progress } from './schemas.js';
import { selectBestGame } from './spotlight.js';

/**
 * Merges two versions of one night. Theme, films and picks all come from one version, so the picks
 * always refer to the films; the best Spotlight game may come from the other.
 */
export function mergeProgress<Version extends Progress>(
  stored: Version | undefined,
  submitted: Version,
): Version {
  if (!stored) {
    return submitted;
  }
  return {
    ...(shouldReplace(stored, submitted) ? submitted : stored),
    spotlightRounds: selectBestGame(stored.spotlightRounds, submitted.spotlightRounds),
  };
}

/** Prefers the higher replayCount; then a decided set, the stored one first; then the newer one. */
function shouldReplace(stored: Progress, submitted: Progress): boolean {
  if (submitted.replayCount !== stored.replayCount) {
    return submitted.replayCount > stored.replayCount;
  }
  if (getSetState(stored) === 'decided') {
    return false;
  }
  if (getSetState(submitted) === 'decided') {
    return true;
  }
  if (submitted.updatedAt === null) {
    return false;
  }
  return (
    stored.updatedAt === null || Date.parse(submitted.updatedAt) >= Date.parse(stored.updatedAt)
  );
}
